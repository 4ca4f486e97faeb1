import type {Rect, RotationDegrees} from '../../../models';
import type {Frame} from '../../interfaces';
import {toPixelRect} from '../../video/rects';
import {invertRotation, rotateRect} from '../../video/rotation';
import type {BlockWord} from './textBlocks';

/** OCR skips a line this short, or the detector takes it for a word. */
const MAX_TAIL_LENGTH = 5;
/** The top and the height of the next line, in heights of the token's box. */
const NEXT_LINE = {offset: 1.2, height: 1.3};
/** The luma range that separates glyphs from a plain background. */
const MIN_GLYPH_CONTRAST = 12;

function isPlain(frame: Frame, rect: Rect): boolean {
  const {x, y, w, h} = toPixelRect(rect, frame);
  const values: number[] = [];
  // The outer rows can touch the line above or the edge of a bubble.
  for (let row = y + 1; row < y + h - 1; row++) {
    values.push(
      ...frame.luma.subarray(row * frame.width + x, row * frame.width + x + w),
    );
  }
  return Math.max(...values) - Math.min(...values) < MIN_GLYPH_CONTRAST;
}

/** Returns the rect of the last few characters of a token, when they wrapped below `rowWords`. */
export function findWrappedTail(
  frame: Frame,
  rowWords: BlockWord[],
  rotationDegrees: RotationDegrees,
): Rect | undefined {
  const lastWord = rowWords[rowWords.length - 1];
  const {y, w, h} = rotateRect(lastWord.rect, rotationDegrees);
  const tailWidth = (MAX_TAIL_LENGTH * w) / lastWord.text.length;
  const rowX = rotateRect(rowWords[0].rect, rotationDegrees).x;
  const [tailRect, followingRect] = [rowX, rowX + tailWidth].map(x =>
    rotateRect(
      {x, y: y + NEXT_LINE.offset * h, w: tailWidth, h: NEXT_LINE.height * h},
      invertRotation(rotationDegrees),
    ),
  );
  return !isPlain(frame, tailRect) && isPlain(frame, followingRect)
    ? tailRect
    : undefined;
}
