import {
  AppError,
  containsVideo,
  getExportRange,
  type ExportFormat,
  type Mask,
  type MaskState,
} from '../../models';
import type {ServiceContext} from '../serviceContext';
import type {ExportOptions} from './content/exportSource';
import {listStepsInRange} from './content/guideContent';

export type ExportRequest = ExportOptions & {
  projectId: string;
  formats: ExportFormat[];
  /** True once the user has answered every prompt that `listRequiredPrompts` returns. */
  isUnreviewedConfirmed: boolean;
};

/** What the user must know or decide before an export. Counts of masks are counts of values. */
export type ExportReview = {
  /** While it is not `ready`, the suggestions are incomplete and no export starts. */
  readiness: 'ready' | 'notProcessed' | 'scanning';
  acceptedCount: number;
  /** Undecided suggestions plus `corruptMaskCount`. */
  unreviewedCount: number;
  /** Masks that cannot be read, and therefore neither accepted nor drawn. */
  corruptMaskCount: number;
  /** True when narration has no complete transcript, so that spoken values cannot be muted. */
  hasUncheckedNarration: boolean;
  /** Steps inside the trim range. Without any, only formats that contain video succeed. */
  stepCount: number;
};

export type ExportPrompt = 'unreviewedMasks' | 'uncheckedNarration';

function countValues(masks: Mask[], state: MaskState): number {
  return new Set(
    masks.filter(mask => mask.state === state).map(mask => mask.valueKey),
  ).size;
}

function getReadiness(
  {storage, jobs}: ServiceContext,
  projectId: string,
): ExportReview['readiness'] {
  if (storage.projects.getProject(projectId).status !== 'ready') {
    return 'notProcessed';
  }
  return jobs.isRunning(projectId, 'scan') ? 'scanning' : 'ready';
}

export function getExportReview(
  context: ServiceContext,
  projectId: string,
): ExportReview {
  const {storage} = context;
  const project = storage.projects.getProject(projectId);
  const masks = storage.masks.listRecords(projectId);
  const corruptMaskCount = storage.masks.countCorruptRecords(projectId);
  return {
    readiness: getReadiness(context, projectId),
    acceptedCount: countValues(masks, 'accepted'),
    unreviewedCount: countValues(masks, 'suggested') + corruptMaskCount,
    corruptMaskCount,
    hasUncheckedNarration:
      project.processingNotes.includes('transcriptionUnsupported') ||
      storage.transcriptSegments.countCorruptRecords(projectId) > 0,
    stepCount: listStepsInRange(
      storage.steps.listRecords(projectId),
      getExportRange(project),
    ).length,
  };
}

/** Returns the prompts that the user must answer before `request` can start. */
export function listRequiredPrompts(
  review: ExportReview,
  {
    formats,
    isSoundIncluded,
  }: Pick<ExportRequest, 'formats' | 'isSoundIncluded'>,
): ExportPrompt[] {
  const prompts: ExportPrompt[] = [];
  if (review.unreviewedCount > 0) {
    prompts.push('unreviewedMasks');
  }
  if (
    review.hasUncheckedNarration &&
    isSoundIncluded &&
    formats.some(containsVideo)
  ) {
    prompts.push('uncheckedNarration');
  }
  return prompts;
}

/** Throws `export/not-ready` or `export/unreviewed`. */
export function assertExportAllowed(
  review: ExportReview,
  request: ExportRequest,
): void {
  if (review.readiness !== 'ready') {
    throw new AppError(
      'export/not-ready',
      `readiness must be ready, received ${review.readiness}`,
    );
  }
  const prompts = listRequiredPrompts(review, request);
  if (prompts.length > 0 && !request.isUnreviewedConfirmed) {
    throw new AppError(
      'export/unreviewed',
      `isUnreviewedConfirmed must be true for ${prompts.join(' and ')}`,
    );
  }
}
