import {findTouchedMask} from '../../components/privacyReview/video/findTouchedMask';
import {FULL_FRAME_RECT} from '../../models';
import {createMask} from '../support/records';

const TOUCH_RECT = {x: 0.4, y: 0.4, w: 0.2, h: 0.2};

function createLineMask(y: number) {
  return createMask({rect: {x: 0.1, y, w: 0.8, h: 0.02}});
}

it('prefers the mask nearest to the center of the touch', () => {
  const nearestMask = createLineMask(0.52);

  expect(
    findTouchedMask([createLineMask(0.42), nearestMask], 0, TOUCH_RECT),
  ).toBe(nearestMask);
});

it('prefers the inner one of nested masks', () => {
  const innerMask = createLineMask(0.49);

  expect(
    findTouchedMask(
      [createMask({rect: FULL_FRAME_RECT}), innerMask],
      0,
      TOUCH_RECT,
    ),
  ).toBe(innerMask);
});

it('ignores a mask outside the touch', () => {
  expect(findTouchedMask([createLineMask(0.1)], 0, TOUCH_RECT)).toBeUndefined();
});

it('ignores a mask that has ended', () => {
  expect(
    findTouchedMask([createLineMask(0.49)], 9000, TOUCH_RECT),
  ).toBeUndefined();
});
