import {useCallback, useEffect, useReducer} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';

type Draft<Value> = {
  draft: SharedValue<Value>;
  commitDraft(value: Value): void;
};

/**
 * Holds a copy of `value` that a drag edits on the UI thread. After `commitDraft` the copy
 * equals `value` again, so an edit that `onChange` did not store disappears from the screen.
 * `value` must keep its identity between renders until it changes.
 */
export function useDraftValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): Draft<Value> {
  const draft = useSharedValue(value);
  const [commitCount, countCommit] = useReducer(count => count + 1, 0);
  useEffect(() => draft.set(value), [draft, value, commitCount]);
  const commitDraft = useCallback(
    (newValue: Value) => {
      onChange(newValue);
      countCommit();
    },
    [onChange],
  );
  return {draft, commitDraft};
}
