import {isEqual, pick} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {Project, Step} from '../../models';
import {snapToFrame} from '../../services/video/clock';
import {createThemedStyles, PAGE_PADDING, radii} from '../../stylesheets';
import {
  NumberBox,
  StepImage,
  useIsShortWindow,
  useIsWideLayout,
  useSteps,
} from '../generic';
import {usePlaybackState, type Playback} from '../player';

type StepStripProps = {project: Project; playback: Playback};

type StepTileProps = {
  project: Pick<Project, 'width' | 'height' | 'orientationChanges'>;
  playback: Playback;
  step: Step;
  number: number;
};

const StepTile = memo(({project, playback, step, number}: StepTileProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const isDisplayed = usePlaybackState(
    playback,
    ({timeMs, isPlaying}) =>
      !isPlaying && timeMs === snapToFrame(step.screenshotAtMs),
  );

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t('projectDetail.showStep', {number, title: step.title})}
      onPress={() => playback.seekTo(step.screenshotAtMs)}
      style={styles.tile}>
      <StepImage
        project={project}
        step={step}
        style={isWide && !isShort ? styles.largeImage : styles.image}>
        <View style={[styles.outline, isDisplayed && styles.selectedOutline]} />
        <NumberBox value={number} isInCorner isSmall />
      </StepImage>
    </TouchableRipple>
  );
}, isEqual);

/** The steps' screenshots. A tap seeks to the step's frame. */
export function StepStrip({project, playback}: StepStripProps): ReactElement {
  const styles = useStyles();

  // `project` changes with every keystroke in the Guide Editor, which opens above this screen.
  const frameGeometry = pick(project, [
    'width',
    'height',
    'orientationChanges',
  ]);
  return (
    <FlatList
      horizontal
      data={useSteps(project.id)}
      keyExtractor={step => step.id}
      renderItem={({item, index}) => (
        <StepTile
          project={frameGeometry}
          playback={playback}
          step={item}
          number={index + 1}
        />
      )}
      initialNumToRender={7}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {flexGrow: 0},
  content: {gap: 8, paddingHorizontal: PAGE_PADDING, paddingVertical: 4},
  tile: {borderRadius: radii.control},
  image: {width: 66, height: 84},
  largeImage: {width: 108, height: 168},
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.outline,
  },
  selectedOutline: {borderWidth: 2, borderColor: colors.primary},
}));
