/** UTF-16 offsets. Includes `start` and excludes `end`. */
export type TextRange = {start: number; end: number};

export type TextSpan = TextRange & {text: string};

/** Text derived from a source text, with the mapping back to it. */
export type MappedText = {
  text: string;
  toSourceRange(range: TextRange): TextRange;
};

/** `pattern` must be global and must not match the empty string. Unlike `matchAll`, this copies no regex. */
export function findSpans(text: string, pattern: RegExp): TextSpan[] {
  const spans: TextSpan[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    spans.push({start: match.index, end: pattern.lastIndex, text: match[0]});
  }
  return spans;
}

/** Returns the range from the first to the last of `ranges`, which must be sorted and not empty. */
export function joinRanges(ranges: TextRange[]): TextRange {
  return {start: ranges[0].start, end: ranges[ranges.length - 1].end};
}

export function getTextBefore(
  text: string,
  index: number,
  maxLength: number,
): string {
  return text.slice(Math.max(0, index - maxLength), index);
}

/** Splits `items` into consecutive runs. An item joins the current run when `canJoin` allows it. */
export function splitIntoRuns<Item>(
  items: Item[],
  canJoin: (run: Item[], item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && canJoin(run, item)) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
}

/** Binary search. `items` must hold every item that satisfies `predicate` before all others. */
export function findPartitionIndex<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(items[middleIndex])) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Replaces each range of `source` with its `text`. `replacements` must be sorted and disjoint. */
export function replaceSpans(
  source: string,
  replacements: TextSpan[],
): MappedText {
  const edits: {source: TextRange; output: TextRange}[] = [];
  let text = '';
  let sourceIndex = 0;
  for (const replacement of replacements) {
    text += source.slice(sourceIndex, replacement.start) + replacement.text;
    sourceIndex = replacement.end;
    edits.push({
      source: replacement,
      output: {start: text.length - replacement.text.length, end: text.length},
    });
  }

  function mapCharacter(index: number): TextRange {
    const editCount = findPartitionIndex(
      edits,
      ({output}) => output.start <= index,
    );
    if (editCount === 0) {
      return {start: index, end: index + 1};
    }
    const edit = edits[editCount - 1];
    const start = edit.source.end + index - edit.output.end;
    return index < edit.output.end ? edit.source : {start, end: start + 1};
  }

  return {
    text: text + source.slice(sourceIndex),
    toSourceRange: ({start, end}) => ({
      start: mapCharacter(start).start,
      end: mapCharacter(end - 1).end,
    }),
  };
}

/** Overwrites sorted, disjoint `ranges` with a character that no pattern matches. Offsets stay valid. */
export function eraseRanges(text: string, ranges: TextRange[]): string {
  if (ranges.length === 0) {
    return text;
  }
  return replaceSpans(
    text,
    ranges.map(({start, end}) => ({
      start,
      end,
      text: '\0'.repeat(end - start),
    })),
  ).text;
}
