import {AppError, FULL_FRAME_RECT, type Rect} from '../../../models';
import type {ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {getArea, intersectRects} from '../../video/rects';
import {getRotationAt} from '../../video/rotation';
import {containsTime} from '../../video/timeRanges';
import {compactTrack, type TrackedRegion} from './compactTrack';
import type {Target} from './trace';
import {createTracker} from './tracker';
import {trackSightings} from './trackSightings';

/** Follows the content that `rect` shows at `referenceMs` for as long as it stays on screen. */
export async function trackRegion(
  job: ProjectJob,
  {rect, referenceMs}: {rect: Rect; referenceMs: number},
  onProgress: ProgressListener,
): Promise<TrackedRegion> {
  const {durationMs, orientationChanges} = job.project;
  if (!containsTime({startMs: 0, endMs: durationMs}, referenceMs)) {
    throw new AppError(
      'input/invalid',
      `referenceMs must be in [0, ${durationMs}), received ${referenceMs}`,
    );
  }
  if (!(getArea(intersectRects(rect, FULL_FRAME_RECT)) > 0)) {
    throw new AppError(
      'input/invalid',
      `rect must overlap the frame, received ${JSON.stringify(rect)}`,
    );
  }
  const target: Target = {
    rects: [rect],
    margin: {x: 0, y: 0},
    isSideways: getRotationAt(orientationChanges, referenceMs) % 180 !== 0,
  };
  const [{entries}] = await trackSightings(
    job,
    createTracker<Target>(job, () => true),
    [{atMs: referenceMs, sightings: [target]}],
    onProgress,
  );
  return compactTrack(job, entries);
}
