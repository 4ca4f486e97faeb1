export {getComparisonKey} from './comparisonKey';
export {getPreviewText, getValueKey} from './describeValue';
export {
  findSensitiveText,
  type DetectionOptions,
  type SensitiveMatch,
} from './findSensitiveText';
export {findTermMatches} from './findTermMatches';
export type {TextRange} from './textRanges';
