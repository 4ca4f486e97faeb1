import type {TextRange, TextSpan} from '../textRanges';
import type {NumberSymbol} from './numberWords';

/** A symbol with the range of its word. Written digits pass through unchanged. */
export type NumberToken = TextRange &
  (NumberSymbol | {kind: 'digits'; text: string});

/** A value, and the index of the first token after it. */
type ParsedNumber = {value: number; endIndex: number};

function getValue(tokens: NumberToken[], index: number): number {
  const token: NumberToken | undefined = tokens[index];
  return token?.kind === 'number' ? token.value : NaN;
}

/** Adds the number after `head` when it is from 1 to `maxAddend`: twenty + one, hundred + and five. */
function appendAddend(
  tokens: NumberToken[],
  head: ParsedNumber,
  maxAddend: number,
  parseAddend: (index: number) => ParsedNumber,
): ParsedNumber {
  const hasConjunction = tokens[head.endIndex]?.kind === 'conjunction';
  const addend = parseAddend(head.endIndex + (hasConjunction ? 1 : 0));
  return addend.value >= 1 && addend.value <= maxAddend
    ? {value: head.value + addend.value, endIndex: addend.endIndex}
    : head;
}

/** Parses one word, or the French 17 to 19. */
function parseUnit(
  tokens: NumberToken[],
  index: number,
  isFrench: boolean,
): ParsedNumber {
  const value = getValue(tokens, index);
  const nextValue = getValue(tokens, index + 1);
  return isFrench && value === 10 && nextValue >= 7 && nextValue <= 9
    ? {value: value + nextValue, endIndex: index + 2}
    : {value, endIndex: index + 1};
}

function parseTens(
  tokens: NumberToken[],
  index: number,
  isFrench: boolean,
): ParsedNumber {
  const isFrenchEighty =
    isFrench &&
    getValue(tokens, index) === 4 &&
    getValue(tokens, index + 1) === 20;
  const head = isFrenchEighty
    ? {value: 80, endIndex: index + 2}
    : parseUnit(tokens, index, isFrench);
  if (!(head.value >= 20 && head.value <= 90 && head.value % 10 === 0)) {
    return head;
  }
  const maxAddend =
    isFrench && (head.value === 60 || head.value === 80) ? 19 : 9;
  return appendAddend(tokens, head, maxAddend, addendIndex =>
    parseUnit(tokens, addendIndex, isFrench),
  );
}

function parseHundreds(
  tokens: NumberToken[],
  index: number,
  isFrench: boolean,
): ParsedNumber {
  let head = parseTens(tokens, index, isFrench);
  if (
    head.value >= 1 &&
    head.value < 100 &&
    getValue(tokens, head.endIndex) === 100
  ) {
    head = {value: head.value * 100, endIndex: head.endIndex + 1};
  }
  // "Eight hundred five five five" continues digit by digit; it is not 805 5 5.
  const isBeforeSingleDigits =
    getValue(tokens, head.endIndex) < 10 &&
    getValue(tokens, head.endIndex + 1) < 10 &&
    getValue(tokens, head.endIndex + 2) < 10 &&
    tokens[head.endIndex].start !== tokens[index].start;
  return head.value >= 100 && head.value !== 1000 && !isBeforeSingleDigits
    ? appendAddend(tokens, head, 99, addendIndex =>
        parseTens(tokens, addendIndex, isFrench),
      )
    : head;
}

function parseThousands(
  tokens: NumberToken[],
  index: number,
  isFrench: boolean,
): ParsedNumber {
  const factor = parseHundreds(tokens, index, isFrench);
  const isMultiplied =
    factor.value >= 1 &&
    factor.value < 1000 &&
    getValue(tokens, factor.endIndex) === 1000;
  const head = isMultiplied
    ? {value: factor.value * 1000, endIndex: factor.endIndex + 1}
    : factor;
  return isMultiplied || head.value === 1000
    ? appendAddend(tokens, head, 999, addendIndex =>
        parseHundreds(tokens, addendIndex, isFrench),
      )
    : head;
}

/** Returns the written form of each number in `tokens`, with the range of its words. */
export function composeNumbers(
  tokens: NumberToken[],
  isFrench: boolean,
): TextSpan[] {
  const numbers: TextSpan[] = [];
  let index = 0;
  while (index < tokens.length) {
    const token = tokens[index];
    const nextToken: NumberToken | undefined = tokens[index + 1];
    let text = '';
    let endIndex = index + 1;
    if (token.kind === 'digits') {
      text = token.text;
    } else if (token.kind === 'plus') {
      text = '+';
    } else if (token.kind === 'number') {
      const parsedNumber = parseThousands(tokens, index, isFrench);
      text = String(parsedNumber.value);
      endIndex = parsedNumber.endIndex;
    } else if (token.kind === 'repeater') {
      const digit =
        nextToken?.kind === 'digits'
          ? nextToken.text
          : String(getValue(tokens, index + 1));
      if (digit.length === 1) {
        text = Array(token.count).fill(digit).join(' ');
        endIndex = index + 2;
      }
    }
    if (text) {
      const start = Math.max(token.start, numbers.at(-1)?.end ?? 0);
      numbers.push({start, end: tokens[endIndex - 1].end, text});
    }
    index = endIndex;
  }
  return numbers;
}
