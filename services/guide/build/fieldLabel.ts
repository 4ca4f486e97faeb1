import {maxBy} from 'es-toolkit';
import type {Interaction} from '../../../models';
import {containsPoint, getCenter} from '../../video/rects';
import {rotateRect} from '../../video/rotation';
import {getVerticalGap, isInSameRow} from './layout';
import {getCharacterWidth} from './phrases';
import type {Screen} from './screens';

/** In characters. Separates a placeholder, which starts at the caret, from a value, which ends there. */
const MAX_CARET_DISTANCE = 1.5;
/** In lines and in characters. Separate the label of a field from the content above it. */
const MAX_LABEL_GAP = 1.2;
const MAX_LABEL_INDENT = 3;
/** Separates a label from an earlier line of the field's text. */
const MAX_LABEL_WORD_COUNT = 5;

/** Returns the name of the field that `textEntry` types into, from the screen before its first key. */
export function findFieldLabel(
  {x, y, targetRect}: Interaction,
  {phrases, rotationDegrees, isQuotable}: Screen,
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
  const isInsideField =
    labelAbove && containsPoint(field, getCenter(labelAbove.rect));
  const candidates = isInsideField
    ? [labelAbove, placeholder]
    : [placeholder, labelAbove];
  return candidates.find(phrase => phrase && isQuotable(phrase))?.text;
}
