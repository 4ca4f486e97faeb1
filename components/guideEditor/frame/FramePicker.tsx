import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Project} from '../../../models';
import {Button, useAction, useSteps} from '../../generic';
import {
  FrameControls,
  playerColors,
  Timeline,
  useIsVideoMissing,
  usePlayback,
  useViewport,
  VideoStage,
} from '../../player';
import {StageScreen} from './StageScreen';

type FramePickerProps = {
  project: Project;
  title: string;
  initialTimeMs: number;
  /** Saves the choice and closes the screen. After a rejection, the picker stays open. */
  onPick(timeMs: number): Promise<void>;
};

const MARKER_SIZE = 4;

export function FramePicker({
  project,
  title,
  initialTimeMs,
  onPick,
}: FramePickerProps): ReactElement {
  const {t} = useTranslation();
  const playback = usePlayback({durationMs: project.durationMs, initialTimeMs});
  const viewport = useViewport(project);
  const steps = useSteps(project.id);
  const isVideoMissing = useIsVideoMissing(project);
  const isFocused = useIsFocused();
  const [pickFrame, isSaving] = useAction(async () => {
    // A second tap arrives while the screen is already closing.
    if (isFocused) {
      playback.pausePlayback();
      await onPick(playback.state.getState().timeMs);
    }
  });

  return (
    <StageScreen
      title={title}
      hint={t('guideEditor.frame.hint')}
      controls={
        <>
          <Timeline project={project} playback={playback}>
            {steps.map(({id, screenshotAtMs}) => (
              <View
                key={id}
                style={[
                  styles.stepMarker,
                  {left: `${(screenshotAtMs / project.durationMs) * 100}%`},
                ]}
              />
            ))}
          </Timeline>
          <FrameControls playback={playback} />
        </>
      }
      buttons={
        <Button
          label={t('guideEditor.frame.confirm')}
          isExpanded
          isDisabled={isVideoMissing}
          isLoading={isSaving}
          onPress={pickFrame}
        />
      }>
      <VideoStage project={project} playback={playback} viewport={viewport} />
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  stepMarker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: playerColors.accent,
  },
});
