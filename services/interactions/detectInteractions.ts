import type {Interaction} from '../../models';
import {computeFrameChange, type FrameChange} from '../frames/frameChange';
import type {Frame, ProgressListener} from '../interfaces';
import type {ProjectJob} from '../jobs/projectJob';
import {createId} from '../storage/createId';
import {forEachFrame} from '../video/forEachFrame';
import {getCenter, unionRects} from '../video/rects';

export type DetectionOptions = {
  onProgress: ProgressListener;
  /** Awaited for every delivered frame. `change` is undefined for the first. */
  onFrame(frame: Frame, change: FrameChange | undefined): void | Promise<void>;
};

/** Separates the phases of one action from the next action. */
const MAX_BURST_GAP_MS = 500;
/** Separates a caret from a pressed control. */
const MIN_CHANGED_FRACTION = 0.003;
/** Separates a pressed control from a transition. */
const MAX_PRESS_FRACTION = 0.15;

/** Streams the recording once and returns its interactions in time order. */
export async function detectInteractions(
  job: ProjectJob,
  {onProgress, onFrame}: DetectionOptions,
): Promise<Interaction[]> {
  const {id: projectId, durationMs} = job.project;
  const interactions: Interaction[] = [];
  let previousFrame: Frame | undefined;
  await forEachFrame(job, {startMs: 0, endMs: durationMs}, async frame => {
    const change = previousFrame && computeFrameChange(previousFrame, frame);
    previousFrame = frame;
    await onFrame(frame, change);
    onProgress(frame.atMs / durationMs);
    if (!change || change.changedFraction < MIN_CHANGED_FRACTION) {
      return;
    }
    const last = interactions.at(-1);
    if (last && frame.atMs - last.endMs <= MAX_BURST_GAP_MS) {
      last.endMs = frame.atMs;
      return;
    }
    const rect = change.changedRects.reduce(unionRects);
    const isPress = change.changedFraction <= MAX_PRESS_FRACTION;
    interactions.push({
      id: createId(),
      projectId,
      atMs: frame.atMs,
      endMs: frame.atMs,
      kind: isPress ? 'tap' : 'screenChange',
      ...getCenter(rect),
      confidence: 0.5,
      targetRect: isPress ? rect : undefined,
    });
  });
  onProgress(1);
  return interactions;
}
