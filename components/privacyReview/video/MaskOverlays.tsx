import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import {FULL_FRAME_RECT, type Mask, type Rect} from '../../../models';
import {
  getMaskRectsAt,
  getNearestContentRects,
} from '../../../services/privacy/review/maskRegions';
import {
  intersectRects,
  mapToRegion,
  unionRects,
} from '../../../services/video/rects';
import {
  EditableRect,
  playerColors,
  StageRect,
  usePlaybackState,
  type Playback,
  type Viewport,
} from '../../player';
import {MaskShape} from './MaskShape';

type MaskOverlaysProps = {
  masks: Mask[];
  selectedMask: Mask | undefined;
  playback: Playback;
  viewport: Viewport;
  onChangeRect(mask: Mask, timeMs: number, rect: Rect): void;
};

type MaskOverlayProps = {mask: Mask; rect: Rect; viewport: Viewport};

const MaskOverlay = memo(({mask, rect, viewport}: MaskOverlayProps) => {
  return (
    <StageRect viewport={viewport} rect={intersectRects(rect, FULL_FRAME_RECT)}>
      <MaskShape mask={mask} />
    </StageRect>
  );
});

/** Returns the displayed rects that an edit moves: those over the content, not the keyboard. */
function getEditableRects(mask: Mask, timeMs: number): Rect[] {
  const displayedRects = getMaskRectsAt(mask, timeMs);
  return getNearestContentRects(mask, timeMs).filter(rect =>
    displayedRects.includes(rect),
  );
}

/** Draws the masks of the displayed frame. While paused, the selected one has handles. */
export function MaskOverlays({
  masks,
  selectedMask,
  playback,
  viewport,
  onChangeRect,
}: MaskOverlaysProps): ReactElement {
  const {t} = useTranslation();
  const timeMs = usePlaybackState(playback, state => state.timeMs);
  const editableRects = usePlaybackState(
    playback,
    useShallow(state =>
      selectedMask && !state.isPlaying
        ? getEditableRects(selectedMask, state.timeMs)
        : [],
    ),
  );
  const bounds = useMemo(
    () =>
      editableRects.length > 0 ? editableRects.reduce(unionRects) : undefined,
    [editableRects],
  );

  return (
    <>
      {masks.flatMap(mask =>
        getMaskRectsAt(mask, timeMs)
          .filter(
            rect => mask !== selectedMask || !editableRects.includes(rect),
          )
          .map((rect, index) => (
            <MaskOverlay
              key={`${mask.id} ${index}`}
              mask={mask}
              rect={rect}
              viewport={viewport}
            />
          )),
      )}
      {selectedMask && bounds && (
        <EditableRect
          key={selectedMask.id}
          viewport={viewport}
          rect={bounds}
          color={playerColors.accent}
          accessibilityLabel={t('privacyReview.selectedMask')}
          onChange={rect => onChangeRect(selectedMask, timeMs, rect)}>
          {editableRects.map((rect, index) => (
            <MaskShape
              key={index}
              mask={selectedMask}
              rect={mapToRegion(rect, bounds)}
            />
          ))}
        </EditableRect>
      )}
    </>
  );
}
