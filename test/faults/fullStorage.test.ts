import type {FakePlatform} from '../../dev/fakes';
import {recordProject, startTestServices} from '../support/services';
import {
  inspectStoredData,
  listStuckStatuses,
  relaunchApp,
  runWithFaultAtEachMutation,
  SCENARIOS,
} from './scenarios';

function fillStorage(fakes: FakePlatform) {
  fakes.state.isStorageFull = true;
}

beforeEach(() => expect.hasAssertions());

describe.each(['recording', 'import', 'repair', 'export'])(
  'when storage fills at any point of %s',
  name => {
    it('leaves no status stuck', async () => {
      for await (const {services} of runWithFaultAtEachMutation(
        SCENARIOS[name],
        fillStorage,
      )) {
        expect(listStuckStatuses(services)).toEqual([]);
      }
    });

    it('keeps exactly one recording, and no orphan', async () => {
      for await (const {fakes} of runWithFaultAtEachMutation(
        SCENARIOS[name],
        fillStorage,
      )) {
        fakes.state.isStorageFull = false;

        const data = await inspectStoredData(await relaunchApp(fakes));

        expect(data).toMatchObject({
          recordingCount: 1,
          stuckStatuses: [],
          orphanPaths: [],
          orphanKeys: [],
        });
      }
    });
  },
);

it('deletes a project although storage is full', async () => {
  for await (const {services} of runWithFaultAtEachMutation(
    SCENARIOS.deletion,
    fillStorage,
  )) {
    expect(await inspectStoredData(services)).toMatchObject({
      projectStatuses: [],
      orphanPaths: [],
      orphanKeys: [],
    });
  }
});

it('reports full storage as the cause of a failed project', async () => {
  const {fakes, services} = await startTestServices();
  const projectId = await recordProject(services);

  fillStorage(fakes);
  await services.jobs.waitUntilIdle();

  expect(services.storage.projects.getProject(projectId)).toMatchObject({
    status: 'failed',
    errorCode: 'storage/full',
  });
});

it('launches although storage is full', async () => {
  const {fakes, services} = await startTestServices();
  await services.recording.startRecording();
  fillStorage(fakes);

  const data = await inspectStoredData(await relaunchApp(fakes));

  expect(data).toMatchObject({recordingCount: 1, projectStatuses: ['failed']});
});
