import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import {copyFile} from 'node:fs/promises';
import {join} from 'node:path';
import {startServices, type AppServices} from '../../services';
import {PROJECTS_DIRECTORY} from '../../services/storage/paths';
import {createDesktopPlatform} from '../desktop';
import {importVideo} from '../desktop/importVideo';
import type {FakePlatform, FakePlatformOptions} from '../fakes';
import {
  openWorkspaceStore,
  readStoreEntries,
  writeStoreEntries,
} from '../preview/server/workspaceStore';
import {getSampleVideoPath, readSampleTranscript} from '../samples';

/** The app's services over a preview data directory, running in Node. */
export type Workspace = {services: AppServices; fakes: FakePlatform};

/** The video that a recording or a broadcast made in Node yields. */
const RECORDED_SAMPLE_NAME = 'bank-account-ios';

const CACHE_DIRECTORY = join(__dirname, '../../build/processed-samples');

export async function openWorkspace(
  dataDirectory: string,
  state?: FakePlatformOptions['state'],
): Promise<Workspace> {
  const fakes = createDesktopPlatform(dataDirectory, {
    state,
    adapters: {keyValueStore: openWorkspaceStore(dataDirectory)},
    writeRecording: outputPath =>
      copyFile(getSampleVideoPath(RECORDED_SAMPLE_NAME), outputPath),
  });
  return {fakes, services: await startServices(fakes.platform)};
}

/** False for a missing directory, and for records that a changed model no longer accepts. */
async function isReadable(dataDirectory: string): Promise<boolean> {
  if (!existsSync(dataDirectory)) {
    return false;
  }
  const {projects, steps, masks, interactions, transcriptSegments} = (
    await openWorkspace(dataDirectory)
  ).services.storage;
  return projects
    .listProjects()
    .some(({id}) =>
      [steps, masks, interactions, transcriptSegments].every(
        list => list.countCorruptRecords(id) === 0,
      ),
    );
}

async function processSample(
  sampleName: string,
  dataDirectory: string,
): Promise<void> {
  const transcript = readSampleTranscript(sampleName);
  const {services} = await openWorkspace(dataDirectory, {transcript});
  const projectId = await importVideo(
    services,
    getSampleVideoPath(sampleName),
    {hasMic: transcript.length > 0},
  );
  const {status, errorMessage} =
    services.storage.projects.getProject(projectId);
  if (status !== 'ready') {
    throw new Error(`processing sample ${sampleName} failed: ${errorMessage}`);
  }
}

/** Returns a data directory that holds the processed sample. It is cached between runs. */
async function ensureProcessedSample(sampleName: string): Promise<string> {
  const directory = join(CACHE_DIRECTORY, sampleName);
  if (await isReadable(directory)) {
    return directory;
  }
  rmSync(directory, {recursive: true, force: true});
  console.log(`Processing sample ${sampleName}`);
  mkdirSync(CACHE_DIRECTORY, {recursive: true});
  const partialDirectory = mkdtempSync(`${directory}-partial-`);
  try {
    await processSample(sampleName, partialDirectory);
    // A concurrent run may have cached the sample first.
    if (!existsSync(directory)) {
      renameSync(partialDirectory, directory);
    }
  } finally {
    rmSync(partialDirectory, {recursive: true, force: true});
  }
  return directory;
}

export function clearSampleCache(): void {
  rmSync(CACHE_DIRECTORY, {recursive: true, force: true});
}

/** Adds the processed sample to the data directory as a project, and returns the project's id. */
export async function addSampleProject(
  dataDirectory: string,
  sampleName: string,
): Promise<string> {
  const sampleDirectory = await ensureProcessedSample(sampleName);
  const projectsDirectory = join(sampleDirectory, PROJECTS_DIRECTORY);
  cpSync(projectsDirectory, join(dataDirectory, PROJECTS_DIRECTORY), {
    recursive: true,
  });
  writeStoreEntries(dataDirectory, [
    ...readStoreEntries(dataDirectory),
    ...readStoreEntries(sampleDirectory),
  ]);
  return readdirSync(projectsDirectory)[0];
}
