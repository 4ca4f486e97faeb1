import {difference, escapeRegExp, partition, uniq} from 'es-toolkit';
import {splitSentences} from '../../guide/build/narration';
import {cleanNarration} from '../../guide/wording/cleanNarration';
import {refineInstructionByRules} from '../../guide/wording/fallbackWording';
import type {ProjectJob} from '../../jobs/projectJob';
import type {ProjectRedactor} from '../../privacy/redaction/projectRedactor';
import {containsTime} from '../../video/timeRanges';

/** Returns the redacted sentences that are spoken only outside the trim, in their generated and refined wording. */
export async function listTrimmedSentences(
  {storage, project: {id, trimRange, language}, yieldIfDue}: ProjectJob,
  {redactText}: ProjectRedactor,
): Promise<string[]> {
  if (!trimRange) {
    return [];
  }
  const [keptTexts, trimmedTexts] = partition(
    storage.transcriptSegments.listRecords(id).flatMap(splitSentences),
    ({startMs, endMs}) => containsTime(trimRange, (startMs + endMs) / 2),
  ).map(sentences => sentences.map(sentence => sentence.text));
  const wordings: string[] = [];
  for (const text of difference(trimmedTexts, keptTexts)) {
    wordings.push(
      redactText(cleanNarration(text, language)),
      redactText(refineInstructionByRules(text, language)),
    );
    await yieldIfDue();
  }
  return uniq(wordings).filter(Boolean);
}

/** Removes each of `sentences` where it is a whole sentence of `instruction`. */
export function removeSentences(
  instruction: string,
  sentences: string[],
): string {
  let remainingText = instruction;
  for (const sentence of sentences.filter(text => instruction.includes(text))) {
    const pattern = new RegExp(
      String.raw`(?<=^|[.!?…:;,] )${escapeRegExp(sentence)}(?:\s|$)`,
      'gm',
    );
    remainingText = remainingText.replace(pattern, '');
  }
  return remainingText;
}
