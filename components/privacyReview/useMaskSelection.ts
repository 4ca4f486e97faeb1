import {useCallback, useState} from 'react';
import type {Mask} from '../../models';
import {
  getMaskBoundsAt,
  getMaskSeekMs,
} from '../../services/privacy/review/maskRegions';
import type {Playback, Viewport} from '../player';

export type MaskSelection = {
  selectedMask: Mask | undefined;
  /** The selected mask while its options are open. */
  optionsMask: Mask | undefined;
  /** Selects `mask` and brings it into view, in time and in position. */
  revealMask(mask: Mask): void;
  /** Selects `mask` without seeking, and opens its options. */
  openOptions(mask: Mask): void;
  /** Keeps the selection, so that the handles stay available. */
  closeOptions(): void;
  /** Also resets a zoom that `revealMask` applied. */
  clearSelection(): void;
};

/** In a narrower frame, text is too small to read and handles are too close to grab. */
const MIN_READABLE_FRAME_WIDTH_PT = 200;

export function useMaskSelection(
  masks: Mask[],
  playback: Playback,
  viewport: Viewport,
): MaskSelection {
  const [maskId, setMaskId] = useState<string>();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [isAutoZoomed, setIsAutoZoomed] = useState(false);
  const selectedMask = masks.find(mask => mask.id === maskId);
  const closeOptions = useCallback(() => setAreOptionsOpen(false), []);

  return {
    selectedMask,
    optionsMask: areOptionsOpen ? selectedMask : undefined,
    revealMask(mask) {
      const timeMs = getMaskSeekMs(mask);
      setMaskId(mask.id);
      playback.pausePlayback();
      playback.seekTo(timeMs);
      const needsZoom =
        !viewport.isZoomed &&
        viewport.fittedBox.width < MIN_READABLE_FRAME_WIDTH_PT;
      if (needsZoom) {
        setIsAutoZoomed(true);
      }
      if (needsZoom || viewport.isZoomed) {
        viewport.zoomToRect(getMaskBoundsAt(mask, timeMs));
      }
    },
    openOptions(mask) {
      setMaskId(mask.id);
      setAreOptionsOpen(true);
      playback.pausePlayback();
    },
    closeOptions,
    clearSelection() {
      setMaskId(undefined);
      closeOptions();
      if (isAutoZoomed) {
        setIsAutoZoomed(false);
        viewport.resetZoom();
      }
    },
  };
}
