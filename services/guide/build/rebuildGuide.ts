import {clamp} from 'es-toolkit';
import {
  FULL_FRAME_RECT,
  type Interaction,
  type Project,
  type Step,
} from '../../../models';
import {getTranslator} from '../../../translation';
import type {ProgressListener} from '../../interfaces';
import type {ProjectJob} from '../../jobs/projectJob';
import {createProjectRedactor} from '../../privacy/redaction/projectRedactor';
import {redactText} from '../../privacy/redaction/redactText';
import {createId} from '../../storage/createId';
import {snapToFrame} from '../../video/clock';
import {ensureScreenshots, getFrameImagePath} from '../../video/frameImages';
import {getCenter, intersectRects} from '../../video/rects';
import {draftSteps} from './draftSteps';
import {replaceUnlockedSteps} from './lockedSteps';
import {avoidMaskPadding} from './maskPadding';
import {assignNarration, toInstruction} from './narration';
import {suggestProjectTitle} from './projectTitle';
import {createScreenReader} from './screens';
import type {StepDraft} from './stepDraft';
import {wordStep} from './wordStep';

function toFrameTime(timeMs: number, {durationMs}: Project): number {
  return snapToFrame(clamp(timeMs, 0, Math.max(0, durationMs - 1)));
}

async function readDrafts(
  {storage, project, yieldIfDue}: ProjectJob,
  interactions: Interaction[],
): Promise<StepDraft[]> {
  const redactor = await createProjectRedactor(storage, project.id, yieldIfDue);
  const samples = await storage.textSamples.readSamples(project.id);
  const masks = storage.masks.listRecords(project.id);
  const readScreen = createScreenReader({
    samples,
    masks,
    orientationChanges: project.orientationChanges,
    redactText: redactor.redactText,
  });
  const drafts = await draftSteps(
    interactions,
    toFrameTime(project.durationMs, project),
    readScreen,
    yieldIfDue,
  );
  for (const draft of drafts) {
    draft.screenshotAtMs = avoidMaskPadding(draft, masks, samples);
    await yieldIfDue();
  }
  return drafts;
}

function createStep(
  project: Project,
  draft: StepDraft,
  narration: string[],
): Step {
  const text = wordStep(draft, getTranslator(project.language));
  const instruction =
    toInstruction(narration, project.language) || text.instruction;
  const screenshotAtMs = toFrameTime(draft.screenshotAtMs, project);
  return {
    id: createId(),
    projectId: project.id,
    order: 0,
    title: text.title,
    instruction,
    redactedInstruction: redactText(instruction),
    atMs: draft.atMs,
    screenshotAtMs,
    screenshotPath: getFrameImagePath(project.id, 'screenshot', screenshotAtMs),
    focusRect: intersectRects(
      draft.focusRect ?? FULL_FRAME_RECT,
      FULL_FRAME_RECT,
    ),
    locked: false,
    mergedFrom: [],
    actionTimesMs: draft.actionTimesMs,
  };
}

/** Moves each tap without a visible press to the control that the screen text identified. */
function locateTaps(
  interactions: Interaction[],
  drafts: StepDraft[],
): Interaction[] {
  const focusRectsByTime = new Map(
    drafts.map(draft => [draft.atMs, draft.focusRect]),
  );
  return interactions.map(interaction => {
    const focusRect = focusRectsByTime.get(interaction.atMs);
    return interaction.kind === 'tap' && !interaction.targetRect && focusRect
      ? {...interaction, ...getCenter(focusRect)}
      : interaction;
  });
}

/** Replaces the project's unlocked steps with steps generated from its stored analysis, and suggests its title. */
export async function rebuildGuide(
  job: ProjectJob,
  onProgress: ProgressListener,
): Promise<void> {
  const {storage, project, yieldIfDue} = job;
  const interactions = storage.interactions.listRecords(project.id);
  const drafts = await readDrafts(job, interactions);
  const narrations = await assignNarration(
    drafts,
    storage.transcriptSegments.listRecords(project.id),
    yieldIfDue,
  );
  await ensureScreenshots(
    job,
    drafts.map(draft => toFrameTime(draft.screenshotAtMs, project)),
    onProgress,
  );
  const generatedSteps: Step[] = [];
  for (const [index, draft] of drafts.entries()) {
    generatedSteps.push(createStep(project, draft, narrations[index]));
    await yieldIfDue();
  }
  storage.interactions.saveRecords(
    project.id,
    locateTaps(interactions, drafts),
  );
  await yieldIfDue();

  // The user may have edited a step or the title in the meantime, so both are read again.
  storage.steps.saveRecords(
    project.id,
    replaceUnlockedSteps(storage.steps.listRecords(project.id), generatedSteps),
  );

  const title = suggestProjectTitle(drafts, getTranslator(project.language));
  if (title && !storage.projects.getProject(project.id).isTitleEdited) {
    storage.projects.updateProject(project.id, {title});
  }
}
