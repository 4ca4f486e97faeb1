import {compact, isEqual} from 'es-toolkit';
import type {Point, Rect, TimedRect} from '../../../models';
import type {Frame} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {
  expandRect,
  getArea,
  intersectRects,
  mapFromRegion,
  mapToRegion,
  toNormalizedRect,
  unionRects,
} from '../../video/rects';
import type {ContentState} from './candidates';
import {addUncertainty, estimateCover} from './estimateCover';
import {locateContent, type Location} from './locateContent';
import {
  createTemplate,
  getPlacedBox,
  subtractPlacements,
  type Placement,
} from './template';
import {extractFeatures} from './templateFeatures';
import {
  transposeFrame,
  transposeRect,
  transposeTransition,
  type Direction,
  type Transition,
} from './transition';
import {estimateZoomCover, isZoomSuspected} from './zoomCover';

/** Added before the first and after the last frame that shows the content. */
export const TIME_PADDING_MS = 250;
/** Separates the updates of one animation from a screen at rest. */
const MAX_ANIMATION_GAP_MS = 200;
/** Separates the rest of a transition from an animation that continues without the content. */
const MAX_LOST_UPDATE_COUNT = 12;
/** The same for a push or a back swipe, in which a few unmatched characters can show for long. */
const MAX_LOST_PUSH_UPDATE_COUNT = 36;
const AT_REST: Placement = {x: 0, y: 0, zoomLevel: 0};

/** Content to follow. Coordinates are normalized. */
export type Target = {
  /** One rect for each line of the content. */
  rects: Rect[];
  /** The distance by which the cover extends past `rects`. */
  margin: Point;
  isSideways: boolean;
};

/** The cover from `atMs` on, in the direction of tracking. */
type Keyframe = {atMs: number; rects: Rect[]};

/** The path of one target, in one direction from the frame on which it was seen. */
export type Trace = ContentState & {
  target: Target;
  direction: Direction;
  /** `target.rects`, normalized to the template's box. */
  relativeRects: Rect[];
  /** A change outside this box cannot involve the content. */
  watchedBox: Rect;
  keyframes: Keyframe[];
  changedAtMs: number;
  lostUpdateCount: number;
  /** Decided at the update in which the content was lost. */
  isZooming: boolean;
  isEnded: boolean;
};

function toFrameRect({template, target}: Trace, box: Rect): Rect {
  const rect = toNormalizedRect(box, template.frameSize);
  return target.isSideways ? transposeRect(rect) : rect;
}

function getContentBoxes(trace: Trace): Rect[] {
  const box = getPlacedBox(trace.template, trace.matchedPlacement);
  return trace.relativeRects.map(rect => mapFromRegion(rect, box));
}

/** Returns `target.rects` at the last matched position. */
export function getContentRects(trace: Trace): Rect[] {
  return getContentBoxes(trace).map(box => toFrameRect(trace, box));
}

function addKeyframe(trace: Trace, atMs: number, boxes: Rect[]): void {
  const {margin} = trace.target;
  const rects = boxes.map(box =>
    expandRect(toFrameRect(trace, box), margin.x, margin.y),
  );
  if (!isEqual(trace.keyframes.at(-1)?.rects, rects)) {
    trace.keyframes.push({atMs, rects});
  }
}

/** Returns the forward and the backward trace of `content`, which is at `placement` at `atMs`. */
export function startTracesAt(
  content: Pick<Trace, 'target' | 'template' | 'features' | 'relativeRects'>,
  placement: Placement,
  atMs: number,
): [Trace, Trace] {
  const startTrace = (direction: Direction): Trace => {
    const trace: Trace = {
      ...content,
      direction,
      placement,
      matchedPlacement: placement,
      watchedBox: getPlacedBox(content.template, placement),
      velocity: AT_REST,
      keyframes: [],
      changedAtMs: atMs,
      lostUpdateCount: 0,
      isZooming: false,
      isEnded: false,
    };
    addKeyframe(trace, atMs, getContentBoxes(trace));
    return trace;
  };
  return [startTrace(1), startTrace(-1)];
}

