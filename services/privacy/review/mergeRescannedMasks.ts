import {groupBy, sortBy, uniq} from 'es-toolkit';
import type {Mask} from '../../../models';
import {getCenter} from '../../video/rects';
import {areRangesOverlapping, containsTime} from '../../video/timeRanges';
import {getMaskBoundsAt} from './maskRegions';

type MasksByValueKey = Record<string, Mask[] | undefined>;

/** An edited range says nothing about the appearance, but no edit changes `referenceMs`. */
function canBeSameAppearance(previousMask: Mask, newMask: Mask): boolean {
  return previousMask.isEdited
    ? containsTime(newMask, previousMask.referenceMs)
    : areRangesOverlapping(previousMask, newMask);
}

function getDistance(previousMask: Mask, newMask: Mask): number {
  const previousCenter = getCenter(previousMask.rect);
  const newCenter = getCenter(
    getMaskBoundsAt(newMask, previousMask.referenceMs),
  );
  return Math.hypot(
    newCenter.x - previousCenter.x,
    newCenter.y - previousCenter.y,
  );
}

/** Returns the previous mask of each new one. Pairs are one-to-one, nearest in time and position first. */
function pairAppearances(
  previousByValueKey: MasksByValueKey,
  newMasks: Mask[],
): Map<Mask, Mask> {
  const candidates = newMasks.flatMap(newMask =>
    (previousByValueKey[newMask.valueKey] ?? [])
      .filter(previousMask => canBeSameAppearance(previousMask, newMask))
      .map(previousMask => ({
        previousMask,
        newMask,
        timeRank: containsTime(newMask, previousMask.referenceMs) ? 0 : 1,
        distance: getDistance(previousMask, newMask),
        offsetMs: Math.abs(newMask.referenceMs - previousMask.referenceMs),
      })),
  );
  const previousByNewMask = new Map<Mask, Mask>();
  const pairedMasks = new Set<Mask>();
  for (const {previousMask, newMask} of sortBy(candidates, [
    'timeRank',
    'distance',
    'offsetMs',
  ])) {
    if (!previousByNewMask.has(newMask) && !pairedMasks.has(previousMask)) {
      previousByNewMask.set(newMask, previousMask);
      pairedMasks.add(previousMask);
    }
  }
  return previousByNewMask;
}

function inheritFromAppearance(newMask: Mask, previousMask: Mask): Mask {
  const {id, state, style, isEdited} = previousMask;
  return isEdited ? previousMask : {...newMask, id, state, style};
}

/** Applies the state and the style on which all previous appearances of the value agree. */
function inheritFromGroup(newMask: Mask, previousMasks: Mask[]): Mask {
  const states = uniq(previousMasks.map(mask => mask.state));
  const styles = uniq(previousMasks.map(mask => mask.style));
  const defaultState =
    newMask.patternType === 'customText' ? 'accepted' : newMask.state;
  return {
    ...newMask,
    state: states.length === 1 ? states[0] : defaultState,
    style: styles.length === 1 ? styles[0] : newMask.style,
  };
}

/**
 * Returns `newMasks` with the user's decisions, edits and styles. A previous mask that the
 * scan did not find again is kept when the user drew, accepted or edited it.
 */
export function mergeRescannedMasks(
  previousMasks: Mask[],
  newMasks: Mask[],
): Mask[] {
  const previousByValueKey: MasksByValueKey = groupBy(
    previousMasks,
    mask => mask.valueKey,
  );
  const previousByNewMask = pairAppearances(previousByValueKey, newMasks);
  const pairedMasks = new Set(previousByNewMask.values());
  const rescannedMasks = newMasks.map(newMask => {
    const previousMask = previousByNewMask.get(newMask);
    return previousMask
      ? inheritFromAppearance(newMask, previousMask)
      : inheritFromGroup(newMask, previousByValueKey[newMask.valueKey] ?? []);
  });
  const retainedMasks = previousMasks.filter(
    mask =>
      !pairedMasks.has(mask) &&
      (mask.origin === 'manual' || mask.state === 'accepted' || mask.isEdited),
  );
  return [...rescannedMasks, ...retainedMasks];
}
