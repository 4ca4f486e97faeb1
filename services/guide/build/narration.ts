import {maxBy, range} from 'es-toolkit';
import {
  MAX_STEP_INSTRUCTION_LENGTH,
  type LanguageTag,
  type SpokenSegment,
  type TranscriptSegment,
} from '../../../models';
import {findPartitionIndex} from '../../privacy/detection/textRanges';
import {redactText} from '../../privacy/redaction/redactText';
import {cleanNarration} from '../wording/cleanNarration';
import {shortenText} from './shortenText';
import type {StepDraft} from './stepDraft';

/** Separates the announcement of an action from a remark about the one before it. */
const MAX_ANNOUNCEMENT_LEAD_MS = 3000;

/** Splits at sentence ends, and divides the segment's time in proportion to the text. */
export function splitSentences({
  text,
  redactedText,
  startMs,
  endMs,
}: TranscriptSegment): SpokenSegment[] {
  if (redactedText !== text) {
    // Part of a value that continues in the next segment would not be recognized in a step of its own.
    return [
      {
        startMs,
        endMs,
        text: redactText(text) === redactedText ? text : redactedText,
      },
    ];
  }
  const msPerCharacter = (endMs - startMs) / text.length;
  let offset = 0;
  return text.split(/(?<=\p{L}{2}[.!?]) /u).map(sentence => {
    const sentenceStartMs = startMs + offset * msPerCharacter;
    offset += sentence.length + 1;
    return {
      text: sentence,
      startMs: sentenceStartMs,
      endMs: sentenceStartMs + sentence.length * msPerCharacter,
    };
  });
}

/** Returns the index of the step that `sentence` overlaps most, or else announces, or else is nearest to. */
function findStepIndex(
  drafts: StepDraft[],
  {startMs, endMs}: SpokenSegment,
): number {
  const nextIndex = Math.min(
    findPartitionIndex(drafts, draft => draft.atMs < endMs),
    drafts.length - 1,
  );
  const overlappingIndices = range(
    Math.min(
      findPartitionIndex(drafts, draft => draft.endMs <= startMs),
      nextIndex,
    ),
    nextIndex,
  );
  const overlappingIndex = maxBy(
    overlappingIndices,
    index =>
      Math.min(drafts[index].endMs, endMs) -
      Math.max(drafts[index].atMs, startMs),
  );
  if (overlappingIndex !== undefined || nextIndex === 0) {
    return overlappingIndex ?? 0;
  }
  const leadMs = drafts[nextIndex].atMs - endMs;
  return leadMs <=
    Math.max(MAX_ANNOUNCEMENT_LEAD_MS, startMs - drafts[nextIndex - 1].endMs)
    ? nextIndex
    : nextIndex - 1;
}

/** Returns the sentences spoken around each of `drafts`, which must not be empty. */
export async function assignNarration(
  drafts: StepDraft[],
  segments: TranscriptSegment[],
  yieldIfDue: () => Promise<void>,
): Promise<string[][]> {
  const sentencesByStep: string[][] = drafts.map(() => []);
  for (const segment of segments) {
    await yieldIfDue();
    for (const sentence of splitSentences(segment)) {
      sentencesByStep[findStepIndex(drafts, sentence)].push(sentence.text);
    }
  }
  return sentencesByStep;
}

/** Empty when `sentences` hold nothing but filler words. */
export function toInstruction(
  sentences: string[],
  language: LanguageTag,
): string {
  const instruction = sentences
    .map(sentence => cleanNarration(sentence, language))
    .filter(Boolean)
    .join(' ');
  // A value that is cut in two would no longer be recognized.
  return instruction.length <= MAX_STEP_INSTRUCTION_LENGTH
    ? instruction
    : shortenText(redactText(instruction), MAX_STEP_INSTRUCTION_LENGTH);
}
