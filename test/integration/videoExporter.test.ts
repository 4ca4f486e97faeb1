import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {noop, range, windowed} from 'es-toolkit';
import {desktopVideoExporter} from '../../dev/desktop/videoExporter';
import {
  FULL_FRAME_RECT,
  type RenderPlan,
  type StillImagePlan,
} from '../../models';
import {createId} from '../../services/storage/createId';
import {createTemporaryDirectory} from '../support/desktop';
import {measurePeakLevel, probeMedia, runFfmpeg} from '../support/media';

const SIDE_PX = 64;

const directory = createTemporaryDirectory();
const createPath = (extension: string) =>
  join(directory, `${createId()}.${extension}`);

/** Encodes each lavfi graph of `tracks` as one stream. */
function createSource(...tracks: string[]) {
  const path = createPath('mp4');
  runFfmpeg(
    tracks.flatMap(graph => ['-f', 'lavfi', '-i', graph]),
    tracks.flatMap((_, index) => ['-map', `${index}`]),
    ['-fps_mode', 'passthrough', '-metadata', 'title=Private title', path],
  );
  return path;
}

const WHITE_VIDEO = `color=white:${SIDE_PX}x${SIDE_PX}:r=30:d=3`;
const LEFT_HALF_BLACK_VIDEO = `${WHITE_VIDEO},drawbox=w=iw/2:c=black:t=fill`;

function createPlan(
  overrides: Partial<RenderPlan> & {sourcePath: string},
): RenderPlan {
  return {
    outputPath: createPath('mp4'),
    width: SIDE_PX,
    height: SIDE_PX,
    backgroundColor: '#808080',
    startMs: 0,
    endMs: 3000,
    maskRegions: [],
    layers: [
      {
        targetRect: FULL_FRAME_RECT,
        cropKeyframes: [{atMs: 0, rect: FULL_FRAME_RECT}],
      },
    ],
    isAudioIncluded: true,
    mutedRanges: [],
    ...overrides,
  };
}

async function renderVideo(overrides: Parameters<typeof createPlan>[0]) {
  const plan = createPlan(overrides);
  await desktopVideoExporter.renderVideo(plan, {
    signal: new AbortController().signal,
    onProgress: noop,
  });
  return plan.outputPath;
}

async function renderImage(
  overrides: Partial<StillImagePlan> & {sourcePath: string},
) {
  const outputPath = createPath('png');
  const size = await desktopVideoExporter.renderStillImage({
    outputPath,
    atMs: 0,
    maskRegions: [],
    rotationDegrees: 0,
    maxWidthPx: 1000,
    format: 'png',
    ...overrides,
  });
  return {outputPath, size};
}

/** Returns the average luma of each cell of a grid, frame after frame. */
function readLuma(path: string, columnCount = 1, rowCount = 1) {
  const filter = `format=gray,scale=${columnCount}:${rowCount}:flags=area`;
  return [...runFfmpeg(['-i', path, '-vf', filter, '-f', 'rawvideo', '-'])];
}

/** Reduces luma to 0 for black, 1 for grey and 2 for white. */
function readShades(...args: Parameters<typeof readLuma>) {
  return readLuma(...args).map(luma => Math.round(luma / 128));
}

