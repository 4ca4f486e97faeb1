import {chunk, compact} from 'es-toolkit';
import {z} from 'zod';
import {
  AppError,
  timeMsSchema,
  timeRangeSchema,
  type RecognizedLine,
  type Rect,
  type TextSample,
} from '../../models';
import type {PlatformServices} from '../interfaces';
import type {DataFiles} from './dataFiles';
import {getTextSamplesPath} from './paths';
import type {ProjectRepository} from './projectRepository';
import {decodeRecord} from './recordCodec';

/** Fractions are stored as integers, in units that are under a pixel of any screen. */
const FRACTION_SCALE = 10000;
/** Samples that are encoded or decoded between two yields to the UI. */
const SAMPLE_BATCH_SIZE = 4;

const storedRectSchema = z.tuple([z.int(), z.int(), z.int(), z.int()]);

/** The rect, the confidence and the words. */
const storedLineSchema = z.tuple([
  storedRectSchema,
  z.int(),
  z.array(z.tuple([z.string(), storedRectSchema])),
]);

const storedSampleSchema = timeRangeSchema.extend({
  atMs: timeMsSchema,
  lines: z.array(storedLineSchema),
});

type StoredRect = z.infer<typeof storedRectSchema>;

type StoredLine = z.infer<typeof storedLineSchema>;

/** Recognized screen text, in one JSON Lines file per project. */
export type TextSampleRepository = {
  /**
   * Sorted by `atMs`. Empty before the first scan. Redaction and term scans would miss the text of a
   * lost sample, so that rejects with `recognition/failed` and fails a ready project, which offers Retry.
   */
  readSamples(projectId: string): Promise<TextSample[]>;
  writeSamples(projectId: string, samples: TextSample[]): Promise<void>;
};

function encodeFraction(fraction: number): number {
  return Math.round(fraction * FRACTION_SCALE);
}

function encodeRect({x, y, w, h}: Rect): StoredRect {
  return [
    encodeFraction(x),
    encodeFraction(y),
    encodeFraction(w),
    encodeFraction(h),
  ];
}

function decodeRect(storedRect: StoredRect): Rect {
  const [x, y, w, h] = storedRect.map(value => value / FRACTION_SCALE);
  return {x, y, w, h};
}

function encodeLine({rect, confidence, words}: RecognizedLine): StoredLine {
  return [
    encodeRect(rect),
    encodeFraction(confidence),
    words.map(word => [word.text, encodeRect(word.rect)]),
  ];
}

function decodeLine([rect, confidence, words]: StoredLine): RecognizedLine {
  return {
    text: words.map(([text]) => text).join(' '),
    rect: decodeRect(rect),
    confidence: confidence / FRACTION_SCALE,
    words: words.map(([text, wordRect]) => ({
      text,
      rect: decodeRect(wordRect),
    })),
  };
}

function encodeSample(sample: TextSample): string {
  return JSON.stringify({...sample, lines: sample.lines.map(encodeLine)});
}

function decodeSample(json: string): TextSample | undefined {
  const sample = decodeRecord(storedSampleSchema, json);
  return sample && {...sample, lines: sample.lines.map(decodeLine)};
}

export function createTextSampleRepository(
  {appLifecycle, fileSystem}: PlatformServices,
  files: DataFiles,
  projects: ProjectRepository,
): TextSampleRepository {
  async function mapInBatches<Item, Result>(
    items: Item[],
    convertItem: (item: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const batch of chunk(items, SAMPLE_BATCH_SIZE)) {
      results.push(...batch.map(convertItem));
      await appLifecycle.yieldToEventLoop();
    }
    return results;
  }

  async function readIntactSamples(projectId: string): Promise<TextSample[]> {
    // A missing file and one that is not UTF-8 both reject.
    const content = await fileSystem
      .readText(files.resolvePath(getTextSamplesPath(projectId)))
      .catch(() => '');
    return compact(await mapInBatches(content.split('\n'), decodeSample));
  }

  return {
    async readSamples(projectId) {
      const samples = await readIntactSamples(projectId);
      const {status, textSampleCount = 0} = projects.getProject(projectId);
      if (samples.length >= textSampleCount) {
        return samples;
      }
      const error = new AppError(
        'recognition/failed',
        `project ${projectId} must have ${textSampleCount} text samples, read ${samples.length}`,
      );
      if (status === 'ready') {
        projects.markProjectFailed(projectId, error);
      }
      throw error;
    },
    writeSamples: (projectId, samples) =>
      files.withTemporaryDirectory(async directory => {
        const temporaryPath = `${directory}/text.jsonl`;
        const jsonLines = await mapInBatches(samples, encodeSample);
        await fileSystem.writeText(temporaryPath, jsonLines.join('\n'));
        await files.commitPath(temporaryPath, getTextSamplesPath(projectId));
        projects.updateProject(projectId, {textSampleCount: samples.length});
      }),
  };
}
