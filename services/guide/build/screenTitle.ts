import {maxBy, medianBy, minBy} from 'es-toolkit';
import {getCenter} from '../../video/rects';
import {isInSameRow} from './layout';
import {getCharacterWidth, type Phrase} from './phrases';

/** Of the height. Separate the top bar from the status bar above it and the content below it. */
const STATUS_BAR_BOTTOM = 0.045;
export const TOP_BAR_BOTTOM = 0.12;
/** Of the height. A large title lies under the top bar, and is taller than body text. */
const LARGE_TITLE_BOTTOM = 0.17;
const MIN_LARGE_TITLE_HEIGHT = 0.027;
/** In character widths. Separates a large title from a button above it, and from body text. */
const MIN_LARGE_TITLE_SCALE = 1.5;
/** Of the width. Separate a centred title from the buttons on both sides of it. */
const CENTER_RANGE = {min: 0.4, max: 0.7};
/** Separates a title from a sentence. */
const MAX_TITLE_WORD_COUNT = 5;

export function isTitleLike({text, isLegible}: Phrase): boolean {
  return (
    isLegible &&
    !/^\p{Ll}{2}/u.test(text) &&
    text.split(' ').length <= MAX_TITLE_WORD_COUNT
  );
}

/** Returns the phrase that names the screen: a centred, a large or a left-aligned title. */
export function findScreenTitle(phrases: Phrase[]): Phrase | undefined {
  const candidates = phrases.filter(isTitleLike).filter(({rect}) => {
    const {x, y} = getCenter(rect);
    return (
      y > STATUS_BAR_BOTTOM && y < LARGE_TITLE_BOTTOM && x < CENTER_RANGE.max
    );
  });
  const topmost = minBy(candidates, ({rect}) => rect.y);
  if (!topmost) {
    return undefined;
  }
  const topBar =
    getCenter(topmost.rect).y <= TOP_BAR_BOTTOM
      ? candidates.filter(({rect}) => isInSameRow(rect, topmost.rect))
      : [];
  const bodyWidth =
    topBar.length > 0
      ? getCharacterWidth(topmost)
      : medianBy(
          phrases.filter(phrase => phrase.isLegible),
          getCharacterWidth,
        );
  const largeTitle = candidates.find(
    phrase =>
      phrase.rect.h >= MIN_LARGE_TITLE_HEIGHT &&
      getCharacterWidth(phrase) >= MIN_LARGE_TITLE_SCALE * bodyWidth,
  );
  return (
    topBar.find(({rect}) => getCenter(rect).x > CENTER_RANGE.min) ??
    largeTitle ??
    maxBy(topBar, ({text}) => text.length)
  );
}
