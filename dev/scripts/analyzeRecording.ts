import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {
  exportFormatSchema,
  MAX_PROJECT_TITLE_LENGTH,
  projectTitleSchema,
  spokenSegmentSchema,
  type ExportFormat,
  type SpokenSegment,
} from '../../models';
import {decodeRecord} from '../../services/storage/recordCodec';
import {listMissingPrograms} from '../desktop/listMissingPrograms';
import {analyzeRecording} from '../evaluation/analyzeRecording';
import {resolveArgumentPath, runScript} from './runScript';

const USAGE =
  'usage: analyze:recording VIDEO --output-directory DIRECTORY [--transcript FILE] [--title TEXT] [--export FORMAT,…]';

function parseFormats(list: string): ExportFormat[] {
  const {options} = exportFormatSchema;
  const formats = list
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(name => {
      const format = options.find(
        option => option.toLowerCase() === name.toLowerCase(),
      );
      if (!format) {
        throw new Error(
          `--export must list formats from ${options.join(
            ', ',
          )}; received ${name}`,
        );
      }
      return format;
    });
  return uniq(formats);
}

async function readTranscript(path: string): Promise<SpokenSegment[]> {
  const segments = decodeRecord(
    z.array(spokenSegmentSchema),
    new TextDecoder().decode(await readFile(path)),
  );
  if (!segments) {
    throw new Error(
      `--transcript must be a JSON array of {startMs, endMs, text} with integer times; ${path} is not`,
    );
  }
  return segments;
}

runScript(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'output-directory': {type: 'string'},
      transcript: {type: 'string'},
      title: {type: 'string'},
      export: {type: 'string'},
    },
  });
  if (positionals.length !== 1 || !values['output-directory']) {
    throw new Error(USAGE);
  }
  if (!projectTitleSchema.optional().safeParse(values.title).success) {
    throw new Error(
      `--title must have 1 to ${MAX_PROJECT_TITLE_LENGTH} characters`,
    );
  }
  const formats = parseFormats(values.export ?? '');
  const isPdfNeeded = formats.includes('pdf') || formats.includes('zip');
  const missingPrograms = listMissingPrograms().filter(
    program => isPdfNeeded || program !== 'Chromium',
  );
  if (missingPrograms.length > 0) {
    throw new Error(`not on PATH: ${missingPrograms.join(', ')}`);
  }
  await analyzeRecording({
    videoPath: resolveArgumentPath(positionals[0]),
    outputDirectory: resolveArgumentPath(values['output-directory']),
    transcript: values.transcript
      ? await readTranscript(resolveArgumentPath(values.transcript))
      : undefined,
    title: values.title,
    formats,
  });
});
