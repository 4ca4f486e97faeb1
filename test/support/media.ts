import {execFileSync} from 'node:child_process';
import {TESSERACT_ENVIRONMENT} from '../../dev/desktop/textRecognizer';

const SAMPLES_PER_MS = 8;

export function runCommand(command: string, args: string[]) {
  return execFileSync(command, args, {
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: {...process.env, ...TESSERACT_ENVIRONMENT},
  });
}

export function runFfmpeg(...argumentGroups: string[][]) {
  return runCommand('ffmpeg', ['-v', 'error', '-y', ...argumentGroups.flat()]);
}

export function probeMedia(path: string) {
  const args = [
    '-v',
    'error',
    '-show_format',
    '-show_streams',
    '-of',
    'json',
    path,
  ];
  return JSON.parse(runCommand('ffprobe', args).toString());
}

/** Returns the largest sample magnitude, 0–1, of the first audio track in the range. */
export function measurePeakLevel(path: string, startMs: number, endMs: number) {
  const bytes = runFfmpeg(
    [
      '-i',
      path,
      '-map',
      '0:a:0',
      '-ac',
      '1',
      '-ar',
      `${SAMPLES_PER_MS * 1000}`,
    ],
    ['-f', 'f32le', '-'],
  );
  return new Float32Array(new Uint8Array(bytes).buffer)
    .subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS)
    .reduce((peak, sample) => Math.max(peak, Math.abs(sample)));
}

export function readPdfPageTexts(path: string) {
  return runCommand('pdftotext', ['-raw', path, '-'])
    .toString()
    .split('\f')
    .slice(0, -1);
}
