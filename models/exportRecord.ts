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
  /** A directory for `markdown` and `screenshots`; otherwise a file. Empty until the export is done. */
  path: z.string(),
  sizeBytes: z.int(),
  masksApplied: z.boolean(),
  isSoundIncluded: z.boolean(),
  /** Identifies the accepted masks and custom terms that the export was made with. */
  privacyFingerprint: z.string().optional(),
  createdAt: z.iso.datetime(),
  status: z.enum(['queued', 'running', 'done', 'failed']),
  errorCode: z.enum(ERROR_CODES).optional(),
  errorMessage: z.string().optional(),
});

export type ExportRecord = z.infer<typeof exportRecordSchema>;

function isVideoFormat(format: ExportFormat): format is VideoFormat {
  return VIDEO_FORMATS.some(videoFormat => videoFormat === format);
}

export function containsVideo(format: ExportFormat): boolean {
  return isVideoFormat(format) || format === 'zip';
}

export function isDirectoryFormat(format: ExportFormat): boolean {
  return format === 'markdown' || format === 'screenshots';
}
