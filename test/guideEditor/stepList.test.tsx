import {act, screen, within} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {performAccessibilityAction} from '../support/player';
import {PROJECT_ID} from '../support/records';
import {pressButton, TABLET_WINDOW} from '../support/renderApp';
import {
  createManySteps,
  createSteps,
  getStepItem,
  LAYOUTS,
  listVisibleTitles,
  openStep,
  pressStepOption,
  renderGuide,
  selectSteps,
} from './renderGuide';

afterEach(() => jest.restoreAllMocks());

describe.each(LAYOUTS)('on a $name', ({window}) => {
  it('moves a step with an accessibility action', async () => {
    await renderGuide({window});

    await performAccessibilityAction('Step 1, Open A, 0:01', 'moveLater');

    expect(listVisibleTitles()).toEqual([
      'Open B',
      'Open A',
      'Open C',
      'Open D',
    ]);
  });

  it('moves the open step with a button', async () => {
    const {listSteps} = await renderGuide({window});
    await openStep(3);

    await pressStepOption('Move earlier');

    expect(listSteps()[1].title).toBe('Open C');
  });

  it('deletes the open step and shows the rest', async () => {
    await renderGuide({window});
    await openStep(2);

    await pressStepOption('Delete step');

    expect(listVisibleTitles()).toEqual(['Open A', 'Open C', 'Open D']);
  });

  it.each(['Delete', 'Merge 2 steps'])(
    'restores the steps on Undo after %s',
    async buttonName => {
      const {listSteps} = await renderGuide({window});
      const expectedSteps = listSteps();
      await selectSteps(2, 4);
      await pressButton(buttonName);

      await pressButton('Undo');

      expect(listSteps()).toEqual(expectedSteps);
    },
  );

  it('marks only the steps outside the trim range', async () => {
    await renderGuide({
      window,
      project: {trimRange: {startMs: 2000, endMs: 4000}},
    });

    const markedNumbers = [1, 2, 3, 4].filter(number =>
      within(getStepItem(number)).queryByText('Trimmed'),
    );

    expect(markedNumbers).toEqual([1, 4]);
  });

  it('mounts only the steps near the viewport', async () => {
    await renderGuide({window, steps: createManySteps(200)});

    expect(listVisibleTitles()).toContain('Open page 1');
    expect(listVisibleTitles().length).toBeLessThan(30);
  });
});

describe('selection', () => {
  it('needs two steps to merge', async () => {
    await renderGuide();

    await selectSteps(1, 2, 2);

    expect(screen.getByRole('heading', {name: '1 selected'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Merge'})).toBeDisabled();
  });

  it('refuses a merge that is too long and keeps the selection', async () => {
    await renderGuide({steps: createSteps({instruction: 'x'.repeat(1000)})});
    await selectSteps(1, 2);

    await pressButton('Merge 2 steps');

    expect(
      await screen.findByText(/too long to merge\. Shorten their instructions/),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
  });

  it('previews the merged step in the storyboard', async () => {
    await renderGuide({window: TABLET_WINDOW});

    await selectSteps(1, 3);

    expect(screen.getByText('Tap “A”. Tap “C”.')).toBeVisible();
  });

  it('shows the no-steps state after all steps are deleted', async () => {
    await renderGuide();
    await selectSteps();
    await pressButton('Select all');

    await pressButton('Delete');

    expect(screen.getByText('No steps yet')).toBeVisible();
  });

  it('ends on the Android back button, which leaves the editor open', async () => {
    await renderGuide();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectSteps(1);
    const [[, handleBack]] = addListener.mock.calls;

    const isHandled = await act(async () => handleBack());

    expect(isHandled).toBe(true);
    expect(screen.getByRole('button', {name: 'Select'})).toBeVisible();
  });
});

it('opens the successor of a deleted step in the storyboard', async () => {
  await renderGuide({window: TABLET_WINDOW});
  await openStep(3);

  await pressButton('Delete step');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Open D');
});

it('renders no other tile while a step is typed in', async () => {
  const {user} = await renderGuide({
    window: TABLET_WINDOW,
    steps: createManySteps(200),
  });
  // A host element gets a new props object whenever its component renders.
  const expectedProps = screen.getByText('Open page 2').props;

  await user.type(screen.getByLabelText('Title'), ' again');

  expect(getStepItem(1)).toHaveTextContent(/Open page 1 again/);
  expect(screen.getByText('Open page 2').props).toBe(expectedProps);
});

it('offers no editing while the project is processed', async () => {
  const {services} = await renderGuide();

  act(() =>
    services.storage.projects.updateProject(PROJECT_ID, {status: 'processing'}),
  );

  expect(
    screen.getByRole('heading', {name: 'Building your guide'}),
  ).toBeVisible();
  expect(listVisibleTitles()).toEqual([]);
});

it('keeps earlier steps editable after processing has failed', async () => {
  await renderGuide({project: {status: 'failed', errorCode: 'video/missing'}});

  expect(listVisibleTitles()).toHaveLength(4);
});
