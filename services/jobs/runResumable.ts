import {toAppError} from '../../models';
import type {AppLifecycle} from '../interfaces';
import {throwIfAborted} from './cancellation';

/** Separates a codec that the system reclaimed once from one that always fails. */
const MAX_FOREGROUND_RESTART_COUNT = 2;

function waitForForeground(
  appLifecycle: AppLifecycle,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const resolveIfDue = (): void => {
      if (appLifecycle.isForeground() || signal.aborted) {
        unsubscribe();
        signal.removeEventListener('abort', resolveIfDue);
        resolve();
      }
    };
    const unsubscribe = appLifecycle.subscribeToForeground(resolveIfDue);
    signal.addEventListener('abort', resolveIfDue);
    resolveIfDue();
  });
}

/**
 * Runs `task`, and restarts it in the foreground when the system interrupted it.
 * iOS invalidates codecs in the background and reports that under many error codes,
 * so any failure of an attempt that spanned a background period is an interruption.
 */
export async function runResumable<Result>(
  appLifecycle: AppLifecycle,
  signal: AbortSignal,
  task: () => Promise<Result>,
): Promise<Result> {
  let foregroundRestartCount = 0;
  for (;;) {
    let wasBackgrounded = !appLifecycle.isForeground();
    const unsubscribe = appLifecycle.subscribeToForeground(isForeground => {
      wasBackgrounded ||= !isForeground;
    });
    try {
      throwIfAborted(signal);
      return await task();
    } catch (error) {
      throwIfAborted(signal);
      if (!wasBackgrounded) {
        foregroundRestartCount++;
        if (
          toAppError(error).code !== 'job/interrupted' ||
          foregroundRestartCount > MAX_FOREGROUND_RESTART_COUNT
        ) {
          throw error;
        }
      }
    } finally {
      unsubscribe();
    }
    await waitForForeground(appLifecycle, signal);
  }
}
