import {foldText} from '../../text/foldText';

/** The short function words of the six languages, spelled as inside a sentence. */
const FUNCTION_WORDS = new Set(
  [
    'I a am an and are as at be by can do for go he in is it me my no nor of on or so the to us we',
    'da das der die du er es ich im um und zu',
    'al de el en la le lo los mi se su un y',
    'ce et il je les ma ne ou sa',
    'di e i o per',
    'dan een ik na op te',
  ].flatMap(words => words.split(' ')),
);

function isFunctionWordPhrase(text: string): boolean {
  const [firstWord, ...otherWords] = text.split(/,?\s+/);
  return (
    otherWords.length > 0 &&
    // Single letters spell a name on purpose.
    [firstWord, ...otherWords].some(word => word.length > 1) &&
    [firstWord.toLowerCase(), ...otherWords].every(word =>
      FUNCTION_WORDS.has(word),
    )
  );
}

/** Returns true when `matchedText` spells a value by chance, as "in a" spells Ina, and is none of `terms`. */
export function isAccidentalMatch(
  matchedText: string,
  terms: string[],
): boolean {
  return (
    isFunctionWordPhrase(matchedText) &&
    !terms.some(term => foldText(term) === foldText(matchedText))
  );
}
