import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getExportRange, type Project} from '../../models';
import {IconButton, useSteps} from '../generic';
import {
  FrameControls,
  PlaybackBar,
  Timeline,
  useIsVideoMissing,
  useViewport,
  VideoStage,
  type Playback,
} from '../player';
import {useTrimSelection} from './useTrimSelection';

type ProjectPlayerProps = {
  project: Project;
  playback: Playback;
  mode: 'inline' | 'fullScreen' | 'trim';
  onToggleFullScreen(): void;
};

export function ProjectPlayer({
  project,
  playback,
  mode,
  onToggleFullScreen,
}: ProjectPlayerProps): ReactElement {
  const {t} = useTranslation();
  const viewport = useViewport(project);
  const steps = useSteps(project.id);
  const trimSelection = useTrimSelection(project);
  const hasVideo = !useIsVideoMissing(project) && project.width > 0;
  const isFullScreen = mode === 'fullScreen';

  return (
    <>
      <VideoStage
        project={project}
        playback={playback}
        viewport={viewport}
        isZoomable={isFullScreen}
        onTap={playback.togglePlayback}
      />
      {mode === 'trim' && (
        <>
          <Timeline
            project={project}
            playback={playback}
            selection={trimSelection}
          />
          <FrameControls playback={playback} />
        </>
      )}
      {(isFullScreen || (mode === 'inline' && hasVideo)) && (
        <PlaybackBar
          playback={playback}
          activeRange={getExportRange(project)}
          markerTimesMs={steps.map(step => step.atMs)}>
          <IconButton
            icon={isFullScreen ? Minimize : Maximize}
            iconSize={20}
            label={t(
              isFullScreen ? 'player.exitFullScreen' : 'player.enterFullScreen',
            )}
            color="onPlayer"
            onPress={onToggleFullScreen}
          />
        </PlaybackBar>
      )}
    </>
  );
}
