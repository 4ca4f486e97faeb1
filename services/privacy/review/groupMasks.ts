import {groupBy, sortBy} from 'es-toolkit';
import type {Mask, MaskState, PatternType, TimeRange} from '../../../models';

/** All appearances of one value. The range runs from the first to the last. */
export type MaskGroup = TimeRange & {
  valueKey: string;
  patternType: PatternType;
  previewText: string;
  /** `suggested` while any appearance is unreviewed; `mixed` when some are accepted and the others rejected. */
  state: MaskState | 'mixed';
  /** Sorted by `startMs`. */
  masks: Mask[];
};

function getGroupState(masks: Mask[]): MaskGroup['state'] {
  const states = new Set(masks.map(mask => mask.state));
  if (states.has('suggested')) {
    return 'suggested';
  }
  return states.size === 1 ? masks[0].state : 'mixed';
}

/** Sorted by first appearance, then from top to bottom, so that a decision never moves a row. */
export function groupMasks(masks: Mask[]): MaskGroup[] {
  const sortedMasks = sortBy(masks, ['startMs', mask => mask.rect.y, 'id']);
  return Object.values(groupBy(sortedMasks, mask => mask.valueKey)).map(
    appearances => {
      const [{valueKey, patternType, previewText, startMs}] = appearances;
      return {
        valueKey,
        patternType,
        previewText,
        startMs,
        endMs: Math.max(...appearances.map(mask => mask.endMs)),
        state: getGroupState(appearances),
        masks: appearances,
      };
    },
  );
}
