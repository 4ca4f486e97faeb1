import type {ProgressListener} from '../interfaces';
import type {ProjectJob} from '../jobs/projectJob';
import {createProjectRedactor} from '../privacy/redaction/projectRedactor';
import {applyStepText, hasSameText, type StepText} from './stepEdits';
import {refineStepText} from './wording/refineStepText';

export type RefinementResult = {changedCount: number; undoEdit(): void};

type TextChange = {previous: StepText; next: StepText};

/** Applies each change whose step still has the `previous` text, so that no later edit is lost. */
function applyChanges(
  {storage, project}: ProjectJob,
  changesByStepId: Map<string, TextChange>,
): void {
  storage.steps.saveRecords(
    project.id,
    storage.steps.listRecords(project.id).map(step => {
      const change = changesByStepId.get(step.id);
      return change && hasSameText(step, change.previous)
        ? applyStepText(step, change.next)
        : step;
    }),
  );
}

/** Rewords every step, without changing which are locked. */
export async function refineGuide(
  job: ProjectJob,
  onProgress: ProgressListener,
): Promise<RefinementResult> {
  const {
    platform: {wordingRefiner},
    storage,
    project,
  } = job;
  const isModelUsable =
    storage.settings.getSettings().isModelRefinementEnabled &&
    (await wordingRefiner.isEligible(project.language).catch(() => false));
  const {redactText} = await createProjectRedactor(
    storage,
    project.id,
    job.yieldIfDue,
  );
  const steps = storage.steps.listRecords(project.id);
  const changes = new Map<string, TextChange>();
  const reverseChanges = new Map<string, TextChange>();
  for (const [index, step] of steps.entries()) {
    // The model could shorten or respell a private value so that redaction no longer finds it.
    const hasPrivateText = redactText(step.instruction) !== step.instruction;
    const refinedText = await refineStepText(
      step,
      project.language,
      isModelUsable && !hasPrivateText ? wordingRefiner : undefined,
    );
    if (!hasSameText(step, refinedText)) {
      changes.set(step.id, {previous: step, next: refinedText});
      reverseChanges.set(step.id, {previous: refinedText, next: step});
    }
    onProgress((index + 1) / steps.length);
    await job.yieldIfDue();
  }
  applyChanges(job, changes);
  return {
    changedCount: changes.size,
    undoEdit: () => applyChanges(job, reverseChanges),
  };
}
