import {AppError} from '../../models';

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AppError('job/cancelled', 'signal is aborted');
  }
}
