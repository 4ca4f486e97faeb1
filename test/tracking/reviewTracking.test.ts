import {findTermMasks} from '../../services/privacy/scan/findTermMasks';
import {trackRegion} from '../../services/privacy/tracking/trackRegion';
import {toNormalizedRect} from '../../services/video/rects';
import {createMask} from '../support/records';
import {createList} from './scenes';
import {
  createSyntheticVideo,
  interpolateValue,
  scanVideo,
  SCREEN_SIZE,
  type Scene,
} from './syntheticVideo';

const NAME = 'Zoë Lindqvist';
const DURATION_MS = 20000;

/** The name shows from 2 s to 18 s, which spans several reads of the video. */
const showName: Scene = timeMs =>
  timeMs >= 2000 && timeMs < 18000
    ? createList(
        interpolateValue(timeMs, [3800, 4300], [0, 40]) +
          interpolateValue(timeMs, [15000, 15500], [0, 30]),
        {5: NAME},
      )
    : createList(490, {});

describe('trackRegion', () => {
  const region = {
    rect: toNormalizedRect({x: 16, y: 126, w: 50, h: 13}, SCREEN_SIZE),
    referenceMs: 12000,
  };

  it('follows the content in both directions', async () => {
    const video = await createSyntheticVideo(DURATION_MS, showName);

    const trackedRegion = await trackRegion(video.job, region, () => {});

    expect(video.listExposedTimes([createMask(trackedRegion)], NAME)).toEqual(
      [],
    );
  });

  it('spans the time for which the content shows', async () => {
    const {job} = await createSyntheticVideo(DURATION_MS, showName);

    expect(await trackRegion(job, region, () => {})).toMatchObject({
      startMs: 1750,
      endMs: 18250,
    });
  });

  it('keeps a region over an empty area in position', async () => {
    const {job} = await createSyntheticVideo(DURATION_MS, showName);
    const rect = {x: 0.75, y: 0.95, w: 0.25, h: 0.05};

    const {track} = await trackRegion(
      job,
      {rect, referenceMs: DURATION_MS - 1},
      () => {},
    );

    expect(track).toEqual([{startMs: 0, endMs: DURATION_MS, rect}]);
  });

  it.each([{referenceMs: DURATION_MS}, {rect: {x: 1, y: 0.5, w: 0.2, h: 0.1}}])(
    'rejects %j',
    async fields => {
      const {job} = await createSyntheticVideo(DURATION_MS, showName);

      await expect(
        trackRegion(job, {...region, ...fields}, () => {}),
      ).rejects.toMatchObject({code: 'input/invalid'});
    },
  );
});

describe('a custom term', () => {
  async function createScannedVideo() {
    const video = await createSyntheticVideo(DURATION_MS, showName);
    const {samples} = await scanVideo(video.job);
    await video.storage.textSamples.writeSamples(video.project.id, samples);
    video.requests.length = 0;
    return video;
  }

  it('is covered on every frame, whatever its case and accents', async () => {
    const video = await createScannedVideo();

    const masks = await findTermMasks(video.job, 'zoe LINDQVIST', () => {});

    expect(video.listExposedTimes(masks, NAME)).toEqual([]);
  });

  it('is found without recognizing text again', async () => {
    const video = await createScannedVideo();

    await findTermMasks(video.job, NAME, () => {});

    expect(video.requests).toEqual([]);
  });

  it('has no mask when it never appears', async () => {
    const {job} = await createScannedVideo();

    expect(await findTermMasks(job, 'Okafor', () => {})).toEqual([]);
  });

  it('is masked by the scan when the project has it', async () => {
    const {job} = await createSyntheticVideo(DURATION_MS, showName, {
      customTerms: ['Lindqvist'],
    });

    const {masks} = await scanVideo(job);

    expect(masks).toMatchObject([
      {valueKey: 'customText:lindqvist', startMs: 1750, endMs: 18250},
    ]);
  });
});