/** Returns the forward and the backward trace of `target`, which `frame` shows. */
export function startTraces(frame: Frame, target: Target): [Trace, Trace] {
  const uprightFrame = target.isSideways ? transposeFrame(frame) : frame;
  const frameBox = {x: 0, y: 0, w: uprightFrame.width, h: uprightFrame.height};
  const boxes = target.rects.map(rect =>
    mapFromRegion(target.isSideways ? transposeRect(rect) : rect, frameBox),
  );
  const template = createTemplate(uprightFrame, boxes.reduce(unionRects));
  return startTracesAt(
    {
      target,
      template,
      features: extractFeatures(template),
      relativeRects: boxes.map(box => mapToRegion(box, template.box)),
    },
    {x: template.box.x, y: template.box.y, zoomLevel: 0},
    frame.atMs,
  );
}

/** Ends `trace` at `atMs`, and holds the last matched position for the padding. */
export function endTrace(trace: Trace, atMs: number): void {
  // Content that is lost when its surroundings come to rest has left the screen.
  const lastMs = trace.lostUpdateCount > 0 ? trace.changedAtMs : atMs;
  addKeyframe(trace, lastMs, getContentBoxes(trace));
  addKeyframe(trace, lastMs + trace.direction * TIME_PADDING_MS, []);
  trace.isEnded = true;
}

function moveTrace(trace: Trace, placement: Placement): void {
  trace.velocity = subtractPlacements(placement, trace.placement);
  trace.placement = placement;
}

function followMatch(
  trace: Trace,
  {placement, isCertain}: Location,
  atMs: number,
): void {
  moveTrace(trace, placement);
  trace.matchedPlacement = placement;
  trace.watchedBox = getPlacedBox(trace.template, placement);
  trace.lostUpdateCount = 0;
  const boxes = getContentBoxes(trace);
  addKeyframe(
    trace,
    atMs,
    isCertain ? boxes : addUncertainty(boxes, trace.velocity),
  );
}

function followEstimate(trace: Trace, transition: Transition): void {
  if (trace.lostUpdateCount === 0) {
    trace.isZooming = isZoomSuspected(trace, transition);
  }
  trace.lostUpdateCount++;
  const {placement, boxes} = estimateCover(
    trace,
    transition,
    trace.lostUpdateCount,
  );
  const zoomBox = trace.isZooming
    ? estimateZoomCover(trace, transition, trace.lostUpdateCount)
    : undefined;
  moveTrace(trace, placement);
  trace.watchedBox = zoomBox ?? boxes[0];
  addKeyframe(
    trace,
    transition.atMs,
    addUncertainty(
      compact([...getContentBoxes(trace), ...boxes, zoomBox]),
      trace.velocity,
    ),
  );
}

export async function advanceTrace(
  job: ProjectJob,
  trace: Trace,
  frameTransition: Transition,
): Promise<void> {
  const transition = trace.target.isSideways
    ? transposeTransition(frameTransition)
    : frameTransition;
  const {atMs, changedRects} = transition;
  const wasAtRest = Math.abs(atMs - trace.changedAtMs) > MAX_ANIMATION_GAP_MS;
  const isPushing = transition.shifts.some(
    shift => shift.x * trace.velocity.x > 0,
  );
  const maxLostUpdateCount = isPushing
    ? MAX_LOST_PUSH_UPDATE_COUNT
    : MAX_LOST_UPDATE_COUNT;
  if (trace.lostUpdateCount >= (wasAtRest ? 1 : maxLostUpdateCount)) {
    endTrace(trace, atMs);
    return;
  }
  if (
    !changedRects.some(
      rect => getArea(intersectRects(rect, trace.watchedBox)) > 0,
    )
  ) {
    return;
  }
  if (wasAtRest) {
    trace.velocity = AT_REST;
  }
  trace.changedAtMs = atMs;
  const location = await locateContent(
    job,
    trace,
    transition,
    trace.lostUpdateCount > 0,
  );
  if (location) {
    followMatch(trace, location, atMs);
  } else {
    followEstimate(trace, transition);
  }
}

/** Returns the cover of an ended trace, in no particular order. */
export function getTraceEntries({keyframes}: Trace): TimedRect[] {
  return keyframes.slice(1).flatMap(({atMs: nextMs}, index) => {
    const {atMs, rects} = keyframes[index];
    return rects.map(rect => ({
      startMs: Math.min(atMs, nextMs),
      endMs: Math.max(atMs, nextMs),
      rect,
    }));
  });
}
