import {act, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {createMask, PROJECT_ID} from '../support/records';
import {pressButton} from '../support/renderApp';
import {renderReview} from './renderReview';

const FIRST_EMAIL = createMask();
const SECOND_EMAIL = createMask({startMs: 9000, endMs: 11000});
const PHONE = createMask({
  patternType: 'phone',
  valueKey: 'phone:1',
  previewText: '•••42',
  startMs: 6000,
  endMs: 8000,
});

it.each([
  ['Accept', 'accepted'],
  ['Reject', 'rejected'],
])(
  'applies %s to every appearance of one value',
  async (action, expectedState) => {
    const {listMasks} = await renderReview({
      masks: [FIRST_EMAIL, SECOND_EMAIL, PHONE],
    });

    await pressButton(`${action} ma•••@•••.com`);

    expect(listMasks().map(mask => mask.state)).toEqual([
      expectedState,
      expectedState,
      'suggested',
    ]);
  },
);

it('decides a single appearance', async () => {
  const {listMasks} = await renderReview({masks: [FIRST_EMAIL, SECOND_EMAIL]});

  await pressButton(/2 appearances/);
  await pressButton('Reject Appearance 2');

  expect(listMasks().map(mask => mask.state)).toEqual([
    'suggested',
    'rejected',
  ]);
});

it('leaves a rejected value visible on Accept all', async () => {
  const {listMasks} = await renderReview({
    masks: [FIRST_EMAIL, {...PHONE, state: 'rejected'}],
  });

  await pressButton('Accept all');

  expect(listMasks().map(mask => mask.state)).toEqual(['accepted', 'rejected']);
  expect(screen.getByText('All reviewed')).toBeOnTheScreen();
});

it('reverses the decision on a mask', async () => {
  await renderReview({masks: [{...PHONE, state: 'rejected'}]});

  await pressButton(/Visible/);
  await pressButton('Accept');

  expect(await screen.findByText('Hidden')).toBeOnTheScreen();
});

it('reverses the decision on a value with several appearances', async () => {
  const {listMasks} = await renderReview({masks: [FIRST_EMAIL, SECOND_EMAIL]});
  await pressButton('Accept all');

  await pressButton(/2 appearances/);
  await pressButton('Reject ma•••@•••.com');

  expect(listMasks().map(mask => mask.state)).toEqual(['rejected', 'rejected']);
});

it('keeps a suggestion open when the decision cannot be saved', async () => {
  const {fakes} = await renderReview({masks: [PHONE]});
  fakes.state.isStorageFull = true;

  await pressButton('Accept •••42');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByText('1 to review')).toBeOnTheScreen();
});

it('renders only the first rows of 500 values', async () => {
  await renderReview({
    masks: range(500).map(index =>
      createMask({
        valueKey: `email:${index}`,
        startMs: index * 30,
        endMs: index * 30 + 100,
      }),
    ),
  });

  expect(screen.getByText('500 to review')).toBeOnTheScreen();
  expect(screen.getAllByText('ma•••@•••.com').length).toBeLessThan(30);
});

it('advises a manual check when nothing was found', async () => {
  await renderReview();

  expect(screen.getByText('No sensitive text found')).toBeOnTheScreen();
  expect(screen.getByText(/Detection can miss items/)).toBeOnTheScreen();
});

it('warns that a corrupt mask is not applied', async () => {
  await renderReview({
    seedData: ({platform}) =>
      platform.keyValueStore.setString(`masks/${PROJECT_ID}`, '{"id":'),
  });

  expect(screen.getByText(/1 mask can’t be read/)).toBeOnTheScreen();
});

it.each([
  ['processing', 'Looking for private details'],
  ['failed', 'This recording hasn’t been checked'],
] as const)(
  'offers no review while the status is %s',
  async (status, expectedTitle) => {
    const {services} = await renderReview();

    await act(async () =>
      services.storage.projects.updateProject(PROJECT_ID, {status}),
    );

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('No sensitive text found')).toBeNull();
  },
);
