import {isEqual, partition} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DISABLED_OPACITY, typography} from '../../../stylesheets';
import {formatDuration} from '../../../translation/formatters';
import {AppText, NumberBox, StepImage} from '../../generic';
import {StepBadge} from '../StepBadge';
import {useContentFontScale} from '../useContentFontScale';
import {useStepMarks} from '../useStepMarks';
import {StepItem, type StepItemProps} from './StepItem';

const PADDING = 8;
const BORDER_WIDTH = 2;
const TITLE_LINE_COUNT = 2;

/** Centres the title's first line on the number box. */
const TITLE_OFFSET = 3;

/** Keeps the handle, which is taller than the timestamp, clear of the title. */
const HANDLE_CLEARANCE = 6;

function getCaptionHeight(fontScale: number): number {
  return (
    TITLE_OFFSET +
    HANDLE_CLEARANCE +
    (TITLE_LINE_COUNT * typography.label.lineHeight +
      typography.caption.lineHeight) *
      fontScale
  );
}

export function getTileHeight(imageHeight: number, fontScale: number): number {
  return (
    2 * BORDER_WIDTH + 3 * PADDING + imageHeight + getCaptionHeight(fontScale)
  );
}

function StepTileContent(props: StepItemProps): ReactElement {
  const {project, step, index} = props;
  const marks = useStepMarks(step, project.trimRange);
  // Only a warning may cover part of the screenshot.
  const [editedMarks, warningMarks] = partition(
    marks,
    mark => mark === 'edited',
  );
  const captionHeight = getCaptionHeight(useContentFontScale());

  return (
    <StepItem {...props} marks={marks} contentStyle={styles.content}>
      <View style={styles.picture}>
        <StepImage
          project={project}
          step={step}
          style={[
            StyleSheet.absoluteFill,
            marks.includes('trimmed') && styles.trimmed,
          ]}
        />
        <StepBadge marks={warningMarks} />
      </View>
      <View style={[styles.caption, {height: captionHeight}]}>
        <View style={styles.gutter}>
          <NumberBox value={index + 1} />
          <StepBadge marks={editedMarks} isCompact />
        </View>
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={TITLE_LINE_COUNT}>
            {step.title}
          </AppText>
          <AppText variant="caption" color="secondaryText" isTabular>
            {formatDuration(step.atMs)}
          </AppText>
        </View>
      </View>
    </StepItem>
  );
}

/** A step in the storyboard's grid. */
export const StepTile = memo(StepTileContent, isEqual);

const styles = StyleSheet.create({
  content: {padding: PADDING, gap: PADDING},
  picture: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 6,
  },
  trimmed: {opacity: DISABLED_OPACITY},
  caption: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  gutter: {alignItems: 'center', gap: 8},
  text: {flex: 1, gap: 4, paddingTop: TITLE_OFFSET},
});
