import {z} from 'zod';

export const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
});

/** Normalized to 0–1 of the video frame, with a top-left origin. */
export type Rect = z.infer<typeof rectSchema>;

export type Point = {x: number; y: number};

export type Size = {width: number; height: number};

export const FULL_FRAME_RECT: Rect = {x: 0, y: 0, w: 1, h: 1};

export const rotationDegreesSchema = z.literal([0, 90, 180, 270]);

/** The clockwise rotation that makes a frame's content upright. */
export type RotationDegrees = z.infer<typeof rotationDegreesSchema>;
