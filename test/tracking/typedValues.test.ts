import {createInteraction} from '../support/records';
import {TITLE} from './scenes';
import {createSyntheticVideo, scanVideo, type Scene} from './syntheticVideo';

describe('a typed value', () => {
  const CARD_NUMBER = '4012 8888 8888 1881';
  const keyboardRect = {x: 0, y: 0.65, w: 1, h: 0.35};
  const createTyping =
    (keyIntervalMs: number): Scene =>
    timeMs =>
      [
        TITLE,
        {
          text: CARD_NUMBER.slice(
            0,
            Math.max(0, 1 + Math.floor((timeMs - 1000) / keyIntervalMs)),
          ),
          x: 20,
          y: 100,
        },
      ];
  const createEntry = (y: number) =>
    createInteraction({
      kind: 'textEntry',
      atMs: 1000,
      endMs: 2800,
      typedRect: {x: 0.13, y, w: 0.42, h: 0.02},
      keyboardRect,
    });

  it('is covered from its first character', async () => {
    const video = await createSyntheticVideo(6000, createTyping(200));

    const {masks} = await scanVideo(video.job);

    expect(video.listExposedTimes(masks, CARD_NUMBER)).toEqual([]);
  });

  it('gets one suggestion although its prefixes read as phone numbers', async () => {
    const {job} = await createSyntheticVideo(13000, createTyping(600));

    const {masks} = await scanVideo(job);

    expect(masks).toMatchObject([{patternType: 'cardNumber', startMs: 750}]);
  });

  it('covers the keyboard while it is typed', async () => {
    const {job} = await createSyntheticVideo(4000, createTyping(100));

    const {masks} = await scanVideo(job, [createEntry(0.32)]);

    expect(masks[0].keyboardTrack).toEqual([
      {startMs: 850, endMs: 2950, rect: keyboardRect},
    ]);
  });

  it('leaves the keyboard visible while another field is edited', async () => {
    const {job} = await createSyntheticVideo(4000, () => [
      {text: CARD_NUMBER, x: 20, y: 100},
    ]);

    const {masks} = await scanVideo(job, [createEntry(0.5)]);

    expect(masks[0].keyboardTrack).toEqual([]);
  });
});
