import type {Interaction} from '../../models';
import {computeFrameChange, type FrameChange} from '../frames/frameChange';
import type {Frame, ProgressListener} from '../interfaces';
import type {ProjectJob} from '../jobs/projectJob';
import {forEachFrame} from '../video/forEachFrame';
import type {Action} from './action';
import {createInteractionDetector} from './interactionDetector';
import {toInteraction} from './toInteraction';

/** Separates a scroll that reveals something from a bounce or a slipping finger. */
const MIN_SCROLL_DISTANCE_PX = 16;

export type DetectionOptions = {
  onProgress: ProgressListener;
  /** Awaited for every delivered frame. `change` is undefined for the first. */
  onFrame(frame: Frame, change: FrameChange | undefined): void | Promise<void>;
};

function isBounce({offset}: Action): boolean {
  return (
    offset !== undefined &&
    Math.hypot(offset.x, offset.y) < MIN_SCROLL_DISTANCE_PX
  );
}

/** Streams the recording once and returns its interactions in time order. */
export async function detectInteractions(
  job: ProjectJob,
  {onProgress, onFrame}: DetectionOptions,
): Promise<Interaction[]> {
  const {id: projectId, durationMs, orientationChanges} = job.project;
  const detector = createInteractionDetector(
    orientationChanges,
    job.yieldIfDue,
  );
  let previousFrame: Frame | undefined;
  await forEachFrame(job, {startMs: 0, endMs: durationMs}, async frame => {
    let change: FrameChange | undefined;
    if (previousFrame) {
      change = computeFrameChange(previousFrame, frame);
      await job.yieldIfDue();
      await detector.addFrame(previousFrame, frame, change);
      await job.yieldIfDue();
    }
    previousFrame = frame;
    await onFrame(frame, change);
    onProgress(frame.atMs / durationMs);
  });
  const actions = await detector.finishDetection();
  onProgress(1);
  return actions
    .filter(action => !isBounce(action))
    .map(action => toInteraction(action, projectId));
}
