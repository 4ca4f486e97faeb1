import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {analyzeRecording} from '../evaluation/analyzeRecording';
import {readSampleTranscript, RECORDINGS_DIRECTORY} from '../samples';
import {resolveArgumentPath, runScript} from './runScript';

const SCORER_PATH = join(__dirname, '../evaluation/score-recordings.mjs');
const RESULTS_DIRECTORY = join(__dirname, '../../build/evaluation');

/** FFmpeg arguments that re-encode a recording without invalidating its labels. */
const ARGUMENTS_BY_VARIANT = new Map([
  ['original', []],
  [
    'rescaled',
    [
      '-vf',
      'scale=trunc(iw*0.4)*2:-2',
      '-fps_mode',
      'passthrough',
      '-enc_time_base',
      '1/90000',
    ],
  ],
  [
    'low-quality',
    ['-crf', '32', '-fps_mode', 'passthrough', '-enc_time_base', '1/90000'],
  ],
  ['60-fps', ['-vf', 'fps=60']],
]);

runScript(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {variant: {type: 'string', default: 'original'}},
  });
  const encoderArguments = ARGUMENTS_BY_VARIANT.get(values.variant);
  if (!encoderArguments) {
    throw new Error(
      `--variant must be one of ${[...ARGUMENTS_BY_VARIANT.keys()]}; received ${
        values.variant
      }`,
    );
  }
  const recordingsDirectory = resolveArgumentPath(
    positionals[0] ?? RECORDINGS_DIRECTORY,
  );
  const resultsDirectory = join(RESULTS_DIRECTORY, values.variant);
  const names = readdirSync(recordingsDirectory).filter(name =>
    existsSync(join(recordingsDirectory, name, 'labels.json')),
  );
  for (const name of names) {
    const outputDirectory = join(resultsDirectory, name);
    let videoPath = join(recordingsDirectory, name, 'recording.mp4');
    if (encoderArguments.length > 0) {
      const variantPath = join(outputDirectory, 'recording.mp4');
      mkdirSync(outputDirectory, {recursive: true});
      execFileSync('ffmpeg', [
        '-v',
        'error',
        '-y',
        '-i',
        videoPath,
        '-preset',
        'veryfast',
        ...encoderArguments,
        variantPath,
      ]);
      videoPath = variantPath;
    }
    await analyzeRecording({
      videoPath,
      outputDirectory,
      transcript: readSampleTranscript(name),
    });
  }
  execFileSync(
    process.execPath,
    [SCORER_PATH, recordingsDirectory, resultsDirectory, '--verbose'],
    {stdio: 'inherit'},
  );
});
