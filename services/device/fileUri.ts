export function toFileUri(path: string): string {
  // Android's `MimeTypeMap` finds no extension in a name with the characters that `encodeURIComponent` keeps.
  const encodeSegment = (segment: string): string =>
    encodeURIComponent(segment).replace(
      /[!'*~]/g,
      character => `%${character.charCodeAt(0).toString(16)}`,
    );
  return `file://${path.split('/').map(encodeSegment).join('/')}`;
}
