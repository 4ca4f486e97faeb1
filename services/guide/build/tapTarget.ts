import {minBy} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import type {Rect} from '../../../models';
import {
  findSensitiveText,
  getComparisonKey,
  type SensitiveMatch,
} from '../../privacy/detection';
import {
  containsPoint,
  expandRect,
  getCenter,
  unionRects,
} from '../../video/rects';
import {getVerticalGap, isInSameRow, isOverlapping} from './layout';
import {getCharacterWidth, type Phrase} from './phrases';
import type {Screen} from './screens';
import {TOP_BAR_BOTTOM} from './screenTitle';

/** Of the width. Separates the highlight of a row from a switch or an icon. */
const MIN_ROW_WIDTH = 0.3;
/** Of the width. Separates a row that spans the screen from a row beside a sidebar or a button. */
const MIN_FULL_ROW_WIDTH = 0.82;
/** In characters. Separates a touch just beside a label from a touch on another control. */
const MAX_TOUCH_DISTANCE = 2;
/** In lines. Separates the caption of an icon from the content below it. */
const MAX_CAPTION_GAP = 1.5;
/** Separates a label from the initials in an avatar. */
const MAX_INITIALS_LENGTH = 2;
/** Separates a label from a paragraph inside the pressed area. */
const MAX_LABEL_WORD_COUNT = 7;
/** Of the characters. Separate a misreading of the same text from other text: inside the pressed control, and anywhere. */
const MIN_LOCAL_SIMILARITY = 0.6;
const MIN_GLOBAL_SIMILARITY = 0.85;
/** Normalized padding between a label and the edge of its highlight. */
const LABEL_PADDING = {x: 0.015, y: 0.008};

/** The tapped control. `rect` is normalized to the upright frame. */
export type TapTarget = {
  rect: Rect;
  /** The control's own text. */
  label?: string;
  /** The text beside a control that has none, such as a switch. */
  neighborLabel?: string;
  /** What the control shows, when its text is sensitive. */
  patternType?: SensitiveMatch['patternType'];
};

function getSimilarity(first: Phrase, second: Phrase): number {
  const [firstKey, secondKey] = [first.text, second.text].map(getComparisonKey);
  return (
    1 -
    distance(firstKey, secondKey) / Math.max(firstKey.length, secondKey.length)
  );
}

/** True when an ellipsis cuts `title` short inside a word. */
function isAbbreviation({text, lineText}: Phrase, title: Phrase): boolean {
  return (
    /[.…]$/.test(lineText) &&
    title.text.startsWith(text) &&
    /^\S/.test(title.text.slice(text.length))
  );
}

function isMisreading(phrase: Phrase, title: Phrase): boolean {
  const similarity = getSimilarity(phrase, title);
  if (!phrase.isLegible || isAbbreviation(phrase, title)) {
    return similarity >= MIN_LOCAL_SIMILARITY;
  }
  // An added letter or another digit is a real difference, as in a plural or a page number.
  const hasOnlySubstitutedLetters =
    getComparisonKey(phrase.text).length ===
      getComparisonKey(title.text).length && !/\d/.test(title.text);
  return (
    hasOnlySubstitutedLetters &&
    similarity >= MIN_GLOBAL_SIMILARITY &&
    similarity < 1
  );
}

function addPadding(rect: Rect): Rect {
  return expandRect(rect, LABEL_PADDING.x, LABEL_PADDING.y);
}

/** Adds room around a small control, and completes a ripple that had not reached both ends of its row. */
function fitToControl(pressRect: Rect): Rect {
  if (pressRect.w < MIN_ROW_WIDTH) {
    return addPadding(pressRect);
  }
  const margin = Math.min(pressRect.x, 1 - pressRect.x - pressRect.w);
  return pressRect.w >= MIN_FULL_ROW_WIDTH
    ? {...pressRect, x: margin, w: 1 - 2 * margin}
    : pressRect;
}

