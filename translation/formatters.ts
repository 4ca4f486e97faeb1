const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const FRENCH_BYTE_UNITS = ['Ko', 'Mo', 'Go', 'To'];

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats as `m:ss.t`, with tenths of a second. */
export function formatTimecode(timeMs: number): string {
  return `${formatDuration(timeMs)}.${Math.floor(timeMs / 100) % 10}`;
}

/** Formats in decimal units, as the system's storage settings do. */
export function formatBytes(sizeBytes: number, languageTag: string): string {
  const units = languageTag.startsWith('fr') ? FRENCH_BYTE_UNITS : BYTE_UNITS;
  let value = sizeBytes / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < units.length - 1) {
    value /= 1000;
    unitIndex++;
  }
  const maximumFractionDigits = unitIndex === 0 || value >= 100 ? 0 : 1;
  return `${value.toLocaleString(languageTag, {maximumFractionDigits})}\u00a0${
    units[unitIndex]
  }`;
}
