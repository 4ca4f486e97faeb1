import {
  MAX_BURST_FRAME_COUNT,
  MAX_SETTLING_GAP_MS,
  type Burst,
} from './burstTracker';
import {isOverlay} from './overlay';
import {areAdjacent, findPress} from './press';

/** Separates the effect of a press from the next tap, which takes longer to aim. */
const MAX_EFFECT_DELAY_MS = 300;
/** Separates a finger that rests on one control from a second action. */
const MAX_HOLD_MS = 600;

/** Returns both as one burst when `first` is only a press and `second` is its release or its effect. */
export function joinBursts(first: Burst, second: Burst): Burst | undefined {
  const gapMs = second.firstFrame.atMs - first.lastFrame.atMs;
  if (
    gapMs > MAX_HOLD_MS ||
    first.activities.length >= MAX_BURST_FRAME_COUNT ||
    isOverlay(first.activities)
  ) {
    return undefined;
  }
  const press = findPress(first.activities);
  if (!press?.isAlone) {
    return undefined;
  }
  const nextPress = findPress(second.activities);
  const isHeld =
    first.idleMs > MAX_SETTLING_GAP_MS &&
    (!nextPress || areAdjacent(press.rect, nextPress.rect));
  if (gapMs > MAX_EFFECT_DELAY_MS && !isHeld) {
    return undefined;
  }
  return {
    ...first,
    activities: [...first.activities, ...second.activities],
    lastFrame: second.lastFrame,
    pathDistance: first.pathDistance + second.pathDistance,
  };
}
