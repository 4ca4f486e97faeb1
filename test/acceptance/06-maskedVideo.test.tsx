import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import type {Rect} from '../../models';
import {getVideoLayout} from '../../services/export/video/videoLayout';
import {mapFromRegion, toNormalizedRect} from '../../services/video/rects';
import {recognizeFrameText} from '../support/desktop';
import {VIDEO_PLAYER_TEST_ID} from '../support/FakeVideoPlayer';
import {runFfmpeg} from '../support/media';
import {pressButton} from '../support/renderApp';
import {recordWithDesktopApp} from '../support/renderDesktopApp';

type Region = {atMs: number; rect: Rect};

// Where the canned video shows each value.
const EMAIL_REGION: Region = {
  atMs: 1500,
  rect: {x: 0.08, y: 0.207, w: 0.41, h: 0.016},
};
const PHONE_REGION: Region = {
  atMs: 7500,
  rect: {x: 0.21, y: 0.557, w: 0.38, h: 0.016},
};

/** The luma step between adjacent pixels, 0–255, stays below the first in a blur and exceeds the second at a glyph. */
const MAX_BLUR_CONTRAST = 16;
const MIN_GLYPH_CONTRAST = 100;

const CROP_WIDTH_PX = 180;

/** Returns the largest luma difference between horizontally adjacent pixels of the region. */
function measureContrast(
  videoPath: string,
  {atMs, rect: {x, y, w, h}}: Region,
) {
  const luma = runFfmpeg(
    ['-i', videoPath, '-ss', `${atMs}ms`, '-frames:v', '1'],
    [
      '-vf',
      `fps=30,format=gray,crop=iw*${w}:ih*${h}:iw*${x}:ih*${y},scale=${CROP_WIDTH_PX}:-1`,
    ],
    ['-f', 'rawvideo', '-'],
  );
  return Math.max(
    ...luma.map((value, index) =>
      index % CROP_WIDTH_PX === 0 ? 0 : Math.abs(value - luma[index - 1]),
    ),
  );
}

function computeSha256(path: string) {
  return createHash('sha256').update(readFileSync(path)).digest('hex');
}

it('blurs only the accepted region in the MP4, and leaves the original unmasked', async () => {
  const {services, project, capturedVideoPath, exportFormat} =
    await recordWithDesktopApp();
  const {files} = services.storage;
  const {canvasSize, screenRect} = getVideoLayout('mp4Landscape', project);
  const toExportRegion = ({atMs, rect}: Region) => ({
    atMs,
    rect: mapFromRegion(rect, toNormalizedRect(screenRect, canvasSize)),
  });

  await pressButton(/Privacy review/);
  await pressButton(/^Accept ma•/);
  await pressButton(/^Reject \+1/);
  await pressButton('Done');
  const [exportPath] = await exportFormat('Landscape video');
  await pressButton('Back');

  const originalPath = files.resolvePath(project.videoPath);
  expect(screen.getByTestId(VIDEO_PLAYER_TEST_ID)).toHaveProp(
    'uri',
    files.getUri(project.videoPath),
  );
  expect(computeSha256(originalPath)).toBe(computeSha256(capturedVideoPath));
  expect(measureContrast(originalPath, EMAIL_REGION)).toBeGreaterThan(
    MIN_GLYPH_CONTRAST,
  );

  expect(
    measureContrast(exportPath, toExportRegion(EMAIL_REGION)),
  ).toBeLessThan(MAX_BLUR_CONTRAST);
  expect(
    measureContrast(exportPath, toExportRegion(PHONE_REGION)),
  ).toBeGreaterThan(MIN_GLYPH_CONTRAST);

  // Recognition reads the focus crop too.
  const emailFrameText = await recognizeFrameText(
    exportPath,
    EMAIL_REGION.atMs,
  );
  expect(emailFrameText).toContain('Profile');
  expect(emailFrameText).not.toMatch(/maya|example/);
  expect(await recognizeFrameText(exportPath, PHONE_REGION.atMs)).toContain(
    '415 555',
  );
});
