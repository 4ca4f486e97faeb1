import {noop} from 'es-toolkit';
import {AppError} from '../../models';
import type {TaskOptions} from '../interfaces';
import {throwIfAborted} from '../jobs/cancellation';
import type {ProjectJob} from '../jobs/projectJob';
import {readExportSource} from './content/exportSource';
import {renderHtmlGuide} from './documents/htmlGuide';
import {illustrateSteps} from './images/renderStepImages';

/** Returns the HTML guide as an export with masks on would write it. */
export async function buildPreviewHtml(
  job: ProjectJob,
  {signal = job.signal, onProgress = noop}: Partial<TaskOptions>,
): Promise<string> {
  const source = await readExportSource(job, {
    isMaskingEnabled: true,
    isSoundIncluded: false,
  });
  if (!source.guide.hasSteps) {
    throw new AppError(
      'export/no-steps',
      `project ${job.project.id} has no step inside the trim range`,
    );
  }
  const steps = await illustrateSteps(job, source, fraction => {
    throwIfAborted(signal);
    onProgress(fraction);
  });
  return renderHtmlGuide(source.guide, steps);
}
