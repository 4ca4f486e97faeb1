import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  AppError,
  toAppError,
  type CaptureResult,
  type ErrorCode,
} from '../../models';
import type {ProcessingService} from '../processing/processingService';
import {createProjectRecord} from '../projects/createProjectRecord';
import {deleteProject} from '../projects/deleteProject';
import {hasVideoData} from '../projects/hasVideoData';
import type {ServiceContext} from '../serviceContext';
import {getProjectDirectory} from '../storage/paths';
import {prepareCapture} from './prepareCapture';

/** How the last in-app recording ended. */
export type RecordingOutcome =
  | {kind: 'saved'; projectId: string}
  | {kind: 'failed'; errorCode: ErrorCode};

export type RecordingState =
  | {phase: 'idle'; outcome?: RecordingOutcome}
  | {phase: 'starting'}
  | {phase: 'recording' | 'stopping'; projectId: string; startedAtMs: number};

/** A call that does not apply to the current phase does nothing. */
export type RecordingService = {
  state: StoreApi<RecordingState>;
  /** Rejects when a check fails or the user declines. */
  startRecording(): Promise<void>;
  /** Never rejects: `state` reports the outcome, as it does when the system ends the recording. */
  stopRecording(): Promise<void>;
  startBroadcast(): Promise<void>;
};

export function createRecordingService(
  context: ServiceContext,
  processing: ProcessingService,
): RecordingService {
  const {platform, storage} = context;
  const state = createStore<RecordingState>(() => ({phase: 'idle'}));

  async function runStartTask(
    task: () => Promise<RecordingState>,
  ): Promise<void> {
    if (state.getState().phase !== 'idle') {
      return;
    }
    state.setState({phase: 'starting'}, true);
    try {
      state.setState(await task(), true);
    } catch (error) {
      state.setState({phase: 'idle'}, true);
      throw toAppError(error, 'capture/failed');
    }
  }

  async function beginCapture(): Promise<RecordingState> {
    const settings = await prepareCapture(context);
    // The record exists before the first frame, so that the next launch finds a killed recording.
    const project = createProjectRecord({
      source: 'inApp',
      status: 'recording',
      language: settings.language,
      hasMic: settings.isMicrophoneEnabled,
      needsRemux: true,
    });
    storage.projects.saveProject(project);
    try {
      await platform.fileSystem.createDirectory(
        storage.files.resolvePath(getProjectDirectory(project.id)),
      );
      await platform.captureService.startRecording(
        storage.files.resolvePath(project.videoPath),
        settings,
      );
    } catch (error) {
      await deleteProject(context, project.id);
      throw error;
    }
    platform.haptics.playEffect('recordStart');
    return {phase: 'recording', projectId: project.id, startedAtMs: Date.now()};
  }

  /** Without `result`, finalizing failed, and processing remuxes what was written. */
  async function saveRecording(
    projectId: string,
    result?: CaptureResult,
  ): Promise<void> {
    if (
      !(await hasVideoData(
        context,
        storage.projects.getProject(projectId).videoPath,
      ))
    ) {
      await deleteProject(context, projectId);
      throw new AppError(
        'capture/no-video',
        `project ${projectId} captured no frame`,
      );
    }
    processing.startProcessing(
      projectId,
      result
        ? {
            hasMic: result.hasMic,
            stopReason: result.stopReason,
            orientationChanges: result.orientationChanges,
            needsRemux: result.needsRemux ?? false,
          }
        : {stopReason: 'interruption'},
    );
  }

  async function finishCapture(
    getResult: () => Promise<CaptureResult>,
  ): Promise<void> {
    const currentState = state.getState();
    if (currentState.phase !== 'recording') {
      return;
    }
    const {projectId} = currentState;
    state.setState({...currentState, phase: 'stopping'}, true);
    const result = await getResult().catch(() => undefined);
    platform.haptics.playEffect('recordStop');
    try {
      await saveRecording(projectId, result);
      state.setState(
        {phase: 'idle', outcome: {kind: 'saved', projectId}},
        true,
      );
    } catch (error) {
      state.setState(
        {
          phase: 'idle',
          outcome: {kind: 'failed', errorCode: toAppError(error).code},
        },
        true,
      );
    }
  }

  platform.captureService.subscribeToRecordingEnd(result =>
    finishCapture(async () => result),
  );

  return {
    state,
    startRecording: () => runStartTask(beginCapture),
    stopRecording: () =>
      finishCapture(() => platform.captureService.stopRecording()),
    startBroadcast: () =>
      runStartTask(async () => {
        await platform.captureService.startBroadcast(
          await prepareCapture(context),
        );
        return {phase: 'idle'};
      }),
  };
}
