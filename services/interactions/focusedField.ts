import type {Rect} from '../../models';
import type {Burst} from './burstTracker';
import type {TextLine} from './caretTracker';
import {findFieldBounds} from './fieldBounds';
import {areAdjacent, isControlSized, type Press} from './press';
import {MAX_PANEL_ANIMATION_MS, type Translation} from './translation';
import {containsRect} from './viewport';

/** Separates the first blink of a new caret from a field that gets the focus later. */
const MAX_FIRST_BLINK_DELAY_MS = 700;

/** Returns the field in which `burst` puts a caret, at its position before the burst. */
export function findFocusedField(
  {activities, firstFrame, lastFrame}: Burst,
  lines: TextLine[],
  press: Press | undefined,
  translation: Translation | undefined,
): Rect | undefined {
  const {patches, speckRects, viewport} = activities[0];
  const isKeyboardRising =
    translation &&
    translation.dy < 0 &&
    translation.durationMs < MAX_PANEL_ANIMATION_MS;
  const line = lines.find(
    ({startMs, lastMs, blinkCount}) =>
      blinkCount > 0 &&
      (isKeyboardRising
        ? lastMs > lastFrame.atMs
        : startMs >= firstFrame.atMs) &&
      startMs <= lastFrame.atMs + MAX_FIRST_BLINK_DELAY_MS,
  );
  if (!line) {
    return undefined;
  }
  const field = findFieldBounds(lastFrame, viewport, line.rect);
  if (press && !areAdjacent(press.contactRect, field)) {
    return undefined;
  }
  const isTouched = press?.isAlone && containsRect(field, press.rect);
  // The border or underline of a focused field can be thin enough to be a speck.
  const isHighlighted = [
    ...patches.map(patch => patch.rect),
    ...speckRects,
  ].some(
    rect =>
      isControlSized(rect, viewport) && containsRect(rect, line.firstCaretRect),
  );
  if (isTouched || isHighlighted) {
    return field;
  }

  if (!isKeyboardRising) {
    return undefined;
  }
  return containsRect(translation.bounds, line.firstCaretRect)
    ? {
        ...field,
        y: Math.min(field.y - translation.dy, viewport.height - field.h),
      }
    : field;
}
