import {intersection, union} from 'es-toolkit';
import type {LanguageCode} from '../../../../models';
import {foldText} from '../../../text/foldText';
import {
  FILLER_WORDS,
  NUMBER_VOCABULARIES,
  type NumberVocabulary,
} from './vocabulary';

export type NumberSymbol =
  | {kind: 'number'; value: number}
  | {kind: 'repeater'; count: number}
  | {kind: 'plus' | 'conjunction' | 'separator'};

/** A compound such as "dreihundertzwölf" has several symbols. */
export type NumberWord = {symbols: NumberSymbol[]; languages: LanguageCode[]};

type Entry = [word: string, symbol: NumberSymbol];

/** German, Dutch and Italian write hundreds and thousands as one word. */
const MULTIPLIER =
  /(hundert|tausend|honderd|duizend|cent(?=ott)|cento|mille|mila)(?:und(?!ici)|en)?/;

function listValues(
  words: string,
  getValue: (index: number) => number,
): [string, number][] {
  return words
    .split(' ')
    .flatMap((variants, index) =>
      variants
        .split('/')
        .map((word): [string, number] => [word, getValue(index)]),
    );
}

function listEntries(vocabulary: NumberVocabulary): Entry[] {
  const units = listValues(vocabulary.units, index => index);
  const tens = listValues(vocabulary.tens, index => 20 + 10 * index);
  const compounds = tens.flatMap(([ten, tenValue]) =>
    units
      .filter(([, value]) => value >= 1 && value <= 9)
      .flatMap(([unit, value]) =>
        (vocabulary.buildCompounds?.(ten, unit) ?? []).map(
          (word): [string, number] => [word, tenValue + value],
        ),
      ),
  );
  return [
    ...[
      ...units,
      ...tens,
      ...compounds,
      ...listValues(vocabulary.hundreds, index => 100 + 100 * index),
      ...listValues(vocabulary.thousand, () => 1000),
    ].map(([word, value]): Entry => [word, {kind: 'number', value}]),
    ...listValues(vocabulary.repeaters, index => 2 + index).map(
      ([word, count]): Entry => [word, {kind: 'repeater', count}],
    ),
    ...`${vocabulary.separator}/${FILLER_WORDS}`
      .split('/')
      .map((word): Entry => [word, {kind: 'separator'}]),
    [vocabulary.plus, {kind: 'plus'}],
    [vocabulary.conjunction, {kind: 'conjunction'}],
  ];
}

/** A word that several of the languages share has the same meaning in each. */
function buildLexicon(): Map<string, NumberWord> {
  const lexicon = new Map<string, NumberWord>();
  for (const language of Object.keys(NUMBER_VOCABULARIES) as LanguageCode[]) {
    for (const [word, symbol] of listEntries(NUMBER_VOCABULARIES[language])) {
      lexicon.set(word, {
        symbols: [symbol],
        languages: union(lexicon.get(word)?.languages ?? [], [language]),
      });
    }
  }
  return lexicon;
}

const LEXICON = buildLexicon();

function parseCompound(word: string): NumberWord | undefined {
  const parts = word.split(MULTIPLIER).filter(Boolean);
  const numberWords = parts.flatMap(part => LEXICON.get(part) ?? []);
  if (numberWords.length < parts.length) {
    return undefined;
  }
  return {
    symbols: numberWords.flatMap(({symbols}) => symbols),
    languages: numberWords
      .map(({languages}) => languages)
      .reduce((common, languages) => intersection(common, languages)),
  };
}

/** Returns undefined unless `word` is part of a spoken number in one of the six languages. */
export function parseNumberWord(word: string): NumberWord | undefined {
  const foldedWord = /^\w+$/.test(word) ? word.toLowerCase() : foldText(word);
  return (
    LEXICON.get(foldedWord) ??
    (MULTIPLIER.test(foldedWord) ? parseCompound(foldedWord) : undefined)
  );
}
