import {throwIfAborted} from './cancellation';

/** Runs `task` after every earlier one. Rejects at once when `signal` aborts during the wait. */
export type EnqueueTask = <Result>(
  signal: AbortSignal,
  task: () => Promise<Result>,
) => Promise<Result>;

export function createSerialQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();

  return async (signal, task) => {
    throwIfAborted(signal);
    const abortEvent = new Promise(resolve =>
      signal.addEventListener('abort', resolve),
    );
    const result = Promise.race([queueTail, abortEvent]).then(() => {
      throwIfAborted(signal);
      return task();
    });
    queueTail = Promise.allSettled([queueTail, result]).then(() => undefined);
    return result;
  };
}
