import {AppError, type TextSample} from '../../models';
import type {TextRecognizer} from '../../services/interfaces';
import {
  createProjectJob,
  type ProjectJob,
} from '../../services/jobs/projectJob';
import {createList, EMAIL, getLabel, TITLE} from './scenes';
import {
  createSyntheticVideo,
  interpolateValue,
  scanVideo,
  type Scene,
} from './syntheticVideo';

const TOAST = {text: 'Your changes were saved', x: 30, y: 290};

const showToast: Scene = timeMs =>
  timeMs >= 1000 && timeMs < 2000 ? [TITLE, TOAST] : [TITLE];
const showNewScreens: Scene = timeMs => [
  {text: getLabel(Math.floor(timeMs / 300)), x: 20, y: 100},
];

function listTexts(sample: TextSample) {
  return sample.lines.map(line => line.text);
}

function replaceRecognizer(
  job: ProjectJob,
  textRecognizer: TextRecognizer,
  signal = job.signal,
) {
  return createProjectJob(
    {...job, platform: {...job.platform, textRecognizer}},
    job.project.id,
    signal,
  );
}

describe('samples', () => {
  it('span the time for which each screen shows', async () => {
    const {job} = await createSyntheticVideo(3000, showToast);

    const {samples} = await scanVideo(job);

    expect(samples).toMatchObject([
      {startMs: 0, endMs: 1000},
      {startMs: 1000, endMs: 2000},
      {startMs: 2000, endMs: 3000},
    ]);
  });

  it('list all text of the screen', async () => {
    const {job} = await createSyntheticVideo(3000, showToast);

    const {samples} = await scanVideo(job);

    expect(samples.map(listTexts)).toEqual([
      [TITLE.text],
      [TITLE.text, TOAST.text],
      [TITLE.text],
    ]);
  });

  it.each([0, 90] as const)(
    'omit a line that has disappeared, at %d degrees',
    async rotationDegrees => {
      const {job} = await createSyntheticVideo(
        2000,
        timeMs => (timeMs < 1000 ? [TITLE, TOAST] : [TITLE]),
        {orientationChanges: [{atMs: 0, rotationDegrees}]},
      );

      const {samples} = await scanVideo(job);

      expect(listTexts(samples[1])).toEqual([TITLE.text]);
    },
  );

  it('include a brief toast while other content never rests', async () => {
    const {job} = await createSyntheticVideo(2000, timeMs => [
      {text: getLabel(Math.floor(timeMs / 33)), x: 20, y: 100},
      ...(timeMs >= 1300 && timeMs < 1600 ? [TOAST] : []),
    ]);

    const {samples} = await scanVideo(job);

    expect(samples.flatMap(listTexts)).toContain(TOAST.text);
  });

  it('include a screen that shows for one frame between two cuts', async () => {
    const {job} = await createSyntheticVideo(2000, timeMs =>
      timeMs === 1000 ? createList(0, {4: EMAIL}) : [TITLE],
    );

    const {samples} = await scanVideo(job);

    expect(samples.flatMap(listTexts)).toContain(EMAIL);
  });

  it('cover a video of one frame', async () => {
    const {job} = await createSyntheticVideo(30, () => [TITLE]);

    const {samples} = await scanVideo(job);

    expect(samples).toMatchObject([{startMs: 0, atMs: 0, endMs: 30}]);
  });
});

describe('recognition', () => {
  it('reads an idle screen with a blinking caret once', async () => {
    const video = await createSyntheticVideo(10000, timeMs =>
      timeMs % 1000 < 500 ? [TITLE, {text: '|', x: 20, y: 100}] : [TITLE],
    );

    await scanVideo(video.job);

    expect(video.requests).toHaveLength(1);
  });

  it('reads only the strip that a toast changes', async () => {
    const video = await createSyntheticVideo(3000, showToast);

    await scanVideo(video.job);

    expect(video.getReadArea()).toBeLessThan(1.1);
  });

  it('does not read a recent screen again', async () => {
    const video = await createSyntheticVideo(4000, timeMs =>
      createList(timeMs % 2000 < 1000 ? 0 : 490, {}),
    );

    await scanVideo(video.job);

    expect(video.requests).toHaveLength(2);
  });

  it('makes no call during a short scroll', async () => {
    const video = await createSyntheticVideo(4000, timeMs =>
      createList(interpolateValue(timeMs, [500, 3000], [0, 100]), {}),
    );

    await scanVideo(video.job);

    expect(
      video.requests.filter(({atMs}) => atMs > 500 && atMs < 3000),
    ).toEqual([]);
  });

  it('keeps four calls in flight', async () => {
    const {job} = await createSyntheticVideo(3000, showNewScreens);
    let activeCount = 0;
    let maxActiveCount = 0;
    let releaseCalls = () => {};
    const release = new Promise<void>(resolve => (releaseCalls = resolve));
    async function recognizeText() {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      if (activeCount === 4) {
        setImmediate(releaseCalls);
      }
      await release;
      activeCount--;
      return [];
    }

    await scanVideo({
      ...replaceRecognizer(job, {recognizeText}),
      yieldIfDue: async () => {},
    });

    expect(maxActiveCount).toBe(4);
  });

  it('fails the scan when a call fails', async () => {
    const {job} = await createSyntheticVideo(3000, showToast);
    const recognizeText = () =>
      Promise.reject(new AppError('recognition/failed', 'no model'));

    await expect(
      scanVideo(replaceRecognizer(job, {recognizeText})),
    ).rejects.toMatchObject({code: 'recognition/failed'});
  });

  it('does not wait for a pending call after cancellation', async () => {
    const {job} = await createSyntheticVideo(1000, () => [TITLE]);
    const controller = new AbortController();
    function recognizeText() {
      setImmediate(() => controller.abort());
      return new Promise<never>(() => {});
    }

    await expect(
      scanVideo(replaceRecognizer(job, {recognizeText}, controller.signal)),
    ).rejects.toMatchObject({code: 'job/cancelled'});
  });
});
