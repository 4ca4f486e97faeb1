import {compact} from 'es-toolkit';
import {buildFocusKeyframes} from '../export/focus/buildFocusKeyframes';
import {rebuildGuide} from '../guide/build/rebuildGuide';
import {detectInteractions} from '../interactions/detectInteractions';
import type {ProgressListener} from '../interfaces';
import {createProjectJob, type ProjectJob} from '../jobs/projectJob';
import {runResumable} from '../jobs/runResumable';
import {mergeRescannedMasks} from '../privacy/review/mergeRescannedMasks';
import {startTextScan} from '../privacy/scan/textScan';
import {ensureFrameImage} from '../video/frameImages';
import {prepareVideo} from './prepareVideo';
import type {ProcessingStage} from './progress';
import {transcribeNarration} from './transcribeNarration';

/** Reports that `stage` has started, and returns the listener for its progress. */
export type BeginStage = (stage: ProcessingStage) => ProgressListener;

async function runTranscription(
  job: ProjectJob,
  beginStage: BeginStage,
): Promise<void> {
  const note = await transcribeNarration(job, beginStage('transcription'));
  job.storage.projects.updateProject(job.project.id, {
    processingNotes: compact([note]),
  });
}

async function renderThumbnail(job: ProjectJob, atMs: number): Promise<void> {
  const thumbnailPath = await ensureFrameImage(job, 'thumbnail', atMs);
  job.storage.projects.updateProject(job.project.id, {thumbnailPath});
}

/** The two stages share one pass over the frames, and text recognition overlaps it. */
async function runFrameAnalysis(
  job: ProjectJob,
  beginStage: BeginStage,
): Promise<void> {
  const {storage, project} = job;
  const textScan = startTextScan(job);
  try {
    const interactions = await detectInteractions(job, {
      onProgress: beginStage('interactions'),
      onFrame: textScan.observeFrame,
    });
    storage.interactions.saveRecords(project.id, interactions);
    if (interactions.length === 0) {
      storage.projects.updateProject(project.id, {
        processingNotes: [
          ...new Set([...project.processingNotes, 'noInteractions' as const]),
        ],
      });
    }

    const {samples, masks} = await textScan.finishScan(
      interactions,
      beginStage('sensitiveText'),
    );
    await storage.textSamples.writeSamples(project.id, samples);
    storage.masks.saveRecords(
      project.id,
      mergeRescannedMasks(storage.masks.listRecords(project.id), masks),
    );
  } finally {
    await textScan.closeScan();
  }
}

async function runStepBuilding(
  job: ProjectJob,
  beginStage: BeginStage,
): Promise<void> {
  const {storage, project} = job;
  await rebuildGuide(job, beginStage('steps'));
  const interactions = storage.interactions.listRecords(project.id);
  storage.focusKeyframes.saveRecords(
    project.id,
    buildFocusKeyframes(project, interactions),
  );
}

/** Runs the four stages. A part that the system interrupts restarts without the earlier ones. */
export async function runPipeline(
  job: ProjectJob,
  beginStage: BeginStage,
): Promise<void> {
  const {platform, project, signal} = job;
  const runPart = (
    task: (currentJob: ProjectJob, begin: BeginStage) => Promise<void>,
  ): Promise<void> =>
    runResumable(platform.appLifecycle, signal, () =>
      task(createProjectJob(job, project.id, signal), beginStage),
    );

  await runPart(prepareVideo);
  // A recording starts and ends on the system's recording controls.
  await runPart(currentJob =>
    renderThumbnail(currentJob, currentJob.project.durationMs / 2),
  );
  await runPart(runTranscription);
  await runPart(runFrameAnalysis);
  await runPart(runStepBuilding);
}
