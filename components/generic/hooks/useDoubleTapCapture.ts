import {useId} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** Separates the second tap of a double tap from a new, intended tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

let previousTouch: {contentKey: string; timestampMs: number} | undefined;

/**
 * Returns an `onStartShouldSetResponderCapture` handler. It withholds the second tap of a
 * double tap from the view's children when the first one hit another view that uses this hook,
 * or this view in another `mode`. A double tap then cannot press a button that it revealed.
 */
export function useDoubleTapCapture(
  mode?: string | number,
): (event: GestureResponderEvent) => boolean {
  const contentKey = `${useId()} ${mode}`;
  return ({nativeEvent: {timestamp: timestampMs}}) => {
    const isSecondTap =
      previousTouch !== undefined &&
      previousTouch.contentKey !== contentKey &&
      timestampMs - previousTouch.timestampMs < DOUBLE_TAP_INTERVAL_MS;
    previousTouch = {contentKey, timestampMs};
    return isSecondTap;
  };
}
