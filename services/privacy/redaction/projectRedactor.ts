import {escapeRegExp} from 'es-toolkit';
import type {Mask, SpokenSegment, TimeRange} from '../../../models';
import type {Storage} from '../../storage';
import {findSensitiveText, getComparisonKey} from '../detection';
import {splitKeyedWords} from '../detection/comparisonKey';
import {findTermInWords} from '../detection/findTermMatches';
import {isAccidentalMatch} from '../detection/functionWords';
import {
  eraseRanges,
  findSpans,
  type TextRange,
  type TextSpan,
} from '../detection/textRanges';
import {findCoveredText} from './coveredText';
import {listHiddenValues, type HiddenValues} from './hiddenValues';
import {getMutedRanges} from './mutedRanges';
import {redactSegmentTexts, type TextSegment} from './redactSegments';
import {REDACTION_MARKER, redactRanges, type FindRanges} from './redactText';
import {createValueIndex, findIndexedValues, hasValue} from './valueIndex';

/** Steps put screen text in the quotation marks of their language. */
const QUOTED_LABEL = /“[^“”]*”|„[^„“]*“|«[^«»]*»|‘[^‘’]*’|"[^"]*"/g;
const EXISTING_MARKER = new RegExp(escapeRegExp(REDACTION_MARKER), 'g');

/** Redacts patterns, custom terms, the values of accepted masks, and the screen text under them. */
export type ProjectRedactor = {
  redactText(text: string): string;
  redactSegmentTexts(segments: TextSegment[]): Promise<string[]>;
  getMutedRanges(segments: SpokenSegment[]): Promise<TimeRange[]>;
};

// A mask list is immutable, and every scan that writes text samples replaces it.
const hiddenValuesByMaskList = new WeakMap<Mask[], HiddenValues>();

async function readHiddenValues(
  storage: Storage,
  projectId: string,
  masks: Mask[],
  yieldIfDue?: () => Promise<void>,
): Promise<HiddenValues> {
  const acceptedMasks = masks.filter(mask => mask.state === 'accepted');
  const samples =
    acceptedMasks.length > 0
      ? await storage.textSamples.readSamples(projectId)
      : [];
  return listHiddenValues(
    acceptedMasks,
    await findCoveredText(acceptedMasks, samples, yieldIfDue),
  );
}

/** Takes a snapshot of the project's terms and masks. A job passes its `yieldIfDue`. */
export async function createProjectRedactor(
  storage: Storage,
  projectId: string,
  yieldIfDue?: () => Promise<void>,
): Promise<ProjectRedactor> {
  const {customTerms} = storage.projects.getProject(projectId);
  const masks = storage.masks.listRecords(projectId);
  const hiddenValues =
    hiddenValuesByMaskList.get(masks) ??
    (await readHiddenValues(storage, projectId, masks, yieldIfDue));
  hiddenValuesByMaskList.set(masks, hiddenValues);
  const {values, shortValues, typedPrefixes} = hiddenValues;

  const termKeys = customTerms.map(getComparisonKey).filter(Boolean);
  const valueIndex = createValueIndex([...values, ...customTerms]);
  const shortValueIndex = createValueIndex(shortValues);
  const typedPrefixIndex = createValueIndex(typedPrefixes);
  // A value that is cut short no longer matches its pattern, which applies whatever the mask's state.
  const patternValueIndex = createValueIndex(
    masks
      .filter(
        mask => mask.state !== 'accepted' && mask.patternType !== 'customText',
      )
      .map(mask => mask.matchedText),
  );

  function findInLabel(label: TextSpan): TextRange[] {
    const index = hasValue(typedPrefixIndex, label.text)
      ? typedPrefixIndex
      : shortValueIndex;
    return findIndexedValues(
      index,
      label.text,
      splitKeyedWords(label.text),
    ).map(({start, end}) => ({
      start: label.start + start,
      end: label.start + end,
    }));
  }

  const findRanges: FindRanges = originalText => {
    const text = eraseRanges(
      originalText,
      findSpans(originalText, EXISTING_MARKER),
    );
    const words = splitKeyedWords(text);
    const textKey = words.map(word => word.key).join('');
    return [
      ...findSensitiveText(text),
      ...termKeys
        .filter(key => textKey.includes(key))
        .flatMap(key => findTermInWords(words, key)),
      ...findIndexedValues(valueIndex, text, words),
      ...findIndexedValues(patternValueIndex, text, words).filter(
        range => range.isTruncated,
      ),
      ...findSpans(text, QUOTED_LABEL).flatMap(findInLabel),
    ].filter(
      ({start, end}) => !isAccidentalMatch(text.slice(start, end), customTerms),
    );
  };

  return {
    redactText: text => redactRanges(text, findRanges(text)),
    redactSegmentTexts: segments =>
      redactSegmentTexts(segments, findRanges, yieldIfDue),
    getMutedRanges: segments =>
      getMutedRanges(segments, findRanges, yieldIfDue),
  };
}
