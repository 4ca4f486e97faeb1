import type {SpokenSegment, TimeRange} from '../../../models';
import {containsTime} from '../../video/timeRanges';

/** `atMs` is time in the exported video. */
export type TranscriptLine = {atMs: number; text: string};

/** Separates the silence at a segment's ends from a word that the trim cuts off. */
const MAX_OVERHANG_MS = 200;

function isSpokenInRange(
  {startMs, endMs}: TimeRange,
  range: TimeRange,
): boolean {
  return (
    containsTime(range, (startMs + endMs) / 2) &&
    startMs >= range.startMs - MAX_OVERHANG_MS &&
    endMs <= range.endMs + MAX_OVERHANG_MS
  );
}

function getTextInRange(
  segment: SpokenSegment,
  redactedText: string,
  range: TimeRange,
): string {
  if (isSpokenInRange(segment, range)) {
    return redactedText;
  }
  // `words` is unredacted, so it is usable only when redaction changed nothing.
  const words = redactedText === segment.text ? segment.words ?? [] : [];
  return words
    .filter(word => isSpokenInRange(word, range))
    .map(word => word.text)
    .join(' ');
}

/** Keeps only speech inside `range`. A cut segment is dropped unless word times can divide it. */
export function trimTranscript(
  segments: SpokenSegment[],
  redactedTexts: string[],
  range: TimeRange,
): TranscriptLine[] {
  return segments
    .map((segment, index) => ({
      atMs: Math.max(0, segment.startMs - range.startMs),
      text: getTextInRange(segment, redactedTexts[index], range)
        .replace(/\s+/g, ' ')
        .trim(),
    }))
    .filter(line => line.text);
}
