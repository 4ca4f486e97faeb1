import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {MAX_BAR_FONT_SCALE, radii} from '../../../stylesheets';
import {formatDuration} from '../../../translation/formatters';
import {AppText, StepImage, useRootNavigation} from '../../generic';
import {playerColors} from '../../player';
import {StepArrowButton} from '../StepArrowButton';
import type {StepContext} from '../StepGuard';

type StepPictureProps = StepContext & {onOpenStep(stepId: string): void};

/** The window height that the bars, both fields and the buttons need; the picture takes the rest. */
const RESERVED_HEIGHT = 450;
const MIN_HEIGHT = 168;
const MAX_HEIGHT = 520;

/** The whole screenshot, which opens the viewer, between the buttons for the neighbouring steps. */
export function StepPicture({
  project,
  steps,
  index,
  onOpenStep,
}: StepPictureProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const height = clamp(
    useWindowDimensions().height - RESERVED_HEIGHT,
    MIN_HEIGHT,
    MAX_HEIGHT,
  );
  const step = steps[index];
  const arrowProps = {
    index,
    stepCount: steps.length,
    onChangeIndex: (newIndex: number) => onOpenStep(steps[newIndex].id),
  };

  return (
    <View style={[styles.stage, {height}]}>
      <StepArrowButton direction="previous" {...arrowProps} />
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('guideEditor.viewScreenshot', {number: index + 1})}
        onPress={() =>
          navigation.navigate('ScreenshotViewer', {
            projectId: project.id,
            stepId: step.id,
          })
        }
        style={styles.imageButton}>
        <StepImage
          project={project}
          step={step}
          fit="contain"
          style={styles.image}
        />
      </TouchableRipple>
      <StepArrowButton direction="next" {...arrowProps} />
      <AppText
        variant="caption"
        color="onPlayer"
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.time}>
        {formatDuration(step.atMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: playerColors.background,
  },
  imageButton: {flex: 1, alignSelf: 'stretch', borderRadius: radii.control},
  image: {flex: 1},
  time: {
    position: 'absolute',
    left: 6,
    bottom: 8,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: playerColors.scrim,
  },
});
