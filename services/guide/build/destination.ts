import {sortBy} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import {getComparisonKey} from '../../privacy/detection';
import {isOverlapping} from './layout';
import {getCharacterWidth, type Phrase} from './phrases';
import type {Screen} from './screens';
import {isTitleLike, TOP_BAR_BOTTOM} from './screenTitle';

/** In character widths. Separates the heading of a dialog from the first item of a menu. */
const MIN_HEADING_SCALE = 1.1;

function hasSameText(first: Phrase, second: Phrase): boolean {
  return getComparisonKey(first.text) === getComparisonKey(second.text);
}

/** Recognition may split the same text differently in two frames. */
function isAlsoOn(screen: Screen, phrase: Phrase): boolean {
  return screen.phrases.some(
    other =>
      isOverlapping(other.rect, phrase.rect) &&
      (hasSameText(other, phrase) ||
        getComparisonKey(other.lineText) === getComparisonKey(phrase.lineText)),
  );
}

/** A caret beside a placeholder is read as one more character, or changes the first. */
function isGarbledByCaret(original: Phrase, reading: Phrase): boolean {
  return (
    isOverlapping(original.rect, reading.rect) &&
    distance(
      getComparisonKey(original.text),
      getComparisonKey(reading.text),
    ) === 1
  );
}

function findDialogHeading(before: Screen, after: Screen): Phrase | undefined {
  const newPhrases = after.phrases.filter(
    phrase =>
      phrase.isLegible &&
      phrase.rect.y > TOP_BAR_BOTTOM &&
      !isAlsoOn(before, phrase) &&
      !before.phrases.some(other => isGarbledByCaret(other, phrase)),
  );
  const [heading, body] = sortBy(newPhrases, [({rect}) => rect.y]);
  // A body that was on the screen before has only moved.
  const isHeading =
    body &&
    !before.phrases.some(phrase => hasSameText(phrase, body)) &&
    isTitleLike(heading) &&
    getCharacterWidth(heading) >= MIN_HEADING_SCALE * getCharacterWidth(body);
  return isHeading && after.isQuotable(heading) ? heading : undefined;
}

/** True when `after` shows the title again that something covered on `before`. */
export function isUncovered(before: Screen, after: Screen): boolean {
  return (
    !before.title &&
    after.title !== undefined &&
    after.title.text === before.lastTitleText
  );
}

/** Returns the title of the screen or the dialog that is new on `after`. */
export function findDestination(
  before: Screen,
  after: Screen,
): Phrase | undefined {
  return after.title && !isAlsoOn(before, after.title)
    ? after.title
    : findDialogHeading(before, after);
}
