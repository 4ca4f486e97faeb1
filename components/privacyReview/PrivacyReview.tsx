import {minBy} from 'es-toolkit';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import TextSearch from 'lucide-react-native/icons/text-search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Mask, Project, Rect} from '../../models';
import {getMaskSeekMs} from '../../services/privacy/review/maskRegions';
import {
  EmptyState,
  HeaderButton,
  NoticeStrip,
  useAction,
  useIsLargeText,
  useIsShortWindow,
  useMasks,
  useServices,
} from '../generic';
import {
  DoubleTapGuard,
  PlayerScreen,
  useIsVideoMissing,
  usePanelLayout,
  usePlayback,
  useViewport,
} from '../player';
import {MaskList} from './list/MaskList';
import {MaskOptionsPanel} from './options/MaskOptionsPanel';
import {DrawingBar, ReviewBar} from './ReviewBars';
import {TermsSheet} from './terms/TermsSheet';
import {useMaskActions} from './useMaskActions';
import {useMaskSelection} from './useMaskSelection';
import {ReviewPlayer} from './video/ReviewPlayer';

/** Leaves three rows visible on a regular phone. */
const PLAYER_HEIGHT_RATIO = 0.61;

/** Enlarged rows need more of the height. */
const LARGE_TEXT_PLAYER_HEIGHT_RATIO = 0.5;

/** How far the options sheet reaches above the footer, at the default text size. */
const OPTIONS_SHEET_OVERLAP_PT = 236;

/** The review opens on the frame of the list's first row. */
function getInitialTimeMs(masks: Mask[]): number {
  const firstMask = minBy(masks, mask => mask.startMs);
  return firstMask ? getMaskSeekMs(firstMask) : 0;
}

export function PrivacyReview({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const {privacy} = useServices();
  const {isBesidePlayer, isNarrow} = usePanelLayout();
  // Where height is scarce, the warning scrolls with the list.
  const isWarningInList = useIsShortWindow() || isNarrow;
  const isVideoMissing = useIsVideoMissing(project);
  const masks = useMasks(project.id);
  const playback = usePlayback({
    durationMs: project.durationMs,
    initialTimeMs: getInitialTimeMs(masks),
  });
  const viewport = useViewport(project);
  const selection = useMaskSelection(masks, playback, viewport);
  const actions = useMaskActions(project.id);
  const [isDrawing, setIsDrawing] = useState(false);
  const [areTermsOpen, setAreTermsOpen] = useState(false);
  const playerHeightRatio = useIsLargeText()
    ? LARGE_TEXT_PLAYER_HEIGHT_RATIO
    : PLAYER_HEIGHT_RATIO;
  const areOptionsOpen = selection.optionsMask !== undefined;
  const areOptionsInline = areOptionsOpen && isBesidePlayer;
  const warning = <NoticeStrip message={t('common.detectionWarning')} />;

  const [addRegion] = useAction((rect: Rect) => {
    const mask = privacy.addManualRegion(
      project.id,
      playback.state.getState().timeMs,
      rect,
    );
    setIsDrawing(false);
    selection.openOptions(mask);
  });

  function startDrawing(): void {
    playback.pausePlayback();
    selection.clearSelection();
    setIsDrawing(true);
  }

  function openTerms(): void {
    playback.pausePlayback();
    selection.closeOptions();
    setAreTermsOpen(true);
  }

  return (
    <PlayerScreen
      title={t('privacyReview.title')}
      headerRight={
        !isDrawing && (
          <HeaderButton
            icon={TextSearch}
            label={t('privacyReview.terms.open')}
            onPress={openTerms}
          />
        )
      }
      banner={
        isDrawing && !isBesidePlayer ? (
          <NoticeStrip
            tone="primary"
            icon={SquareDashed}
            message={t('privacyReview.drawing.instruction')}
          />
        ) : (
          !isWarningInList && warning
        )
      }
      playerHeightRatio={isDrawing ? 1 : playerHeightRatio}
      minPanelHeight={areOptionsOpen ? OPTIONS_SHEET_OVERLAP_PT : 0}
      player={
        <ReviewPlayer
          project={project}
          masks={masks}
          playback={playback}
          viewport={viewport}
          selection={selection}
          actions={actions}
          onDraw={isDrawing ? addRegion : undefined}
        />
      }
      mode={isDrawing ? 'drawing' : 'review'}
      footer={
        isDrawing ? (
          <DrawingBar
            onAddRegion={addRegion}
            onCancel={() => setIsDrawing(false)}
          />
        ) : (
          <View
            aria-hidden={areOptionsOpen}
            style={areOptionsInline && styles.hidden}>
            <ReviewBar
              canAddRegion={!isVideoMissing}
              onAddRegion={startDrawing}
            />
          </View>
        )
      }>
      {isDrawing && isBesidePlayer && (
        <EmptyState
          icon={SquareDashed}
          title={t('privacyReview.addRegion')}
          message={t('privacyReview.drawing.instruction')}
        />
      )}
      <DoubleTapGuard
        mode={areOptionsInline ? 'options' : 'list'}
        style={isDrawing ? styles.hidden : styles.panel}>
        <View aria-hidden={areOptionsOpen} style={styles.panel}>
          <MaskList
            projectId={project.id}
            masks={masks}
            selection={selection}
            actions={actions}
            banner={isWarningInList && warning}
            onOpenTerms={openTerms}
          />
        </View>
        <MaskOptionsPanel
          masks={masks}
          playback={playback}
          selection={selection}
          actions={actions}
        />
      </DoubleTapGuard>
      <TermsSheet
        project={project}
        isOpen={areTermsOpen}
        onClose={() => setAreTermsOpen(false)}
      />
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({panel: {flex: 1}, hidden: {display: 'none'}});
