import type {FrameChange} from '../../frames/frameChange';
import type {Motion} from '../../frames/motion';
import {toPixelRect, unionRects} from '../../video/rects';

/** Separates a scroll from a transition that also moves some content. */
const MIN_SCROLL_SUPPORT = 0.4;
/** Per update. At this speed so much content enters and leaves that a scroll has little support. */
const MIN_FLING_SPEED_PX = 48;
const MIN_FLING_SUPPORT = 0.3;
/** Separates the true shift of a list from one that is off by whole rows. */
const MIN_CERTAIN_SUPPORT = 0.6;
/** Separates a scrolling view from a ripple or a touch indicator that resembles a motion. */
const MIN_VIEWPORT_PX = 48;
/** Fractions of the viewport between two samples, so that each value is whole in one of them. */
const INTERVAL_ACROSS_LINES = 0.8;
const INTERVAL_ALONG_LINES = 0.4;
/** In viewports. Separates a carousel from a push, after which all new content is still visible. */
const MAX_PUSH_DISTANCE = 1.15;
/** Separates the rest of a push from a slow carousel, whose frames do not stay queued. */
const MAX_PUSH_MS = 800;
/** Separates a resting finger from a scroll that reveals a line. */
const MIN_REVEAL_DISTANCE_PX = 6;

/** Measures the scrolling since the last sample. */
export type ScrollMeter<Screen> = {
  /** Adds the `change` that replaces `screen`, and returns the screens whose text would go unread. */
  addChange(change: FrameChange, screen: Screen, isSideways: boolean): Screen[];
  hasRevealedContent(): boolean;
  resetDistance(): void;
};

export function getScrollMotion({motions}: FrameChange): Motion | undefined {
  return motions.find(({support}) => support >= MIN_SCROLL_SUPPORT);
}

export function createScrollMeter<
  Screen extends {lastShownMs: number},
>(): ScrollMeter<Screen> {
  let isVertical = true;
  let viewportPx = 0;
  let distancePx = 0;
  let checkpointPx = 0;
  let checkpoints: Screen[] = [];
  let flingMotion: Motion | undefined;

  function resetDistance(): void {
    viewportPx = 0;
    distancePx = 0;
    checkpointPx = 0;
    checkpoints = [];
    flingMotion = undefined;
  }

  /** In a fast fling, similar rows match better than the true shift, so its last speed is kept. */
  function estimateMotion(
    change: FrameChange,
    isSideways: boolean,
  ): Motion | undefined {
    const isFling = ({dx, dy, support}: Motion): boolean =>
      Math.abs(isSideways ? dx : dy) >= MIN_FLING_SPEED_PX &&
      support >= MIN_FLING_SUPPORT;
    const mainMotion = change.motions.at(0);
    if (mainMotion && isFling(mainMotion)) {
      flingMotion = mainMotion;
    } else if (mainMotion && mainMotion.support >= MIN_CERTAIN_SUPPORT) {
      flingMotion = undefined;
    }
    return flingMotion ?? getScrollMotion(change);
  }

  const hasRevealedContent = (): boolean =>
    Math.abs(distancePx) >= MIN_REVEAL_DISTANCE_PX;

  return {
    resetDistance,
    hasRevealedContent,
    addChange(change, screen, isSideways) {
      const motion = estimateMotion(change, isSideways);
      if (!motion) {
        return [];
      }
      const shiftPx = motion.dx + motion.dy;
      const isReversal =
        isVertical === (motion.dx === 0) &&
        shiftPx * distancePx < 0 &&
        hasRevealedContent();
      if (isReversal || isVertical !== (motion.dx === 0)) {
        resetDistance();
        isVertical = motion.dx === 0;
      }
      const {w, h} = toPixelRect(
        change.changedRects.reduce(unionRects),
        change.grid,
      );
      viewportPx = Math.max(viewportPx, MIN_VIEWPORT_PX, isVertical ? h : w);
      const isAcrossLines = isVertical !== isSideways;
      const intervalPx =
        viewportPx *
        (isAcrossLines ? INTERVAL_ACROSS_LINES : INTERVAL_ALONG_LINES);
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
      const waitedMs =
        screen.lastShownMs - (checkpoints.at(0) ?? screen).lastShownMs;
      const canBePush =
        !isAcrossLines &&
        Math.abs(distancePx) <= MAX_PUSH_DISTANCE * viewportPx &&
        waitedMs <= MAX_PUSH_MS;
      return canBePush ? [] : checkpoints.splice(0);
    },
  };
}
