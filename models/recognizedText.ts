import {z} from 'zod';
import {rectSchema} from './geometry';
import {timeMsSchema, timeRangeSchema} from './timeRange';

const recognizedWordSchema = z.object({text: z.string(), rect: rectSchema});

export type RecognizedWord = z.infer<typeof recognizedWordSchema>;

const recognizedLineSchema = z.object({
  /** `words` joined with single spaces. */
  text: z.string(),
  rect: rectSchema,
  /** 0–1. */
  confidence: z.number(),
  words: z.array(recognizedWordSchema),
});

export type RecognizedLine = z.infer<typeof recognizedLineSchema>;

export const textSampleSchema = timeRangeSchema.extend({
  atMs: timeMsSchema,
  lines: z.array(recognizedLineSchema),
});

/** All text of the frame at `atMs`. The screen shows it at the same position throughout the range. */
export type TextSample = z.infer<typeof textSampleSchema>;
