import {z} from 'zod';
import {rotationDegreesSchema} from './geometry';
import type {LanguageTag} from './language';
import {timeMsSchema} from './timeRange';

export const orientationChangeSchema = z.object({
  atMs: timeMsSchema,
  rotationDegrees: rotationDegreesSchema,
});

/** From `atMs` on, the displayed frame needs `rotationDegrees` to be upright. */
export type OrientationChange = z.infer<typeof orientationChangeSchema>;

export type CaptureSettings = {
  isMicrophoneEnabled: boolean;
  language: LanguageTag;
  maxDurationMs: number;
  minFreeBytes: number;
};

export const stopReasonSchema = z.enum([
  'user',
  'background',
  'interruption',
  'lowStorage',
  'lengthLimit',
]);

export type StopReason = z.infer<typeof stopReasonSchema>;

export const captureResultSchema = z.object({
  path: z.string(),
  hasMic: z.boolean(),
  /** True when the file could not be finalized. */
  needsRemux: z.boolean().optional(),
  stopReason: stopReasonSchema,
  orientationChanges: z.array(orientationChangeSchema),
});

export type CaptureResult = z.infer<typeof captureResultSchema>;
