import {maxBy} from 'es-toolkit';
import type {Interaction, RecognizedLine, TextSample} from '../../../models';
import {findPartitionIndex} from '../../privacy/detection/textRanges';
import {getArea, intersectRects, unionRects} from '../../video/rects';

/** Separates a sample of a screen that has almost settled from a sample of an earlier screen. */
const MAX_SETTLING_MS = 300;
/** Intersection over union. Separates two readings of one line from different lines. */
const MIN_SAME_LINE_OVERLAP = 0.5;
/** Separates a misread character from a reading that lacks or adds a word. */
const MAX_LENGTH_DIFFERENCE = 1;

function isSameLine(first: RecognizedLine, second: RecognizedLine): boolean {
  return (
    Math.abs(first.text.length - second.text.length) <= MAX_LENGTH_DIFFERENCE &&
    getArea(intersectRects(first.rect, second.rect)) >=
      MIN_SAME_LINE_OVERLAP * getArea(unionRects(first.rect, second.rect))
  );
}

/** A caret garbles the character beside it in one of two consecutive samples. */
function selectBetterReadings(
  sample: TextSample,
  other: TextSample,
): TextSample {
  const lines = sample.lines.map(
    line =>
      maxBy(
        other.lines.filter(
          reading =>
            reading.confidence > line.confidence && isSameLine(reading, line),
        ),
        reading => reading.confidence,
      ) ?? line,
  );
  return {...sample, lines};
}

/** Returns the text on the screen at `timeMs`, unless none was read since `previous`. `samples` are in time order. */
export function findSample(
  samples: TextSample[],
  timeMs: number,
  previous: Interaction | undefined,
): TextSample | undefined {
  const index =
    findPartitionIndex(samples, ({startMs}) => startMs <= timeMs) - 1;
  const settledMs = previous?.endMs ?? 0;
  if (index < 0 || samples[index].endMs < settledMs - MAX_SETTLING_MS) {
    return undefined;
  }
  const hasEarlierReading = index > 0 && samples[index - 1].atMs >= settledMs;
  return hasEarlierReading
    ? selectBetterReadings(samples[index], samples[index - 1])
    : samples[index];
}
