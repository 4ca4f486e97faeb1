import {noop} from 'es-toolkit';
import {createGuideService} from '../../services/guide/guideService';
import {createTestContext} from '../support/jobs';
import {createStep, PROJECT_ID} from '../support/records';

async function createGuide(instructions = ['Tap A.', 'Tap B.', 'Tap C.']) {
  const {context, storage, fakes} = await createTestContext();
  storage.steps.saveRecords(
    PROJECT_ID,
    instructions.map((instruction, order) =>
      createStep({
        id: 'abc'[order],
        order,
        instruction,
        atMs: 1000 * (order + 1),
      }),
    ),
  );
  const listSteps = () => storage.steps.listRecords(PROJECT_ID);
  return {
    guide: createGuideService(context),
    storage,
    fakes,
    listSteps,
    listIds: () => listSteps().map(step => step.id),
  };
}

describe('updateStepText', () => {
  it('locks the edited step', async () => {
    const {guide, listSteps} = await createGuide();

    guide.updateStepText(PROJECT_ID, 'b', {title: ' Open\nbilling '});

    expect(listSteps()[1]).toMatchObject({title: 'Open billing', locked: true});
  });

  it('leaves a step unlocked when its text is unchanged', async () => {
    const {guide, listSteps} = await createGuide();

    guide.updateStepText(PROJECT_ID, 'a', {instruction: 'Tap A. '});

    expect(listSteps()[0].locked).toBe(false);
  });

  it('updates the redacted instruction', async () => {
    const {guide, listSteps} = await createGuide();

    guide.updateStepText(PROJECT_ID, 'a', {
      instruction: 'Write to ana@example.org',
    });

    expect(listSteps()[0].redactedInstruction).toBe('Write to [redacted]');
  });

  it.each([
    {title: ' '},
    {title: 'x'.repeat(81)},
    {instruction: 'x'.repeat(1001)},
  ])('refuses text outside the limits (%#)', async text => {
    const {guide} = await createGuide();

    expect(() => guide.updateStepText(PROJECT_ID, 'a', text)).toThrow(
      expect.objectContaining({code: 'input/invalid'}),
    );
  });
});

describe('mergeSteps', () => {
  it('keeps the earliest timestamp and joins the instructions in list order', async () => {
    const {guide, listSteps} = await createGuide();
    guide.moveStep(PROJECT_ID, 'c', 1);

    guide.mergeSteps(PROJECT_ID, ['b', 'c']);

    expect(listSteps().slice(1)).toMatchObject([
      {atMs: 2000, instruction: 'Tap C.\nTap B.', locked: true, order: 1},
    ]);
  });

  it('refuses a merge over 1,000 characters and loses no text', async () => {
    const {guide, listSteps} = await createGuide([
      'x'.repeat(500),
      'y'.repeat(500),
    ]);
    const originalSteps = listSteps();

    expect(() => guide.mergeSteps(PROJECT_ID, ['a', 'b'])).toThrow(
      expect.objectContaining({code: 'guide/merge-too-long'}),
    );
    expect(listSteps()).toEqual(originalSteps);
  });

  it('restores the steps on undo', async () => {
    const {guide, listSteps} = await createGuide();
    const originalSteps = listSteps();
    const undoEdit = guide.mergeSteps(PROJECT_ID, ['a', 'c']);

    undoEdit();

    expect(listSteps()).toEqual(originalSteps);
  });
});

it('keeps a later edit when a deletion is undone', async () => {
  const {guide, listSteps} = await createGuide();
  const undoEdit = guide.deleteSteps(PROJECT_ID, ['b']);
  guide.updateStepText(PROJECT_ID, 'c', {instruction: 'Edited.'});

  undoEdit();

  expect(listSteps().map(step => step.instruction)).toEqual([
    'Tap A.',
    'Tap B.',
    'Edited.',
  ]);
});

it('does not duplicate a regenerated step when its deletion is undone', async () => {
  const {guide, listIds} = await createGuide([]);
  await guide.regenerateGuide(PROJECT_ID, noop);
  const stepIds = listIds();
  const undoEdit = guide.deleteSteps(PROJECT_ID, stepIds);
  await guide.regenerateGuide(PROJECT_ID, noop);

  undoEdit();

  expect(listIds()).toEqual(stepIds);
});

it('moves a step to the given index', async () => {
  const {guide, listIds} = await createGuide();

  guide.moveStep(PROJECT_ID, 'a', 2);

  expect(listIds()).toEqual(['b', 'c', 'a']);
});

it('adds one step, in time order, for a double tap', async () => {
  const {guide, listIds} = await createGuide();

  const [stepId] = await Promise.all([
    guide.addStep(PROJECT_ID, 1500),
    guide.addStep(PROJECT_ID, 1500),
  ]);

  expect(listIds()).toEqual(['a', stepId, 'b', 'c']);
});

it('limits a chosen frame to the last frame of the video', async () => {
  const {guide, listSteps} = await createGuide();

  await guide.setStepFrame(PROJECT_ID, 'a', 99000);

  expect(listSteps()[0].screenshotAtMs).toBe(14966);
});

describe('refineWording', () => {
  it.each([
    {isModelRefinementEnabled: true, expected: 'Select A.'},
    {isModelRefinementEnabled: false, expected: 'Tap A.'},
  ])(
    'gives $expected on an eligible device when the setting is $isModelRefinementEnabled',
    async ({isModelRefinementEnabled, expected}) => {
      const {guide, storage, fakes, listSteps} = await createGuide([
        'now tap A',
      ]);
      fakes.state.behaviors.wordingRefiner = 'normal';
      storage.settings.updateSettings({isModelRefinementEnabled});

      await guide.refineWording(PROJECT_ID, noop);

      expect(listSteps()[0].instruction).toBe(expected);
    },
  );

  it('words an instruction with a private value by rules alone', async () => {
    const {guide, storage, fakes, listSteps} = await createGuide([
      'now tap Maria Lindqvist',
    ]);
    fakes.state.behaviors.wordingRefiner = 'normal';
    storage.projects.updateProject(PROJECT_ID, {
      customTerms: ['Maria Lindqvist'],
    });

    await guide.refineWording(PROJECT_ID, noop);

    expect(listSteps()[0].instruction).toBe('Tap Maria Lindqvist.');
  });

  it('restores the text on undo', async () => {
    const {guide, listSteps} = await createGuide(['now tap A']);
    const {undoEdit} = await guide.refineWording(PROJECT_ID, noop);

    undoEdit();

    expect(listSteps()[0].instruction).toBe('now tap A');
  });

  it('keeps an edit that is made while it runs', async () => {
    const {guide, listSteps} = await createGuide(['now tap A']);

    await guide.refineWording(PROJECT_ID, () =>
      guide.updateStepText(PROJECT_ID, 'a', {instruction: 'Edited.'}),
    );

    expect(listSteps()[0].instruction).toBe('Edited.');
  });
});
