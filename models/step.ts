import {z} from 'zod';
import {rectSchema} from './geometry';
import {timeMsSchema} from './timeRange';

export const MAX_STEP_TITLE_LENGTH = 80;
export const MAX_STEP_INSTRUCTION_LENGTH = 1000;

export const stepTitleSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_STEP_TITLE_LENGTH);

export const stepInstructionSchema = z
  .string()
  .max(MAX_STEP_INSTRUCTION_LENGTH);

export const stepSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** Zero-based; equals the step's index in the stored list. */
  order: z.int(),
  title: stepTitleSchema,
  instruction: stepInstructionSchema,
  redactedInstruction: z.string(),
  atMs: timeMsSchema,
  /** Exports render the video at this time. */
  screenshotAtMs: timeMsSchema,
  /** The whole upright frame, unmasked and without a highlight. Never exported. */
  screenshotPath: z.string(),
  /** In video frame coordinates. The full frame means that the step has no highlight. */
  focusRect: rectSchema,
  locked: z.boolean(),
  mergedFrom: z.array(z.string()),
  /** `atMs` of each generated step that this step covers; Regenerate skips them when `locked`. */
  actionTimesMs: z.array(timeMsSchema),
});

export type Step = z.infer<typeof stepSchema>;

export function hasHighlight({focusRect}: Pick<Step, 'focusRect'>): boolean {
  return focusRect.w < 1 || focusRect.h < 1;
}
