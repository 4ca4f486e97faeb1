import {useCallback, useEffect} from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useFrameCallback,
  type AnimatedRef,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import {clampValue} from '../../player/geometry/letterbox';
import {getScrollSpeed, type Drag} from './dragGeometry';

type AutoScrollOptions = {
  isEnabled: boolean;
  drag: SharedValue<Drag>;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  viewportHeight: number;
  contentHeight: number;
};

/** Limits the jump after dropped frames. */
const MAX_FRAME_DURATION_MS = 50;

/** Scrolls on the UI thread while `drag` is held near the top or bottom of the viewport. */
export function useAutoScroll({
  isEnabled,
  drag,
  scrollViewRef,
  scrollOffset,
  viewportHeight,
  contentHeight,
}: AutoScrollOptions): void {
  const scrollByFrame = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      const speed = getScrollSpeed(drag.get(), viewportHeight);
      if (drag.get().isActive && speed !== 0) {
        const elapsedMs = Math.min(
          timeSincePreviousFrame ?? 0,
          MAX_FRAME_DURATION_MS,
        );
        const offset = clampValue(
          scrollOffset.get() + speed * elapsedMs,
          0,
          Math.max(contentHeight - viewportHeight, 0),
        );
        scrollOffset.set(offset);
        scrollTo(scrollViewRef, 0, offset, false);
      }
    },
    [contentHeight, drag, scrollOffset, scrollViewRef, viewportHeight],
  );
  const frameCallback = useFrameCallback(scrollByFrame, false);

  useEffect(
    () => frameCallback.setActive(isEnabled),
    [frameCallback, isEnabled],
  );
}
