import {range} from 'es-toolkit';
import type {Rect} from '../../models';
import {computeFrameChange} from '../../services/frames/frameChange';
import {getFrameActivity} from '../../services/interactions/frameActivity';
import {createViewport} from '../../services/interactions/viewport';
import type {Frame} from '../../services/interfaces';
import {getFrameIndex, getFrameTimeMs} from '../../services/video/clock';

export const FRAME_SIZE = {width: 144, height: 312};
export const LUMA = {page: 120, highlight: 105, panel: 60, ink: 15};

/** Pixel coordinates. `getLuma` receives coordinates relative to `rect`, and may leave a pixel undrawn. */
export type Shape = {
  rect: Rect;
  getLuma(x: number, y: number): number | undefined;
};

export function createBox(rect: Rect, luma = LUMA.highlight): Shape {
  return {rect, getLuma: () => luma};
}

/** A line of pseudo-random glyphs, which differ by `seed`. */
export function createText(x: number, y: number, w: number, seed = 1): Shape {
  return {
    rect: {x, y, w, h: 6},
    getLuma: (column, row) =>
      Math.sin((column * 7 + row * 131 + 3) ** 2 * seed) > 0.2
        ? LUMA.ink
        : undefined,
  };
}

export function moveShapes(shapes: Shape[], dx: number, dy: number): Shape[] {
  return shapes.map(shape => ({
    ...shape,
    rect: {...shape.rect, x: shape.rect.x + dx, y: shape.rect.y + dy},
  }));
}

export function getRowRect(rowIndex: number): Rect {
  return {x: 4, y: 44 + rowIndex * 24, w: 132, h: 24};
}

/** A top bar over a list that is scrolled down by `scrollPx`. */
export function createListScreen(seed: number, scrollPx = 0): Shape[] {
  const rows = range(40).map(index =>
    createText(
      12,
      getRowRect(index).y + 9,
      50 + (((index + seed) * 37) % 70),
      seed * 100 + index,
    ),
  );
  return [
    ...moveShapes(rows, 0, -scrollPx),
    createBox({x: 0, y: 0, w: 144, h: 40}, LUMA.page),
    createText(48, 24, 48, seed),
  ];
}

export function drawFrame(
  atMs: number,
  shapes: Shape[],
  {width, height} = FRAME_SIZE,
): Frame {
  const luma = new Uint8Array(width * height).fill(LUMA.page);
  for (const {rect, getLuma} of shapes) {
    for (
      let y = Math.max(0, rect.y);
      y < Math.min(height, rect.y + rect.h);
      y++
    ) {
      for (
        let x = Math.max(0, rect.x);
        x < Math.min(width, rect.x + rect.w);
        x++
      ) {
        luma[y * width + x] =
          getLuma(x - rect.x, y - rect.y) ?? luma[y * width + x];
      }
    }
  }
  return {atMs, width, height, luma};
}

/** Consecutive clock frames. `getShapes` receives 1 to `frameCount`. */
export function drawAnimation(
  startMs: number,
  frameCount: number,
  getShapes: (step: number) => Shape[],
): Frame[] {
  return range(frameCount).map(index =>
    drawFrame(
      getFrameTimeMs(getFrameIndex(startMs) + index),
      getShapes(index + 1),
    ),
  );
}

/** Returns the frame that needs a rotation of 90° to look like `frame`. */
export function turnSideways({atMs, width, height, luma}: Frame): Frame {
  return {
    atMs,
    width: height,
    height: width,
    luma: luma.map(
      (_, index) =>
        luma[(index % height) * width + width - 1 - Math.floor(index / height)],
    ),
  };
}

/** One activity for each frame but the first. */
export function getActivities(frames: Frame[]) {
  return frames
    .slice(1)
    .map((frame, index) =>
      getFrameActivity(
        frames[index],
        frame,
        computeFrameChange(frames[index], frame),
        createViewport(frame, 0),
      ),
    );
}
