import {DOUBLE_TAP_INTERVAL_MS} from '../generic';
import {useTimedFlag} from './useTimedFlag';

/**
 * Returns `[isGuarding, startGuard]`. Start it when a tap puts another action under the finger,
 * and disable that action while `isGuarding`.
 */
export function useDoubleTapGuard(): [boolean, () => void] {
  return useTimedFlag(DOUBLE_TAP_INTERVAL_MS);
}
