import {useIsFocused} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getExportRange, type Project} from '../../models';
import {
  HeaderButton,
  ProjectGuard,
  useBackHandler,
  useRootNavigation,
} from '../generic';
import {PlayerScreen, usePlayback} from '../player';
import type {RootScreenProps} from '../routes';
import {ExportBar} from './ExportBar';
import {FullScreenPlayer} from './FullScreenPlayer';
import {Overview} from './Overview';
import {ProjectMenu} from './ProjectMenu';
import {ProjectPlayer} from './ProjectPlayer';
import {Transcript} from './Transcript';
import {TrimBar, TrimPanel} from './TrimPanel';

type Panel = 'overview' | 'transcript' | 'trim';

const PLAYER_HEIGHT_RATIOS: Record<Panel, number> = {
  overview: 0.46,
  transcript: 0.46,
  trim: 0.62,
};

/** Leaves the title field room above the keyboard of a small phone. */
const RENAMING_PLAYER_HEIGHT_RATIO = 0.4;

function ProjectDetail({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const playback = usePlayback({
    durationMs: project.durationMs,
    initialTimeMs: project.trimRange?.startMs,
    playRange: getExportRange(project),
  });
  const [panel, setPanel] = useState<Panel>('overview');
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const isOverview = panel === 'overview' && !isFullScreen;
  const closePanel = (): void => setPanel('overview');
  const exitFullScreen = (): void => setIsFullScreen(false);

  useBackHandler(
    useIsFocused() && !isOverview,
    isFullScreen ? exitFullScreen : closePanel,
  );
  // The back swipe of iOS would leave the project, and would compete with the start handle.
  useEffect(
    () => navigation.setOptions({gestureEnabled: isOverview}),
    [navigation, isOverview],
  );

  if (isFullScreen) {
    return (
      <FullScreenPlayer
        project={project}
        playback={playback}
        onClose={exitFullScreen}
      />
    );
  }

  const footers = {
    overview: project.status === 'ready' && !isRenaming && (
      <ExportBar projectId={project.id} />
    ),
    transcript: undefined,
    trim: <TrimBar project={project} onDone={closePanel} />,
  };

  return (
    <PlayerScreen
      title={t(`projectDetail.panels.${panel}`)}
      headerLeft={
        isOverview ? undefined : (
          <HeaderButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={closePanel}
          />
        )
      }
      headerRight={
        isOverview && (
          <ProjectMenu project={project} onTrim={() => setPanel('trim')} />
        )
      }
      playerHeightRatio={
        isOverview && isRenaming
          ? RENAMING_PLAYER_HEIGHT_RATIO
          : PLAYER_HEIGHT_RATIOS[panel]
      }
      player={
        <ProjectPlayer
          project={project}
          playback={playback}
          mode={panel === 'trim' ? 'trim' : 'inline'}
          onToggleFullScreen={() => setIsFullScreen(true)}
        />
      }
      mode={panel}
      footer={footers[panel]}>
      {panel === 'overview' && (
        <Overview
          project={project}
          playback={playback}
          isRenaming={isRenaming}
          onRenamingChange={setIsRenaming}
          onOpenPanel={setPanel}
        />
      )}
      {panel === 'transcript' && (
        <Transcript projectId={project.id} playback={playback} />
      )}
      {panel === 'trim' && <TrimPanel project={project} playback={playback} />}
    </PlayerScreen>
  );
}

export function ProjectDetailScreen({
  route,
}: RootScreenProps<'ProjectDetail'>): ReactElement {
  return (
    <ProjectGuard projectId={route.params.projectId}>
      {project => <ProjectDetail project={project} />}
    </ProjectGuard>
  );
}
