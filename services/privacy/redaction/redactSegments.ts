import {findSensitiveText, type TextRange} from '../detection';
import {findPartitionIndex} from '../detection/textRanges';
import {redactRanges, type FindRanges} from './redactText';

/** One of consecutive texts that a value may span. */
export type TextSegment = {text: string};

/** The part of a value that one segment holds, as offsets into that segment's text. */
export type SegmentPart = TextRange & {segmentIndex: number};

/** Characters that are searched between two yields to the UI. */
const WINDOW_LENGTH = 800;
/** Searched on each side of a window. Exceeds the longest value, an IBAN spoken digit by digit. */
const WINDOW_MARGIN_LENGTH = 300;

/** Returns the values in a long `text`. One that crosses a window's edge is listed twice. */
async function findRangesInWindows(
  text: string,
  findRanges: FindRanges,
  yieldIfDue?: () => Promise<void>,
): Promise<TextRange[]> {
  const ranges: TextRange[] = [];
  for (let start = 0; start < text.length; start += WINDOW_LENGTH) {
    const end = start + WINDOW_LENGTH;
    const offset = Math.max(0, start - WINDOW_MARGIN_LENGTH);
    ranges.push(
      ...findRanges(text.slice(offset, end + WINDOW_MARGIN_LENGTH))
        .map(range => ({start: offset + range.start, end: offset + range.end}))
        .filter(range => range.start < end && start < range.end),
    );
    await yieldIfDue?.();
  }
  return ranges;
}

/** Returns each value's parts. Segments are searched joined, for split values, and alone, since a neighbour can disguise a value. */
export async function findSegmentValues(
  segments: TextSegment[],
  findRanges: FindRanges,
  yieldIfDue?: () => Promise<void>,
): Promise<SegmentPart[][]> {
  let offset = 0;
  const segmentRanges = segments.map(({text}, segmentIndex) => {
    const start = offset;
    offset += text.length + 1;
    return {segmentIndex, start, end: start + text.length};
  });
  const joinedRanges = await findRangesInWindows(
    segments.map(({text}) => text).join(' '),
    findRanges,
    yieldIfDue,
  );
  const values = joinedRanges.map(value =>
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
  for (const [segmentIndex, {text}] of segments.entries()) {
    values.push(
      ...findRanges(text).map(({start, end}) => [{segmentIndex, start, end}]),
    );
    await yieldIfDue?.();
  }
  return values;
}

/** Returns each segment's redacted text. A value split across segments leaves a marker in each. */
export async function redactSegmentTexts(
  segments: TextSegment[],
  findRanges: FindRanges = findSensitiveText,
  yieldIfDue?: () => Promise<void>,
): Promise<string[]> {
  const values = await findSegmentValues(segments, findRanges, yieldIfDue);
  const rangesBySegment: TextRange[][] = segments.map(() => []);
  for (const part of values.flat()) {
    rangesBySegment[part.segmentIndex].push(part);
  }
  return segments.map(({text}, index) =>
    redactRanges(text, rangesBySegment[index]),
  );
}
