import {groupBy, meanBy} from 'es-toolkit';
import {
  FULL_FRAME_RECT,
  type RecognizedLine,
  type Rect,
  type Size,
} from '../../models';
import type {TextRecognizer} from '../../services/interfaces';
import {
  mapFromRegion,
  toNormalizedRect,
  toPixelRect,
  unionRects,
} from '../../services/video/rects';
import {
  invertRotation,
  rotateRect,
  rotateSize,
} from '../../services/video/rotation';
import {runProcess} from './childProcess';
import {
  getDecodeArguments,
  getSingleFrameRange,
  ROTATION_FILTERS,
} from './decodeFrames';
import {probeVideo} from './probeVideo';

/** Page segmentation mode 11 finds sparse text, as on an app screen. */
export const TESSERACT_ARGUMENTS = ['--psm', '11', 'tsv'];

/** OpenMP threads make Tesseract slower on images of this size. */
export const TESSERACT_ENVIRONMENT = {OMP_THREAD_LIMIT: '1'};

/** Tesseract misses the small text of a frame with a shorter long side. */
const MIN_LONG_SIDE_PX = 1400;
/** The background is estimated on a grid with about this many cells along the frame. */
const GRID_CELL_COUNT = 400;
/** In grid cells. Separates a glyph from a button or a bubble. */
const BACKGROUND_RADIUS = 7;
/** In grid cells. Separates a border from the horizontal stroke of a glyph. */
const MIN_BORDER_LENGTH = 16;

/**
 * Returns the filters that turn all text dark on white and erase horizontal borders.
 * Tesseract applies one threshold to the whole image, and skips text inside an outline.
 */
function getContrastFilters(imageSize: Size, frameSize: Size): string[] {
  const longSidePx = Math.max(frameSize.width, frameSize.height);
  const scale = Math.ceil(MIN_LONG_SIDE_PX / longSidePx);
  const cellPx = Math.round((scale * longSidePx) / GRID_CELL_COUNT);
  const sidesPx = [scale * imageSize.width, scale * imageSize.height];
  const size = sidesPx.join(':');
  const gridSize = sidesPx
    .map(sidePx =>
      Math.max(2 * BACKGROUND_RADIUS + 1, Math.round(sidePx / cellPx)),
    )
    .join(':');
  const borderPx = MIN_BORDER_LENGTH * cellPx + 1;
  const graph = [
    `scale=${size},split[image][copy]`,
    `[copy]scale=${gridSize}:flags=neighbor,median=${BACKGROUND_RADIUS},scale=${size}:flags=neighbor[background]`,
    '[image][background]blend=all_mode=difference[foreground]',
    `color=white:s=${
      borderPx + 1
    }x2,format=gray,crop=${borderPx}:1,trim=end_frame=1[border]`,
    '[foreground][border]morpho=tophat',
  ];
  return [
    'setpts=0',
    graph.join(';'),
    // Drops encoder noise, doubles the contrast and inverts.
    "lut=c0='255-clip((val-8)*2,0,255)'",
  ];
}

function parseLines(
  tsv: string,
  toFrameRect: (pixelRect: Rect) => Rect,
): RecognizedLine[] {
  const words = tsv
    .split('\n')
    .slice(1)
    .map(row => row.split('\t'))
    .filter(columns => columns[11]?.trim())
    .map(columns => {
      const [x, y, w, h, confidence] = columns.slice(6, 11).map(Number);
      return {
        lineKey: columns.slice(2, 5).join('/'),
        text: columns[11].trim(),
        rect: toFrameRect({x, y, w, h}),
        confidence: confidence / 100,
      };
    });
  return Object.values(groupBy(words, word => word.lineKey)).map(lineWords => ({
    text: lineWords.map(word => word.text).join(' '),
    rect: lineWords.map(word => word.rect).reduce(unionRects),
    confidence: meanBy(lineWords, word => word.confidence),
    words: lineWords.map(({text, rect}) => ({text, rect})),
  }));
}

export const desktopTextRecognizer: TextRecognizer = {
  async recognizeText({
    videoPath,
    atMs,
    region = FULL_FRAME_RECT,
    rotationDegrees,
  }) {
    const frameSize = await probeVideo(videoPath);
    const crop = toPixelRect(region, frameSize);
    if (crop.w === 0 || crop.h === 0) {
      return [];
    }
    const imageSize = rotateSize(
      {width: crop.w, height: crop.h},
      rotationDegrees,
    );
    const decodeArguments = await getDecodeArguments(
      videoPath,
      getSingleFrameRange(atMs),
      [
        'format=gray',
        `crop=${crop.w}:${crop.h}:${crop.x}:${crop.y}`,
        ROTATION_FILTERS[rotationDegrees],
        ...getContrastFilters(imageSize, frameSize),
      ],
    );
    const image = await runProcess(
      'ffmpeg',
      [...decodeArguments, '-c:v', 'pgm', '-f', 'image2pipe', '-'],
      {errorCode: 'video/unreadable'},
    );
    const tsv = await runProcess(
      'tesseract',
      ['stdin', 'stdout', ...TESSERACT_ARGUMENTS],
      {
        errorCode: 'recognition/failed',
        environment: TESSERACT_ENVIRONMENT,
        input: image,
      },
    );
    return parseLines(tsv.toString(), pixelRect =>
      mapFromRegion(
        rotateRect(
          toNormalizedRect(pixelRect, imageSize),
          invertRotation(rotationDegrees),
        ),
        toNormalizedRect(crop, frameSize),
      ),
    );
  },
};
