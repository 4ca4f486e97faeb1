import type {TimeRange} from '../../../models';
import {
  getFrameIndex,
  getFrameTimeMs,
  snapToFrame,
} from '../../../services/video/clock';
import {clampValue} from './letterbox';

export type RangeEdge = keyof TimeRange;

/** Returns the time of the recording's frame that is nearest to `timeMs` without following it. */
export function clampToFrame(timeMs: number, durationMs: number): number {
  'worklet';
  return snapToFrame(clampValue(timeMs, 0, Math.max(0, durationMs - 1)));
}

/** Returns the time `frameCount` frames after the frame at `timeMs`; a negative count goes back. */
export function offsetByFrames(timeMs: number, frameCount: number): number {
  return getFrameTimeMs(getFrameIndex(timeMs) + frameCount);
}

export function toTrackOffset(
  timeMs: number,
  durationMs: number,
  trackWidth: number,
): number {
  'worklet';
  return durationMs > 0
    ? clampValue(timeMs / durationMs, 0, 1) * trackWidth
    : 0;
}

/** Moves one edge to the frame at `timeMs`. The range stays in the recording and keeps `minLengthMs`. */
export function moveRangeEdge(
  {startMs, endMs}: TimeRange,
  edge: RangeEdge,
  timeMs: number,
  durationMs: number,
  minLengthMs: number,
): TimeRange {
  'worklet';
  const frameTimeMs = timeMs >= durationMs ? durationMs : snapToFrame(timeMs);
  return edge === 'startMs'
    ? {
        startMs: Math.max(
          0,
          Math.min(frameTimeMs, snapToFrame(endMs - minLengthMs)),
        ),
        endMs,
      }
    : {
        startMs,
        endMs: clampValue(frameTimeMs, startMs + minLengthMs, durationMs),
      };
}

/** Returns the time of the first or the last frame in `range`. */
export function getEdgeFrameTimeMs(range: TimeRange, edge: RangeEdge): number {
  'worklet';
  return edge === 'startMs'
    ? getFrameTimeMs(getFrameIndex(range.startMs - 1) + 1)
    : snapToFrame(range.endMs - 1);
}
