import {getSignatureDistance, type ScreenSignature} from './screenSignature';

/** Bounds the memory; few navigation stacks are deeper. */
const MAX_DEPTH = 8;
/** Of the distance to the screen just left. Separates the same screen from one with the same layout. */
const MAX_SAME_SCREEN_RATIO = 0.08;

/** Records a transition, and returns true when it leads back to a screen that was left earlier. */
export type RecordTransition = (
  before: ScreenSignature,
  after: ScreenSignature,
) => boolean;

export function createScreenHistory(): RecordTransition {
  let stack: ScreenSignature[] = [];

  return (before, after) => {
    const maxDistance =
      MAX_SAME_SCREEN_RATIO * getSignatureDistance(before, after);
    const matchIndex = stack.findIndex(
      signature => getSignatureDistance(signature, after) < maxDistance,
    );
    stack =
      matchIndex === -1
        ? [...stack, before].slice(-MAX_DEPTH)
        : stack.slice(0, matchIndex);
    return matchIndex !== -1;
  };
}
