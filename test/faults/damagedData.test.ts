import {startServices} from '../../services';
import {interceptMutations} from '../support/faults';
import {recordProject, startWithReadyProject} from '../support/services';
import {relaunchApp} from './scenarios';

describe('a corrupt project record', () => {
  async function relaunchWithCorruptProject() {
    const {
      fakes,
      services,
      projectId: corruptId,
    } = await startWithReadyProject();
    const intactId = await recordProject(services);
    await services.jobs.waitUntilIdle();
    fakes.platform.keyValueStore.setString(`project/${corruptId}`, '{"id":');
    return {...(await relaunchApp(fakes)), corruptId, intactId};
  }

  it('hides no other project', async () => {
    const {storage, intactId} = await relaunchWithCorruptProject();

    expect(storage.projects.listProjects()).toMatchObject([{id: intactId}]);
  });

  it('is not overwritten', async () => {
    const {platform, corruptId} = await relaunchWithCorruptProject();

    expect(platform.keyValueStore.getString(`project/${corruptId}`)).toBe(
      '{"id":',
    );
  });

  it('keeps its video', async () => {
    const {platform, corruptId} = await relaunchWithCorruptProject();

    expect(
      await platform.fileSystem.exists(
        `/data/projects/${corruptId}/recording.mp4`,
      ),
    ).toBe(true);
  });
});

it('rebuilds a project from its video when the key-value store is lost', async () => {
  const {fakes, projectId} = await startWithReadyProject();
  fakes.platform.keyValueStore.deleteAllKeys();

  const {storage} = await relaunchApp(fakes);

  expect(storage.projects.getProject(projectId).status).toBe('ready');
});

it('touches no data of a newer schema version', async () => {
  const {fakes} = await startWithReadyProject();
  fakes.platform.keyValueStore.setString('schemaVersion', '99');
  const beforeMutation = jest.fn();

  await expect(
    startServices(interceptMutations(fakes.platform, beforeMutation)),
  ).rejects.toMatchObject({code: 'storage/newer-version'});
  expect(beforeMutation).not.toHaveBeenCalled();
});

it('stops restarting a project that was interrupted at three launches', async () => {
  const {fakes, services, projectId} = await startWithReadyProject();
  services.storage.projects.updateProject(projectId, {
    status: 'processing',
    restartCount: 3,
  });

  const {storage} = await relaunchApp(fakes);

  expect(storage.projects.getProject(projectId)).toMatchObject({
    status: 'failed',
    errorCode: 'job/interrupted',
  });
});
