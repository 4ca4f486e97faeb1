import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import type {Point} from '../../../models';
import {MOTION_DURATION_MS, radii} from '../../../stylesheets';
import {
  getCellPosition,
  getShiftedIndex,
  type GridLayout,
} from './gridGeometry';

type GridCellProps = {
  layout: GridLayout;
  index: number;
  /** The index of the item that is being dragged, if any. */
  draggedIndex: number | undefined;
  /** The index at which that item would drop. */
  dropIndex: DerivedValue<number>;
  /** Given to the dragged cell alone, so that no other cell is updated on every frame. */
  dragPosition: DerivedValue<Point> | undefined;
  /** True from the start of the cell's drag until it has settled. */
  isLifted: boolean;
  children: ReactNode;
};

const TIMING = {duration: MOTION_DURATION_MS};

/** Follows the pointer while it is dragged, and otherwise slides to the position of its index. */
export function GridCell({
  layout,
  index,
  draggedIndex,
  dropIndex,
  dragPosition,
  isLifted,
  children,
}: GridCellProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    if (dragPosition) {
      return {left: dragPosition.get().x, top: dragPosition.get().y};
    }
    const {x, y} = getCellPosition(
      layout,
      draggedIndex === undefined
        ? index
        : getShiftedIndex(index, draggedIndex, dropIndex.get()),
    );
    return {left: withTiming(x, TIMING), top: withTiming(y, TIMING)};
  });

  return (
    <Animated.View
      style={[
        styles.cell,
        isLifted && styles.liftedCell,
        {width: layout.cellWidth, height: layout.cellHeight},
        positionStyle,
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: {position: 'absolute', borderRadius: radii.card},
  liftedCell: {zIndex: 1, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)'},
});
