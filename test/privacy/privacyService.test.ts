import {createPrivacyService} from '../../services/privacy/privacyService';
import {createTestContext} from '../support/jobs';
import {createMask, PROJECT_ID} from '../support/records';

const EMAIL_KEY = 'email:maya@example.com';
const RECT = {x: 0.1, y: 0.3, w: 0.5, h: 0.05};

async function createReview() {
  const {context, storage, fakes, project} = await createTestContext();
  storage.masks.saveRecords(PROJECT_ID, [
    createMask({id: 'email1', valueKey: EMAIL_KEY}),
    createMask({id: 'email2', valueKey: EMAIL_KEY}),
    createMask({id: 'phone', valueKey: 'phone:5550193'}),
  ]);
  const listMasks = () => storage.masks.listRecords(PROJECT_ID);
  const listStates = () => listMasks().map(mask => mask.state);
  return {
    privacy: createPrivacyService(context),
    fakes,
    project,
    listMasks,
    listStates,
  };
}

it('decides every appearance of a value', async () => {
  const {privacy, listStates} = await createReview();

  privacy.setGroupState(PROJECT_ID, EMAIL_KEY, 'accepted');

  expect(listStates()).toEqual(['accepted', 'accepted', 'suggested']);
});

it('resets one appearance', async () => {
  const {privacy, listStates} = await createReview();
  privacy.setGroupState(PROJECT_ID, EMAIL_KEY, 'rejected');

  privacy.setMaskState(PROJECT_ID, 'email2', 'suggested');

  expect(listStates()).toEqual(['rejected', 'suggested', 'suggested']);
});

it('accepts all suggestions and keeps rejections', async () => {
  const {privacy, listStates} = await createReview();
  privacy.setMaskState(PROJECT_ID, 'phone', 'rejected');

  privacy.acceptAllSuggestions(PROJECT_ID);

  expect(listStates()).toEqual(['accepted', 'accepted', 'rejected']);
});

it('sets the style of a group and of one appearance', async () => {
  const {privacy, listMasks} = await createReview();

  privacy.setGroupStyle(PROJECT_ID, EMAIL_KEY, 'solid');
  privacy.setMaskStyle(PROJECT_ID, 'email1', 'blur');

  expect(listMasks().map(mask => mask.style)).toEqual([
    'blur',
    'solid',
    'blur',
  ]);
});

it('stores a changed position and range as an edit', async () => {
  const {privacy, listMasks} = await createReview();

  privacy.setMaskRect(PROJECT_ID, 'email1', 0, RECT);
  privacy.setMaskRange(PROJECT_ID, 'email1', {endMs: 5000});

  expect(listMasks()[0]).toMatchObject({
    rect: RECT,
    endMs: 5000,
    isEdited: true,
  });
});

it('writes nothing for a repeated decision', async () => {
  const {privacy, listMasks} = await createReview();
  privacy.setGroupState(PROJECT_ID, EMAIL_KEY, 'accepted');
  const masks = listMasks();

  privacy.setGroupState(PROJECT_ID, EMAIL_KEY, 'accepted');

  expect(listMasks()).toBe(masks);
});

it('throws and keeps the masks when storage is full', async () => {
  const {privacy, fakes, listStates} = await createReview();
  fakes.state.isStorageFull = true;

  expect(() => privacy.acceptAllSuggestions(PROJECT_ID)).toThrow();
  expect(listStates()).toEqual(['suggested', 'suggested', 'suggested']);
});

it('adds a manual region that is accepted for the whole recording', async () => {
  const {privacy, project, listMasks} = await createReview();

  privacy.addManualRegion(PROJECT_ID, 1010.5, RECT);

  expect(listMasks()[3]).toMatchObject({
    origin: 'manual',
    state: 'accepted',
    rect: RECT,
    referenceMs: 1000,
    startMs: 0,
    endMs: project.durationMs,
  });
});

it('adds a repeated manual region once', async () => {
  const {privacy, listMasks} = await createReview();

  privacy.addManualRegion(PROJECT_ID, 1000, RECT);
  privacy.addManualRegion(PROJECT_ID, 1000, RECT);

  expect(listMasks()).toHaveLength(4);
});

it('ignores a repeated deletion', async () => {
  const {privacy, listMasks} = await createReview();
  privacy.deleteMask(PROJECT_ID, 'phone');

  expect(privacy.deleteMask(PROJECT_ID, 'phone')).toBeUndefined();
  expect(listMasks().map(mask => mask.id)).toEqual(['email1', 'email2']);
});

it('restores a deleted mask once', async () => {
  const {privacy, listMasks} = await createReview();
  const masks = listMasks();
  privacy.deleteMask(PROJECT_ID, 'phone');

  privacy.restoreMask(masks[2]);
  privacy.restoreMask(masks[2]);

  expect(listMasks()).toEqual(masks);
});
