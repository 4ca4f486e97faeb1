/** Bounds the wait for a seek that reports no completion, such as one to the current position. */
export const SEEK_TIMEOUT_MS = 300;

export type SeekQueue = {
  requestSeek(timeMs: number): void;
  completeSeek(): void;
  isSeeking(): boolean;
  cancelSeeks(): void;
};

/**
 * Runs one seek at a time and keeps only the latest waiting request. Native players
 * cancel a running seek when another starts, so unqueued scrubbing displays no frame.
 */
export function createSeekQueue(
  startSeek: (timeMs: number) => void,
): SeekQueue {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let pendingTimeMs: number | undefined;

  function isSeeking(): boolean {
    return timeoutId !== undefined;
  }

  function cancelSeeks(): void {
    if (timeoutId !== undefined) {
      clearTimeout(timeoutId);
    }
    timeoutId = undefined;
    pendingTimeMs = undefined;
  }

  function completeSeek(): void {
    const nextTimeMs = pendingTimeMs;
    cancelSeeks();
    if (nextTimeMs !== undefined) {
      requestSeek(nextTimeMs);
    }
  }

  function requestSeek(timeMs: number): void {
    if (isSeeking()) {
      pendingTimeMs = timeMs;
    } else {
      timeoutId = setTimeout(completeSeek, SEEK_TIMEOUT_MS);
      startSeek(timeMs);
    }
  }

  return {requestSeek, completeSeek, isSeeking, cancelSeeks};
}
