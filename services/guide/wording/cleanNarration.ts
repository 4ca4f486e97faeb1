import type {LanguageTag} from '../../../models';
import {cleanSentence} from './cleanSentence';
import {mapSentences} from './mapSentences';

/** Turns spoken or hastily typed text into complete instruction sentences. Idempotent. */
export function cleanNarration(text: string, language: LanguageTag): string {
  return mapSentences(text, sentence =>
    cleanSentence(sentence, language).replace(/[^.!?…:;,]$/, '$&.'),
  );
}
