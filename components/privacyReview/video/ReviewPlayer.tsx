import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FULL_FRAME_RECT,
  type Mask,
  type Project,
  type Rect,
} from '../../../models';
import {MIN_MASK_DURATION_MS} from '../../../services/privacy/review/adjustMaskRange';
import {getMaskBoundsAt} from '../../../services/privacy/review/maskRegions';
import {
  FrameControls,
  playerColors,
  RectDrawingLayer,
  Timeline,
  VideoStage,
  type Playback,
  type Viewport,
} from '../../player';
import type {MaskActions} from '../useMaskActions';
import type {MaskSelection} from '../useMaskSelection';
import {findTouchedMask} from './findTouchedMask';
import {MaskLane} from './MaskLane';
import {MaskOverlays} from './MaskOverlays';

type ReviewPlayerProps = {
  project: Project;
  masks: Mask[];
  playback: Playback;
  viewport: Viewport;
  selection: MaskSelection;
  actions: MaskActions;
  /** While set, a drag on the video draws a region. */
  onDraw?(rect: Rect): void;
};

export function ReviewPlayer({
  project,
  masks,
  playback,
  viewport,
  selection,
  actions,
  onDraw,
}: ReviewPlayerProps): ReactElement {
  const {t} = useTranslation();
  const {selectedMask} = selection;

  function selectTouchedMask(touchRect: Rect): void {
    const mask = findTouchedMask(
      masks,
      playback.state.getState().timeMs,
      touchRect,
    );
    if (mask) {
      selection.openOptions(mask);
    } else {
      selection.clearSelection();
    }
  }

  function getZoomTarget(): Rect {
    return selectedMask
      ? getMaskBoundsAt(selectedMask, playback.state.getState().timeMs)
      : FULL_FRAME_RECT;
  }

  return (
    <>
      <VideoStage
        project={project}
        playback={playback}
        viewport={viewport}
        getZoomTarget={getZoomTarget}
        onTap={onDraw ? undefined : selectTouchedMask}>
        <MaskOverlays
          masks={masks}
          selectedMask={selectedMask}
          playback={playback}
          viewport={viewport}
          onChangeRect={actions.setMaskRect}
        />
        {onDraw && (
          <RectDrawingLayer
            viewport={viewport}
            color={playerColors.accent}
            onDraw={onDraw}
          />
        )}
      </VideoStage>
      <Timeline
        project={project}
        playback={playback}
        selection={
          selectedMask && {
            range: selectedMask,
            minLengthMs: MIN_MASK_DURATION_MS,
            edgeLabels: {
              startMs: t('privacyReview.startHandle'),
              endMs: t('privacyReview.endHandle'),
            },
            onChange: range => actions.dragMaskRange(selectedMask, range),
          }
        }>
        <MaskLane masks={masks} durationMs={project.durationMs} />
      </Timeline>
      <FrameControls playback={playback} />
    </>
  );
}
