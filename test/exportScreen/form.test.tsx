import {act, screen} from '@testing-library/react-native';
import {createMask, createStep, PROJECT_ID} from '../support/records';
import {pressButton, pressByRole} from '../support/renderApp';
import {EXPORT_BUTTON_NAME, renderExport} from './renderExport';

describe('formats', () => {
  it('preselects the default video format from Settings', async () => {
    await renderExport({
      seedData: ({storage}) =>
        storage.settings.updateSettings({defaultVideoFormat: 'mp4Square'}),
    });

    expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(
      'Square video',
    );
  });

  it('exports every selected format', async () => {
    const {pressAndWait, listExports} = await renderExport();

    await pressByRole('checkbox', 'PDF manual');
    await pressAndWait('Export 2 files');

    expect(listExports()).toMatchObject([
      {format: 'mp4Portrait', status: 'done'},
      {format: 'pdf', status: 'done'},
    ]);
  });

  it('cannot export without a format', async () => {
    await renderExport();

    await pressByRole('checkbox', 'Portrait video');

    expect(
      screen.getByRole('button', {name: 'Choose a format'}),
    ).toBeDisabled();
  });

  it('previews the HTML guide', async () => {
    await renderExport();

    await pressButton('Preview');

    expect(await screen.findByText(/<html.*Tap “Billing”/s)).toBeOnTheScreen();
  });
});

describe('without steps', () => {
  it('disables the documents and says why', async () => {
    await renderExport({steps: []});

    expect(screen.getByText('Documents need at least one step')).toBeVisible();
    expect(screen.getAllByRole('checkbox', {disabled: true})).toHaveLength(4);
    expect(
      screen.getByRole('checkbox', {name: 'ZIP support package'}),
    ).toBeEnabled();
    expect(screen.getByRole('button', {name: 'Preview'})).toBeDisabled();
  });

  it('deselects a document when the last step is deleted', async () => {
    const {services} = await renderExport();
    await pressByRole('checkbox', 'PDF manual');

    act(() => services.storage.steps.saveRecords(PROJECT_ID, []));

    expect(
      screen.getByRole('checkbox', {name: 'PDF manual'}),
    ).not.toBeChecked();
  });
});

describe('a trimmed project', () => {
  const project = {trimRange: {startMs: 2000, endMs: 9500}};

  it('shows the exported range', async () => {
    await renderExport({project});

    expect(
      screen.getByText(/Exports contain only 0:02.0 to 0:09.5/),
    ).toBeVisible();
  });

  it('names the trim when it leaves out every step', async () => {
    await renderExport({project, steps: [createStep({atMs: 1000})]});

    expect(screen.getByText(/The trim leaves out every step/)).toBeVisible();
  });
});

describe('masks', () => {
  const masks = [createMask({state: 'accepted'})];

  it('reminds the user to review before sharing', async () => {
    await renderExport();

    expect(
      screen.getByText('Detection can miss items. Review before sharing.'),
    ).toBeVisible();
  });

  it('counts hidden and unreviewed values', async () => {
    await renderExport({masks: [...masks, createMask({valueKey: 'phone:1'})]});

    expect(screen.getByText('1 hidden · 1 to review')).toBeVisible();
  });

  it('applies masks by default', async () => {
    const {fakes, pressAndWait} = await renderExport({masks});

    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(fakes.calls.renderPlans[0].maskRegions).toHaveLength(1);
  });

  it('warns when masks are turned off', async () => {
    await renderExport({masks});

    await pressByRole('switch', 'Apply masks');

    expect(
      screen.getByText(/Without masks, videos and pictures show everything/),
    ).toBeVisible();
  });

  it('draws no mask when masks are turned off', async () => {
    const {fakes, pressAndWait} = await renderExport({masks});

    await pressByRole('switch', 'Apply masks');
    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(fakes.calls.renderPlans).toMatchObject([{maskRegions: []}]);
  });

  it('turns masks on again at the next visit', async () => {
    await renderExport({masks});
    await pressByRole('switch', 'Apply masks');

    await pressButton('Back');
    await pressButton('Export');

    expect(screen.getByRole('switch', {name: 'Apply masks'})).toBeChecked();
  });
});

describe('sound', () => {
  it('includes the sound by default', async () => {
    const {fakes, pressAndWait} = await renderExport();

    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(fakes.calls.renderPlans).toMatchObject([{isAudioIncluded: true}]);
  });

  it('removes the sound when it is turned off', async () => {
    const {fakes, pressAndWait} = await renderExport();

    await pressByRole('switch', 'Include sound');
    await pressAndWait(EXPORT_BUTTON_NAME);

    expect(fakes.calls.renderPlans).toMatchObject([{isAudioIncluded: false}]);
  });

  it('disables the switch for a recording without audio', async () => {
    await renderExport({project: {hasAudio: false}});

    expect(
      screen.getByRole('switch', {name: 'Include sound', checked: false}),
    ).toBeDisabled();
  });
});
