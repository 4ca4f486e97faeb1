import type {Mask} from '../../../models';
import type {ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {createTracker} from '../tracking/tracker';
import {trackSightings, type FrameSightings} from '../tracking/trackSightings';
import {buildMasks} from './buildMasks';
import {coverTypedValues} from './coverTyping';
import {createTermFinder, findSightings, type Sighting} from './findSightings';
import {isSameTrackedValue} from './valueVariants';

/** Suggests a mask for each appearance of `term` in the stored text samples, without new OCR. */
export async function findTermMasks(
  job: ProjectJob,
  term: string,
  onProgress: ProgressListener,
): Promise<Mask[]> {
  const {storage, project} = job;
  const frames: FrameSightings<Sighting>[] = [];
  for (const sample of await storage.textSamples.readSamples(project.id)) {
    const sightings = await findSightings(job, sample, [
      createTermFinder(term),
    ]);
    if (sightings.length > 0) {
      frames.push({atMs: sample.atMs, sightings});
    }
  }
  const appearances = await trackSightings(
    job,
    createTracker<Sighting>(job, isSameTrackedValue),
    frames,
    onProgress,
  );
  return coverTypedValues(
    job,
    await buildMasks(job, appearances),
    storage.interactions.listRecords(project.id),
  );
}
