import type {
  Interaction,
  Mask,
  OrientationChange,
  RotationDegrees,
  TextSample,
} from '../../../models';
import {getComparisonKey} from '../../privacy/detection';
import {getMaskRectsAt} from '../../privacy/review/maskRegions';
import {containsPoint, getCenter} from '../../video/rects';
import {getRotationAt, rotateRect} from '../../video/rotation';
import {containsTime} from '../../video/timeRanges';
import {isInSameRow, isOverlapping} from './layout';
import {splitIntoPhrases, type Phrase} from './phrases';
import {findSample} from './sampleLookup';
import {findScreenTitle} from './screenTitle';
import {createTypedValues} from './typedValues';

/** The text of a stable screen. */
export type Screen = {
  rotationDegrees: RotationDegrees;
  phrases: Phrase[];
  /** Always quotable. */
  title?: Phrase;
  /** The latest title that was readable, which a dialog may now be covering. */
  lastTitleText?: string;
  /** False for misread, sensitive and typed text. */
  isQuotable(phrase: Phrase): boolean;
};

export type ScreenSources = {
  /** Sorted by time. */
  samples: TextSample[];
  masks: Mask[];
  orientationChanges: OrientationChange[];
  redactText(text: string): string;
};

/** Returns the screen at `timeMs`, which `previous` led to. Call it in time order: it learns the typed values on the way. */
export type ReadScreen = (
  timeMs: number,
  previous: Interaction | undefined,
) => Screen;

export function createScreenReader({
  samples,
  masks,
  orientationChanges,
  redactText,
}: ScreenSources): ReadScreen {
  const typedValues = createTypedValues();
  let lastTitleText: string | undefined;

  /** A wrapped or misread value matches no pattern, but it lies under the mask of that value. */
  function isPartOfMaskedValue(
    {text, rect}: Phrase,
    timeMs: number,
    rotationDegrees: RotationDegrees,
  ): boolean {
    return masks.some(
      mask =>
        containsTime(mask, timeMs) &&
        getComparisonKey(mask.matchedText).includes(getComparisonKey(text)) &&
        getMaskRectsAt(mask, timeMs).some(maskRect =>
          containsPoint(rotateRect(maskRect, rotationDegrees), getCenter(rect)),
        ),
    );
  }

  function isRedacted({text, lineText}: Phrase): boolean {
    return (
      text.includes('@') ||
      !redactText(lineText).includes(text) ||
      redactText(`“${text}”`) !== `“${text}”`
    );
  }

  return (timeMs, previous) => {
    const rotationDegrees = getRotationAt(orientationChanges, timeMs);
    const sample = findSample(samples, timeMs, previous);
    const phrases =
      sample?.lines.flatMap(line => splitIntoPhrases(line, rotationDegrees)) ??
      [];
    if (previous?.typedRect) {
      const typedRect = rotateRect(previous.typedRect, rotationDegrees);
      phrases
        .filter(
          ({rect}) =>
            isOverlapping(rect, typedRect) && isInSameRow(rect, typedRect),
        )
        .forEach(({text}) => typedValues.addValue(text, timeMs));
    }
    const isQuotable = (phrase: Phrase): boolean =>
      phrase.isLegible &&
      !typedValues.isRepeatedIn(phrase.text, timeMs) &&
      !isRedacted(phrase) &&
      !isPartOfMaskedValue(phrase, sample?.atMs ?? timeMs, rotationDegrees);
    const titlePhrase = findScreenTitle(phrases);
    const title =
      titlePhrase && isQuotable(titlePhrase) ? titlePhrase : undefined;
    lastTitleText = title?.text ?? lastTitleText;
    return {
      rotationDegrees,
      phrases,
      lastTitleText,
      isQuotable,
      title,
    };
  };
}
