import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point, Rect} from '../../models';
import {toFramePoint, toStageBox} from './geometry/letterbox';
import {
  dragRect,
  findDragTarget,
  type DragTarget,
} from './geometry/rectEditing';
import {playerColors} from './playerColors';
import {useDraftValue} from './useDraftValue';
import type {Viewport} from './useViewport';

type EditableRectProps = {
  viewport: Viewport;
  /** Must keep its identity between renders until it changes. */
  rect: Rect;
  color: string;
  accessibilityLabel: string;
  /** Called once, when a drag ends. */
  onChange(rect: Rect): void;
  /** Fills the rectangle. */
  children?: ReactNode;
};

type Drag = {target: DragTarget; startPoint: Point; startRect: Rect};

const HANDLE_SIZE_PT = 10;
const BORDER_WIDTH_PT = 2;

/** Separates an edit from the jitter of a tap. */
const MIN_DRAG_DISTANCE_PT = 5;

/** The normalized distance of one accessibility action. */
const ACTION_STEP = 0.02;

const TRANSLATION: DragTarget = {x: 'both', y: 'both'};
const BOTTOM_RIGHT_CORNER: DragTarget = {x: 'end', y: 'end'};

const ACTIONS = [
  {name: 'moveUp', target: TRANSLATION, x: 0, y: -ACTION_STEP},
  {name: 'moveDown', target: TRANSLATION, x: 0, y: ACTION_STEP},
  {name: 'moveLeft', target: TRANSLATION, x: -ACTION_STEP, y: 0},
  {name: 'moveRight', target: TRANSLATION, x: ACTION_STEP, y: 0},
  {name: 'increaseWidth', target: BOTTOM_RIGHT_CORNER, x: ACTION_STEP, y: 0},
  {name: 'decreaseWidth', target: BOTTOM_RIGHT_CORNER, x: -ACTION_STEP, y: 0},
  {name: 'increaseHeight', target: BOTTOM_RIGHT_CORNER, x: 0, y: ACTION_STEP},
  {name: 'decreaseHeight', target: BOTTOM_RIGHT_CORNER, x: 0, y: -ACTION_STEP},
] as const;

/** A rectangle on a `VideoStage` that a drag moves, or resizes by a corner or an edge. */
export function EditableRect({
  viewport: {frameBox, panGesture, pinchGesture},
  rect,
  color,
  accessibilityLabel,
  onChange,
  children,
}: EditableRectProps): ReactElement {
  const {t} = useTranslation();
  const {draft, commitDraft} = useDraftValue(rect, onChange);
  const drag = useSharedValue<Drag | undefined>(undefined);

  // The gesture spans the stage, so that a second finger anywhere cancels the edit and pinches.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(MIN_DRAG_DISTANCE_PT)
        .maxPointers(1)
        .blocksExternalGesture(panGesture)
        .simultaneousWithExternalGesture(pinchGesture)
        .onTouchesDown(
          ({changedTouches: [touch], numberOfTouches}, stateManager) => {
            const startRect = draft.get();
            const target = findDragTarget(
              toStageBox(startRect, frameBox.get()),
              touch,
            );
            if (target && numberOfTouches === 1) {
              drag.set({
                target,
                startRect,
                startPoint: toFramePoint(touch, frameBox.get()),
              });
            } else {
              stateManager.fail();
            }
          },
        )
        .onUpdate(event => {
          const currentDrag = drag.get();
          if (currentDrag) {
            const {target, startPoint, startRect} = currentDrag;
            const {x, y} = toFramePoint(event, frameBox.get());
            draft.set(
              dragRect(startRect, target, {
                x: x - startPoint.x,
                y: y - startPoint.y,
              }),
            );
          }
        })
        .onEnd((_event, isCompleted) => {
          if (isCompleted) {
            scheduleOnRN(commitDraft, draft.get());
          } else {
            draft.set(rect);
          }
        }),
    [commitDraft, draft, drag, frameBox, panGesture, pinchGesture, rect],
  );
  const boxStyle = useAnimatedStyle(() =>
    toStageBox(draft.get(), frameBox.get()),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          accessibilityActions={ACTIONS.map(({name}) => ({
            name,
            label: t(`player.rectActions.${name}`),
          }))}
          onAccessibilityAction={({nativeEvent}) => {
            const action = ACTIONS.find(
              ({name}) => name === nativeEvent.actionName,
            );
            if (action) {
              onChange(dragRect(rect, action.target, action));
            }
          }}
          style={[styles.box, boxStyle]}>
          {children}
          <View style={[styles.border, {borderColor: color}]} />
          {CORNER_STYLES.map((cornerStyle, index) => (
            <View
              key={index}
              style={[styles.handle, cornerStyle, {borderColor: color}]}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const HANDLE_OFFSET_PT = -HANDLE_SIZE_PT / 2 - BORDER_WIDTH_PT;

const CORNER_STYLES = [
  {left: HANDLE_OFFSET_PT, top: HANDLE_OFFSET_PT},
  {right: HANDLE_OFFSET_PT, top: HANDLE_OFFSET_PT},
  {left: HANDLE_OFFSET_PT, bottom: HANDLE_OFFSET_PT},
  {right: HANDLE_OFFSET_PT, bottom: HANDLE_OFFSET_PT},
];

const styles = StyleSheet.create({
  box: {position: 'absolute'},
  border: {
    ...StyleSheet.absoluteFill,
    margin: -BORDER_WIDTH_PT,
    borderWidth: BORDER_WIDTH_PT,
    borderRadius: 2,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE_PT,
    height: HANDLE_SIZE_PT,
    borderRadius: HANDLE_SIZE_PT / 2,
    borderWidth: BORDER_WIDTH_PT,
    backgroundColor: playerColors.text,
  },
});
