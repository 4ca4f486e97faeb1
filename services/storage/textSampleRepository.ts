import {textSampleSchema, type TextSample} from '../../models';
import type {PlatformServices} from '../interfaces';
import type {DataFiles} from './dataFiles';
import {getTextSamplesPath} from './paths';
import {decodeRecord} from './recordCodec';

/** Recognized screen text, in one JSON Lines file per project. */
export type TextSampleRepository = {
  /** Sorted by `atMs`. Empty before the first scan. */
  readSamples(projectId: string): Promise<TextSample[]>;
  writeSamples(projectId: string, samples: TextSample[]): Promise<void>;
};

export function createTextSampleRepository(
  {fileSystem}: PlatformServices,
  files: DataFiles,
): TextSampleRepository {
  return {
    async readSamples(projectId) {
      const path = files.resolvePath(getTextSamplesPath(projectId));
      if (!(await fileSystem.exists(path))) {
        return [];
      }
      const lines = (await fileSystem.readText(path)).split('\n');
      return lines.flatMap(line => decodeRecord(textSampleSchema, line) ?? []);
    },
    writeSamples: (projectId, samples) =>
      files.withTemporaryDirectory(async directory => {
        const temporaryPath = `${directory}/text.jsonl`;
        await fileSystem.writeText(
          temporaryPath,
          samples.map(sample => JSON.stringify(sample)).join('\n'),
        );
        await files.commitPath(temporaryPath, getTextSamplesPath(projectId));
      }),
  };
}
