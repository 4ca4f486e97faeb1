import fc from 'fast-check';
import {
  dragRect,
  enlargeRect,
  findDragTarget,
  getRectBetween,
  MIN_RECT_SIDE,
} from '../../components/player/geometry/rectEditing';

const RECT = {x: 0.25, y: 0.25, w: 0.5, h: 0.25};

describe('findDragTarget', () => {
  const thinBox = {left: 100, top: 100, width: 80, height: 10};

  it.each([
    ['the center', {x: 140, y: 105}, {x: 'both', y: 'both'}],
    ['the long edge', {x: 140, y: 95}, {x: 'both', y: 'both'}],
    ['the short edge', {x: 182, y: 105}, {x: 'end', y: 'none'}],
    ['the top left corner', {x: 95, y: 95}, {x: 'start', y: 'start'}],
    ['the bottom right corner', {x: 190, y: 120}, {x: 'end', y: 'end'}],
    ['a distant point', {x: 140, y: 140}, undefined],
  ])(
    'classifies a touch on %s of a thin box',
    (_name, point, expectedTarget) => {
      expect(findDragTarget(thinBox, point)).toEqual(expectedTarget);
    },
  );

  it('resizes a large box by its top edge', () => {
    const box = {left: 100, top: 100, width: 100, height: 100};

    expect(findDragTarget(box, {x: 150, y: 100})).toEqual({
      x: 'none',
      y: 'start',
    });
  });
});

describe('dragRect', () => {
  it('stops a translation at the frame edge', () => {
    expect(dragRect(RECT, {x: 'both', y: 'both'}, {x: 2, y: -2})).toEqual({
      ...RECT,
      x: 0.5,
      y: 0,
    });
  });

  it('keeps the opposite corner during a resize', () => {
    expect(
      dragRect(RECT, {x: 'start', y: 'start'}, {x: 0.25, y: -0.25}),
    ).toEqual({x: 0.5, y: 0, w: 0.25, h: 0.5});
  });

  it('keeps every result inside the frame and above the minimum size', () => {
    const axisTarget = fc.constantFrom('start', 'end', 'both', 'none');
    const distance = fc.double({min: -2, max: 2, noNaN: true});
    const epsilon = 1e-9;

    fc.assert(
      fc.property(
        fc.record({x: axisTarget, y: axisTarget}),
        fc.record({x: distance, y: distance}),
        (target, delta) => {
          const {x, y, w, h} = dragRect(RECT, target, delta);
          expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
          expect(Math.max(x + w, y + h)).toBeLessThan(1 + epsilon);
          expect(Math.min(w, h)).toBeGreaterThan(MIN_RECT_SIDE - epsilon);
        },
      ),
      {seed: 1},
    );
  });
});

it('clips a rect that is drawn backwards into the letterbox', () => {
  expect(getRectBetween({x: 0.5, y: 0.75}, {x: -1, y: 0.5})).toEqual({
    x: 0,
    y: 0.5,
    w: 0.5,
    h: 0.25,
  });
});

it('gives a horizontal stroke a height', () => {
  expect(enlargeRect({x: 0, y: 0.5, w: 0.5, h: 0}, 0.25)).toEqual({
    x: 0,
    y: 0.375,
    w: 0.5,
    h: 0.25,
  });
});
