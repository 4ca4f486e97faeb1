import type {Frame, ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {snapToFrame} from '../../video/clock';
import {READ_DURATION_MS} from './frameHistory';
import {readFrameUpdates} from './frameUpdates';
import type {Appearance, Tracker} from './tracker';

/** What the frame at `atMs` shows. */
export type FrameSightings<Sighting> = {atMs: number; sightings: Sighting[]};

/** Runs `tracker` over the parts of the video around `frames`, which are sorted by `atMs`. */
export async function trackSightings<Sighting>(
  job: ProjectJob,
  tracker: Tracker<Sighting>,
  frames: FrameSightings<Sighting>[],
  onProgress: ProgressListener,
): Promise<Appearance<Sighting>[]> {
  const {durationMs} = job.project;
  const lastFrameMs = snapToFrame(durationMs - 1);
  let nextIndex = 0;
  let startMs = 0;
  let previousFrame: Frame | undefined;

  async function addSightingsBefore(endMs: number): Promise<void> {
    while (nextIndex < frames.length && frames[nextIndex].atMs < endMs) {
      await tracker.addSightings(frames[nextIndex++].sightings);
    }
  }

  while (
    startMs <= lastFrameMs &&
    (nextIndex < frames.length || !tracker.isIdle())
  ) {
    if (
      tracker.isIdle() &&
      frames[nextIndex].atMs - startMs > READ_DURATION_MS
    ) {
      startMs = snapToFrame(frames[nextIndex].atMs - READ_DURATION_MS / 2);
      previousFrame = undefined;
      tracker.clearHistory();
    }
    const endMs = Math.min(startMs + READ_DURATION_MS, durationMs);
    for (const update of await readFrameUpdates(
      job,
      {startMs, endMs},
      previousFrame,
    )) {
      await addSightingsBefore(update.frame.atMs);
      await tracker.advanceTraces(update);
      previousFrame = update.frame;
    }
    await addSightingsBefore(endMs);
    onProgress(endMs / durationMs);
    startMs = endMs;
  }
  onProgress(1);
  return tracker.finishTracking();
}
