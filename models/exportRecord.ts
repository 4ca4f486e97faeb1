import {z} from 'zod';
import {ERROR_CODES} from './appError';

export const VIDEO_FORMATS = [
  'mp4Landscape',
  'mp4Portrait',
  'mp4Square',
] as const;

export const DOCUMENT_FORMATS = [
  'html',
  'pdf',
  'markdown',
  'screenshots',
  'zip',
] as const;

export const exportFormatSchema = z.enum([
  ...VIDEO_FORMATS,
  ...DOCUMENT_FORMATS,
]);

export type ExportFormat = z.infer<typeof exportFormatSchema>;

export type VideoFormat = (typeof VIDEO_FORMATS)[number];

export const exportRecordSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  format: exportFormatSchema,
  /** A directory for `markdown` and `screenshots`; otherwise a file. */
  path: z.string(),
  sizeBytes: z.int(),
  masksApplied: z.boolean(),
  isSoundIncluded: z.boolean(),
  createdAt: z.iso.datetime(),
  status: z.enum(['queued', 'running', 'done', 'failed']),
  errorCode: z.enum(ERROR_CODES).optional(),
});

export type ExportRecord = z.infer<typeof exportRecordSchema>;
