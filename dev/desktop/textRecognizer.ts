import {groupBy, meanBy} from 'es-toolkit';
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
export const TESSERACT_ARGUMENTS = ['--psm', '11', 'tsv'];

/** OpenMP threads make Tesseract slower on images of this size. */
export const TESSERACT_ENVIRONMENT = {OMP_THREAD_LIMIT: '1'};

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
    const decodeArguments = await getDecodeArguments(
      videoPath,
      getSingleFrameRange(atMs),
      [
        'format=gray',
        `crop=${crop.w}:${crop.h}:${crop.x}:${crop.y}`,
        ROTATION_FILTERS[rotationDegrees],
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
    const imageSize = rotateSize(
      {width: crop.w, height: crop.h},
      rotationDegrees,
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
