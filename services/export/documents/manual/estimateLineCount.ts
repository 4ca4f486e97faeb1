import {memoize, sum, sumBy} from 'es-toolkit';

/** Upper bounds of the advance in em, for Inter Bold and the usual fallback fonts. The first match applies. */
const ADVANCES_EM: [RegExp, number][] = [
  [/[ ijlI.,:;!'|‘’]/, 0.33],
  [/[frt1()[\]/-]/, 0.46],
  [/[mwMW@%æœÆŒ…—©®¼½¾]/, 1.05],
  [/[a-zß-ÿ“”„]/, 0.63],
  [/[!-ÿ]/, 0.78],
  // Hebrew and Arabic.
  [/[\u0590-\u06ff]/, 0.8],
  // Other alphabets, Chinese, Japanese and Korean.
  [/[\u0100-\u1fff\u2e80-\ud7ff\uff00-\uffef]/, 1.05],
];

/** Emoji and other symbols. */
const DEFAULT_ADVANCE_EM = 1.4;

const getAdvanceEm = memoize(
  (character: string): number =>
    ADVANCES_EM.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_ADVANCE_EM,
);

function countWrappedLines(paragraph: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedEm = 0;
  for (const word of paragraph.split(/[ \t]+/)) {
    const advancesEm = Array.from(word, getAdvanceEm);
    if (usedEm > 0 && usedEm + sum(advancesEm) > lineWidthEm) {
      lineCount++;
      usedEm = 0;
    }
    // Only a word that is longer than a line breaks between its characters.
    for (const advanceEm of advancesEm) {
      if (usedEm + advanceEm > lineWidthEm) {
        lineCount++;
        usedEm = 0;
      }
      usedEm += advanceEm;
    }
    usedEm += getAdvanceEm(' ');
  }
  return lineCount;
}

/** Returns at least the number of lines that `text` wraps to. The PDF writer cannot measure text. */
export function estimateLineCount(
  text: string,
  fontSizePx: number,
  widthPx: number,
): number {
  return sumBy(text.split(/\r\n?|\n/), paragraph =>
    countWrappedLines(paragraph, widthPx / fontSizePx),
  );
}
