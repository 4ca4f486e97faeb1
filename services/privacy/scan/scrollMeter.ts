import type {FrameChange} from '../../frames/frameChange';
import type {Motion} from '../../frames/motion';
import {toPixelRect, unionRects} from '../../video/rects';

/** Separates a scroll from a transition that also moves some content. */
const MIN_SCROLL_SUPPORT = 0.4;
/** Separates a scrolling view from a ripple or a touch indicator that resembles a motion. */
const MIN_VIEWPORT_PX = 48;
/** Fractions of the viewport between two samples, so that each value is whole in one of them. */
const VERTICAL_INTERVAL = 0.8;
const HORIZONTAL_INTERVAL = 0.4;
/** In viewports. Separates a carousel from a push, after which all new content is still visible. */
const MAX_PUSH_DISTANCE = 1.15;
/** Separates a resting finger from a scroll that reveals a line. */
const MIN_REVEAL_DISTANCE_PX = 6;

/** Measures the scrolling since the last sample. */
export type ScrollMeter<Screen> = {
  /** Adds the `change` that replaces `screen`, and returns the screens whose text would go unread. */
  addChange(change: FrameChange, screen: Screen): Screen[];
  hasRevealedContent(): boolean;
  reset(): void;
};

export function getScrollMotion({motions}: FrameChange): Motion | undefined {
  return motions.find(({support}) => support >= MIN_SCROLL_SUPPORT);
}

export function createScrollMeter<Screen>(): ScrollMeter<Screen> {
  let isVertical = true;
  let viewportPx = 0;
  let distancePx = 0;
  let checkpointPx = 0;
  let checkpoints: Screen[] = [];

  function reset(): void {
    viewportPx = 0;
    distancePx = 0;
    checkpointPx = 0;
    checkpoints = [];
  }

  const hasRevealedContent = (): boolean =>
    Math.abs(distancePx) >= MIN_REVEAL_DISTANCE_PX;

  return {
    reset,
    hasRevealedContent,
    addChange(change, screen) {
      const motion = getScrollMotion(change);
      if (!motion) {
        return [];
      }
      const shiftPx = motion.dx + motion.dy;
      const isReversal =
        isVertical === (motion.dx === 0) &&
        shiftPx * distancePx < 0 &&
        hasRevealedContent();
      if (isReversal || isVertical !== (motion.dx === 0)) {
        reset();
        isVertical = motion.dx === 0;
      }
      const {w, h} = toPixelRect(
        change.changedRects.reduce(unionRects),
        change.grid,
      );
      viewportPx = Math.max(viewportPx, MIN_VIEWPORT_PX, isVertical ? h : w);
      const intervalPx =
        viewportPx * (isVertical ? VERTICAL_INTERVAL : HORIZONTAL_INTERVAL);
      if (
        Math.abs(distancePx + shiftPx - checkpointPx) > intervalPx &&
        hasRevealedContent()
      ) {
        checkpoints.push(screen);
        checkpointPx = distancePx;
      }
      distancePx += shiftPx;
      if (isReversal) {
        return [screen];
      }
      return isVertical || Math.abs(distancePx) > MAX_PUSH_DISTANCE * viewportPx
        ? checkpoints.splice(0)
        : [];
    },
  };
}
