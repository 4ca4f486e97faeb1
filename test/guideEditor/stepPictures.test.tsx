import {fireEvent, screen} from '@testing-library/react-native';
import {FULL_FRAME_RECT, hasHighlight} from '../../models';
import {getPlayer, performAccessibilityAction} from '../support/player';
import {PHONE_WINDOW, pressButton} from '../support/renderApp';
import {createSteps, LAYOUTS, openStep, renderGuide} from './renderGuide';

/** Moves the playhead 500 ms forward. */
function advancePlayhead() {
  return performAccessibilityAction('Playback position', 'increment');
}

describe('frames', () => {
  it.each(LAYOUTS)(
    'adds a step at the chosen frame and opens it on a $name',
    async ({window}) => {
      const {listSteps} = await renderGuide({window});
      await pressButton('Add step');
      await advancePlayhead();

      await pressButton('Use this frame');

      expect(await screen.findByDisplayValue('New step')).toBeVisible();
      expect(listSteps().map(step => step.atMs)).toEqual([
        1000, 1500, 2000, 3000, 4000,
      ]);
    },
  );

  it('starts the picker at the frame of the step', async () => {
    await renderGuide();
    await openStep(3);

    await pressButton('Change frame');

    expect(getPlayer()).toHaveProp('seekTimeMs', 3000);
  });

  it('changes the frame of a step', async () => {
    const {listSteps} = await renderGuide();
    await openStep(3);
    await pressButton('Change frame');
    await advancePlayhead();

    await pressButton('Use this frame');
    await screen.findByDisplayValue('Open C');

    expect(listSteps()[2].screenshotAtMs).toBe(3500);
  });

  it('keeps the picker open when the frame cannot be saved', async () => {
    const {fakes, listSteps} = await renderGuide();
    await pressButton('Add step');
    fakes.state.isStorageFull = true;

    await pressButton('Use this frame');
    await screen.findByText(/Your device is out of storage/);

    expect(screen.getByRole('button', {name: 'Use this frame'})).toBeEnabled();
    expect(listSteps()).toHaveLength(4);
  });
});

describe('highlight', () => {
  const focusRect = {x: 0.25, y: 0.5, w: 0.5, h: 0.125};

  async function renderHighlightEditor() {
    const app = await renderGuide({steps: createSteps({focusRect})});
    await openStep(1);
    await pressButton('Move highlight');
    return app;
  }

  it('moves with an accessibility action', async () => {
    const {listSteps} = await renderHighlightEditor();

    await performAccessibilityAction('Highlighted area', 'moveDown');

    expect(listSteps()[0].focusRect.y).toBeGreaterThan(focusRect.y);
  });

  it('is removed with a button', async () => {
    const {listSteps} = await renderHighlightEditor();

    await pressButton('Remove');

    expect(hasHighlight(listSteps()[0])).toBe(false);
  });

  it('returns on Undo', async () => {
    const {listSteps} = await renderHighlightEditor();
    await pressButton('Remove');

    await pressButton('Undo');

    expect(listSteps()[0].focusRect).toEqual(focusRect);
  });

  it('is added with a button', async () => {
    const {listSteps} = await renderGuide({
      steps: createSteps({focusRect: FULL_FRAME_RECT}),
    });
    await openStep(1);
    await pressButton('Add highlight');
    await screen.findByText(/^Drag across the picture/);

    await pressButton('Add highlight');

    expect(hasHighlight(listSteps()[0])).toBe(true);
  });
});

describe('viewer', () => {
  it('opens at the pressed screenshot', async () => {
    await renderGuide();

    await pressButton('View screenshot of step 4');

    expect(
      screen.getByRole('img', {name: 'Screenshot of step 4'}),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Next step'})).toBeDisabled();
  });

  it('captions the page that a swipe reaches', async () => {
    await renderGuide();
    await pressButton('View screenshot of step 1');
    const {width, height} = PHONE_WINDOW;

    fireEvent.scroll(screen.getByTestId('screenshot-pager'), {
      nativeEvent: {
        contentOffset: {x: width, y: 0},
        contentSize: {width: 4 * width, height},
        layoutMeasurement: {width, height},
      },
    });

    expect(screen.getByRole('heading', {name: 'Step 2 of 4'})).toBeVisible();
    expect(screen.getByText('Open B')).toBeVisible();
  });
});
