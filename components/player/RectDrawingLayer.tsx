import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point, Rect} from '../../models';
import {toFramePoint, toStageBox} from './geometry/letterbox';
import {enlargeRect, getRectBetween} from './geometry/rectEditing';
import type {Viewport} from './useViewport';

type RectDrawingLayerProps = {
  viewport: Viewport;
  /** `#RRGGBB`. */
  color: string;
  onDraw(rect: Rect): void;
};

/** About one line of text, so that a straight stroke over a word covers it. */
const MIN_DRAWN_SIDE = 0.03;

const EMPTY_RECT: Rect = {x: 0, y: 0, w: 0, h: 0};

/** Returns `EMPTY_RECT` while both corners are on one side of the frame. */
function getDrawnRect(first: Point, second: Point): Rect {
  'worklet';
  const rect = getRectBetween(first, second);
  const isOutsideFrame =
    rect.x === 1 ||
    rect.y === 1 ||
    rect.x + rect.w === 0 ||
    rect.y + rect.h === 0;
  return isOutsideFrame ? EMPTY_RECT : enlargeRect(rect, MIN_DRAWN_SIDE);
}

/** Draws a new rectangle on a `VideoStage` with one finger. Two fingers zoom and pan. */
export function RectDrawingLayer({
  viewport: {frameBox, panGesture, pinchGesture},
  color,
  onDraw,
}: RectDrawingLayerProps): ReactElement {
  const startPoint = useSharedValue({x: 0, y: 0});
  const draft = useSharedValue(EMPTY_RECT);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .blocksExternalGesture(panGesture)
        .simultaneousWithExternalGesture(pinchGesture)
        .onBegin(event => startPoint.set(toFramePoint(event, frameBox.get())))
        .onUpdate(event =>
          draft.set(
            getDrawnRect(startPoint.get(), toFramePoint(event, frameBox.get())),
          ),
        )
        .onEnd((_event, isCompleted) => {
          if (isCompleted && draft.get().w > 0) {
            scheduleOnRN(onDraw, draft.get());
          }
          draft.set(EMPTY_RECT);
        }),
    [draft, frameBox, onDraw, panGesture, pinchGesture, startPoint],
  );
  const boxStyle = useAnimatedStyle(() =>
    toStageBox(draft.get(), frameBox.get()),
  );
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: draft.get().w > 0 ? 1 : 0,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[
            styles.box,
            {borderColor: color, backgroundColor: `${color}40`},
            boxStyle,
            visibilityStyle,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  box: {position: 'absolute', borderWidth: 2, borderRadius: 2},
});
