import {median, pull, sortBy} from 'es-toolkit';
import type {
  RecognizedLine,
  RecognizedWord,
  Rect,
  RotationDegrees,
  Size,
} from '../../../models';
import {mapFromRegion, unionRects} from '../../video/rects';
import {rotateRect, rotateSize} from '../../video/rotation';

// Distances are in character widths, which unlike box heights do not depend on the letters.

/** Separates a space from the gap between two columns. */
const MAX_WORD_GAP = 2.2;
/** From centre to centre. Separates the lines of a paragraph from the rows of a list. */
const MAX_LINE_PITCH = 3.8;
/** Separates a short word from an icon or a bubble's corner that was read as one. */
const MAX_SHORT_WORD_GAP = 1.3;
/** In characters. The width of a word this short says nothing about its font. */
const MAX_SHORT_WORD_LENGTH = 2;
/** A line that wraps inside a value is at most one group of digits shorter than the next. */
const MAX_WRAP_SLACK = 7;
/** Separates narrow and wide letters of one font from two font sizes. */
const MAX_CHARACTER_WIDTH_RATIO = 1.6;

/** `confidence` is that of the word's line. */
type LineWord = RecognizedWord & {confidence: number};

/** `start` and `end` are offsets into the block's text. */
export type BlockWord = LineWord & {
  start: number;
  end: number;
  rowIndex: number;
};

/** A paragraph, with a space between words and a `\n` at each line wrap. */
export type TextBlock = {text: string; words: BlockWord[]};

/** Words on one baseline. `box` is in pixels of the upright screen. */
type Row = {words: LineWord[]; box: Rect; characterWidth: number};

function continuesRow({box, characterWidth}: Row, next: Row): boolean {
  const gap = next.box.x - box.x - box.w;
  const centerOffset = Math.abs(
    next.box.y + next.box.h / 2 - box.y - box.h / 2,
  );
  const width = Math.min(characterWidth, next.characterWidth);
  return (
    gap > -width &&
    gap < MAX_WORD_GAP * width &&
    centerOffset < Math.min(box.h, next.box.h) / 2
  );
}

function continuesParagraph({box, characterWidth}: Row, next: Row): boolean {
  const pitch = next.box.y + next.box.h / 2 - box.y - box.h / 2;
  if (pitch < box.h / 2 || pitch > MAX_LINE_PITCH * characterWidth) {
    return false;
  }
  const overlap =
    Math.min(box.x + box.w, next.box.x + next.box.w) -
    Math.max(box.x, next.box.x);
  const widthRatio = Math.max(
    characterWidth / next.characterWidth,
    next.characterWidth / characterWidth,
  );
  return (
    overlap > Math.min(box.w, next.box.w) / 2 &&
    next.box.w - box.w < MAX_WRAP_SLACK * characterWidth &&
    (widthRatio < MAX_CHARACTER_WIDTH_RATIO || next.words.every(isShortWord))
  );
}

function isShortWord({text}: LineWord): boolean {
  return text.length <= MAX_SHORT_WORD_LENGTH;
}

/** Links each row to the next one on `axis` that continues it. Rows of real words go first. */
function chainRows(
  rows: Row[],
  axis: 'x' | 'y',
  isContinuation: (last: Row, next: Row) => boolean,
): Row[][] {
  const remainingRows = sortBy(rows, [row => row.box[axis]]);
  const chains: Row[][] = [];
  while (remainingRows.length > 0) {
    const chain = remainingRows.splice(0, 1);
    for (let index = 0; index < chain.length; index++) {
      const candidates = remainingRows.filter(row =>
        isContinuation(chain[index], row),
      );
      const nextRow =
        candidates.find(row => !row.words.every(isShortWord)) ??
        candidates.at(0);
      if (nextRow) {
        chain.push(nextRow);
        pull(remainingRows, [nextRow]);
      }
    }
    chains.push(chain);
  }
  return chains;
}

function createBlock(rows: Row[]): TextBlock {
  let text = '';
  const words = rows.flatMap((row, rowIndex) =>
    row.words.map((word, wordIndex) => {
      const separator = wordIndex === 0 ? '\n' : ' ';
      text += (text === '' ? '' : separator) + word.text;
      return {
        ...word,
        start: text.length - word.text.length,
        end: text.length,
        rowIndex,
      };
    }),
  );
  return {text, words};
}

/** Joins the lines that a recognizer split, and the lines of each paragraph, in reading order. */
export function buildTextBlocks(
  lines: RecognizedLine[],
  videoSize: Size,
  rotationDegrees: RotationDegrees,
): TextBlock[] {
  const {width, height} = rotateSize(videoSize, rotationDegrees);

  function createRow(words: LineWord[]): Row {
    const boxes = words.map(({rect}) =>
      mapFromRegion(rotateRect(rect, rotationDegrees), {
        x: 0,
        y: 0,
        w: width,
        h: height,
      }),
    );
    const longestLength = Math.max(...words.map(({text}) => text.length));
    // Icons and bubble corners are read as short words of any width.
    const characterWidths = words.flatMap(({text}, index) =>
      2 * text.length > longestLength ? boxes[index].w / text.length : [],
    );
    const characterWidth = median(characterWidths);
    const isNear = (left?: Rect, right?: Rect): boolean =>
      left !== undefined &&
      right !== undefined &&
      right.x - left.x - left.w < MAX_SHORT_WORD_GAP * characterWidth;
    const textBoxes = boxes.filter(
      (box, index) =>
        !isShortWord(words[index]) ||
        isNear(boxes[index - 1], box) ||
        isNear(box, boxes[index + 1]),
    );
    return {
      words,
      box: (textBoxes.length > 0 ? textBoxes : boxes).reduce(unionRects),
      characterWidth,
    };
  }

  const fragments = lines
    .filter(line => line.words.length > 0)
    .map(({words, confidence}) =>
      createRow(words.map(word => ({...word, confidence}))),
    );
  const rows = chainRows(fragments, 'x', continuesRow).map(chain =>
    chain.length === 1 ? chain[0] : createRow(chain.flatMap(row => row.words)),
  );
  return chainRows(rows, 'y', continuesParagraph).map(createBlock);
}
