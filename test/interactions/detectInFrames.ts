import {noop} from 'es-toolkit';
import type {Project} from '../../models';
import {
  detectInteractions,
  type DetectionOptions,
} from '../../services/interactions/detectInteractions';
import {FRAME_BATCH_SIZE, type Frame} from '../../services/interfaces';
import {createTestContext} from '../support/jobs';

export async function detectInFrames(
  frames: Frame[],
  projectFields: Partial<Project> = {},
  options: Partial<DetectionOptions> = {},
) {
  const unreadFrames = [...frames];
  const {job} = await createTestContext(projectFields);
  const frameReader = {
    ...job.platform.frameReader,
    openStream: async () => ({
      readBatch: async () => unreadFrames.splice(0, FRAME_BATCH_SIZE),
      close: async () => {},
    }),
  };
  return detectInteractions(
    {...job, platform: {...job.platform, frameReader}},
    {onProgress: noop, onFrame: noop, ...options},
  );
}
