/** Every failure code. Native modules reject with the same strings. */
export const ERROR_CODES = [
  'app/unknown',
  'capture/busy',
  'capture/declined',
  'capture/failed',
  'capture/no-video',
  'capture/unavailable',
  'export/failed',
  'export/file-missing',
  'export/no-steps',
  'export/not-ready',
  'export/storage-full',
  'export/unreviewed',
  'guide/merge-too-long',
  'inbox/unavailable',
  'input/invalid',
  'job/cancelled',
  'job/interrupted',
  'recognition/failed',
  'share/failed',
  'storage/full',
  'storage/newer-version',
  'storage/not-found',
  'storage/write-failed',
  'transcription/failed',
  'video/missing',
  'video/too-long',
  'video/unreadable',
  'wording/failed',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** `message` is for developers; the UI translates `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Keeps a known `code` property of `error`, and otherwise assigns `fallbackCode`. */
export function toAppError(
  error: unknown,
  fallbackCode: ErrorCode = 'app/unknown',
): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const {code, message}: {code?: unknown; message?: unknown} = Object(error);
  return new AppError(
    ERROR_CODES.find(knownCode => knownCode === code) ?? fallbackCode,
    String(message ?? error),
  );
}
