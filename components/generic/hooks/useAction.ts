import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {toAppError, type ErrorCode} from '../../../models';
import {i18n} from '../../../translation';
import {describeError} from '../describeError';
import {useSnackbar} from '../overlays/SnackbarProvider';

/** Failures after which the same call can succeed. */
const RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'app/unknown',
  'capture/failed',
  'export/failed',
  'export/storage-full',
  'job/interrupted',
  'recognition/failed',
  'share/failed',
  'storage/full',
  'storage/write-failed',
  'wording/failed',
];

/**
 * Returns `[runAction, isRunning]`. `runAction` keeps its identity, ignores calls while
 * `action` runs and never rejects: a failure appears, translated, in the snackbar.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): [(...args: Args) => Promise<void>, boolean] {
  const {showMessage} = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const actionRef = useRef(action);

  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const runAction: (...args: Args) => Promise<void> = useCallback(
    async (...args) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await actionRef.current(...args);
      } catch (error) {
        const {code} = toAppError(error);
        if (code !== 'job/cancelled') {
          const retryAction = {
            label: i18n.t('common.retry'),
            onPress: () => runAction(...args),
          };
          showMessage(
            describeError(code).message,
            RETRYABLE_ERROR_CODES.includes(code) ? retryAction : undefined,
          );
        }
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [showMessage],
  );

  return [runAction, isRunning];
}
