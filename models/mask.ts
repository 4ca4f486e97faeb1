import {z} from 'zod';
import {rectSchema, type Rect} from './geometry';
import {timeRangeSchema, type TimeRange} from './timeRange';

export type TimedRect = TimeRange & {rect: Rect};

function isTimedRect(value: unknown): boolean {
  const {startMs, endMs, rect}: TimedRect = Object(value);
  const {x, y, w, h}: Rect = Object(rect);
  return (
    Number.isInteger(startMs) &&
    startMs >= 0 &&
    Number.isInteger(endMs) &&
    endMs >= 0 &&
    Number.isFinite(x) &&
    Number.isFinite(y) &&
    Number.isFinite(w) &&
    Number.isFinite(h)
  );
}

// A project has many thousands of entries, and an object schema would copy each on every save.
const trackSchema = z.custom<TimedRect[]>(
  value => Array.isArray(value) && value.every(isTimedRect),
  'each entry must have non-negative integer startMs and endMs, and a finite rect',
);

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
  track: trackSchema,
  /** The keyboard while the value is typed. Moving or resizing the mask leaves it unchanged. */
  keyboardTrack: trackSchema,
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
