/** Smaller changes of a 0–1 fraction are invisible in a progress bar and would only cause renders. */
export const MIN_PROGRESS_STEP = 0.01;
