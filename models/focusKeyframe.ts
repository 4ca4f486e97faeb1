import {z} from 'zod';
import {rectSchema} from './geometry';
import {timeMsSchema} from './timeRange';

export const focusKeyframeSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  atMs: timeMsSchema,
  rect: rectSchema,
});

/** The area that the focus crop of an exported video must contain at `atMs`. */
export type FocusKeyframe = z.infer<typeof focusKeyframeSchema>;
