import {noop} from 'es-toolkit';
import type {TimeRange} from '../../models';
import type {Frame} from '../interfaces';
import type {ProjectJob} from '../jobs/projectJob';

/** Calls `visitFrame` for each changed frame in `range`, while the next batch is decoded. */
export async function forEachFrame(
  job: ProjectJob,
  range: TimeRange,
  visitFrame: (frame: Frame) => void | Promise<void>,
): Promise<void> {
  const stream = await job.platform.frameReader.openStream(
    job.videoPath,
    range,
  );
  let pendingBatch = stream.readBatch();
  try {
    for (
      let frames = await pendingBatch;
      frames.length > 0;
      frames = await pendingBatch
    ) {
      pendingBatch = stream.readBatch();
      // The next iteration rethrows a rejection; until then it must count as handled.
      pendingBatch.catch(noop);
      for (const frame of frames) {
        await visitFrame(frame);
        await job.yieldIfDue();
      }
    }
  } finally {
    await pendingBatch.catch(noop);
    await stream.close();
  }
}
