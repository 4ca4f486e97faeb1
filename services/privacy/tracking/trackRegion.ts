import type {Rect, TimedRect, TimeRange} from '../../../models';
import type {ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {containsTime} from '../../video/timeRanges';

export type TrackedRegion = TimeRange & {track: TimedRect[]};

/** Returns the range in which the screen of `referenceMs` stays unchanged. */
export async function trackRegion(
  job: ProjectJob,
  {rect, referenceMs}: {rect: Rect; referenceMs: number},
  onProgress: ProgressListener,
): Promise<TrackedRegion> {
  const samples = await job.storage.textSamples.readSamples(job.project.id);
  const {startMs, endMs} = samples.find(sample =>
    containsTime(sample, referenceMs),
  ) ?? {startMs: 0, endMs: job.project.durationMs};
  onProgress(1);
  return {startMs, endMs, track: [{startMs, endMs, rect}]};
}
