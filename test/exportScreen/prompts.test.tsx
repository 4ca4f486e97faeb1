import {screen} from '@testing-library/react-native';
import type {Project} from '../../models';
import {createMask, PROJECT_ID} from '../support/records';
import {pressButton, pressByRole} from '../support/renderApp';
import {EXPORT_BUTTON_NAME, renderExport} from './renderExport';

const UNTRANSCRIBED_PROJECT: Partial<Project> = {
  hasMic: true,
  processingNotes: ['transcriptionUnsupported'],
};

const masks = [createMask({state: 'suggested'})];

describe('unreviewed suggestions', () => {
  it.each([
    {
      answer: 'Hide all and export',
      expectedState: 'accepted',
      expectedRegionCount: 1,
    },
    {
      answer: 'Export without hiding',
      expectedState: 'suggested',
      expectedRegionCount: 0,
    },
  ])(
    'follows the answer “$answer”',
    async ({answer, expectedState, expectedRegionCount}) => {
      const {fakes, listMasks, pressAndWait} = await renderExport({masks});

      await pressButton(EXPORT_BUTTON_NAME);
      await pressAndWait(answer);

      expect(listMasks()).toMatchObject([{state: expectedState}]);
      expect(fakes.calls.renderPlans[0].maskRegions).toHaveLength(
        expectedRegionCount,
      );
    },
  );

  it('turns masks on for “Hide all and export”', async () => {
    const {fakes, pressAndWait} = await renderExport({masks});
    await pressByRole('switch', 'Apply masks');

    await pressButton(EXPORT_BUTTON_NAME);
    await pressAndWait('Hide all and export');

    expect(fakes.calls.renderPlans[0].maskRegions).toHaveLength(1);
    expect(screen.getByRole('switch', {name: 'Apply masks'})).toBeChecked();
  });

  it('opens Privacy Review, and exports nothing, for “Review”', async () => {
    const {listExports, pressAndWait} = await renderExport({masks});

    await pressButton(EXPORT_BUTTON_NAME);
    await pressAndWait('Review');

    expect(screen.getByRole('button', {name: 'Accept all'})).toBeVisible();
    expect(listExports()).toEqual([]);
  });

  it('exports nothing when the prompt is cancelled', async () => {
    const {listExports, pressAndWait} = await renderExport({masks});

    await pressButton(EXPORT_BUTTON_NAME);
    await pressAndWait('Cancel');

    expect(listExports()).toEqual([]);
  });

  it('does not offer to hide a corrupt mask', async () => {
    await renderExport({
      seedData: ({platform}) =>
        platform.keyValueStore.setString(`masks/${PROJECT_ID}`, '{"id":'),
    });

    await pressButton(EXPORT_BUTTON_NAME);

    expect(
      screen.getByText('1 mask can’t be read and won’t be applied'),
    ).toBeVisible();
    expect(screen.queryByText('Hide all and export')).toBeNull();
  });
});

describe('untranscribed narration', () => {
  it.each([
    {answer: 'Remove sound', isAudioIncluded: false},
    {answer: 'Keep sound', isAudioIncluded: true},
  ])('follows the answer “$answer”', async ({answer, isAudioIncluded}) => {
    const {fakes, pressAndWait} = await renderExport({
      project: UNTRANSCRIBED_PROJECT,
    });

    await pressButton(EXPORT_BUTTON_NAME);
    await pressAndWait(answer);

    expect(fakes.calls.renderPlans).toMatchObject([{isAudioIncluded}]);
  });

  it('asks nothing when the sound is turned off', async () => {
    const {listExports, pressAndWait} = await renderExport({
      project: UNTRANSCRIBED_PROJECT,
    });

    await pressByRole('switch', 'Include sound');
    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(listExports()).toMatchObject([{status: 'done'}]);
  });

  it('accepts no suggestion when the second prompt is cancelled', async () => {
    const {listMasks, pressAndWait} = await renderExport({
      project: UNTRANSCRIBED_PROJECT,
      masks,
    });

    await pressButton(EXPORT_BUTTON_NAME);
    await pressButton('Hide all and export');
    await pressAndWait('Cancel');

    expect(listMasks()).toMatchObject([{state: 'suggested'}]);
  });
});

describe('Retry', () => {
  it('asks both prompts again', async () => {
    const {fakes, addPastExport, pressAndWait} = await renderExport({
      project: UNTRANSCRIBED_PROJECT,
      masks,
    });
    fakes.state.freeBytes = 10e6;
    await addPastExport();
    fakes.state.freeBytes = 10e9;

    await pressButton('Retry Square video');
    await pressButton('Hide all and export');
    await pressAndWait('Remove sound');

    expect(fakes.calls.renderPlans).toMatchObject([
      {isAudioIncluded: false, maskRegions: [{style: 'blur'}]},
    ]);
  });

  it.each([
    {answer: 'Export with masks', masksApplied: true},
    {answer: 'Export without masks', masksApplied: false},
  ])(
    'follows the answer “$answer” for an export that had masks off',
    async ({answer, masksApplied}) => {
      const {fakes, addPastExport, listExports, pressAndWait} =
        await renderExport();
      fakes.state.freeBytes = 10e6;
      await addPastExport({isMaskingEnabled: false});
      fakes.state.freeBytes = 10e9;

      await pressButton('Retry Square video');
      await pressAndWait(answer);

      expect(listExports()).toMatchObject([{status: 'done', masksApplied}]);
    },
  );
});
