import {z} from 'zod';
import {timeRangeSchema} from './timeRange';

const spokenWordSchema = timeRangeSchema.extend({text: z.string()});

export type SpokenWord = z.infer<typeof spokenWordSchema>;

export const spokenSegmentSchema = timeRangeSchema.extend({
  text: z.string(),
  /** Present where the platform reports word times. */
  words: z.array(spokenWordSchema).optional(),
});

export type SpokenSegment = z.infer<typeof spokenSegmentSchema>;

export const transcriptSegmentSchema = spokenSegmentSchema.extend({
  id: z.string(),
  projectId: z.string(),
  redactedText: z.string(),
});

export type TranscriptSegment = z.infer<typeof transcriptSegmentSchema>;
