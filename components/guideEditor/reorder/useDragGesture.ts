import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point} from '../../../models';
import {getDragPosition, type Drag} from './dragGeometry';
import {
  findCellAt,
  findNearestIndex,
  isOnHandle,
  type GridLayout,
} from './gridGeometry';

type DragGestureOptions = {
  layout: GridLayout;
  isEnabled: boolean;
  drag: SharedValue<Drag>;
  scrollOffset: SharedValue<number>;
  onDragStart(fromIndex: number): void;
  /** `toIndex` equals `fromIndex` when the system cancels the drag. */
  onDragEnd(fromIndex: number, toIndex: number): void;
};

/** Separates picking up a cell from a tap and from the start of a scroll. */
const LONG_PRESS_DURATION_MS = 350;

/** Below the scroll view's own threshold, so that a drag on the handle activates first. */
const MIN_HANDLE_DRAG_DISTANCE = 3;

/**
 * Returns the gesture that writes `drag`: at once from a cell's handle, and after a long press
 * elsewhere on it. It belongs on the viewport, so mounting a cell creates no gesture handler.
 */
export function useDragGesture({
  layout,
  isEnabled,
  drag,
  scrollOffset,
  onDragStart,
  onDragEnd,
}: DragGestureOptions): ComposedGesture {
  const handlePointer = useSharedValue<Point>({x: 0, y: 0});

  return useMemo(() => {
    const startDrag = ({x, y}: Point): void => {
      'worklet';
      const cell = findCellAt(layout, {x, y: y + scrollOffset.get()});
      if (cell) {
        drag.set({
          isActive: true,
          fromIndex: cell.index,
          cellOffset: cell.offset,
          startPointer: {x, y},
          pointer: {x, y},
        });
        scheduleOnRN(onDragStart, cell.index);
      }
    };
    const updateDrag = ({x, y}: Point): void => {
      'worklet';
      drag.set({...drag.get(), pointer: {x, y}});
    };
    const endDrag = (isCompleted: boolean): void => {
      'worklet';
      const lastDrag = drag.get();
      if (lastDrag.isActive) {
        const position = getDragPosition(layout, lastDrag, scrollOffset.get());
        const toIndex = isCompleted
          ? findNearestIndex(layout, position)
          : lastDrag.fromIndex;
        drag.set({...lastDrag, isActive: false});
        scheduleOnRN(onDragEnd, lastDrag.fromIndex, toIndex);
      }
    };

    const handleGesture = Gesture.Pan()
      .enabled(isEnabled)
      .maxPointers(1)
      .minDistance(MIN_HANDLE_DRAG_DISTANCE)
      .onTouchesDown(({changedTouches: [{x, y}]}, stateManager) => {
        const cell = findCellAt(layout, {x, y: y + scrollOffset.get()});
        if (cell && isOnHandle(layout, cell.offset)) {
          handlePointer.set({x, y});
        } else {
          stateManager.fail();
        }
      })
      .onStart(() => startDrag(handlePointer.get()))
      .onUpdate(event => updateDrag(event))
      .onEnd((_event, isCompleted) => endDrag(isCompleted));
    const longPressGesture = Gesture.Pan()
      .enabled(isEnabled)
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart(event => startDrag(event))
      .onUpdate(event => updateDrag(event))
      .onEnd((_event, isCompleted) => endDrag(isCompleted));
    return Gesture.Race(handleGesture, longPressGesture);
  }, [
    drag,
    handlePointer,
    isEnabled,
    layout,
    onDragEnd,
    onDragStart,
    scrollOffset,
  ]);
}
