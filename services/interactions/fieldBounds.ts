import type {Rect} from '../../models';
import type {Frame} from '../interfaces';
import {expandRect, intersectRects, unionRects} from '../video/rects';
import {getViewportLuma, type Viewport} from './viewport';

/** In luma. Separates the border or the edge of a field from encoder noise. */
const MIN_EDGE_CONTRAST = 3;
/** Separates a field's padding and inset label from a screen without a visible field. */
const MAX_PADDING_PX = 16;
/** Separates a text area of several lines from the page around a field. */
const MAX_TEXT_AREA_HEIGHT_PX = 80;
/** Clears the caret's antialiasing; also the padding of a field without visible edges. */
const MARGIN_PX = 3;

/** Returns the field around the text in `textRect`, by walking over its background to the nearest edges. */
export function findFieldBounds(
  frame: Frame,
  viewport: Viewport,
  textRect: Rect,
): Rect {
  const {width, height} = viewport;
  const seedX = Math.min(textRect.x + textRect.w + MARGIN_PX, width - 1);
  const seedY = Math.floor(textRect.y + textRect.h / 2);
  const backgroundLuma = getViewportLuma(frame, viewport, seedX, seedY);

  function measureBackground(stepX: number, stepY: number): number {
    let distancePx = 0;
    for (
      let x = seedX, y = seedY;
      x < width &&
      y >= 0 &&
      y < height &&
      Math.abs(getViewportLuma(frame, viewport, x, y) - backgroundLuma) <
        MIN_EDGE_CONTRAST;
      x += stepX, y += stepY
    ) {
      distancePx++;
    }
    return distancePx;
  }

  function measureToEdge(stepY: number, maxPaddingPx: number): number {
    const distancePx = measureBackground(0, stepY);
    return distancePx <= textRect.h / 2 + maxPaddingPx ? distancePx : 0;
  }

  const rightPx = measureBackground(1, 0);
  const abovePx = measureToEdge(-1, MAX_PADDING_PX);
  const isBoxed = abovePx > 0 && seedX + rightPx < width;
  const belowPx = measureToEdge(
    1,
    isBoxed ? MAX_TEXT_AREA_HEIGHT_PX : MAX_PADDING_PX,
  );
  const backgroundRect = {
    x: seedX,
    y: seedY - abovePx,
    w: rightPx,
    h: abovePx + belowPx,
  };
  return intersectRects(
    unionRects(expandRect(textRect, MARGIN_PX, MARGIN_PX), backgroundRect),
    {x: 0, y: 0, w: width, h: height},
  );
}
