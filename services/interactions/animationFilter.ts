import type {Rect} from '../../models';
import {expandRect, getArea, intersectRects} from '../video/rects';
import type {FrameActivity} from './frameActivity';

/** Separates a spinner or a playing video from the feedback of a press. */
const MIN_ANIMATION_MS = 700;
/** Separates the steps of a spinner from the blinks of a caret and from repeated taps. */
const MAX_ANIMATION_GAP_MS = 170;
/** Separates the next step of a spinner from a change beside it. */
const AREA_MARGIN_PX = 12;
/** Of the viewport. Separates an embedded video from consecutive transitions. */
const MAX_AREA_FRACTION = 0.4;
/** Separates a scrolling carousel, which is the user's doing, from an animation. */
const MAX_MOTION_SUPPORT = 0.6;
/** Separates a screen with a few animations from a transition. */
const MAX_AREA_COUNT = 8;

type ActiveArea = {rect: Rect; startMs: number; lastMs: number};

export type FilteredActivity = FrameActivity & {
  /** The areas that are changing by themselves. Their patches are removed. */
  animatedRects: Rect[];
};

function containsRect(outer: Rect, inner: Rect): boolean {
  return getArea(intersectRects(outer, inner)) === getArea(inner);
}

/** Returns a filter, called once per frame, that removes whatever keeps changing at one position. */
export function createAnimationFilter(): (
  activity: FrameActivity,
) => FilteredActivity {
  let areas: ActiveArea[] = [];

  return activity => {
    const {atMs, viewport, motion} = activity;
    const isAnimated = (area: ActiveArea): boolean =>
      area.lastMs - area.startMs >= MIN_ANIMATION_MS;
    const isTranslation = (motion?.support ?? 0) > MAX_MOTION_SUPPORT;
    areas = areas.filter(area => atMs - area.lastMs <= MAX_ANIMATION_GAP_MS);
    const patches = activity.patches.filter(({rect}) => {
      if (
        isTranslation ||
        getArea(rect) > MAX_AREA_FRACTION * viewport.width * viewport.height
      ) {
        return true;
      }
      const area = areas.find(candidate => containsRect(candidate.rect, rect));
      if (area) {
        area.lastMs = atMs;
      } else if (areas.length < MAX_AREA_COUNT) {
        areas.push({
          rect: expandRect(rect, AREA_MARGIN_PX, AREA_MARGIN_PX),
          startMs: atMs,
          lastMs: atMs,
        });
      }
      return !area || !isAnimated(area);
    });
    return {
      ...activity,
      patches,
      animatedRects: areas.filter(isAnimated).map(area => area.rect),
    };
  };
}