/** Returns the first line of the leftmost column: a row's name, not its subtitle or value. */
function selectMainPhrase(phrases: Phrase[]): Phrase | undefined {
  const readable = phrases.filter(
    phrase => phrase.isLegible || findSensitiveText(phrase.text).length > 0,
  );
  const words = readable.filter(({text}) => text.length > MAX_INITIALS_LENGTH);
  const leftmost = minBy(words, ({rect}) => rect.x);
  if (!leftmost) {
    return readable[0];
  }
  return minBy(
    words.filter(({rect}) => rect.x < leftmost.rect.x + leftmost.rect.w),
    ({rect}) => rect.y,
  );
}

function isTouched(phrase: Phrase, pressRect: Rect): boolean {
  // The highlight of a row may reach into the lines above and below it.
  const isInReach =
    pressRect.w < MIN_ROW_WIDTH || isInSameRow(phrase.rect, pressRect);
  return (
    isInReach &&
    isOverlapping(
      expandRect(
        phrase.rect,
        MAX_TOUCH_DISTANCE * getCharacterWidth(phrase),
        0,
      ),
      pressRect,
    )
  );
}

function isCaption({rect}: Phrase, pressRect: Rect): boolean {
  return (
    rect.y > pressRect.y &&
    getVerticalGap(pressRect, rect) <= MAX_CAPTION_GAP * rect.h &&
    Math.abs(getCenter(rect).x - getCenter(pressRect).x) <= pressRect.w / 4
  );
}

/** Names the control under a visible press. `nextTitle` is the title of the screen that it opens. */
export function findPressedTarget(
  pressRect: Rect,
  {phrases, title, isQuotable}: Screen,
  nextTitle: Phrase | undefined,
): TapTarget {
  const controlRect = fitToControl(pressRect);
  const contained = phrases.filter(({rect}) =>
    containsPoint(pressRect, getCenter(rect)),
  );
  // The digits of a passcode are typed values, and so are the letters under them.
  if (
    contained.some(({text}) => /^\d$/.test(text)) &&
    contained.every(({text}) => text === text.toUpperCase())
  ) {
    return {rect: controlRect};
  }
  if (nextTitle && contained.some(phrase => isMisreading(phrase, nextTitle))) {
    return {rect: controlRect, label: nextTitle.text};
  }
  const isRow = pressRect.w >= MIN_ROW_WIDTH;
  const neighbor = selectMainPhrase(
    phrases.filter(
      ({rect}) =>
        isInSameRow(rect, pressRect) &&
        rect.x < pressRect.x &&
        getCenter(rect).y > TOP_BAR_BOTTOM,
    ),
  );
  const phrase =
    selectMainPhrase(contained) ??
    selectMainPhrase(
      // A touch beside the title is on Back or on a menu button.
      phrases.filter(candidate =>
        candidate === title
          ? containsPoint(addPadding(candidate.rect), getCenter(pressRect))
          : isTouched(candidate, pressRect),
      ),
    ) ??
    (isRow
      ? neighbor
      : selectMainPhrase(
          phrases.filter(candidate => isCaption(candidate, pressRect)),
        ));
  if (!phrase) {
    return {
      rect: controlRect,
      neighborLabel:
        neighbor && isQuotable(neighbor) ? neighbor.text : undefined,
    };
  }
  const rect = unionRects(controlRect, addPadding(phrase.rect));
  return isQuotable(phrase) &&
    phrase.text.split(' ').length <= MAX_LABEL_WORD_COUNT
    ? {rect, label: phrase.text}
    : {rect, patternType: findSensitiveText(phrase.text)[0]?.patternType};
}

/** Returns the one control of `screen` that is named like the screen that it opens. */
export function findTargetByTitle(
  {phrases}: Screen,
  nextTitle: Phrase,
): TapTarget | undefined {
  const matches = phrases.filter(
    phrase =>
      getSimilarity(phrase, nextTitle) >=
      (phrase.isLegible ? 1 : MIN_GLOBAL_SIMILARITY),
  );
  return matches.length === 1
    ? {rect: addPadding(matches[0].rect), label: nextTitle.text}
    : undefined;
}
