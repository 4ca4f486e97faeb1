import {range, sumBy} from 'es-toolkit';
import {
  FULL_FRAME_RECT,
  type Interaction,
  type Mask,
  type Project,
  type Rect,
} from '../../models';
import {computeFrameChange} from '../../services/frames/frameChange';
import {
  FRAME_BATCH_SIZE,
  type Frame,
  type FrameReader,
  type TextRequest,
} from '../../services/interfaces';
import type {ProjectJob} from '../../services/jobs/projectJob';
import {getMaskRectsAt} from '../../services/privacy/review/maskRegions';
import {startTextScan} from '../../services/privacy/scan/textScan';
import {getFrameIndexRange, getFrameTimeMs} from '../../services/video/clock';
import {forEachFrame} from '../../services/video/forEachFrame';
import {
  getArea,
  intersectRects,
  toNormalizedRect,
  unionRects,
} from '../../services/video/rects';
import {
  invertRotation,
  rotateRect,
  rotateSize,
} from '../../services/video/rotation';
import {createTestContext} from '../support/jobs';

// Scenes are in pixels of an upright analysis frame.
export const SCREEN_SIZE = {width: 144, height: 312};
const SCREEN_BOX = {x: 0, y: 0, w: 144, h: 312};
const GLYPH_SIZE = {width: 3, height: 5};
const BACKGROUND_LUMA = 120;

export type SceneText = {
  text: string;
  x: number;
  y: number;
  scale?: number;
  opacity?: number;
  /** The part of the screen in which the text shows. */
  clipBox?: Rect;
};

export type Scene = (timeMs: number) => SceneText[];

/** Moves from `from` to `to` between `startMs` and `endMs`. */
export function interpolateValue(
  timeMs: number,
  [startMs, endMs]: number[],
  [from, to]: number[],
) {
  const fraction = Math.min(
    1,
    Math.max(0, (timeMs - startMs) / (endMs - startMs)),
  );
  return from + fraction * (to - from);
}

function getTextBox(
  {text, x, y, scale = 1}: SceneText,
  start = 0,
  length = text.length,
) {
  const advance = GLYPH_SIZE.width * scale;
  return {
    x: x + start * advance,
    y,
    w: length * advance,
    h: GLYPH_SIZE.height * scale,
  };
}

function getVisibleBox(item: SceneText, box = getTextBox(item)) {
  return intersectRects(
    intersectRects(box, SCREEN_BOX),
    item.clipBox ?? SCREEN_BOX,
  );
}

function containsRect(outer: Rect, inner: Rect) {
  return getArea(intersectRects(outer, inner)) > 0.999 * getArea(inner);
}

export function createLine(
  item: SceneText,
  toFrameRect = (box: Rect) => toNormalizedRect(box, SCREEN_SIZE),
) {
  const words = [...item.text.matchAll(/\S+/g)].map(match => ({
    text: match[0],
    rect: toFrameRect(getTextBox(item, match.index, match[0].length)),
  }));
  return {
    text: item.text,
    rect: words.map(word => word.rect).reduce(unionRects),
    confidence: 0.95,
    words,
  };
}

