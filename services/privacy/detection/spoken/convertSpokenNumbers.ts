import {intersection} from 'es-toolkit';
import type {LanguageCode} from '../../../../models';
import {
  findSpans,
  replaceSpans,
  type MappedText,
  type TextSpan,
} from '../textRanges';
import {composeNumbers, type NumberToken} from './composeNumbers';
import {parseNumberWord} from './numberWords';
import {NUMBER_VOCABULARIES} from './vocabulary';

const ALL_LANGUAGES = Object.keys(NUMBER_VOCABULARIES) as LanguageCode[];

const WORD = /(?:[\wÀ-ÿ]|[\u0300-\u036f])+/g;
const WORD_GAP = /^[ \n,.…-]{1,4}$/;

/** Number words that are everyday words too. Alone beside written digits, they are not part of them. */
const AMBIGUOUS_WORD =
  /^(?:o|one|once|due|sei|un|uno|ein|een|tres|très|dos|sept|neuf|otto|cents?|mil)$/i;

/** Adjacent number words of one language, and written digits among them. */
type NumberRun = {tokens: NumberToken[]; languages: LanguageCode[]};

function findNumberRuns(
  text: string,
  allowedLanguages: LanguageCode[],
): NumberRun[] {
  const runs: NumberRun[] = [];
  let run: NumberRun | undefined;
  let previousEnd = 0;
  for (const {start, end, text: word} of findSpans(text, WORD)) {
    const numberWord = parseNumberWord(word);
    const languages = numberWord
      ? intersection(numberWord.languages, allowedLanguages)
      : allowedLanguages;
    if (numberWord ? languages.length === 0 : !/^\d+$/.test(word)) {
      run = undefined;
      continue;
    }
    const commonLanguages = intersection(run?.languages ?? [], languages);
    if (
      run &&
      commonLanguages.length > 0 &&
      WORD_GAP.test(text.slice(previousEnd, start))
    ) {
      run.languages = commonLanguages;
    } else {
      run = {tokens: [], languages};
      runs.push(run);
    }
    const symbols = numberWord?.symbols ?? [
      {kind: 'digits' as const, text: word},
    ];
    run.tokens.push(...symbols.map(symbol => ({...symbol, start, end})));
    previousEnd = end;
  }
  return runs;
}

function hasSpokenNumber(text: string, {tokens}: NumberRun): boolean {
  const words = tokens.filter(
    ({kind}) =>
      kind === 'number' ||
      kind === 'repeater' ||
      kind === 'plus' ||
      kind === 'separator',
  );
  return (
    words.length > 1 ||
    words.some(({start, end}) => !AMBIGUOUS_WORD.test(text.slice(start, end)))
  );
}

/** Replaces each number with its digits, and the pauses between numbers with one space. */
function listReplacements({tokens, languages}: NumberRun): TextSpan[] {
  const conjunctionEnds = new Set(
    tokens.flatMap((token, index) =>
      tokens[index + 1]?.kind === 'conjunction' ? token.end : [],
    ),
  );
  return composeNumbers(tokens, languages.includes('fr')).flatMap(
    (number, index, numbers) => {
      const nextNumber: TextSpan | undefined = numbers[index + 1];
      // An "and" that is not inside a number stands between two values.
      if (!nextNumber || conjunctionEnds.has(number.end)) {
        return number;
      }
      return [
        number,
        {
          start: number.end,
          end: nextNumber.start,
          text: number.text === '+' ? '' : ' ',
        },
      ];
    },
  );
}

/** Writes number words as digits. With `language`, reads only its words and English ones. */
export function convertSpokenNumbers(
  text: string,
  language?: LanguageCode,
): MappedText {
  const replacements = findNumberRuns(
    text,
    language ? [language, 'en'] : ALL_LANGUAGES,
  )
    .filter(run => hasSpokenNumber(text, run))
    .flatMap(listReplacements);
  return replaceSpans(text, replacements);
}
