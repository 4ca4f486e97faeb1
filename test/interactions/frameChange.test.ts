import {
  REDRAWN_CELL,
  REPLACED_CELL,
  TINTED_CELL,
} from '../../services/frames/cellGrid';
import {computeFrameChange} from '../../services/frames/frameChange';
import {toPixelRect} from '../../services/video/rects';
import {
  createBox,
  createListScreen,
  drawFrame,
  FRAME_SIZE,
  LUMA,
  moveShapes,
  type Shape,
} from './syntheticFrames';

const FIRST_CELL = {x: 0, y: 0, w: 4, h: 4};

function computeChange(before: Shape[], after: Shape[], size = FRAME_SIZE) {
  return computeFrameChange(
    drawFrame(0, before, size),
    drawFrame(33, after, size),
  );
}

describe('frame difference', () => {
  it.each([
    [1, 0],
    [-1, 0],
    [2, TINTED_CELL],
    [-2, TINTED_CELL],
    [-8, TINTED_CELL],
    [10, REDRAWN_CELL],
    [-10, REDRAWN_CELL],
    [63, REPLACED_CELL],
    [-63, REPLACED_CELL],
  ])(
    'grades an even luma change of %i as level %i',
    (difference, expectedLevel) => {
      const {grid} = computeChange(
        [createBox(FIRST_CELL, 64)],
        [createBox(FIRST_CELL, 64 + difference)],
      );

      expect(grid.cells[0]).toBe(expectedLevel);
    },
  );

  it.each([
    [1, 127],
    [127, 1],
  ])(
    'finds a single pixel that goes from %i to %i at every position in a word',
    (oldLuma, newLuma) => {
      const levels = [0, 1, 2, 3].map(
        x =>
          computeChange(
            [createBox(FIRST_CELL, oldLuma)],
            [
              createBox(FIRST_CELL, oldLuma),
              createBox({x, y: 2, w: 1, h: 1}, newLuma),
            ],
          ).grid.cells[0],
      );

      expect(levels).toEqual(Array(4).fill(REPLACED_CELL));
    },
  );

  it('ignores noise whose mean is zero', () => {
    const noise: Shape = {
      rect: {x: 0, y: 0, w: 144, h: 312},
      getLuma: (x, y) => LUMA.page + ((x + y) % 2 ? 5 : -5),
    };

    expect(computeChange([], [noise]).changedFraction).toBe(0);
  });

  it('locates a change in a frame whose size is no multiple of the cell size', () => {
    const size = {width: 151, height: 310};

    const {changedRects} = computeChange(
      [],
      [createBox({x: 140, y: 300, w: 11, h: 10})],
      size,
    );

    expect(changedRects.map(rect => toPixelRect(rect, size))).toEqual([
      {x: 140, y: 300, w: 11, h: 10},
    ]);
  });
});

describe('changed regions', () => {
  it('joins the words of a line', () => {
    const words = [8, 36].map(x => createBox({x, y: 40, w: 20, h: 8}));

    expect(computeChange([], words).regions).toHaveLength(1);
  });

  it('keeps distant changes apart', () => {
    const controls = [8, 100].map(x => createBox({x, y: 40, w: 20, h: 8}));

    expect(computeChange([], controls).regions).toHaveLength(2);
  });

  it('drops an isolated tinted cell', () => {
    expect(
      computeChange([], [createBox(FIRST_CELL, LUMA.page - 3)]).regions,
    ).toEqual([]);
  });
});

describe('motion', () => {
  it.each([
    [0, -1],
    [0, 7],
    [0, -61],
    [9, 0],
    [-25, 0],
  ])('finds a shift of (%i, %i)', (dx, dy) => {
    const screen = createListScreen(1);

    const [motion] = computeChange(screen, moveShapes(screen, dx, dy)).motions;

    expect(motion).toMatchObject({dx, dy});
  });

  it('finds a shift of half a pixel', () => {
    const before = drawFrame(0, createListScreen(1));
    const blend = ({luma}: typeof before) => ({
      ...before,
      luma: luma.map(
        (value, index) => (value + (luma[index - before.width] ?? value)) / 2,
      ),
    });
    const blurred = blend(blend(blend(before)));

    const [motion] = computeFrameChange(blurred, blend(blurred)).motions;

    expect(motion.dy).toBe(0.5);
  });

  it('finds none between unrelated screens', () => {
    expect(
      computeChange(createListScreen(1), createListScreen(2)).motions.filter(
        motion => motion.support >= 0.5,
      ),
    ).toEqual([]);
  });
});
