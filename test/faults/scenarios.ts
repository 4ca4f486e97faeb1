import {noop} from 'es-toolkit';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '../../dev/fakes';
import {startServices, type AppServices} from '../../services';
import {
  getExportDirectory,
  getImagesDirectory,
  getTextSamplesPath,
} from '../../services/storage/paths';
import {interceptMutations} from '../support/faults';
import {recordProject} from '../support/services';

type Scenario = {
  prepareData(services: AppServices, fakes: FakePlatform): Promise<unknown>;
  runAction(services: AppServices): Promise<unknown>;
};

/** Only the first tap of the canned recording, because each scenario runs dozens of times. */
function createShortRecordingPlatform(options?: FakePlatformOptions) {
  const fakes = createFakePlatform(options);
  const {readMetadata} = fakes.platform.frameReader;
  fakes.platform.frameReader.readMetadata = async path => ({
    ...(await readMetadata(path)),
    durationMs: 4000,
  });
  return fakes;
}

const getProjectId = (services: AppServices) =>
  services.storage.projects.listProjects()[0].id;

async function importFirstBroadcast({imports}: AppServices) {
  await imports.importBroadcast((await imports.listInbox()).broadcasts[0]);
}

/** Recording, import and repair each include the four processing stages. */
export const SCENARIOS: Record<string, Scenario> = {
  recording: {
    prepareData: services => services.recording.startRecording(),
    runAction: services => services.recording.stopRecording(),
  },
  import: {
    prepareData: (_, fakes) => fakes.addBroadcast({hasMic: true}),
    runAction: importFirstBroadcast,
  },
  repair: {
    prepareData: (_, fakes) => fakes.addBroadcast({hasSidecar: false}),
    async runAction(services) {
      await services.imports.repairVideo(
        (
          await services.imports.listInbox()
        ).interruptedVideos[0],
      );
      await importFirstBroadcast(services);
    },
  },
  export: {
    prepareData: recordProject,
    runAction: services =>
      services.exports.startExport({
        projectId: getProjectId(services),
        formats: ['mp4Square', 'zip'],
        isMaskingEnabled: true,
        isSoundIncluded: true,
        isUnreviewedConfirmed: true,
      }),
  },
  deletion: {
    prepareData: recordProject,
    runAction: services =>
      services.projects.deleteProject(getProjectId(services)),
  },
};

/**
 * Runs `scenario` once per mutation that it performs, with `injectFault` called from
 * that mutation on. Yields each run after its jobs have settled.
 */
export async function* runWithFaultAtEachMutation(
  scenario: Scenario,
  injectFault: (fakes: FakePlatform) => void,
) {
  for (let faultIndex = 0; ; faultIndex++) {
    const fakes = createShortRecordingPlatform();
    let remainingCount = Infinity;
    const services = await startServices(
      interceptMutations(fakes.platform, () => {
        if (--remainingCount < 0) {
          injectFault(fakes);
        }
      }),
    );
    await scenario.prepareData(services, fakes);
    await services.jobs.waitUntilIdle();

    remainingCount = faultIndex;
    await scenario.runAction(services).catch(noop);
    await services.jobs.waitUntilIdle();
    if (remainingCount >= 0) {
      return;
    }
    yield {fakes, services, faultIndex};
  }
}

/** Starts a new process over the same stored data, and waits for the work that it resumes. */
export async function relaunchApp({
  platform: {fileSystem, keyValueStore},
}: FakePlatform) {
  const services = await startServices(
    createShortRecordingPlatform({adapters: {fileSystem, keyValueStore}})
      .platform,
  );
  await services.jobs.waitUntilIdle();
  return services;
}

export function listStuckStatuses(services: AppServices) {
  return services.storage.projects
    .listProjects()
    .flatMap(project => [project, ...services.exports.listExports(project.id)])
    .map(record => record.status)
    .filter(status => !['ready', 'done', 'failed'].includes(status));
}

export async function inspectStoredData(services: AppServices) {
  const {storage, platform, imports} = services;
  const projects = storage.projects.listProjects();
  const {broadcasts, interruptedVideos} = await imports.listInbox();
  const inboxVideos = [...broadcasts, ...interruptedVideos];
  const ownedPaths = [
    ...inboxVideos.map(video => `inbox/${video.name}.`),
    ...projects.flatMap(({id, videoPath}) => [
      videoPath,
      getImagesDirectory(id),
      getTextSamplesPath(id),
      ...storage.exports
        .listRecords(id)
        .filter(record => record.status === 'done')
        .map(record => getExportDirectory(id, record.id)),
    ]),
  ].map(storage.files.resolvePath);
  const files = (
    await Promise.all(
      ['projects', 'exports', 'temporary', 'inbox'].map(
        storage.files.listFiles,
      ),
    )
  ).flat();
  const videoPaths = projects.map(project =>
    storage.files.resolvePath(project.videoPath),
  );
  const keys = await platform.keyValueStore.listKeys();
  return {
    recordingCount:
      inboxVideos.length +
      files.filter(file => videoPaths.includes(file.path)).length,
    projectStatuses: projects.map(project => project.status),
    stuckStatuses: listStuckStatuses(services),
    orphanPaths: files
      .map(file => file.path)
      .filter(
        path => !ownedPaths.some(ownedPath => path.startsWith(ownedPath)),
      ),
    orphanKeys: keys.filter(
      key =>
        key.includes('/') &&
        !projects.some(project => key.endsWith(project.id)),
    ),
  };
}
