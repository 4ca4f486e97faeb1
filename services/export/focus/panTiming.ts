import {range, uniq} from 'es-toolkit';
import type {TimeRange} from '../../../models';

/** The crop rests this long before and after an action, so that the eye can settle on it. */
const REST_DURATION_MS = 350;

/** Between close actions, each of the two rests takes at most this share of the interval. */
const MAX_REST_SHARE = 0.2;

/** A pan accelerates for this long, keeps its speed, and decelerates for this long. */
const EASING_DURATION_MS = 500;

/** Renderers interpolate linearly; this many segments make an acceleration look smooth. */
const EASING_SEGMENT_COUNT = 6;

function getEasingDurationMs(durationMs: number): number {
  return Math.min(EASING_DURATION_MS, durationMs / 2);
}

/** Returns the time in which the crop may move between two actions. */
export function getPanWindow(previousMs: number, nextMs: number): TimeRange {
  const restMs = Math.floor(
    Math.min(REST_DURATION_MS, (nextMs - previousMs) * MAX_REST_SHARE),
  );
  return {startMs: previousMs + restMs, endMs: nextMs - restMs};
}

/** Returns the time at top speed that covers the same distance as an eased pan over `pan`. */
export function getTopSpeedDurationMs({startMs, endMs}: TimeRange): number {
  return endMs - startMs - getEasingDurationMs(endMs - startMs);
}

/** Returns the shortest fully eased pan that ends with `panWindow`, or all of a shorter window. */
export function schedulePan(
  panWindow: TimeRange,
  topSpeedDurationMs: number,
): TimeRange {
  const durationMs =
    Math.ceil(Math.max(topSpeedDurationMs, EASING_DURATION_MS)) +
    EASING_DURATION_MS;
  return {
    startMs: Math.max(panWindow.startMs, panWindow.endMs - durationMs),
    endMs: panWindow.endMs,
  };
}

/** Returns the share of the distance that `pan` has covered at each of its keyframe times. */
export function samplePan(pan: TimeRange): {atMs: number; fraction: number}[] {
  const durationMs = pan.endMs - pan.startMs;
  const easingMs = getEasingDurationMs(durationMs);
  const offsetsMs = range(EASING_SEGMENT_COUNT + 1).map(index =>
    Math.floor((easingMs * index) / EASING_SEGMENT_COUNT),
  );
  const getAcceleratedFraction = (elapsedMs: number): number =>
    elapsedMs ** 2 / (2 * easingMs * getTopSpeedDurationMs(pan));
  return uniq([
    ...offsetsMs,
    ...offsetsMs.map(offsetMs => durationMs - offsetMs).reverse(),
  ]).map(elapsedMs => ({
    atMs: pan.startMs + elapsedMs,
    fraction:
      elapsedMs <= easingMs
        ? getAcceleratedFraction(elapsedMs)
        : 1 - getAcceleratedFraction(durationMs - elapsedMs),
  }));
}
