import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {desktopTextRecognizer} from '../../dev/desktop/textRecognizer';

/** A real video of the recording that the fakes describe. */
export const CANNED_VIDEO_PATH = join(
  __dirname,
  '../../dev/samples/canned/recording.mp4',
);

const temporaryDirectories: string[] = [];

afterAll(() => {
  temporaryDirectories.forEach(directory =>
    rmSync(directory, {recursive: true, force: true}),
  );
});

/** The directory is deleted after the test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'stepveil-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

export async function recognizeFrameText(videoPath: string, atMs: number) {
  const lines = await desktopTextRecognizer.recognizeText({
    videoPath,
    atMs,
    rotationDegrees: 0,
  });
  return lines.map(line => line.text).join('\n');
}
