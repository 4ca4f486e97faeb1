import {range, union} from 'es-toolkit';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MOTION_DURATION_MS} from '../../../stylesheets';
import {useElementSize, useIsRecording} from '../../generic';
import {STOP_CONTROL_CLEARANCE} from '../../generic/overlays/FloatingArea';
import {useTimedFlag} from '../useTimedFlag';
import {getDragPosition, NO_DRAG} from './dragGeometry';
import {GridCell} from './GridCell';
import {
  findNearestIndex,
  getContentHeight,
  getRenderedRange,
  getRevealingOffset,
  getRowHeight,
  type GridLayout,
} from './gridGeometry';
import {useAutoScroll} from './useAutoScroll';
import {useDragGesture} from './useDragGesture';

type ReorderableGridProps<Item> = {
  items: Item[];
  /** Must keep its identity between renders until it changes. */
  layout: GridLayout;
  label: string;
  /** The grid scrolls to this item whenever the index or the number of columns changes. */
  revealedIndex: number;
  isDragEnabled: boolean;
  renderItem(item: Item, index: number, isLifted: boolean): ReactNode;
  onDragStart(): void;
  onMove(fromIndex: number, toIndex: number): void;
};

/**
 * A virtualized grid, of one column or more, whose cells are reordered by dragging.
 * `FlatList` does not fit: it groups cells into row views, and remounts a cell that changes row.
 */
export function ReorderableGrid<Item extends {id: string}>({
  items,
  layout,
  label,
  revealedIndex,
  isDragEnabled,
  renderItem,
  onDragStart,
  onMove,
}: ReorderableGridProps<Item>): ReactElement {
  const [viewportSize, handleLayout] = useElementSize();
  const windowHeight = useWindowDimensions().height;
  const viewportHeight = viewportSize?.height || windowHeight;
  const contentHeight =
    getContentHeight(layout) + (useIsRecording() ? STOP_CONTROL_CLEARANCE : 0);
  const isMotionReduced = useReducedMotion();
  const [topRowIndex, setTopRowIndex] = useState(0);
  const [draggedIndex, setDraggedIndex] = useState<number>();
  const [droppedIndex, setDroppedIndex] = useState<number>();
  const [isSettling, startSettling] = useTimedFlag(MOTION_DURATION_MS);
  // A dropped cell stays above the others until it has slid into position.
  const liftedIndex = draggedIndex ?? (isSettling ? droppedIndex : undefined);

  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  const drag = useSharedValue(NO_DRAG);
  const dragPosition = useDerivedValue(() =>
    getDragPosition(layout, drag.get(), scrollOffset.get()),
  );
  const dropIndex = useDerivedValue(() =>
    findNearestIndex(layout, dragPosition.get()),
  );

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / getRowHeight(layout)),
    (rowIndex, previousRowIndex) => {
      if (rowIndex !== previousRowIndex) {
        scheduleOnRN(setTopRowIndex, rowIndex);
      }
    },
  );

  const handleDragStart = useCallback(
    (fromIndex: number) => {
      setDraggedIndex(fromIndex);
      onDragStart();
    },
    [onDragStart],
  );
  const handleDragEnd = useCallback(
    (fromIndex: number, toIndex: number) => {
      setDraggedIndex(undefined);
      setDroppedIndex(toIndex);
      startSettling();
      if (toIndex !== fromIndex) {
        onMove(fromIndex, toIndex);
      }
    },
    [onMove, startSettling],
  );
  const gesture = useDragGesture({
    layout,
    isEnabled: isDragEnabled,
    drag,
    scrollOffset,
    onDragStart: handleDragStart,
    onDragEnd: handleDragEnd,
  });
  useAutoScroll({
    isEnabled: draggedIndex !== undefined,
    drag,
    scrollViewRef,
    scrollOffset,
    viewportHeight,
    contentHeight,
  });

  const revealItem = useEffectEvent((index: number) =>
    scrollViewRef.current?.scrollTo({
      y: getRevealingOffset(layout, index, scrollOffset.get(), viewportHeight),
      animated: !isMotionReduced,
    }),
  );
  useEffect(
    () => revealItem(revealedIndex),
    [revealedIndex, layout.columnCount],
  );

  const {startIndex, endIndex} = getRenderedRange(
    layout,
    topRowIndex,
    viewportHeight,
  );
  // The dragged cell stays mounted however far the grid scrolls from its index.
  const renderedIndexes = union(
    range(startIndex, endIndex),
    draggedIndex === undefined ? [] : [draggedIndex],
  ).sort((first, second) => first - second);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollViewRef}
          aria-label={label}
          onScroll={handleScroll}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{height: contentHeight}}>
          {renderedIndexes.map(index => (
            <GridCell
              key={items[index].id}
              layout={layout}
              index={index}
              draggedIndex={draggedIndex}
              dropIndex={dropIndex}
              isLifted={index === liftedIndex}
              dragPosition={index === draggedIndex ? dragPosition : undefined}>
              {renderItem(items[index], index, index === liftedIndex)}
            </GridCell>
          ))}
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1}});
