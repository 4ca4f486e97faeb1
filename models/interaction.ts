import {z} from 'zod';
import {rectSchema} from './geometry';
import {timeMsSchema} from './timeRange';

export const interactionSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** The first visible effect of the action. */
  atMs: timeMsSchema,
  /** The first stable frame after the action. */
  endMs: timeMsSchema,
  kind: z.enum(['tap', 'scroll', 'screenChange', 'textEntry']),
  x: z.number(),
  y: z.number(),
  confidence: z.number(),
  /** The pressed control or the edited field, where the frames show one. */
  targetRect: rectSchema.optional(),
  /** The on-screen keyboard of a `textEntry`. */
  keyboardRect: rectSchema.optional(),
});

export type Interaction = z.infer<typeof interactionSchema>;

export type InteractionKind = Interaction['kind'];
