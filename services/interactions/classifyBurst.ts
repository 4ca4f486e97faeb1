import {getArea, getCenter} from '../video/rects';
import {CONFIDENCE, type Action} from './action';
import type {BurstFeatures} from './describeBurst';
import {
  getChangedArea,
  getChangedFraction,
  MAX_FRAME_GAP_MS,
} from './frameActivity';
import {isControlSized, type Press} from './press';
import {MAX_PANEL_ANIMATION_MS} from './translation';

/** Separates a scroll from content that jumps, such as a chat that receives a message. */
const MIN_SCROLL_MS = 160;
/** Of the height. Separates a pager, which leaves the top bar in place, from navigation. */
const TOP_BAR_BOTTOM = 0.1;
/** Separates a system gesture, which starts at the edge, from a tap near it. */
const MAX_EDGE_DISTANCE_PX = 4;
/** Separate a switch, a checkbox or a chip from a glyph, and from a line of content. */
const MIN_CONTROL_SIZE_PX = 6;
const MAX_COMPACT_CONTROL_SIZE_PX = 40;
/** Final over first width. Separates a ripple from content that fades in. */
const MIN_RIPPLE_GROWTH = 1.3;
/** Of the pressed area. Separates a highlight, which goes away, from content that appears. */
const MAX_LASTING_RATIO = 0.5;
/** Of the viewport. Separates the sparsest change of screen from what a keyframe redraws. */
const MIN_TRANSITION_FRACTION = 0.009;
/** Of the new content. Separate a likely and a clear origin from a change all over the screen. */
const MIN_LIKELY_ORIGIN_SHARE = 0.4;
const MIN_CLEAR_ORIGIN_SHARE = 0.8;

function isScroll({
  translation,
  press,
  opensPanel,
  isOverlay,
  viewport,
}: BurstFeatures): boolean {
  if (!translation?.hasFixedBounds || (press && opensPanel)) {
    return false;
  }
  const isNavigation =
    translation.dx !== 0 &&
    translation.bounds.y < TOP_BAR_BOTTOM * viewport.height;
  const isSlidingOverlay = translation.dy !== 0 && isOverlay;
  return (
    !isNavigation &&
    !isSlidingOverlay &&
    translation.durationMs >=
      (press || opensPanel ? MAX_PANEL_ANIMATION_MS : MIN_SCROLL_MS)
  );
}

function isEdgeSwipe({contactRect}: Press, {viewport}: BurstFeatures): boolean {
  const {x, y} = getCenter(contactRect);
  return (
    Math.min(x, viewport.width - x, viewport.height - y) <= MAX_EDGE_DISTANCE_PX
  );
}

/** A press with no effect elsewhere is a tap when it animates a small control, ripples, or fades again. */
function isLocalTap(
  {rect, contactRect}: Press,
  {isFaint, netChange}: BurstFeatures,
): boolean {
  if (isFaint || Math.min(rect.w, rect.h) < MIN_CONTROL_SIZE_PX) {
    return false;
  }
  return (
    Math.max(rect.w, rect.h) <= MAX_COMPACT_CONTROL_SIZE_PX ||
    rect.w >= MIN_RIPPLE_GROWTH * contactRect.w ||
    getChangedArea(netChange.patches) <= MAX_LASTING_RATIO * getArea(rect)
  );
}

/** Screens are dragged away to the right or downward. */
function isDismissal({
  hasMovement,
  isReturn,
  onsetOffset,
}: BurstFeatures): boolean {
  return hasMovement && (isReturn || onsetOffset.x + onsetOffset.y > 0);
}

/** False too for an animation that was already running when the recording started. */
function isTransition({
  startMs,
  netChange,
  viewport,
  bounds,
  translation,
  isFaint,
}: BurstFeatures): boolean {
  const isJump =
    translation !== undefined && translation.durationMs < MIN_SCROLL_MS;
  return (
    startMs > MAX_FRAME_GAP_MS &&
    !isJump &&
    !isFaint &&
    !isControlSized(bounds, viewport) &&
    getChangedFraction({patches: netChange.patches, viewport}) >=
      MIN_TRANSITION_FRACTION
  );
}

/** Returns the action that a burst shows on its own, or undefined when the screen changed by itself. */
export function classifyBurst(features: BurstFeatures): Action | undefined {
  const {
    viewport,
    startMs,
    endMs,
    bounds,
    press,
    focusedField,
    origin,
    translation,
    isReturn,
  } = features;
  const common = {
    viewport,
    startMs,
    endMs,
    point: getCenter(bounds),
    confidence: CONFIDENCE.observed,
  };

  // A new screen, which changes the top bar, may focus a field by itself.
  if (focusedField && bounds.y >= TOP_BAR_BOTTOM * viewport.height) {
    return {
      ...common,
      kind: 'tap',
      point: getCenter(focusedField),
      targetRect: focusedField,
      isAwaitingEffect: press?.isAlone,
    };
  }
  if (translation && isScroll(features)) {
    return {
      ...common,
      kind: 'scroll',
      startMs: translation.startMs,
      offset: {x: translation.dx, y: translation.dy},
    };
  }
  if (
    features.isOverlay ||
    (press?.isAlone && !isLocalTap(press, features)) ||
    (!press && !isTransition(features))
  ) {
    return undefined;
  }
  if (press ? isEdgeSwipe(press, features) : isDismissal(features)) {
    return {
      ...common,
      kind: 'screenChange',
      confidence: CONFIDENCE.inferred,
      isReturn,
    };
  }
  const tap: Action = {...common, kind: 'tap', isReturn};
  if (press) {
    return {
      ...tap,
      point: getCenter(press.contactRect),
      targetRect: press.rect,
      isAwaitingEffect: press.isAlone,
    };
  }
  // A screen that slides in says nothing about where the finger was.
  if (!origin || translation || origin.share < MIN_LIKELY_ORIGIN_SHARE) {
    return {...tap, confidence: CONFIDENCE.unlocated};
  }
  return {
    ...tap,
    point: getCenter(origin.rect),
    confidence: CONFIDENCE.inferred,
    targetRect:
      origin.share >= MIN_CLEAR_ORIGIN_SHARE ? origin.rect : undefined,
  };
}
