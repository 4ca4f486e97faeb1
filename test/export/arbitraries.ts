import fc from 'fast-check';
import type {Rect} from '../../models';
import {getArea, intersectRects} from '../../services/video/rects';

export const PROPERTY_OPTIONS = {seed: 8, numRuns: 200};

const sideLengths = fc.integer({min: 470, max: 2800});

export const frameSizes = fc
  .record({width: sideLengths, height: sideLengths})
  .filter(({width, height}) => Math.max(width / height, height / width) < 2.6);

const spans = fc
  .uniqueArray(fc.nat(100), {minLength: 2, maxLength: 2})
  .map(([first, second]) => ({
    start: Math.min(first, second) / 100,
    length: Math.abs(first - second) / 100,
  }));

/** Normalized rects inside the frame. */
export const rects = fc.tuple(spans, spans).map(([horizontal, vertical]) => ({
  x: horizontal.start,
  y: vertical.start,
  w: horizontal.length,
  h: vertical.length,
}));

export function expectToContain(outerRect: Rect, innerRect: Rect) {
  expect(
    getArea(intersectRects(outerRect, innerRect)) / getArea(innerRect),
  ).toBeCloseTo(1, 6);
}
