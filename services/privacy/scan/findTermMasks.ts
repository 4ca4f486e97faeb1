import type {Mask} from '../../../models';
import type {ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {findTermMatches} from '../detection';
import {findMasks} from './findMasks';

/** Suggests a mask for each appearance of `term` in the stored text samples. */
export async function findTermMasks(
  job: ProjectJob,
  term: string,
  onProgress: ProgressListener,
): Promise<Mask[]> {
  const samples = await job.storage.textSamples.readSamples(job.project.id);
  const masks = findMasks(job, samples, text =>
    findTermMatches(text, term).map(match => ({
      ...match,
      patternType: 'customText',
    })),
  );
  onProgress(1);
  return masks;
}