/** A recording of `scene`, with a recognizer that reads every whole, opaque line of normal size. */
export async function createSyntheticVideo(
  durationMs: number,
  scene: Scene,
  projectFields: Partial<Project> = {},
) {
  const rotationDegrees =
    projectFields.orientationChanges?.[0].rotationDegrees ?? 0;
  const {width, height} = rotateSize(SCREEN_SIZE, rotationDegrees);
  const metadata = {
    durationMs,
    width: 5 * width,
    height: 5 * height,
    hasAudio: false,
  };
  const toFrameRect = (box: Rect) =>
    rotateRect(
      toNormalizedRect(box, SCREEN_SIZE),
      invertRotation(rotationDegrees),
    );
  const requests: TextRequest[] = [];
  const lumaByScene = new Map<string, Uint8Array>();

  /** Draws each glyph as a pseudo-random grid of cells, averaged over the pixels that they touch. */
  function drawScene(items: SceneText[]) {
    const {sin, floor, min, max} = Math;
    const luma = new Float32Array(width * height).fill(BACKGROUND_LUMA);
    for (const item of items) {
      const {text, x, y, scale = 1, opacity = 1} = item;
      for (const column of range(text.length * GLYPH_SIZE.width)) {
        const code = text.charCodeAt(column / GLYPH_SIZE.width);
        for (const row of range(code === 32 ? 0 : GLYPH_SIZE.height)) {
          const ink =
            100 *
            opacity *
            sin(code * code * (1 + (column % GLYPH_SIZE.width) + 7 * row)) ** 4;
          const rect = toFrameRect(
            getVisibleBox(item, {
              x: x + column * scale,
              y: y + row * scale,
              w: scale,
              h: scale,
            }),
          );
          const [left, right] = [rect.x * width, (rect.x + rect.w) * width];
          const [top, bottom] = [rect.y * height, (rect.y + rect.h) * height];
          for (let pixelY = floor(top); pixelY < bottom; pixelY++) {
            for (let pixelX = floor(left); pixelX < right; pixelX++) {
              luma[pixelY * width + pixelX] -=
                ink *
                (min(right, pixelX + 1) - max(left, pixelX)) *
                (min(bottom, pixelY + 1) - max(top, pixelY));
            }
          }
        }
      }
    }
    return new Uint8Array(new Uint8ClampedArray(luma));
  }

  function getFrame(atMs: number): Frame {
    const items = scene(atMs);
    const luma = lumaByScene.get(JSON.stringify(items)) ?? drawScene(items);
    lumaByScene.set(JSON.stringify(items), luma);
    return {atMs, width, height, luma};
  }

  function listFrameTimes(timeRange = {startMs: 0, endMs: durationMs}) {
    const {startIndex, endIndex} = getFrameIndexRange(timeRange);
    return range(startIndex, endIndex).map(getFrameTimeMs);
  }

  const frameReader: FrameReader = {
    readMetadata: async () => metadata,
    async openStream(_videoPath, timeRange) {
      const frames = listFrameTimes(timeRange)
        .map(getFrame)
        .filter((frame, index, all) => frame.luma !== all[index - 1]?.luma);
      return {
        readBatch: async () => frames.splice(0, FRAME_BATCH_SIZE),
        close: async () => {},
      };
    },
  };

  async function recognizeText(request: TextRequest) {
    requests.push(request);
    return scene(request.atMs)
      .filter(
        item =>
          (item.opacity ?? 1) === 1 &&
          (item.scale ?? 1) === 1 &&
          containsRect(getVisibleBox(item), getTextBox(item)),
      )
      .map(item => createLine(item, toFrameRect))
      .filter(line =>
        containsRect(request.region ?? FULL_FRAME_RECT, line.rect),
      );
  }

  const context = await createTestContext(
    {...metadata, ...projectFields},
    {adapters: {frameReader, textRecognizer: {recognizeText}}},
  );

  return {
    ...context,
    requests,
    getReadArea: () =>
      sumBy(requests, ({region}) => getArea(region ?? FULL_FRAME_RECT)),
    /** Lists the frames in which some of `value`, or of its typed prefix, is outside `masks`. */
    listExposedTimes: (masks: Mask[], value: string) =>
      listFrameTimes().filter(timeMs =>
        scene(timeMs)
          .filter(item => value.startsWith(item.text) && item.opacity !== 0)
          .map(item => toFrameRect(getVisibleBox(item)))
          .some(
            rect =>
              getArea(rect) > 0 &&
              !masks
                .flatMap(mask => getMaskRectsAt(mask, timeMs))
                .some(maskRect => containsRect(maskRect, rect)),
          ),
      ),
  };
}

export async function scanVideo(
  job: ProjectJob,
  interactions: Interaction[] = [],
) {
  const scan = startTextScan(job);
  let previousFrame: Frame | undefined;
  try {
    await forEachFrame(
      job,
      {startMs: 0, endMs: job.project.durationMs},
      async frame => {
        await scan.observeFrame(
          frame,
          previousFrame && computeFrameChange(previousFrame, frame),
        );
        previousFrame = frame;
      },
    );
    return await scan.finishScan(interactions, () => {});
  } finally {
    await scan.closeScan();
  }
}
