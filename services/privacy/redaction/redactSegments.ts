import type {SpokenSegment} from '../../../models';
import {findSensitiveText, type TextRange} from '../detection';
import {findPartitionIndex} from '../detection/textRanges';
import {redactRanges, type FindRanges} from './redactText';

/** The part of a value that one segment holds, as offsets into that segment's text. */
export type SegmentPart = TextRange & {segmentIndex: number};

/** Returns each value's parts. Segments are searched joined, for split values, and alone, since a neighbour can disguise a value. */
export function findSegmentValues(
  segments: SpokenSegment[],
  findRanges: FindRanges,
): SegmentPart[][] {
  let offset = 0;
  const segmentRanges = segments.map(({text}, segmentIndex) => {
    const start = offset;
    offset += text.length + 1;
    return {segmentIndex, start, end: start + text.length};
  });
  const joinedValues = findRanges(segments.map(({text}) => text).join(' ')).map(
    value =>
      segmentRanges
        .slice(
          findPartitionIndex(segmentRanges, ({end}) => end <= value.start),
          findPartitionIndex(segmentRanges, ({start}) => start < value.end),
        )
        .map(({segmentIndex, start, end}) => ({
          segmentIndex,
          start: Math.max(value.start, start) - start,
          end: Math.min(value.end, end) - start,
        }))
        .filter(part => part.start < part.end),
  );
  const separateValues = segments.flatMap(({text}, segmentIndex) =>
    findRanges(text).map(({start, end}) => [{segmentIndex, start, end}]),
  );
  return [...joinedValues, ...separateValues];
}

/** Returns each segment's redacted text. A value split across segments leaves a marker in each. */
export function redactSegmentTexts(
  segments: SpokenSegment[],
  findRanges: FindRanges = findSensitiveText,
): string[] {
  const rangesBySegment: TextRange[][] = segments.map(() => []);
  for (const part of findSegmentValues(segments, findRanges).flat()) {
    rangesBySegment[part.segmentIndex].push(part);
  }
  return segments.map(({text}, index) =>
    redactRanges(text, rangesBySegment[index]),
  );
}
