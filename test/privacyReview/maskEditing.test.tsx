import {fireEvent, screen} from '@testing-library/react-native';
import {getPlayer, performAccessibilityAction} from '../support/player';
import {createMask} from '../support/records';
import {
  PHONE_WINDOW,
  pressButton,
  pressByRole,
  TABLET_WINDOW,
} from '../support/renderApp';
import {renderReview} from './renderReview';

const MASK = createMask({startMs: 3000, endMs: 6000, referenceMs: 4000});

it('seeks to a selected suggestion', async () => {
  await renderReview({masks: [MASK]});

  await pressButton(/0:03.0–0:06.0/);

  expect(getPlayer()).toHaveProp('seekTimeMs', 4000);
});

it('steps along the 30 frames/s clock', async () => {
  await renderReview();

  await pressButton('Next frame');
  await pressButton('Next frame');

  expect(getPlayer()).toHaveProp('seekTimeMs', 66);
});

it.each([
  [2966, 0],
  [3000, 1],
  [6000, 0],
])('at %d ms draws %d overlays', async (timeMs, expectedCount) => {
  await renderReview({masks: [MASK]});
  await pressButton('Play');

  fireEvent(getPlayer(), 'timeChange', timeMs);

  expect(screen.queryAllByTestId('mask-suggested')).toHaveLength(expectedCount);
});

it.each([
  ['phone', PHONE_WINDOW],
  ['tablet', TABLET_WINDOW],
])('changes the style on a %s', async (_device, window) => {
  const {listMasks} = await renderReview({masks: [MASK], window});
  await pressButton(/E-mail/);

  await pressByRole('radio', 'Solid');

  expect(listMasks()[0].style).toBe('solid');
});

it('draws each line of a selected, wrapped value', async () => {
  const track = [0.2, 0.24].map(y => ({
    startMs: 3000,
    endMs: 6000,
    rect: {...MASK.rect, y},
  }));
  await renderReview({masks: [{...MASK, track}]});

  await pressButton(/E-mail/);

  expect(screen.getAllByTestId('mask-suggested')).toHaveLength(2);
});

it('applies a style to the other appearances on request', async () => {
  const {listMasks} = await renderReview({masks: [MASK, createMask()]});
  await pressButton(/2 appearances/);
  await pressButton(/0:03.0–0:06.0/);
  await pressByRole('radio', 'Solid');

  await pressButton('Apply to all');

  expect(listMasks().map(mask => mask.style)).toEqual(['solid', 'solid']);
});

it.each([
  ['Decrease Start', {startMs: 2900, endMs: 6000}],
  ['Increase End', {startMs: 3000, endMs: 6100}],
  ['Use current time: Start', {startMs: 4000, endMs: 6000}],
  ['Use current time: End', {startMs: 3000, endMs: 4033}],
])('changes the range with “%s”', async (buttonName, expectedRange) => {
  const {listMasks} = await renderReview({masks: [MASK]});
  await pressButton(/E-mail/);

  await pressButton(buttonName);

  expect(listMasks()[0]).toMatchObject(expectedRange);
});

it('offers Undo when a handle shortens a mask', async () => {
  const {listMasks} = await renderReview({masks: [MASK]});
  await pressButton(/E-mail/);
  await performAccessibilityAction('Mask end', 'decrement');

  await pressButton('Undo');

  expect(listMasks()[0].endMs).toBe(6000);
});

it('moves the whole path of a tracked mask', async () => {
  const track = [
    {startMs: 3000, endMs: 5000, rect: {...MASK.rect, y: 0.2}},
    {startMs: 5000, endMs: 6000, rect: {...MASK.rect, y: 0.6}},
  ];
  const {listMasks} = await renderReview({masks: [{...MASK, track}]});
  await pressButton(/E-mail/);

  await performAccessibilityAction('Selected mask', 'moveDown');

  expect(listMasks()[0].track.map(({rect}) => rect.y)).toEqual([
    expect.closeTo(0.22),
    expect.closeTo(0.62),
  ]);
});

describe('a manual region', () => {
  async function addRegion() {
    const app = await renderReview();
    await pressButton('Add region');
    await pressButton('Place in centre');
    return app;
  }

  it('is hidden from the start', async () => {
    const {listMasks} = await addRegion();

    expect(listMasks()).toMatchObject([{origin: 'manual', state: 'accepted'}]);
  });

  it('follows its content on request', async () => {
    const {listMasks, waitUntilIdle} = await addRegion();

    await pressByRole('switch', 'Follow content');
    await waitUntilIdle();

    expect(screen.getByRole('switch', {name: 'Follow content'})).toBeChecked();
    expect(listMasks()[0].track).not.toHaveLength(0);
  });

  it('is deleted', async () => {
    const {listMasks} = await addRegion();

    await pressButton('Delete');

    expect(listMasks()).toEqual([]);
  });

  it('is restored by Undo', async () => {
    const {listMasks} = await addRegion();
    const expectedMasks = listMasks();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(listMasks()).toEqual(expectedMasks);
  });
});
