import {z} from 'zod';

export const timeMsSchema = z.int().nonnegative();

export const timeRangeSchema = z.object({
  startMs: timeMsSchema,
  endMs: timeMsSchema,
});

/** Source video time. Includes `startMs` and excludes `endMs`. */
export type TimeRange = z.infer<typeof timeRangeSchema>;
