import type {Rect} from './geometry';
import type {TimeRange} from './timeRange';

export type RecognizedWord = {text: string; rect: Rect};

export type RecognizedLine = {
  /** `words` joined with single spaces. */
  text: string;
  rect: Rect;
  /** 0–1. */
  confidence: number;
  words: RecognizedWord[];
};

/** All text of the frame at `atMs`. The screen shows it at the same position throughout the range. */
export type TextSample = TimeRange & {atMs: number; lines: RecognizedLine[]};
