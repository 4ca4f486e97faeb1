import {maxBy} from 'es-toolkit';
import type {Interaction, Rect} from '../../../models';
import {containsPoint, getCenter} from '../../video/rects';
import {rotateRect} from '../../video/rotation';
import {getVerticalGap, isInSameRow} from './layout';
import {getCharacterWidth, type Phrase} from './phrases';
import type {Screen} from './screens';
import {TOP_BAR_BOTTOM} from './screenTitle';

/** In characters. Separates a placeholder, which starts at the caret, from a value, which ends there. */
const MAX_CARET_DISTANCE = 1.5;
/** In lines and in characters. Separate the label of a field from the content above it. */
const MAX_LABEL_GAP = 1.2;
const MAX_LABEL_INDENT = 3;
/** Separates a label from an earlier line of the field's text. */
const MAX_LABEL_WORD_COUNT = 5;
/** Of the height. Separates a composer, which is docked to the keyboard or the bottom edge, from a form field. */
const MAX_COMPOSER_GAP = 0.1;

/** The text above a search field is the top bar, and the text above a composer is a message. */
function isFormLabel(
  {rect}: Phrase,
  field: Rect,
  keyboardTop: number,
): boolean {
  const isComposer = keyboardTop - field.y - field.h <= MAX_COMPOSER_GAP;
  return (
    containsPoint(field, getCenter(rect)) ||
    (!isComposer && rect.y + rect.h > TOP_BAR_BOTTOM)
  );
}

/** Returns the name of the field that `textEntry` types into, from the screen before its first key. */
export function findFieldLabel(
  {x, y, targetRect, keyboardRect}: Interaction,
  {phrases, title, rotationDegrees, isQuotable}: Screen,
): string | undefined {
  if (!targetRect) {
    return undefined;
  }
  const field = rotateRect(targetRect, rotationDegrees);
  const caret = rotateRect({x, y, w: 0, h: 0}, rotationDegrees);
  const placeholder = phrases.find(
    phrase =>
      isInSameRow(phrase.rect, caret) &&
      Math.abs(phrase.rect.x - caret.x) <=
        MAX_CARET_DISTANCE * getCharacterWidth(phrase),
  );
  const labelAbove = maxBy(
    phrases.filter(
      phrase =>
        phrase.isLegible &&
        getVerticalGap(phrase.rect, caret) > 0 &&
        getVerticalGap(phrase.rect, field) <= MAX_LABEL_GAP * phrase.rect.h &&
        [field.x, caret.x].some(
          left =>
            Math.abs(phrase.rect.x - left) <=
            MAX_LABEL_INDENT * getCharacterWidth(phrase),
        ) &&
        phrase.text.split(' ').length <= MAX_LABEL_WORD_COUNT,
    ),
    ({rect}) => rect.y,
  );
  const keyboardTop = keyboardRect
    ? rotateRect(keyboardRect, rotationDegrees).y
    : 1;
  const candidates =
    labelAbove &&
    labelAbove !== title &&
    isFormLabel(labelAbove, field, keyboardTop)
      ? [labelAbove, placeholder]
      : [placeholder, labelAbove];
  return candidates.find(phrase => phrase && isQuotable(phrase))?.text;
}
