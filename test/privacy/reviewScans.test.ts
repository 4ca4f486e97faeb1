import {getRowRect} from '../../dev/fakes/cannedRecording';
import {getTermValueKey} from '../../services/privacy/review/customTerms';
import {getMaskBoundsAt} from '../../services/privacy/review/maskRegions';
import {containsPoint, getCenter} from '../../services/video/rects';
import {
  recordProject,
  startTestServices,
  startWithReadyProject,
} from '../support/services';

// Each test processes the canned recording.
jest.setTimeout(60000);

async function createReview() {
  const {fakes, services, projectId} = await startWithReadyProject();
  const {privacy, storage, jobs} = services;
  const listMasks = (patternType: string) =>
    storage.masks
      .listRecords(projectId)
      .filter(mask => mask.patternType === patternType);
  const listTerms = () => storage.projects.getProject(projectId).customTerms;
  return {
    fakes,
    services,
    privacy,
    storage,
    jobs,
    projectId,
    listMasks,
    listTerms,
  };
}

describe('custom terms', () => {
  it('stores the trimmed term and accepts its masks', async () => {
    const {privacy, projectId, listTerms} = await createReview();

    const masks = await privacy.addCustomTerm(projectId, '  tax   DETAILS ');

    expect(masks).toMatchObject([
      {patternType: 'customText', state: 'accepted'},
    ]);
    expect(listTerms()).toEqual(['tax DETAILS']);
  });

  it('stores a term that never shows on screen', async () => {
    const {privacy, projectId, listTerms} = await createReview();

    expect(await privacy.addCustomTerm(projectId, 'Ingrid')).toEqual([]);
    expect(listTerms()).toEqual(['Ingrid']);
  });

  it('adds a repeated term once', async () => {
    const {privacy, projectId, listMasks, listTerms} = await createReview();

    await Promise.all([
      privacy.addCustomTerm(projectId, 'Wallet'),
      privacy.addCustomTerm(projectId, 'Wallet'),
    ]);
    await privacy.addCustomTerm(projectId, 'wállet');

    expect(listTerms()).toEqual(['Wallet']);
    expect(listMasks('customText')).toHaveLength(1);
  });

  it.each(['', ' - ', 'a'.repeat(101)])('rejects the term "%s"', async term => {
    const {services} = await startTestServices();

    await expect(
      services.privacy.addCustomTerm('project1', term),
    ).rejects.toMatchObject({code: 'input/invalid'});
  });

  it('never stores the term without its masks', async () => {
    const {privacy, storage, projectId, listMasks, listTerms} =
      await createReview();
    const maskCountsWithTerm = new Set<number>();
    storage.subscribe(() => {
      if (listTerms().length > 0) {
        maskCountsWithTerm.add(listMasks('customText').length);
      }
    });

    await privacy.addCustomTerm(projectId, 'Wallet');
    privacy.removeCustomTerm(projectId, 'Wallet');

    expect([...maskCountsWithTerm]).toEqual([1]);
  });

  it('removes the term with its masks', async () => {
    const {privacy, projectId, listMasks, listTerms} = await createReview();
    await privacy.addCustomTerm(projectId, 'Wallet');

    privacy.removeCustomTerm(projectId, 'wallet');

    expect([listTerms(), listMasks('customText')]).toEqual([[], []]);
  });

  it('stores nothing after cancellation', async () => {
    const {privacy, projectId, listMasks, listTerms} = await createReview();
    const completion = privacy.addCustomTerm(projectId, 'Wallet');

    privacy.cancelScan(projectId, getTermValueKey('Wallet'));

    await expect(completion).rejects.toMatchObject({code: 'job/cancelled'});
    expect([listTerms(), listMasks('customText')]).toEqual([[], []]);
  });

  it('finds a term that is added during processing', async () => {
    const {services} = await startTestServices();
    const projectId = await recordProject(services);

    expect(
      await services.privacy.addCustomTerm(projectId, 'Wallet'),
    ).toHaveLength(1);
  });
});

describe('following a manual region', () => {
  it('tracks the content for as long as it shows', async () => {
    const {privacy, projectId, listMasks} = await createReview();
    const {id} = privacy.addManualRegion(projectId, 4000, getRowRect(3));

    await privacy.setMaskFollowing(projectId, id, true);

    const [{startMs, endMs, track}] = listMasks('manual');
    expect(track).not.toEqual([]);
    expect([Math.round(startMs / 1000), Math.round(endMs / 1000)]).toEqual([
      3, 6,
    ]);
  });

  it('is listed as one scan job until it ends', async () => {
    const {privacy, jobs, projectId} = await createReview();
    const {id, valueKey} = privacy.addManualRegion(
      projectId,
      4000,
      getRowRect(3),
    );

    const completions = [
      privacy.setMaskFollowing(projectId, id, true),
      privacy.setMaskFollowing(projectId, id, true),
    ];

    expect(jobs.isRunning(projectId, 'scan')).toBe(true);
    expect(privacy.activeScans.getState()).toEqual([
      {projectId, kind: 'region', valueKey, fraction: 0},
    ]);
    await Promise.all(completions);
    expect(privacy.activeScans.getState()).toEqual([]);
  });

  it('stays fixed when following is turned off during the scan', async () => {
    const {privacy, projectId, listMasks} = await createReview();
    const mask = privacy.addManualRegion(projectId, 4000, getRowRect(3));

    await Promise.allSettled([
      privacy.setMaskFollowing(projectId, mask.id, true),
      privacy.setMaskFollowing(projectId, mask.id, false),
    ]);

    expect(listMasks('manual')).toEqual([mask]);
  });

  it('tracks the new position when the region moves during the scan', async () => {
    const {privacy, projectId, listMasks} = await createReview();
    const {id} = privacy.addManualRegion(projectId, 4000, getRowRect(3));
    const completion = privacy.setMaskFollowing(projectId, id, true);

    privacy.setMaskRect(projectId, id, 4000, getRowRect(0));
    await completion;

    const [mask] = listMasks('manual');
    expect(
      containsPoint(getMaskBoundsAt(mask, 4000), getCenter(getRowRect(0))),
    ).toBe(true);
  });

  it('keeps the fixed region when the video cannot be read', async () => {
    const {fakes, privacy, projectId, listMasks} = await createReview();
    const mask = privacy.addManualRegion(projectId, 4000, getRowRect(3));
    fakes.state.behaviors.frameReader = 'refusing';

    await expect(
      privacy.setMaskFollowing(projectId, mask.id, true),
    ).rejects.toMatchObject({code: 'video/unreadable'});
    expect(listMasks('manual')).toEqual([mask]);
  });
});

it('keeps decisions, styles, terms and manual regions through Retry', async () => {
  const {services, privacy, storage, projectId, listMasks} =
    await createReview();
  privacy.setMaskState(projectId, listMasks('email')[0].id, 'rejected');
  privacy.setMaskStyle(projectId, listMasks('phone')[0].id, 'solid');
  privacy.addManualRegion(projectId, 4000, getRowRect(3));
  await privacy.addCustomTerm(projectId, 'Wallet');
  const getDecisions = () =>
    new Map(
      storage.masks
        .listRecords(projectId)
        .map(({id, state, style}) => [id, {state, style}]),
    );
  const expected = getDecisions();

  await services.processing.startProcessing(projectId);

  expect(getDecisions()).toEqual(expected);
});
