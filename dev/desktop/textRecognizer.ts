import {clamp, groupBy, meanBy} from 'es-toolkit';
import {FULL_FRAME_RECT, type RecognizedLine, type Rect} from '../../models';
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
const TESSERACT_ARGUMENTS = ['--psm', '11', 'tsv'];

/** OpenMP threads make Tesseract slower on images of this size. */
export const TESSERACT_ENVIRONMENT = {OMP_THREAD_LIMIT: '1'};

/** Tesseract misses the small text of a frame with a shorter long side. */
const MIN_LONG_SIDE_PX = 1400;
/** A fraction of the frame's long side. Separates a surface or a border from a glyph's stroke. */
const MIN_BACKGROUND_RUN = 1 / 32;
/** The luma difference that separates an edge from encoder noise. */
const NOISE_LUMA = 8;
const CONTRAST_GAIN = 2;

/**
 * Rewrites `luma` as dark text on white, without borders. Tesseract applies one threshold to
 * the whole image and skips text inside an outline, so it misses buttons, toasts and fields.
 */
function subtractBackground(
  luma: Uint8Array,
  width: number,
  minRunPx: number,
): void {
  // Each column keeps the value of the last long, even run that crossed it.
  const background = Uint8Array.from(luma.subarray(0, width));
  for (let offset = 0; offset < luma.length; offset += width) {
    const row = luma.subarray(offset, offset + width);
    let runStart = 0;
    for (let x = 1; x <= width; x++) {
      if (x === width || Math.abs(row[x] - row[x - 1]) > NOISE_LUMA) {
        if (x - runStart >= minRunPx) {
          background.set(row.subarray(runStart, x), runStart);
        }
        runStart = x;
      }
    }
    for (let x = 0; x < width; x++) {
      const difference = row[x] - background[x];
      // A running median, for photos, which have no even runs.
      background[x] += Math.sign(difference);
      row[x] =
        255 -
        clamp(CONTRAST_GAIN * (Math.abs(difference) - NOISE_LUMA), 0, 255);
    }
  }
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
    const longSidePx = Math.max(frameSize.width, frameSize.height);
    const scale = Math.ceil(MIN_LONG_SIDE_PX / longSidePx);
    const imageSize = rotateSize(
      {width: scale * crop.w, height: scale * crop.h},
      rotationDegrees,
    );
    const decodeArguments = await getDecodeArguments(
      videoPath,
      getSingleFrameRange(atMs),
      [
        'format=gray',
        `crop=${crop.w}:${crop.h}:${crop.x}:${crop.y}`,
        ROTATION_FILTERS[rotationDegrees],
        `scale=${imageSize.width}:${imageSize.height}`,
      ],
    );
    const image = await runProcess(
      'ffmpeg',
      [...decodeArguments, '-c:v', 'pgm', '-f', 'image2pipe', '-'],
      {errorCode: 'video/unreadable'},
    );
    subtractBackground(
      image.subarray(-imageSize.width * imageSize.height),
      imageSize.width,
      MIN_BACKGROUND_RUN * scale * longSidePx,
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
