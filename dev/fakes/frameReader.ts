import {AppError, type Rect} from '../../models';
import {
  FRAME_BATCH_SIZE,
  FRAME_LONG_SIDE_PX,
  type FileSystem,
  type Frame,
  type FrameReader,
} from '../../services/interfaces';
import {getFrameIndexRange, getFrameTimeMs} from '../../services/video/clock';
import {scaleToLongSide, toPixelRect} from '../../services/video/rects';
import {
  CANNED_METADATA,
  CANNED_SCREEN_DURATION_MS,
  CANNED_SCREENS,
  getRowRect,
  getScreenIndex,
  getScreenLines,
} from './cannedRecording';

const PRESS_OFFSET_MS = CANNED_SCREEN_DURATION_MS - 200;
const LUMA = {page: 114, row: 127, pressedRow: 102, glyph: 12};

function drawFrame(atMs: number): Frame {
  const size = scaleToLongSide(CANNED_METADATA, FRAME_LONG_SIDE_PX);
  const luma = new Uint8Array(size.width * size.height).fill(LUMA.page);
  const screen = CANNED_SCREENS[getScreenIndex(atMs)];
  const isPressed = atMs % CANNED_SCREEN_DURATION_MS >= PRESS_OFFSET_MS;

  function fillRect(
    rect: Rect,
    value: number,
    isPixelSet: (pixelIndex: number) => boolean = () => true,
  ): void {
    const {x, y, w, h} = toPixelRect(rect, size);
    for (let pixelIndex = 0; pixelIndex < w * h; pixelIndex++) {
      if (isPixelSet(pixelIndex)) {
        luma[
          (y + Math.floor(pixelIndex / w)) * size.width + x + (pixelIndex % w)
        ] = value;
      }
    }
  }

  screen.rows.forEach((_, index) =>
    fillRect(
      getRowRect(index),
      isPressed && index === screen.pressedRowIndex
        ? LUMA.pressedRow
        : LUMA.row,
    ),
  );
  for (const {text, rect} of getScreenLines(screen).flatMap(
    line => line.words,
  )) {
    // A pseudo-random texture that differs between words stands in for glyphs.
    fillRect(
      rect,
      LUMA.glyph,
      pixelIndex =>
        Math.sin(pixelIndex ** 2 * text.charCodeAt(pixelIndex % text.length)) >
        0.4,
    );
  }
  return {atMs, ...size, luma};
}

export async function assertCannedVideo(
  fileSystem: FileSystem,
  videoPath: string,
): Promise<void> {
  if (!(await fileSystem.exists(videoPath))) {
    throw new AppError('video/missing', `${videoPath} does not exist`);
  }
  if (!(await fileSystem.readText(videoPath)).startsWith('ftyp', 4)) {
    throw new AppError('video/unreadable', `${videoPath} has no ftyp box`);
  }
}

export function createFakeFrameReader(fileSystem: FileSystem): FrameReader {
  return {
    async readMetadata(videoPath) {
      await assertCannedVideo(fileSystem, videoPath);
      return CANNED_METADATA;
    },
    async openStream(videoPath, range) {
      await assertCannedVideo(fileSystem, videoPath);
      const firstFrameMs = getFrameTimeMs(getFrameIndexRange(range).startIndex);
      const changeTimesMs = CANNED_SCREENS.flatMap((screen, index) =>
        screen.pressedRowIndex === undefined
          ? []
          : [
              index * CANNED_SCREEN_DURATION_MS + PRESS_OFFSET_MS,
              (index + 1) * CANNED_SCREEN_DURATION_MS,
            ],
      );
      const frameTimesMs = [
        firstFrameMs,
        ...changeTimesMs.filter(atMs => atMs > firstFrameMs),
      ].filter(atMs => atMs < range.endMs);
      return {
        readBatch: async () =>
          frameTimesMs.splice(0, FRAME_BATCH_SIZE).map(drawFrame),
        async close() {
          frameTimesMs.length = 0;
        },
      };
    },
  };
}
