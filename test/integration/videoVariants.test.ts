import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {createDesktopPlatform} from '../../dev/desktop';
import {importVideo} from '../../dev/desktop/importVideo';
import {probeVideo} from '../../dev/desktop/probeVideo';
import {startServices} from '../../services';
import {
  CANNED_VIDEO_PATH,
  createTemporaryDirectory,
  recognizeFrameText,
} from '../support/desktop';

const FAST_H264 = '-c:v libx264 -preset ultrafast';

/** Applies each FFmpeg argument string in turn to the canned recording, whose first screen shows an e-mail address. */
function createVariant(passes: string[]) {
  const directory = createTemporaryDirectory();
  return passes.reduce((inputPath, pass, index) => {
    const outputPath = join(directory, `${index}.mp4`);
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-i',
      inputPath,
      ...pass.split(' '),
      outputPath,
    ]);
    return outputPath;
  }, CANNED_VIDEO_PATH);
}

async function processVideo(videoPath: string) {
  const services = await startServices(
    createDesktopPlatform(createTemporaryDirectory()).platform,
  );
  const projectId = await importVideo(services, videoPath);
  return {
    services,
    projectId,
    project: services.storage.projects.getProject(projectId),
  };
}

describe.each([
  [
    'HEVC',
    [
      '-t 1 -c:v libx265 -preset ultrafast -x265-params log-level=error -tag:v hvc1',
    ],
    1000,
    0,
  ],
  [
    'rotated by metadata',
    [
      `-t 1 -vf transpose=clock ${FAST_H264}`,
      '-c copy -metadata:s:v rotate=90',
    ],
    1000,
    0,
  ],
  [
    'odd-sized',
    [`-t 1 -vf scale=777:1681,format=yuv444p,setsar=1 ${FAST_H264}`],
    1000,
    0,
  ],
  ['120 fps', [`-t 1 -vf fps=120 ${FAST_H264}`], 1000, 0],
  [
    'with two audio tracks',
    [
      `-f lavfi -i sine=440 -f lavfi -i sine=880 -map 0 -map 1 -map 2 -t 1 ${FAST_H264}`,
    ],
    1000,
    1,
  ],
  ['under a second long', [`-t 0.4 ${FAST_H264}`], 400, 0],
  [
    'a single static frame without audio',
    [`-vf fps=1 -frames:v 1 ${FAST_H264}`],
    1000,
    0,
  ],
])('video that is %s', (_, passes, durationMs, audioTrackCount) => {
  let exportPath;

  beforeAll(async () => {
    const {services, projectId} = await processVideo(createVariant(passes));
    services.privacy.acceptAllSuggestions(projectId);
    const [record] = await services.exports.startExport({
      projectId,
      formats: ['mp4Landscape'],
      isMaskingEnabled: true,
      isSoundIncluded: true,
      isUnreviewedConfirmed: false,
    });
    exportPath = services.storage.files.resolvePath(record.path);
  });

  it('is exported with its duration and sound', async () => {
    expect(await probeVideo(exportPath)).toMatchObject({
      width: 1920,
      height: 1080,
      audioTrackCount,
      durationMs: expect.closeTo(durationMs, -2),
    });
  });

  it('is exported upright, with only the address masked', async () => {
    const text = await recognizeFrameText(exportPath, durationMs - 1);

    expect(text).toContain('Notifications');
    expect(text).not.toMatch(/maya|example/);
  });
});

const cannedBytes = readFileSync(CANNED_VIDEO_PATH);

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a file truncated in its header', cannedBytes.subarray(0, 200)],
  [
    'a file truncated in its frames',
    cannedBytes.subarray(0, cannedBytes.length / 2),
  ],
  ['a text file', Buffer.from('not a video')],
])('fails the project for %s', async (_, content) => {
  const videoPath = join(createTemporaryDirectory(), 'recording.mp4');
  writeFileSync(videoPath, content);

  const {project} = await processVideo(videoPath);

  expect(project).toMatchObject({
    status: 'failed',
    errorCode: 'video/unreadable',
  });
});
