import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {
  DISABLED_OPACITY,
  MAX_BAR_FONT_SCALE,
  radii,
  typography,
} from '../../../stylesheets';
import {formatDuration} from '../../../translation/formatters';
import {AppText, NumberBox, StepImage, useRootNavigation} from '../../generic';
import {StepBadge} from '../StepBadge';
import {useEditorLayout} from '../useEditorLayout';
import {useStepMarks} from '../useStepMarks';
import {StepItem, type StepItemProps} from './StepItem';

/** The card's padding and borders on one side. */
const INSET = 14;
const HEADER_HEIGHT = 26;
const HEADER_GAP = 6;
const TEXT_LINE_COUNT = 4;
const IMAGE_WIDTH = 100;
const NARROW_IMAGE_WIDTH = 76;

export function getCardHeight(fontScale: number): number {
  return (
    2 * INSET +
    HEADER_HEIGHT * Math.min(fontScale, MAX_BAR_FONT_SCALE) +
    HEADER_GAP +
    TEXT_LINE_COUNT * typography.bodyStrong.lineHeight * fontScale
  );
}

function StepCardContent(props: StepItemProps): ReactElement {
  const {project, step, index, isSelecting, isLifted} = props;
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const marks = useStepMarks(step, project.trimRange);
  const {isNarrow} = useEditorLayout();
  const imageWidth = isNarrow ? NARROW_IMAGE_WIDTH : IMAGE_WIDTH;

  return (
    <>
      <StepItem {...props} marks={marks} contentStyle={styles.content}>
        <StepImage
          project={project}
          step={step}
          style={[
            {width: imageWidth},
            marks.includes('trimmed') && styles.trimmed,
          ]}
        />
        <View style={styles.details}>
          <View style={styles.header}>
            <NumberBox value={index + 1} />
            <AppText
              variant="caption"
              color="secondaryText"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.time}>
              {formatDuration(step.atMs)}
            </AppText>
            <StepBadge marks={marks} isCompact={isNarrow} />
          </View>
          {/* One text block, so that the instruction gets the lines that the title leaves. */}
          <AppText
            variant="bodySmall"
            numberOfLines={TEXT_LINE_COUNT}
            style={styles.text}>
            <AppText variant="bodyStrong">{step.title}</AppText>
            {'\n'}
            <AppText
              variant="bodySmall"
              color="secondaryText"
              style={styles.text}>
              {step.instruction}
            </AppText>
          </AppText>
        </View>
      </StepItem>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      {!isSelecting && (
        <TouchableRipple
          borderless
          role="button"
          aria-label={t('guideEditor.viewScreenshot', {number: index + 1})}
          disabled={isLifted}
          onPress={() =>
            navigation.navigate('ScreenshotViewer', {
              projectId: step.projectId,
              stepId: step.id,
            })
          }
          style={[styles.imageButton, {width: imageWidth}]}>
          <View />
        </TouchableRipple>
      )}
    </>
  );
}

/** A step in the phone's list. */
export const StepCard = memo(StepCardContent, isEqual);

const styles = StyleSheet.create({
  content: {flexDirection: 'row', gap: 12},
  trimmed: {opacity: DISABLED_OPACITY},
  details: {flex: 1, gap: HEADER_GAP},
  header: {flexDirection: 'row', alignItems: 'center', paddingRight: 26},
  time: {flex: 1, marginLeft: 8},
  text: {lineHeight: typography.bodyStrong.lineHeight},
  imageButton: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    left: INSET,
    borderRadius: radii.control,
  },
});
