import type {Rect, RotationDegrees} from '../../../models';
import type {Frame} from '../../interfaces';
import {expandRect, toPixelRect} from '../../video/rects';
import {invertRotation, rotateRect} from '../../video/rotation';
import {isPlainBox} from '../tracking/isPlainBox';
import type {BlockWord} from './textBlocks';

/** OCR skips a line this short, or the detector takes it for a word. */
const MAX_TAIL_LENGTH = 5;
/** The top and the height of the next line, in heights of the token's box. */
const NEXT_LINE = {offset: 1.2, height: 1.3};

/** Ignores the outer pixels, which can touch the line above. */
function isPlain(frame: Frame, rect: Rect): boolean {
  return isPlainBox(frame, expandRect(toPixelRect(rect, frame), -1, -1));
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
