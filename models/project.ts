import {z} from 'zod';
import {ERROR_CODES} from './appError';
import {orientationChangeSchema, stopReasonSchema} from './capture';
import {languageTagSchema} from './language';
import {timeMsSchema, timeRangeSchema, type TimeRange} from './timeRange';

export const MAX_PROJECT_TITLE_LENGTH = 100;
export const MAX_PROBLEM_REPORT_FIELD_LENGTH = 2000;
export const MAX_CUSTOM_TERM_LENGTH = 100;

export const projectTitleSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_PROJECT_TITLE_LENGTH);

export const problemReportSchema = z.object({
  actualBehavior: z.string().max(MAX_PROBLEM_REPORT_FIELD_LENGTH),
  expectedBehavior: z.string().max(MAX_PROBLEM_REPORT_FIELD_LENGTH),
});

export type ProblemReport = z.infer<typeof problemReportSchema>;

const processingNoteSchema = z.enum([
  'noNarration',
  'noSpeech',
  'transcriptionUnsupported',
  'noInteractions',
]);

export type ProcessingNote = z.infer<typeof processingNoteSchema>;

export const projectSchema = z.object({
  id: z.string(),
  title: projectTitleSchema,
  /** True once the user has set `title`; processing then suggests none. */
  isTitleEdited: z.boolean(),
  createdAt: z.iso.datetime(),
  source: z.enum(['inApp', 'broadcast']),
  /** The inbox entry of a `broadcast` project; lets an interrupted import resume. */
  broadcastName: z.string().optional(),
  /** Relative to the data directory, like every stored path. */
  videoPath: z.string(),
  /** True while the video is unfinalized because capture was killed. */
  needsRemux: z.boolean(),
  thumbnailPath: z.string().optional(),
  videoSizeBytes: z.int(),
  durationMs: timeMsSchema,
  /** Display size in pixels, after the container's rotation. 0 until processing reads it. */
  width: z.int(),
  height: z.int(),
  hasMic: z.boolean(),
  hasAudio: z.boolean(),
  language: languageTagSchema,
  status: z.enum(['recording', 'importing', 'processing', 'ready', 'failed']),
  errorCode: z.enum(ERROR_CODES).optional(),
  errorMessage: z.string().optional(),
  /** Consecutive launches that found processing unfinished. */
  restartCount: z.int(),
  stopReason: stopReasonSchema.optional(),
  orientationChanges: z.array(orientationChangeSchema),
  processingNotes: z.array(processingNoteSchema),
  trimRange: timeRangeSchema.optional(),
  customTerms: z.array(z.string().min(1).max(MAX_CUSTOM_TERM_LENGTH)),
  problemReport: problemReportSchema.optional(),
  /** How many text samples were written; tells a lost or damaged file from a screen without text. */
  textSampleCount: z.int().optional(),
  // Storage derives these three, so that listing projects reads no step or mask.
  stepCount: z.int(),
  suggestedMaskCount: z.int(),
  searchText: z.string(),
});

export type Project = z.infer<typeof projectSchema>;

export type ProjectStatus = Project['status'];

/** Returns the part of the recording that exports contain. */
export function getExportRange(project: Project): TimeRange {
  return project.trimRange ?? {startMs: 0, endMs: project.durationMs};
}
