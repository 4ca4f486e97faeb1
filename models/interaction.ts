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
  /** Where the finger was; for a `textEntry`, the caret before the first key. */
  x: z.number(),
  y: z.number(),
  confidence: z.number(),
  /** The pressed control or the edited field, where the frames show one. */
  targetRect: rectSchema.optional(),
  /** The on-screen keyboard of a `textEntry`. */
  keyboardRect: rectSchema.optional(),
  /** The characters that a `textEntry` typed. */
  typedRect: rectSchema.optional(),
  /** Where the content that a `scroll` reveals lies, as the user saw the screen. */
  direction: z.enum(['up', 'down', 'left', 'right']).optional(),
  /** True when the action leads back to a screen that was left earlier. */
  isReturn: z.boolean().optional(),
});

export type Interaction = z.infer<typeof interactionSchema>;

export type InteractionKind = Interaction['kind'];

export type ScrollDirection = NonNullable<Interaction['direction']>;
