import {noop} from 'es-toolkit';
import {
  toAppError,
  type Broadcast,
  type InboxVideo,
  type Project,
} from '../../models';
import type {InboxListing} from '../interfaces';
import {createSingleFlight} from '../jobs/singleFlight';
import type {ProcessingService} from '../processing/processingService';
import {createProjectRecord} from '../projects/createProjectRecord';
import {deleteProject} from '../projects/deleteProject';
import type {ServiceContext} from '../serviceContext';
import {getProjectDirectory} from '../storage/paths';

export type ImportService = {
  listInbox(): Promise<InboxListing>;
  /** Returns the project id and starts processing. After a failure the broadcast is still in the inbox. */
  importBroadcast(broadcast: Broadcast): Promise<string>;
  /** Checks that an interrupted video plays and writes its sidecar, which offers it for import. */
  repairVideo(video: InboxVideo): Promise<void>;
  discardVideo(video: InboxVideo): Promise<void>;
};

export function createImportService(
  context: ServiceContext,
  processing: ProcessingService,
): ImportService {
  const {platform, storage} = context;
  const {broadcastInbox} = platform;
  const runImportOnce = createSingleFlight<string>();
  const runRepairOnce = createSingleFlight<void>();

  function createBroadcastProject({
    name,
    sizeBytes,
    sidecar,
  }: Broadcast): Project {
    return createProjectRecord({
      source: 'broadcast',
      status: 'importing',
      broadcastName: name,
      createdAt: sidecar.startedAt.toISOString(),
      videoSizeBytes: sizeBytes,
      hasMic: sidecar.hasMic,
      language:
        sidecar.language ?? storage.settings.getSettings().defaultLanguage,
      stopReason: sidecar.stopReason,
      orientationChanges: sidecar.orientationChanges,
      needsRemux: sidecar.needsRemux ?? false,
    });
  }

  async function importBroadcast(broadcast: Broadcast): Promise<string> {
    const importedProject = storage.projects
      .listProjects()
      .find(project => project.broadcastName === broadcast.name);
    if (importedProject) {
      return importedProject.id;
    }
    const project = createBroadcastProject(broadcast);
    storage.projects.saveProject(project);
    try {
      await platform.fileSystem.createDirectory(
        storage.files.resolvePath(getProjectDirectory(project.id)),
      );
      // The move is a rename, so the video is always in exactly one of the two directories.
      await broadcastInbox.moveVideo(
        broadcast.name,
        storage.files.resolvePath(project.videoPath),
      );
    } catch (error) {
      await deleteProject(context, project.id);
      throw toAppError(error, 'storage/write-failed');
    }
    processing.startProcessing(project.id);
    // The import has succeeded, and the next launch deletes a sidecar that is left behind.
    await broadcastInbox.deleteEntry(broadcast.name).catch(noop);
    return project.id;
  }

  async function repairVideo({
    name,
    videoPath,
    modifiedAtMs,
  }: InboxVideo): Promise<void> {
    const {durationMs, hasAudio} = await storage.files.withTemporaryDirectory(
      async directory => {
        const remuxedPath = `${directory}/remuxed.mp4`;
        await platform.videoExporter.remuxVideo(videoPath, remuxedPath);
        return platform.frameReader.readMetadata(remuxedPath);
      },
    );
    await broadcastInbox.writeSidecar(name, {
      startedAt: new Date(modifiedAtMs - durationMs),
      endedAt: new Date(modifiedAtMs),
      // Any audio may be narration, and narration must be checked for sensitive values.
      hasMic: hasAudio,
      stopReason: 'interruption',
      needsRemux: true,
      orientationChanges: [],
    });
  }

  return {
    async listInbox() {
      const listing = await broadcastInbox.listEntries();
      // A broadcast of a static screen writes nothing for long periods, and looks interrupted.
      const isBroadcasting =
        (await platform.captureService.getAvailability()) === 'broadcasting';
      return isBroadcasting ? {...listing, interruptedVideos: []} : listing;
    },
    importBroadcast: broadcast =>
      runImportOnce(broadcast.name, () => importBroadcast(broadcast)),
    repairVideo: video => runRepairOnce(video.name, () => repairVideo(video)),
    discardVideo: video => broadcastInbox.deleteEntry(video.name),
  };
}
