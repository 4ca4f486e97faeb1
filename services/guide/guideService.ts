import {clamp, partition} from 'es-toolkit';
import {AppError, FULL_FRAME_RECT, type Rect, type Step} from '../../models';
import {getTranslator} from '../../translation';
import type {ProgressListener} from '../interfaces';
import {createSingleFlight} from '../jobs/singleFlight';
import type {ServiceContext} from '../serviceContext';
import {createId} from '../storage/createId';
import {snapToFrame} from '../video/clock';
import {ensureFrameImage} from '../video/frameImages';
import {intersectRects} from '../video/rects';
import {rebuildGuide} from './build/rebuildGuide';
import {refineGuide, type RefinementResult} from './refineGuide';
import {
  applyStepText,
  hasSameText,
  insertStepByTime,
  mergeSteps,
  renumberSteps,
  restoreSteps,
  type StepText,
} from './stepEdits';

/** Reverts one edit and keeps later edits to other steps. */
export type UndoEdit = () => void;

/** Each edit saves at once and locks the step. An edit that throws changes nothing. */
export type GuideService = {
  /** Throws `input/invalid` for text outside the length limits. */
  updateStepText(
    projectId: string,
    stepId: string,
    text: Partial<StepText>,
  ): void;
  /** `FULL_FRAME_RECT` removes the highlight. */
  setStepHighlight(projectId: string, stepId: string, focusRect: Rect): void;
  setStepFrame(projectId: string, stepId: string, atMs: number): Promise<void>;
  moveStep(projectId: string, stepId: string, toIndex: number): void;
  /** Returns the new step's id. */
  addStep(projectId: string, atMs: number): Promise<string>;
  /** Throws `guide/merge-too-long`. */
  mergeSteps(projectId: string, stepIds: string[]): UndoEdit;
  deleteSteps(projectId: string, stepIds: string[]): UndoEdit;
  regenerateGuide(
    projectId: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  refineWording(
    projectId: string,
    onProgress: ProgressListener,
  ): Promise<RefinementResult>;
};

export function createGuideService({
  storage,
  jobs,
}: ServiceContext): GuideService {
  const runRegenerationOnce = createSingleFlight<void>();
  const runRefinementOnce = createSingleFlight<RefinementResult>();
  const runAdditionOnce = createSingleFlight<string>();
  const listSteps = storage.steps.listRecords;

  function saveSteps(projectId: string, steps: Step[]): void {
    storage.steps.saveRecords(projectId, renumberSteps(steps));
  }

  function getStep(projectId: string, stepId: string): Step {
    const step = listSteps(projectId).find(({id}) => id === stepId);
    if (!step) {
      throw new AppError(
        'storage/not-found',
        `project ${projectId} has no step with id ${stepId}`,
      );
    }
    return step;
  }

  function editStep(
    projectId: string,
    stepId: string,
    changes: Partial<Step>,
  ): void {
    storage.steps.updateRecord(projectId, stepId, {...changes, locked: true});
  }

  function createUndo(projectId: string, originalSteps: Step[]): UndoEdit {
    return () =>
      saveSteps(projectId, restoreSteps(listSteps(projectId), originalSteps));
  }

  function renderScreenshot(
    projectId: string,
    atMs: number,
  ): Promise<Pick<Step, 'screenshotAtMs' | 'screenshotPath'>> {
    return jobs.runJob(projectId, 'images', async job => {
      const screenshotAtMs = snapToFrame(
        clamp(atMs, 0, job.project.durationMs - 1),
      );
      return {
        screenshotAtMs,
        screenshotPath: await ensureFrameImage(
          job,
          'screenshot',
          screenshotAtMs,
        ),
      };
    });
  }

  async function addStep(projectId: string, atMs: number): Promise<string> {
    const screenshot = await renderScreenshot(projectId, atMs);
    const step: Step = {
      ...screenshot,
      id: createId(),
      projectId,
      order: 0,
      title: getTranslator(storage.projects.getProject(projectId).language)(
        'processing.defaultStepTitle',
      ),
      instruction: '',
      redactedInstruction: '',
      atMs: screenshot.screenshotAtMs,
      focusRect: FULL_FRAME_RECT,
      locked: true,
      mergedFrom: [],
      actionTimesMs: [],
    };
    saveSteps(projectId, insertStepByTime(listSteps(projectId), step));
    return step.id;
  }

  return {
    updateStepText(projectId, stepId, text) {
      const step = getStep(projectId, stepId);
      const editedStep = applyStepText(step, text);
      if (!hasSameText(step, editedStep)) {
        editStep(projectId, stepId, editedStep);
      }
    },
    setStepHighlight: (projectId, stepId, focusRect) =>
      editStep(projectId, stepId, {
        focusRect: intersectRects(focusRect, FULL_FRAME_RECT),
      }),
    setStepFrame: async (projectId, stepId, atMs) =>
      editStep(projectId, stepId, await renderScreenshot(projectId, atMs)),
    moveStep(projectId, stepId, toIndex) {
      const step = getStep(projectId, stepId);
      const steps = listSteps(projectId).filter(({id}) => id !== stepId);
      const index = clamp(toIndex, 0, steps.length);
      if (index !== step.order) {
        steps.splice(index, 0, {...step, locked: true});
        saveSteps(projectId, steps);
      }
    },
    addStep: (projectId, atMs) =>
      runAdditionOnce(`${projectId}/${atMs}`, () => addStep(projectId, atMs)),
    mergeSteps(projectId, stepIds) {
      const [selectedSteps, steps] = partition(listSteps(projectId), step =>
        stepIds.includes(step.id),
      );
      const mergedStep = mergeSteps(selectedSteps);
      steps.splice(selectedSteps[0].order, 0, mergedStep);
      saveSteps(projectId, steps);
      return createUndo(projectId, selectedSteps);
    },
    deleteSteps(projectId, stepIds) {
      const [selectedSteps, steps] = partition(listSteps(projectId), step =>
        stepIds.includes(step.id),
      );
      saveSteps(projectId, steps);
      return createUndo(projectId, selectedSteps);
    },
    regenerateGuide: (projectId, onProgress) =>
      runRegenerationOnce(projectId, () =>
        jobs.runJob(projectId, 'guide', job => rebuildGuide(job, onProgress)),
      ),
    refineWording: (projectId, onProgress) =>
      runRefinementOnce(projectId, () =>
        jobs.runJob(projectId, 'guide', job => refineGuide(job, onProgress)),
      ),
  };
}
