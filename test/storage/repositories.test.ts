import {openStorage} from '../../services/storage';
import {createTestContext} from '../support/jobs';
import {createMask, createStep, PROJECT_ID} from '../support/records';

it('lists projects without reading their steps or masks', async () => {
  const {storage, fakes} = await createTestContext();
  storage.steps.saveRecords(PROJECT_ID, [createStep()]);
  storage.masks.saveRecords(PROJECT_ID, [createMask(), createMask()]);
  const getString = jest.spyOn(fakes.platform.keyValueStore, 'getString');

  const projects = (await openStorage(fakes.platform)).projects.listProjects();

  expect(projects).toMatchObject([{stepCount: 1, suggestedMaskCount: 1}]);
  expect(getString).not.toHaveBeenCalledWith(
    expect.stringMatching(/^(steps|masks)/),
  );
});

it('keeps the previous list when a write fails', async () => {
  const {storage, fakes} = await createTestContext();
  const steps = [createStep()];
  storage.steps.saveRecords(PROJECT_ID, steps);
  fakes.state.isStorageFull = true;

  expect(() => storage.steps.saveRecords(PROJECT_ID, [])).toThrow(
    expect.objectContaining({code: 'storage/full'}),
  );
  expect(storage.steps.listRecords(PROJECT_ID)).toEqual(steps);
});

it('refuses records of a deleted project', async () => {
  const {storage} = await createTestContext();
  storage.deleteProjectRecords(PROJECT_ID);

  expect(() => storage.steps.saveRecords(PROJECT_ID, [createStep()])).toThrow(
    expect.objectContaining({code: 'storage/not-found'}),
  );
});

describe('a corrupt step record', () => {
  const CORRUPT_LINE = '{"id":"b","title":';

  async function openWithCorruptStep() {
    const {fakes} = await createTestContext();
    const {keyValueStore} = fakes.platform;
    const lines = [
      JSON.stringify(createStep({id: 'a'})),
      CORRUPT_LINE,
      JSON.stringify(createStep({id: 'c'})),
    ];
    keyValueStore.setString(`steps/${PROJECT_ID}`, lines.join('\n'));
    return {steps: (await openStorage(fakes.platform)).steps, keyValueStore};
  }

  it('hides no other step', async () => {
    const {steps} = await openWithCorruptStep();

    expect(steps.listRecords(PROJECT_ID).map(step => step.id)).toEqual([
      'a',
      'c',
    ]);
  });

  it('survives a write of the list', async () => {
    const {steps, keyValueStore} = await openWithCorruptStep();

    steps.saveRecords(PROJECT_ID, []);

    expect(keyValueStore.getString(`steps/${PROJECT_ID}`)).toBe(CORRUPT_LINE);
  });
});
