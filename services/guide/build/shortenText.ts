/** Cuts `text` to `maxLength` UTF-16 units, at a space where there is one, and marks the cut. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  return `${text
    .slice(0, spaceIndex > 0 ? spaceIndex : maxLength - 1)
    .replace(/[\ud800-\udbff]$/, '')}…`;
}
