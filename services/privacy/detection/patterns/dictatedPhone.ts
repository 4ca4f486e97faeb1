import {countDigits, isProgression, splitDigitGroups} from '../digits';
import {findSpans, type TextRange} from '../textRanges';
import {eraseOrdinaryNumbers} from './ordinaryNumbers';

/** Separates one number, dictated in parts, from two short entries: "1234, then 5678". */
const MIN_DIGIT_COUNT = 9;

const CONNECTOR =
  /,? (?:(?:and|und|y|et|e|en) )?(?:then|dann|luego|puis|poi|dan),? /i;
const DIGIT_RUN = new RegExp(
  String.raw`\+?\d+(?:(?:${CONNECTOR.source}|[ ,-]{1,2})\d+)*`,
  'gi',
);

/** Finds a number whose parts are joined by "then": 617 then 555 then 0164. */
export function findDictatedPhones(text: string): TextRange[] {
  if (!CONNECTOR.test(text)) {
    return [];
  }
  return findSpans(eraseOrdinaryNumbers(text), DIGIT_RUN).filter(
    run =>
      CONNECTOR.test(run.text) &&
      countDigits(run.text) >= MIN_DIGIT_COUNT &&
      !isProgression(splitDigitGroups(run)),
  );
}
