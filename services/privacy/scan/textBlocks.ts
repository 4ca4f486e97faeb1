import {median} from 'es-toolkit';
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
/** Separates aligned edges or centres from unrelated ones. */
const MAX_ALIGNMENT_OFFSET = 2;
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
  const leftOffset = next.box.x - box.x;
  const widthSurplus = next.box.w - box.w;
  return (
    [0, 0.5, 1].some(
      anchor =>
        Math.abs(leftOffset + anchor * widthSurplus) <
        MAX_ALIGNMENT_OFFSET * characterWidth,
    ) &&
    widthSurplus < MAX_WRAP_SLACK * characterWidth &&
    Math.max(
      characterWidth / next.characterWidth,
      next.characterWidth / characterWidth,
    ) < MAX_CHARACTER_WIDTH_RATIO
  );
}

/** Appends each row to the first chain that it continues. */
function chainRows(
  rows: Row[],
  axis: 'x' | 'y',
  isContinuation: (last: Row, next: Row) => boolean,
): Row[][] {
  const chains: Row[][] = [];
  for (const row of [...rows].sort(
    (first, second) => first.box[axis] - second.box[axis],
  )) {
    const chain = chains.find(candidate =>
      isContinuation(candidate[candidate.length - 1], row),
    );
    if (chain) {
      chain.push(row);
    } else {
      chains.push([row]);
    }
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
    return {
      words,
      box: boxes.reduce(unionRects),
      characterWidth: median(characterWidths),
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
