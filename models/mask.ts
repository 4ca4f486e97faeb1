import {z} from 'zod';
import {rectSchema} from './geometry';
import {timeRangeSchema} from './timeRange';

const timedRectSchema = timeRangeSchema.extend({rect: rectSchema});

export type TimedRect = z.infer<typeof timedRectSchema>;

export const maskSchema = timeRangeSchema.extend({
  id: z.string(),
  projectId: z.string(),
  origin: z.enum(['auto', 'manual']),
  patternType: z.enum([
    'email',
    'phone',
    'cardNumber',
    'iban',
    'token',
    'customText',
    'manual',
  ]),
  /** The position at `referenceMs`; the only position when `track` is empty. */
  rect: rectSchema,
  /** A time at which the covered content is fully visible. */
  referenceMs: z.int(),
  /** Positions over time, sorted by `startMs`. Entries overlap in time for a wrapped value. */
  track: z.array(timedRectSchema),
  /** The keyboard while the value is typed. Moving or resizing the mask leaves it unchanged. */
  keyboardTrack: z.array(timedRectSchema),
  state: z.enum(['suggested', 'accepted', 'rejected']),
  style: z.enum(['blur', 'solid']),
  /** True once the user has changed the position or the time range. */
  isEdited: z.boolean(),
  /** The recognized value; empty for a manual region. Never displayed or exported. */
  matchedText: z.string(),
  /** `matchedText`, partly hidden. */
  previewText: z.string(),
  /** Equal for all appearances of one value; unique for a manual region. */
  valueKey: z.string(),
});

export type Mask = z.infer<typeof maskSchema>;

export type PatternType = Mask['patternType'];

export type MaskState = Mask['state'];

export type MaskStyle = Mask['style'];
