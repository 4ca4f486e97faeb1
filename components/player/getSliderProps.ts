import type {ViewProps} from 'react-native';
import {formatTimecode} from '../../translation/formatters';

type SliderOptions = {
  label: string;
  timeMs: number;
  durationMs: number;
  onChange(timeMs: number): void;
};

/** A screen reader crosses any recording in at most this many adjustments. */
const MAX_ADJUSTMENT_COUNT = 100;

const MIN_ADJUSTMENT_MS = 500;

const ADJUSTMENT_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the props that let a screen reader adjust a time that other users drag. */
export function getSliderProps({
  label,
  timeMs,
  durationMs,
  onChange,
}: SliderOptions): ViewProps {
  const stepMs = Math.max(MIN_ADJUSTMENT_MS, durationMs / MAX_ADJUSTMENT_COUNT);
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': formatTimecode(timeMs),
    accessibilityActions: ADJUSTMENT_ACTIONS,
    onAccessibilityAction: ({nativeEvent: {actionName}}) =>
      onChange(timeMs + (actionName === 'increment' ? stepMs : -stepMs)),
  };
}
