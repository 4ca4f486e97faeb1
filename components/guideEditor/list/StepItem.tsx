import {noop} from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Project, Step} from '../../../models';
import {formatDuration} from '../../../translation/formatters';
import {Card, Icon} from '../../generic';
import type {GridLayout} from '../reorder/gridGeometry';
import type {StepMark} from '../useStepMarks';
import type {StepEdits} from '../useStepEdits';
import {useStepOptions} from '../useStepOptions';

/** Cards and tiles compare these by value, so every function must keep its identity. */
export type StepItemProps = {
  project: Pick<
    Project,
    'width' | 'height' | 'orientationChanges' | 'trimRange'
  >;
  step: Step;
  index: number;
  layout: GridLayout;
  isSelecting: boolean;
  /** Checked while `isSelecting`; otherwise open in the storyboard's editor. */
  isSelected: boolean;
  isLifted: boolean;
  edits: StepEdits;
  onPress(stepId: string): void;
};

type StepItemFrameProps = StepItemProps & {
  marks: StepMark[];
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** What a card and a tile share: the press, the drag handle or checkbox, and the accessibility actions. */
export function StepItem({
  step,
  index,
  layout,
  isSelecting,
  isSelected,
  isLifted,
  edits,
  onPress,
  marks,
  contentStyle,
  children,
}: StepItemFrameProps): ReactElement {
  const {t} = useTranslation();
  const options = useStepOptions(step, index, layout.itemCount, edits);
  const checkboxIcon = isSelected ? CircleCheck : Circle;

  return (
    <Card
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={[
        t('guideEditor.stepNumber', {number: index + 1}),
        step.title,
        formatDuration(step.atMs),
        ...marks.map(mark => t(`guideEditor.marks.${mark}`)),
      ].join(', ')}
      aria-selected={isSelected && !isSelecting}
      accessibilityHint={step.instruction}
      accessibilityActions={
        isSelecting
          ? []
          : options
              .filter(option => !option.isDisabled)
              .map(({name, label}) => ({name, label}))
      }
      onAccessibilityAction={({nativeEvent}) =>
        options.find(({name}) => name === nativeEvent.actionName)?.onPress()
      }
      isSelected={isSelected || isLifted}
      // Releasing a dragged item is not a press.
      onPress={isLifted ? noop : () => onPress(step.id)}
      style={styles.card}
      contentStyle={contentStyle}>
      {children}
      {/* The grid hit-tests the handle, in a larger area of this corner. */}
      <View
        testID="step-handle"
        style={[styles.handle, styles[layout.handleCorner]]}>
        <Icon
          icon={isSelecting ? checkboxIcon : GripVertical}
          color={isSelecting && isSelected ? 'primary' : 'secondaryText'}
          size={isSelecting ? 24 : 22}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  handle: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  top: {top: 0, width: 44, height: 50},
  bottom: {bottom: 0, width: 36, height: 38},
});
