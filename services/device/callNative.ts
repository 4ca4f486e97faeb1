import type {CodegenTypes} from 'react-native';
import {toAppError, type ErrorCode} from '../../models';
import type {TaskOptions} from '../interfaces';
import {throwIfAborted} from '../jobs/cancellation';
import {createId} from '../storage/createId';

type NativeTaskModule = {
  cancelTask(taskId: string): void;
  readonly onProgress: CodegenTypes.EventEmitter<{
    taskId: string;
    fraction: number;
  }>;
};

/** Converts a native rejection into an `AppError`; one without a known code gets `fallbackCode`. */
export async function awaitNative<Result>(
  promise: Promise<Result>,
  fallbackCode: ErrorCode,
): Promise<Result> {
  try {
    return await promise;
  } catch (error) {
    throw toAppError(error, fallbackCode);
  }
}

/** Connects `signal` and `onProgress` to the task that `startTask` starts in `nativeModule`. */
export async function runNativeTask<Result>(
  nativeModule: NativeTaskModule,
  {signal, onProgress}: TaskOptions,
  startTask: (taskId: string) => Promise<Result>,
): Promise<Result> {
  throwIfAborted(signal);
  const taskId = createId();
  const cancelTask = (): void => nativeModule.cancelTask(taskId);
  const subscription = nativeModule.onProgress(event => {
    if (event.taskId === taskId) {
      onProgress(event.fraction);
    }
  });
  signal.addEventListener('abort', cancelTask);
  try {
    return await startTask(taskId);
  } finally {
    signal.removeEventListener('abort', cancelTask);
    subscription.remove();
  }
}
