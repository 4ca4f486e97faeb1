import type {PlatformServices} from '../../services/interfaces';
import {createProjectRecord} from '../../services/projects/createProjectRecord';
import {openStorage} from '../../services/storage';
import {getProjectDirectory} from '../../services/storage/paths';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '../fakes';
import type {WriteRecording} from '../fakes/broadcasts';
import type {FakeState} from '../fakes/fakeState';
import {createMemoryFileSystem} from '../fakes/memoryFileSystem';
import {createMemoryKeyValueStore} from '../fakes/memoryKeyValueStore';
import {createBridgeClient, type CallBridge} from './bridgeClient';
import type {WorkspaceInfo} from './bridgeProtocol';
import {createDownloadSharer} from './downloadSharer';
import {createRemoteAdapters} from './remoteAdapters';

export type PreviewPlatform = FakePlatform & {
  missingPrograms: string[];
  addSampleProjects(): void;
};

declare global {
  interface Window {
    /** The scenario panel and the browser tests control the simulated device through this. */
    preview: PreviewPlatform;
  }
}

type Backend = FakePlatformOptions & {writeRecording: WriteRecording};

const SAMPLE_REQUEST_KEY = 'isSampleDataRequested';

const CANNED_ASSET_URLS = import.meta.glob<string>('../samples/canned/*', {
  eager: true,
  query: '?url',
  import: 'default',
});

function createDesktopBackend(
  callBridge: CallBridge,
  info: WorkspaceInfo,
): Backend {
  const adapters = createRemoteAdapters(callBridge, info.dataDirectory);
  const values = new Map(info.storeEntries);
  let lastSave: Promise<unknown> = Promise.resolve();
  let isSaveQueued = false;

  function queueSave(): void {
    if (!isSaveQueued) {
      isSaveQueued = true;
      lastSave = Promise.allSettled([lastSave]).then(() => {
        isSaveQueued = false;
        return callBridge('saveStore', [[...values]]);
      });
    }
  }

  return {
    state: {transcript: info.transcript},
    adapters: {
      ...adapters,
      keyValueStore: createMemoryKeyValueStore(
        {isStorageFull: false},
        values,
        queueSave,
      ),
      fileSharer: createDownloadSharer(adapters.fileSystem),
    },
    writeRecording: (outputPath, hasMic) =>
      callBridge('writeRecording', [outputPath, hasMic]),
  };
}

function createCannedBackend(): Backend {
  const fileSystem = createMemoryFileSystem({isStorageFull: false});

  async function writeAsset(
    outputPath: string,
    assetName: string,
  ): Promise<void> {
    const response = await fetch(
      CANNED_ASSET_URLS[`../samples/canned/${assetName}`],
    );
    fileSystem.writeBytes(
      outputPath,
      new Uint8Array(await response.arrayBuffer()),
    );
  }

  return {
    adapters: {fileSystem, fileSharer: createDownloadSharer(fileSystem)},
    writeRecording: outputPath => writeAsset(outputPath, 'recording.mp4'),
    writeScreenImage: (outputPath, screenIndex) =>
      writeAsset(outputPath, `screen-${screenIndex}.jpg`),
  };
}

/** Stores two unprocessed projects, which the app processes when it starts. */
async function storeSampleProjects(
  platform: PlatformServices,
  writeRecording: WriteRecording,
): Promise<void> {
  const {projects, files} = await openStorage(platform);
  for (const hasMic of [true, false]) {
    const project = createProjectRecord({
      source: 'broadcast',
      status: 'processing',
      language: 'en-US',
      hasMic,
    });
    await platform.fileSystem.createDirectory(
      files.resolvePath(getProjectDirectory(project.id)),
    );
    await writeRecording(files.resolvePath(project.videoPath), hasMic);
    projects.saveProject(project);
  }
}

export async function createPreviewPlatform(
  workspace: string,
  state: Partial<FakeState>,
): Promise<PreviewPlatform> {
  const callBridge = createBridgeClient(workspace);
  const info = await callBridge<WorkspaceInfo>('openWorkspace', []);
  const backend =
    info.missingPrograms.length === 0
      ? createDesktopBackend(callBridge, info)
      : createCannedBackend();
  const fakes = createFakePlatform({
    ...backend,
    state: {languageTags: [...navigator.languages], ...backend.state, ...state},
  });
  if (sessionStorage.getItem(SAMPLE_REQUEST_KEY)) {
    sessionStorage.removeItem(SAMPLE_REQUEST_KEY);
    await storeSampleProjects(fakes.platform, backend.writeRecording);
  }

  return {
    ...fakes,
    missingPrograms: info.missingPrograms,
    addSampleProjects() {
      sessionStorage.setItem(SAMPLE_REQUEST_KEY, 'true');
      window.location.reload();
    },
  };
}
