import type {Rect} from '../../models';
import {
  containsPoint,
  expandRect,
  getArea,
  intersectRects,
  unionRects,
} from '../video/rects';
import type {Action} from './action';
import {MAX_SETTLING_GAP_MS} from './burstTracker';
import type {BurstFeatures} from './describeBurst';

/** Separates consecutive flicks from scrolls with a pause for reading between them. */
const MAX_FLICK_GAP_MS = 1000;
/** Of the viewport. Separates the last phase of an animation from the transition of a new tap. */
const MAX_SETTLING_FRACTION = 0.14;
/** Separates a redraw or a keyboard that follows a transition from a tap without a visible press. */
const MAX_REDRAW_GAP_MS = 500;
/** Separates a slow response to a press from the next action. */
const MAX_RESPONSE_GAP_MS = 1500;
/** Separates content that an action loads into a blank area from the next action. */
const MAX_LOADING_GAP_MS = 4000;
/** Separates the next line of a field from the next field. */
const MAX_LINE_GAP_PX = 6;

function unionOptionalRects(first?: Rect, second?: Rect): Rect | undefined {
  return first && second ? unionRects(first, second) : first ?? second;
}

/** Returns both as one text entry when they type into the same field. */
export function mergeTextEntries(
  first: Action,
  second: Action,
): Action | undefined {
  if (
    !first.targetRect ||
    !first.typedRect ||
    !second.typedRect ||
    getArea(
      intersectRects(
        expandRect(first.typedRect, first.targetRect.w, MAX_LINE_GAP_PX),
        second.typedRect,
      ),
    ) === 0
  ) {
    return undefined;
  }
  return {
    ...first,
    endMs: second.endMs,
    targetRect: unionOptionalRects(first.targetRect, second.targetRect),
    keyboardRect: unionOptionalRects(first.keyboardRect, second.keyboardRect),
    typedRect: unionRects(first.typedRect, second.typedRect),
  };
}

function mergeScrolls(first: Action, second: Action): Action | undefined {
  if (
    !first.offset ||
    !second.offset ||
    (first.offset.x === 0) !== (second.offset.x === 0) ||
    second.startMs - first.endMs > MAX_FLICK_GAP_MS
  ) {
    return undefined;
  }
  return {
    ...first,
    endMs: second.endMs,
    offset: {
      x: first.offset.x + second.offset.x,
      y: first.offset.y + second.offset.y,
    },
  };
}

/** Returns the longest delay after `previous` at which the burst is still its effect. */
function getMaxEffectDelayMs(
  previous: Action,
  features: BurstFeatures,
): number {
  const {
    press,
    peakFraction,
    hasMovement,
    netChange,
    endsAnimation,
    opensPanel,
  } = features;
  if (
    features.focusedField &&
    previous.isAwaitingEffect &&
    containsPoint(features.focusedField, previous.point)
  ) {
    return MAX_RESPONSE_GAP_MS;
  }
  if (endsAnimation && !hasMovement) {
    return Infinity;
  }
  // The shimmer of a placeholder can pass for a faint press.
  if (netChange.isAdditive && !hasMovement && (!press || press.isFaint)) {
    return MAX_LOADING_GAP_MS;
  }
  if (press) {
    return peakFraction <= MAX_SETTLING_FRACTION ? MAX_SETTLING_GAP_MS : 0;
  }

  if (previous.isAwaitingEffect) {
    return MAX_RESPONSE_GAP_MS;
  }
  return !hasMovement || opensPanel ? MAX_REDRAW_GAP_MS : MAX_SETTLING_GAP_MS;
}

/** Returns both as one action when `next`, classified from `features`, continues `previous` or is its effect. */
export function mergeActions(
  previous: Action,
  next: Action,
  features: BurstFeatures,
): Action | undefined {
  if (next.kind === 'scroll') {
    return mergeScrolls(previous, next);
  }
  const gapMs = next.startMs - previous.endMs;
  const isEffect =
    next.kind === 'screenChange'
      ? previous.kind === 'screenChange' &&
        !features.press &&
        gapMs <= MAX_SETTLING_GAP_MS
      : gapMs <= getMaxEffectDelayMs(previous, features);
  if (!isEffect) {
    return undefined;
  }
  // A text entry ends with its last key: its masks and its screenshot depend on that.
  return previous.kind === 'textEntry' &&
    features.peakFraction > MAX_SETTLING_FRACTION
    ? previous
    : {
        ...previous,
        endMs: next.endMs,
        isAwaitingEffect: previous.isAwaitingEffect && next.isAwaitingEffect,
        isReturn: previous.isReturn || next.isReturn,
      };
}
