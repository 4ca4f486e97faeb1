import {avoidMaskPadding} from '../../services/guide/build/maskPadding';

const TAP = {atMs: 3000, screenshotAtMs: 2999};
const NEXT_SCREEN_MASK = {startMs: 2850, endMs: 6250};
const STABLE_RANGE = {startMs: 0, endMs: 3000};

it("moves a tap's screenshot before the padding of the next screen's mask", () => {
  expect(avoidMaskPadding(TAP, [NEXT_SCREEN_MASK], [STABLE_RANGE])).toBe(2699);
});

it("moves a result's screenshot after the padding of the previous screen's mask", () => {
  const swipe = {atMs: 5600, screenshotAtMs: 6000};

  expect(
    avoidMaskPadding(swipe, [NEXT_SCREEN_MASK], [{startMs: 6000, endMs: 9000}]),
  ).toBe(6300);
});

it('keeps the time under a mask of the same screen', () => {
  expect(
    avoidMaskPadding(TAP, [{startMs: 0, endMs: 3250}], [STABLE_RANGE]),
  ).toBe(2999);
});

it('keeps the time when the screen has only just appeared', () => {
  expect(
    avoidMaskPadding(TAP, [NEXT_SCREEN_MASK], [{startMs: 2800, endMs: 3000}]),
  ).toBe(2999);
});
