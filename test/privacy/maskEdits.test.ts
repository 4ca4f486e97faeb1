import fc from 'fast-check';
import type {Rect} from '../../models';
import {adjustMaskRange} from '../../services/privacy/review/adjustMaskRange';
import {adjustMaskRect} from '../../services/privacy/review/adjustMaskRect';
import {
  getMaskBoundsAt,
  getMaskRectsAt,
  getMaskRegions,
  getMaskSeekMs,
} from '../../services/privacy/review/maskRegions';
import {createMask} from '../support/records';

fc.configureGlobal({seed: 7});

const DURATION_MS = 10000;
const LOWER_RECT = {x: 0.2, y: 0.5, w: 0.4, h: 0.04};
const SWEPT_RECT = {x: 0.2, y: 0.14, w: 0.4, h: 0.4};
const UPPER_RECT = {x: 0.2, y: 0.14, w: 0.4, h: 0.04};
const KEYBOARD_RECT = {x: 0, y: 0.6, w: 1, h: 0.4};

const trackedMask = createMask({
  startMs: 1000,
  endMs: 4000,
  rect: LOWER_RECT,
  track: [
    {startMs: 1000, endMs: 2000, rect: LOWER_RECT},
    {startMs: 2000, endMs: 3000, rect: SWEPT_RECT},
    {startMs: 3000, endMs: 4000, rect: UPPER_RECT},
  ],
  keyboardTrack: [{startMs: 1200, endMs: 1500, rect: KEYBOARD_RECT}],
});

function matchRect({x, y, w, h}: Rect) {
  return {
    x: expect.closeTo(x, 6),
    y: expect.closeTo(y, 6),
    w: expect.closeTo(w, 6),
    h: expect.closeTo(h, 6),
  };
}

describe('mask regions', () => {
  it('gives a fixed mask one region with its style', () => {
    const mask = createMask({
      startMs: 5,
      endMs: 900,
      rect: UPPER_RECT,
      style: 'solid',
    });

    expect(getMaskRegions(mask)).toEqual([
      {startMs: 5, endMs: 900, rect: UPPER_RECT, style: 'solid'},
    ]);
  });

  it.each([
    [999, []],
    [1000, [LOWER_RECT]],
    [1200, [LOWER_RECT, KEYBOARD_RECT]],
    [3999, [UPPER_RECT]],
    [4000, []],
  ])('covers the expected rects at %i ms', (timeMs, expected) => {
    expect(getMaskRectsAt(trackedMask, timeMs)).toEqual(expected);
  });

  it('covers nothing during a gap in the track', () => {
    const mask = {
      ...trackedMask,
      track: [trackedMask.track[0], trackedMask.track[2]],
    };

    expect(getMaskRectsAt(mask, 2500)).toEqual([]);
  });

  it('excludes the keyboard from the editable bounds', () => {
    expect(getMaskBoundsAt(trackedMask, 1200)).toEqual(LOWER_RECT);
  });
});

describe('adjustMaskRange', () => {
  it('holds the nearest position when extended', () => {
    const mask = adjustMaskRange(
      trackedMask,
      {startMs: 0, endMs: 9000},
      DURATION_MS,
    );

    expect([getMaskRectsAt(mask, 0), getMaskRectsAt(mask, 8999)]).toEqual([
      [LOWER_RECT],
      [UPPER_RECT],
    ]);
  });

  it('restores the track when a shortened mask is extended again', () => {
    const shortMask = adjustMaskRange(trackedMask, {endMs: 1100}, DURATION_MS);

    expect(
      getMaskRegions(adjustMaskRange(shortMask, {endMs: 4000}, DURATION_MS)),
    ).toEqual(getMaskRegions(trackedMask));
  });

  it.each([
    [{startMs: -50}, {startMs: 0, endMs: 4000}],
    [{endMs: 99999}, {startMs: 1000, endMs: DURATION_MS}],
    [{startMs: 5000}, {startMs: 3966, endMs: 4000}],
    [{endMs: 0}, {startMs: 1000, endMs: 1034}],
    [{startMs: 1500.4}, {startMs: 1500, endMs: 4000}],
  ])('limits %j to %j', (range, expected) => {
    expect(adjustMaskRange(trackedMask, range, DURATION_MS)).toMatchObject(
      expected,
    );
  });

  it('always leaves a covered frame to seek to', () => {
    const timeMs = fc.integer({min: -1000, max: DURATION_MS + 1000});

    fc.assert(
      fc.property(timeMs, timeMs, (startMs, endMs) => {
        const mask = adjustMaskRange(
          trackedMask,
          {startMs, endMs},
          DURATION_MS,
        );

        expect(getMaskRectsAt(mask, getMaskSeekMs(mask))).not.toEqual([]);
      }),
    );
  });
});

describe('adjustMaskRect', () => {
  it('moves and enlarges the whole track', () => {
    const mask = adjustMaskRect(trackedMask, 1000, {
      x: 0.1,
      y: 0.52,
      w: 0.6,
      h: 0.05,
    });

    expect(mask.track[2].rect).toEqual(
      matchRect({x: 0.1, y: 0.16, w: 0.6, h: 0.05}),
    );
  });

  it('leaves the keyboard unchanged', () => {
    expect(adjustMaskRect(trackedMask, 1200, UPPER_RECT).keyboardTrack).toEqual(
      trackedMask.keyboardTrack,
    );
  });

  it('shrinks smaller positions in proportion', () => {
    const mask = adjustMaskRect(trackedMask, 2500, {...SWEPT_RECT, h: 0.3});

    expect(mask.track[0].rect).toEqual(matchRect({...LOWER_RECT, h: 0.03}));
  });

  it('sets the bounds at the edited time to the target', () => {
    const fraction = fc.double({min: 0.01, max: 0.9, noNaN: true});

    fc.assert(
      fc.property(
        fc.record({x: fraction, y: fraction, w: fraction, h: fraction}),
        fc.nat(DURATION_MS),
        (rect, timeMs) => {
          expect(
            getMaskBoundsAt(adjustMaskRect(trackedMask, timeMs, rect), timeMs),
          ).toEqual(matchRect(rect));
        },
      ),
    );
  });

  it.each([{w: 0}, {x: NaN}, {y: 2}])('rejects a rect with %p', overrides => {
    expect(() =>
      adjustMaskRect(trackedMask, 1000, {...LOWER_RECT, ...overrides}),
    ).toThrow('rect must cover part of the frame');
  });
});
