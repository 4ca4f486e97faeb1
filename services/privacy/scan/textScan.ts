import type {Interaction, Mask, TextSample, TimeRange} from '../../../models';
import type {FrameChange} from '../../frames/frameChange';
import type {Frame, ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {getRotationAt} from '../../video/rotation';
import {findSensitiveText} from '../detection';
import {findMasks} from './findMasks';

export type TextScanResult = {samples: TextSample[]; masks: Mask[]};

export type TextScan = {
  observeFrame(frame: Frame, change: FrameChange | undefined): Promise<void>;
  finishScan(
    interactions: Interaction[],
    onProgress: ProgressListener,
  ): Promise<TextScanResult>;
  closeScan(): Promise<void>;
};

/** Separates a stable screen from a pause within an animation. */
const MIN_STABLE_MS = 200;
/** Separates changed content from encoder noise. */
const MIN_LUMA_DIFFERENCE = 10;

export function startTextScan(job: ProjectJob): TextScan {
  const {platform, project, videoPath} = job;
  const ranges: TimeRange[] = [];
  let previousLuma: Uint8Array | undefined;
  return {
    async observeFrame({atMs, luma}) {
      const isUnchanged = previousLuma?.every(
        (value, index) => Math.abs(value - luma[index]) < MIN_LUMA_DIFFERENCE,
      );
      if (!isUnchanged) {
        const lastRange = ranges.at(-1);
        if (lastRange) {
          lastRange.endMs = atMs;
        }
        ranges.push({startMs: atMs, endMs: project.durationMs});
        previousLuma = luma;
      }
    },
    async finishScan(_interactions, onProgress) {
      const samples: TextSample[] = [];
      for (const range of ranges.filter(
        ({startMs, endMs}) => endMs - startMs >= MIN_STABLE_MS,
      )) {
        const atMs = range.startMs;
        const lines = await platform.textRecognizer.recognizeText({
          videoPath,
          atMs,
          rotationDegrees: getRotationAt(project.orientationChanges, atMs),
        });
        samples.push({...range, atMs, lines});
        onProgress(range.endMs / project.durationMs);
        await job.yieldIfDue();
      }
      return {
        samples,
        masks: findMasks(job, samples, text => findSensitiveText(text, {})),
      };
    },
    async closeScan() {
      ranges.length = 0;
    },
  };
}
