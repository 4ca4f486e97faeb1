import {act, fireEvent, screen} from '@testing-library/react-native';
import {createMask, PROJECT_ID} from '../support/records';
import {pressButton} from '../support/renderApp';
import {renderExport} from './renderExport';

async function pressMenuItem(name: string) {
  await pressButton('Save or delete Square video');
  await pressButton(name);
}

describe('a finished export', () => {
  it('is listed above older ones', async () => {
    const {addPastExport} = await renderExport();

    await addPastExport({formats: ['html']});
    await addPastExport({formats: ['pdf']});

    expect(
      screen.getAllByRole('button', {name: /^Share /})[0],
    ).toHaveAccessibleName('Share PDF manual');
  });

  it('is shared once for a double tap', async () => {
    const {fakes, addPastExport} = await renderExport();
    const {path} = await addPastExport();
    const button = screen.getByRole('button', {name: 'Share Square video'});

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(fakes.calls.sharedPaths).toEqual([[path]]);
  });

  it('reports a share sheet that fails', async () => {
    const {addPastExport} = await renderExport({
      state: {behaviors: {fileSharer: 'refusing'}},
    });
    await addPastExport();

    await pressButton('Share Square video');

    expect(
      await screen.findByText(/The file couldn’t be shared/),
    ).toBeOnTheScreen();
  });

  it('is saved to a chosen location', async () => {
    const {fakes, addPastExport} = await renderExport();
    const {path} = await addPastExport();

    await pressMenuItem('Save to a folder');

    expect(await screen.findByText('Copy saved')).toBeOnTheScreen();
    expect(fakes.calls.savedPaths).toEqual([path]);
  });

  it.each([
    {answer: 'Delete', isKept: false},
    {answer: 'Cancel', isKept: true},
  ])(
    'follows the answer “$answer” to the delete prompt',
    async ({answer, isKept}) => {
      const {fakes, addPastExport} = await renderExport();
      const {path} = await addPastExport();

      await pressMenuItem('Delete');
      await pressButton(answer);

      expect(await fakes.platform.fileSystem.exists(path)).toBe(isKept);
    },
  );
});

describe('an export made before the masks changed', () => {
  async function renderOutdatedExport() {
    const app = await renderExport({masks: [createMask()]});
    const {path} = await app.addPastExport();
    act(() => app.services.privacy.acceptAllSuggestions(PROJECT_ID));
    return {...app, path};
  }

  it('says so in its row', async () => {
    await renderOutdatedExport();

    expect(screen.getByText('Made before the masks changed')).toBeVisible();
  });

  it('is not shared when the warning is cancelled', async () => {
    const {fakes} = await renderOutdatedExport();

    await pressButton('Share Square video');
    await pressButton('Cancel');

    expect(fakes.calls.sharedPaths).toEqual([]);
  });

  it('is shared after “Share anyway”', async () => {
    const {fakes, path} = await renderOutdatedExport();

    await pressButton('Share Square video');
    await pressButton('Share anyway');

    expect(fakes.calls.sharedPaths).toEqual([[path]]);
  });

  it('is saved after “Save anyway”', async () => {
    const {fakes, path} = await renderOutdatedExport();

    await pressMenuItem('Save to a folder');
    await pressButton('Save anyway');

    expect(fakes.calls.savedPaths).toEqual([path]);
  });

  it('shares a new export with the current masks after “Export again”', async () => {
    const {fakes, listExports, pressAndWait} = await renderOutdatedExport();

    await pressButton('Share Square video');
    await pressAndWait('Export again');

    expect(fakes.calls.renderPlans[1].maskRegions).toHaveLength(1);
    expect(fakes.calls.sharedPaths).toEqual([
      [expect.stringContaining(listExports()[1].path)],
    ]);
  });
});

describe('an export with masks off', () => {
  it('says so in its row', async () => {
    const {addPastExport} = await renderExport();

    await addPastExport({isMaskingEnabled: false});

    expect(screen.getByText('Not masked')).toBeVisible();
  });

  it('warns before it is shared again', async () => {
    const {fakes, addPastExport} = await renderExport();
    await addPastExport({isMaskingEnabled: false});

    await pressButton('Share Square video');

    expect(screen.getByText('Masks were off for this export')).toBeVisible();
    expect(fakes.calls.sharedPaths).toEqual([]);
  });
});

describe('a failed export', () => {
  it('is retried in its row and then shared', async () => {
    const {fakes, addPastExport, listExports, pressAndWait} =
      await renderExport({state: {freeBytes: 10e6}});
    const {id} = await addPastExport();
    fakes.state.freeBytes = 10e9;

    await pressAndWait('Retry Square video');

    expect(listExports()).toMatchObject([{id, status: 'done'}]);
    expect(fakes.calls.sharedPaths).toHaveLength(1);
  });

  it('is deleted without a prompt', async () => {
    const {addPastExport} = await renderExport({state: {freeBytes: 10e6}});
    await addPastExport();

    await pressButton('Delete Square video');

    expect(screen.queryByText('Past exports')).toBeNull();
  });
});

describe('an export whose file is missing', () => {
  async function renderMissingExport() {
    const {fakes, addPastExport} = await renderExport();
    const {path} = await addPastExport();
    await fakes.platform.fileSystem.deletePath(path);
  }

  it('is reported when the screen opens', async () => {
    await renderMissingExport();

    await pressButton('Back');
    await pressButton('Export');

    expect(
      await screen.findByText('The exported file is missing'),
    ).toBeVisible();
  });

  it('offers Retry after an attempt to share it', async () => {
    await renderMissingExport();

    await pressButton('Share Square video');

    expect(
      await screen.findByRole('button', {name: 'Retry Square video'}),
    ).toBeEnabled();
  });
});
