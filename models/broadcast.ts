import {z} from 'zod';
import {orientationChangeSchema, stopReasonSchema} from './capture';
import {languageTagSchema} from './language';

/** Native code writes ISO 8601; epoch milliseconds are accepted too. */
const dateSchema = z.union([z.string(), z.number()]).pipe(z.coerce.date());

/** The content of `broadcast-<timestamp>.json`, written after the video is final. */
export const broadcastSidecarSchema = z.object({
  startedAt: dateSchema,
  endedAt: dateSchema,
  hasMic: z.boolean(),
  language: languageTagSchema.optional().catch(undefined),
  stopReason: stopReasonSchema.optional().catch(undefined),
  /** True when the video is readable but was never finalized. */
  needsRemux: z.boolean().optional(),
  orientationChanges: z.array(orientationChangeSchema).default([]),
});

export type BroadcastSidecar = z.infer<typeof broadcastSidecarSchema>;

/** A `broadcast-<timestamp>.mp4` file in the inbox; `timestamp` is epoch milliseconds. */
export type InboxVideo = {
  /** The file name without its extension. */
  name: string;
  videoPath: string;
  sizeBytes: number;
  modifiedAtMs: number;
};

export type Broadcast = InboxVideo & {sidecar: BroadcastSidecar};
