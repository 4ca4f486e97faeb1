import {maxBy} from 'es-toolkit';
import type {Rect} from '../../models';
import {expandRect, getArea, intersectRects, unionRects} from '../video/rects';
import {
  getBounds,
  getChangedArea,
  isCaret,
  type FrameActivity,
  type Patch,
} from './frameActivity';
import {containsRect, type Viewport} from './viewport';

/** Of the viewport. Separate a row, a button or a card from a part of a transition. */
const MAX_CONTROL_AREA = 0.24;
const MAX_CONTROL_HEIGHT = 0.3;
/** Of a frame's change. Separates feedback at one position from a change all over the screen. */
const MIN_PRESS_SHARE = 0.7;
/** Separates the caption of a pressed icon from an effect elsewhere. */
const MAX_FEEDBACK_MARGIN_PX = 8;
/** Height over width. Separates a touch from the edge of something that moves. */
const MAX_CONTACT_ASPECT_RATIO = 3;
/** Separate a round ripple, or a part of a touch indicator, from a highlight that fills the height of a row. */
const MAX_ROUND_ASPECT_RATIO = 1.5;
const MAX_TOUCH_SIZE_PX = 14;
/** Per frame. Separates a spreading ripple from a dialog that fades around it. */
const MAX_RIPPLE_GROWTH_PX = 40;
/** Separates the next ring of a ripple from another control. */
const MAX_RIPPLE_GAP_PX = 4;
/** Of the width. Separates a keyboard or a sheet from a control at the bottom edge. */
const MIN_PANEL_WIDTH = 0.85;

type Highlight = {
  /** The first highlight, which is centred on the finger. */
  contactRect: Rect;
  /** The area that the highlight spread over. */
  rect: Rect;
  /** True when the highlight only tinted the area. */
  isFaint: boolean;
};

/** The feedback at the start of a burst. */
export type Press = Highlight & {
  /** True when the burst shows nothing but the press. */
  isAlone: boolean;
};

export function isControlSized(rect: Rect, {width, height}: Viewport): boolean {
  return (
    rect.h <= MAX_CONTROL_HEIGHT * height &&
    getArea(rect) <= MAX_CONTROL_AREA * width * height
  );
}

export function isBottomPanel({rect}: Patch, viewport: Viewport): boolean {
  return (
    rect.y + rect.h >= viewport.height &&
    rect.w >= MIN_PANEL_WIDTH * viewport.width &&
    isControlSized(rect, viewport)
  );
}

export function areAdjacent(first: Rect, second: Rect): boolean {
  return (
    getArea(intersectRects(expandRect(first, MAX_RIPPLE_GAP_PX, 0), second)) > 0
  );
}

function isSliver(patch: Patch): boolean {
  const {w, h} = patch.rect;
  return (
    w <= MAX_TOUCH_SIZE_PX &&
    h > MAX_CONTACT_ASPECT_RATIO * w &&
    !isCaret(patch)
  );
}

/** A ripple is round until it reaches the top and the bottom of its control. */
function getMaxNextHeight({w, h}: Rect): number {
  return w > MAX_ROUND_ASPECT_RATIO * h && w > MAX_TOUCH_SIZE_PX
    ? h + MAX_FEEDBACK_MARGIN_PX
    : h + MAX_RIPPLE_GROWTH_PX;
}

function followHighlight(activities: FrameActivity[]): Highlight | undefined {
  let highlight: Highlight | undefined;
  for (const {patches: allPatches, viewport} of activities) {
    const patches = allPatches.filter(
      patch =>
        !isBottomPanel(patch, viewport) &&
        (highlight ? !isCaret(patch) : !isSliver(patch)),
    );
    const largestPatch = maxBy(patches, patch => patch.areaPx);
    if (!largestPatch) {
      continue;
    }
    const knownRect: Rect = highlight?.rect ?? largestPatch.rect;
    const adjacentPatches = patches.filter(patch =>
      areAdjacent(knownRect, patch.rect),
    );
    if (
      getChangedArea(adjacentPatches) <
      MIN_PRESS_SHARE * getChangedArea(patches)
    ) {
      return highlight;
    }
    const rect = unionRects(knownRect, getBounds(adjacentPatches));
    if (
      !isControlSized(rect, viewport) ||
      (highlight && rect.h > getMaxNextHeight(highlight.rect))
    ) {
      return highlight;
    }
    highlight = {
      contactRect: highlight?.contactRect ?? rect,
      rect,
      isFaint:
        (highlight?.isFaint ?? true) &&
        adjacentPatches.every(patch => patch.isFaint),
    };
  }
  return highlight;
}

/** Returns the small highlight that precedes any larger change, and follows it while it spreads. */
export function findPress(activities: FrameActivity[]): Press | undefined {
  const highlight = followHighlight(activities);
  if (!highlight) {
    return undefined;
  }
  const feedbackRect = expandRect(
    highlight.rect,
    MAX_FEEDBACK_MARGIN_PX,
    MAX_FEEDBACK_MARGIN_PX,
  );
  const isAlone = activities.every(({patches}) =>
    patches.every(
      patch => isCaret(patch) || containsRect(feedbackRect, patch.rect),
    ),
  );
  return {...highlight, isAlone};
}
