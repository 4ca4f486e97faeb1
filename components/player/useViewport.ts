import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  Gesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point, Rect, Size} from '../../models';
import {MOTION_DURATION_MS} from '../../stylesheets';
import {useElementSize} from '../generic';
import {
  getAnchoredZoom,
  getFrameBox,
  getTargetZoom,
  NO_ZOOM,
  toFramePoint,
  type Box,
  type Zoom,
} from './geometry/letterbox';

/** Returns a memoized copy with sides of at least 1, so that an unknown size causes no division by zero. */
function useNonzeroSize(size: Size | undefined): Size {
  const width = size?.width || 1;
  const height = size?.height || 1;
  return useMemo(() => ({width, height}), [width, height]);
}

export type Viewport = {
  /** The letterboxed frame without zoom. */
  fittedBox: Box;
  /** The frame as displayed. The video and every overlay derive their position from it. */
  frameBox: DerivedValue<Box>;
  isZoomed: boolean;
  panGesture: PanGesture;
  pinchGesture: PinchGesture;
  handleLayout(event: LayoutChangeEvent): void;
  zoomToRect(rect: Rect): void;
  resetZoom(): void;
  /** Pans to center `point`, which is normalized to the stage. */
  centerStagePoint(point: Point): void;
};

/** Holds the letterbox and the zoom of a `VideoStage`. */
export function useViewport(videoSize: Size): Viewport {
  const [layoutSize, handleLayout] = useElementSize();
  const stageSize = useNonzeroSize(layoutSize);
  const frameSize = useNonzeroSize(videoSize);
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  const anchor = useSharedValue({scale: 1, framePoint: {x: 0, y: 0}});
  const frameBox = useDerivedValue(() =>
    getFrameBox(frameSize, stageSize, zoom.get()),
  );

  return useMemo((): Viewport => {
    const setAnchor = (stagePoint: Point): void => {
      'worklet';
      anchor.set({
        scale: zoom.get().scale,
        framePoint: toFramePoint(stagePoint, frameBox.get()),
      });
    };
    const moveAnchor = (stagePoint: Point, scaleFactor: number): void => {
      'worklet';
      const {scale, framePoint} = anchor.get();
      zoom.set(
        getAnchoredZoom(
          frameSize,
          stageSize,
          scale * scaleFactor,
          framePoint,
          stagePoint,
        ),
      );
    };
    const animateZoom = (targetZoom: Zoom): void => {
      zoom.set(withTiming(targetZoom, {duration: MOTION_DURATION_MS}));
      setIsZoomed(targetZoom.scale > 1);
    };
    const pinchGesture = Gesture.Pinch()
      .onStart(({focalX, focalY}) => setAnchor({x: focalX, y: focalY}))
      .onUpdate(({focalX, focalY, scale, numberOfPointers}) => {
        // When one finger lifts, the focal point jumps to the other.
        if (numberOfPointers > 1) {
          moveAnchor({x: focalX, y: focalY}, scale);
        }
      })
      .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));
    const {left, top, ...fittedSize} = getFrameBox(
      frameSize,
      stageSize,
      NO_ZOOM,
    );

    return {
      fittedBox: {...fittedSize, left: Math.round(left), top: Math.round(top)},
      frameBox,
      isZoomed,
      panGesture: Gesture.Pan()
        .enabled(isZoomed)
        .maxPointers(1)
        .simultaneousWithExternalGesture(pinchGesture)
        .onStart(event => setAnchor(event))
        .onUpdate(event => moveAnchor(event, 1)),
      pinchGesture,
      handleLayout,
      zoomToRect: rect =>
        animateZoom(getTargetZoom(frameSize, stageSize, rect)),
      resetZoom: () => animateZoom(NO_ZOOM),
      centerStagePoint(point) {
        const {x, y} = toFramePoint(
          {x: point.x * stageSize.width, y: point.y * stageSize.height},
          frameBox.get(),
        );
        animateZoom({scale: zoom.get().scale, centerX: x, centerY: y});
      },
    };
  }, [anchor, frameBox, frameSize, handleLayout, isZoomed, stageSize, zoom]);
}
