export type ProgressListener = (fraction: number) => void;

/** A task rejects with `job/cancelled` after `signal` aborts. Progress is 0–1. */
export type TaskOptions = {signal: AbortSignal; onProgress: ProgressListener};

export type Unsubscribe = () => void;