describe('renderVideo', () => {
  it('writes H.264 at 30 frames/s with fast start', async () => {
    const path = await renderVideo({sourcePath: createSource(WHITE_VIDEO)});

    const bytes = readFileSync(path);
    expect(probeMedia(path).streams).toMatchObject([
      {codec_name: 'h264', avg_frame_rate: '30/1', nb_frames: '90'},
    ]);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  it('copies no source metadata', async () => {
    const path = await renderVideo({
      sourcePath: createSource(WHITE_VIDEO, 'sine=d=3'),
    });

    expect(readFileSync(path).includes('Private title')).toBe(false);
  });

  it('masks exactly the frames in the range of a region', async () => {
    const path = await renderVideo({
      sourcePath: createSource(WHITE_VIDEO),
      startMs: 1000,
      endMs: 1200,
      maskRegions: [
        {startMs: 1066, endMs: 1133, rect: FULL_FRAME_RECT, style: 'solid'},
      ],
    });

    expect(readShades(path)).toEqual([2, 2, 0, 0, 2, 2]);
  });

  it('shows the background where the crop leaves the source', async () => {
    const cropKeyframes = [{atMs: 0, rect: {x: -0.5, y: 0, w: 2, h: 1}}];

    const path = await renderVideo({
      sourcePath: createSource(LEFT_HALF_BLACK_VIDEO),
      endMs: 1,
      layers: [{targetRect: FULL_FRAME_RECT, cropKeyframes}],
    });

    expect(readShades(path, 4)).toEqual([1, 0, 2, 1]);
  });

  it('moves in every frame of a pan that is slower than a source pixel per frame', async () => {
    const cropKeyframes = [
      {atMs: 0, rect: {x: 0.4, y: 0, w: 0.125, h: 1}},
      {atMs: 500, rect: {x: 0.475, y: 0, w: 0.125, h: 1}},
    ];

    const path = await renderVideo({
      sourcePath: createSource(LEFT_HALF_BLACK_VIDEO),
      endMs: 500,
      layers: [{targetRect: FULL_FRAME_RECT, cropKeyframes}],
    });

    const lumaSteps = windowed(readLuma(path), 2).map(
      ([first, second]) => second - first,
    );
    expect(Math.min(...lumaSteps)).toBeGreaterThan(7);
    expect(Math.max(...lumaSteps)).toBeLessThan(14);
  });

  it('keeps sound and picture in sync for a trimmed source with a variable frame rate', async () => {
    const sourcePath = createSource(
      `${WHITE_VIDEO},negate=enable='gte(t,2)',select='eq(n,0)+eq(n,7)+eq(n,60)'`,
      "sine=d=3:samples_per_frame=49,volume=0:enable='lt(t,2)'",
    );

    const path = await renderVideo({sourcePath, startMs: 1000});

    expect(readShades(path)).toEqual(
      range(60).map(index => (index < 30 ? 2 : 0)),
    );
    expect(measurePeakLevel(path, 0, 985)).toBeLessThan(0.01);
    expect(measurePeakLevel(path, 1000, 1015)).toBeGreaterThan(0.05);
  });

  it('mixes all audio tracks into one', async () => {
    const sourcePath = createSource(
      WHITE_VIDEO,
      'sine=d=1',
      'sine=d=1,adelay=2000',
    );

    const path = await renderVideo({sourcePath});

    const isAudibleAt = (atMs: number) =>
      measurePeakLevel(path, atMs, atMs + 100) > 0.05;
    expect(probeMedia(path).streams).toHaveLength(2);
    expect([500, 1500, 2500].map(isAudibleAt)).toEqual([true, false, true]);
  });

  it('leaves no file after cancellation', async () => {
    const plan = createPlan({
      sourcePath: createSource(WHITE_VIDEO),
      width: 640,
      height: 640,
    });
    const controller = new AbortController();

    const rendering = desktopVideoExporter.renderVideo(plan, {
      signal: controller.signal,
      onProgress: fraction => fraction > 0.5 && controller.abort(),
    });

    await expect(rendering).rejects.toMatchObject({code: 'job/cancelled'});
    expect(existsSync(plan.outputPath)).toBe(false);
  });

  it('reports an output that cannot be written', async () => {
    const rendering = renderVideo({
      sourcePath: createSource(WHITE_VIDEO),
      outputPath: join(directory, 'missing/video.mp4'),
    });

    await expect(rendering).rejects.toMatchObject({code: 'export/failed'});
  });
});

describe('renderStillImage', () => {
  it('crops in source coordinates, then rotates clockwise', async () => {
    const {outputPath, size} = await renderImage({
      sourcePath: createSource(LEFT_HALF_BLACK_VIDEO),
      cropRect: {x: 0.25, y: 0, w: 0.75, h: 0.25},
      rotationDegrees: 90,
    });

    expect(size).toEqual({width: 16, height: 48});
    expect(readShades(outputPath, 1, 3)).toEqual([0, 2, 2]);
  });

  it('blurs stripes to their average', async () => {
    const {outputPath} = await renderImage({
      sourcePath: createSource(
        `${WHITE_VIDEO},geq=lum='16+219*lt(mod(X,4),2)':cb=128`,
      ),
      maskRegions: [
        {startMs: 0, endMs: 1, rect: FULL_FRAME_RECT, style: 'blur'},
      ],
    });

    expect(readShades(outputPath, SIDE_PX)).toEqual(Array(SIDE_PX).fill(1));
  });
});
