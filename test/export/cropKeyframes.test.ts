import {range, windowed} from 'es-toolkit';
import fc from 'fast-check';
import {
  FULL_FRAME_RECT,
  type CropKeyframe,
  type Rect,
  type Size,
} from '../../models';
import {buildCropKeyframes} from '../../services/export/focus/buildCropKeyframes';
import {interpolateCrop} from '../../services/video/interpolateCrop';
import {getCenter} from '../../services/video/rects';
import {
  expectToContain,
  frameSizes,
  PROPERTY_OPTIONS,
  rects,
} from './arbitraries';

const PHONE_SIZE = {width: 780, height: 1688};
const TOP_RECT = {x: 0.4, y: 0.05, w: 0.2, h: 0.05};
const BOTTOM_RECT = {x: 0.4, y: 0.9, w: 0.2, h: 0.05};

const paths = fc
  .record({
    targets: fc.array(fc.record({atMs: fc.nat(30000), rect: rects}), {
      maxLength: 15,
    }),
    size: frameSizes,
    aspectRatio: fc.constantFrom(0.9, 1, 1.11),
  })
  .map(input => ({
    ...input,
    keyframes: buildCropKeyframes(input.targets, input.size, input.aspectRatio),
  }));

/** In source widths per second. */
function listSpeeds(keyframes: CropKeyframe[], {width, height}: Size) {
  return windowed(keyframes, 2).map(([first, second]) => {
    const [start, end] = [first.rect, second.rect].map(getCenter);
    const distance = Math.hypot(
      end.x - start.x,
      ((end.y - start.y) * height) / width,
    );
    return distance < 1e-12
      ? 0
      : (1000 * distance) / (second.atMs - first.atMs);
  });
}

function buildTwoTapPath(secondMs: number, secondRect: Rect = BOTTOM_RECT) {
  const targets = [
    {atMs: 1000, rect: TOP_RECT},
    {atMs: secondMs, rect: secondRect},
  ];
  return buildCropKeyframes(targets, PHONE_SIZE, 1);
}

describe('for any targets', () => {
  it('pans at most 20% of the width per second', () => {
    fc.assert(
      fc.property(paths, ({keyframes, size}) => {
        expect(Math.max(0, ...listSpeeds(keyframes, size))).toBeLessThan(
          0.2 + 1e-9,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('contains each target at its time', () => {
    fc.assert(
      fc.property(paths, ({keyframes, targets}) => {
        targets.forEach(({atMs, rect}) =>
          expectToContain(interpolateCrop(keyframes, atMs), rect),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the aspect ratio', () => {
    fc.assert(
      fc.property(paths, ({keyframes, size, aspectRatio}) => {
        for (const {rect} of keyframes) {
          expect((rect.w * size.width) / (rect.h * size.height)).toBeCloseTo(
            aspectRatio,
            6,
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has sorted, whole keyframe times', () => {
    fc.assert(
      fc.property(paths, ({keyframes}) => {
        const timesMs = keyframes.map(keyframe => keyframe.atMs);

        expect(timesMs).toEqual(
          timesMs.map(Math.round).sort((first, second) => first - second),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('shows no background above or below a phone screen', () => {
    fc.assert(
      fc.property(paths, ({targets}) => {
        for (const {rect} of buildCropKeyframes(targets, PHONE_SIZE, 1)) {
          expectToContain(FULL_FRAME_RECT, {...rect, x: 0, w: 1});
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('pans without widening when there is time', () => {
  const widths = buildTwoTapPath(20000).map(keyframe => keyframe.rect.w);

  expect(Math.max(...widths)).toBeCloseTo(1);
});

it('widens when there is no time to pan', () => {
  expect(interpolateCrop(buildTwoTapPath(1500), 1500).w).toBeGreaterThan(1.5);
});

it('arrives before the action', () => {
  const keyframes = buildTwoTapPath(20000);

  expect(interpolateCrop(keyframes, 19700)).toEqual(
    interpolateCrop(keyframes, 20000),
  );
});

it('starts and ends a pan slowly', () => {
  const speeds = listSpeeds(buildTwoTapPath(20000), PHONE_SIZE).filter(Boolean);

  expect(speeds[0]).toBeLessThan(0.03);
  expect(Math.max(...speeds)).toBeCloseTo(0.2);
  expect(speeds.at(-1)).toBeLessThan(0.03);
});

it('stays still for targets that are already in view', () => {
  const targets = range(4).map(index => ({
    atMs: 3000 * index,
    rect: {x: 0.4, y: 0.4 + 0.03 * index, w: 0.2, h: 0.05},
  }));

  expect(buildCropKeyframes(targets, PHONE_SIZE, 1)).toHaveLength(1);
});

it('shows the whole frame without targets', () => {
  const [{rect}] = buildCropKeyframes([], PHONE_SIZE, 1);

  expectToContain(rect, FULL_FRAME_RECT);
});
