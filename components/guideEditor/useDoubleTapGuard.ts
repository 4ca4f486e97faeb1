import {useTimedFlag} from './useTimedFlag';

/** Separates the second tap of a double tap from a new, intended tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns `[isGuarding, startGuard]`. Start it when a tap puts another action under the finger,
 * and disable that action while `isGuarding`.
 */
export function useDoubleTapGuard(): [boolean, () => void] {
  return useTimedFlag(DOUBLE_TAP_TIMEOUT_MS);
}
