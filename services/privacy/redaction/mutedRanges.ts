import type {SpokenSegment, TimeRange} from '../../../models';
import {mergeRanges} from '../../video/timeRanges';
import {getComparisonKey, type TextRange} from '../detection';
import {findSegmentValues} from './redactSegments';
import type {FindRanges} from './redactText';

/** Covers the error of a recognizer's word boundaries, so that no first or last syllable is audible. */
export const WORD_PADDING_MS = 150;

/** Returns when the text in `range` is spoken: the whole segment, unless its words spell its text. */
function getSpokenRange(segment: SpokenSegment, range: TextRange): TimeRange {
  const {text, words = []} = segment;
  const keyStart = getComparisonKey(text.slice(0, range.start)).length;
  const keyEnd = getComparisonKey(text.slice(0, range.end)).length;
  let spokenKey = '';
  const spokenWords = words.filter(word => {
    const wordStart = spokenKey.length;
    spokenKey += getComparisonKey(word.text);
    return wordStart < keyEnd && spokenKey.length > keyStart;
  });
  if (
    spokenKey !== getComparisonKey(text) ||
    spokenWords.length === 0 ||
    spokenWords.some(word => word.endMs <= word.startMs)
  ) {
    return segment;
  }
  return {
    startMs: Math.max(0, spokenWords[0].startMs - WORD_PADDING_MS),
    endMs: spokenWords[spokenWords.length - 1].endMs + WORD_PADDING_MS,
  };
}

/** Returns the sorted, disjoint times at which values are spoken, with the pauses inside a value. */
export async function getMutedRanges(
  segments: SpokenSegment[],
  findRanges: FindRanges,
  yieldIfDue?: () => Promise<void>,
): Promise<TimeRange[]> {
  const values = await findSegmentValues(segments, findRanges, yieldIfDue);
  return mergeRanges(
    values.map(parts => {
      const ranges = parts.map(part =>
        getSpokenRange(segments[part.segmentIndex], part),
      );
      return {
        startMs: Math.min(...ranges.map(range => range.startMs)),
        endMs: Math.max(...ranges.map(range => range.endMs)),
      };
    }),
  );
}
