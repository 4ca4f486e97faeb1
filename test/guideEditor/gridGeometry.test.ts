import {range} from 'es-toolkit';
import {
  getDragPosition,
  getScrollSpeed,
  NO_DRAG,
} from '../../components/guideEditor/reorder/dragGeometry';
import {
  findCellAt,
  findNearestIndex,
  getCellPosition,
  getRenderedRange,
  getRevealingOffset,
  getShiftedIndex,
  isOnHandle,
  type GridLayout,
} from '../../components/guideEditor/reorder/gridGeometry';

// Columns start at x = 20, 120 and 220; rows at y = 16, 216, 416 and so on.
const LAYOUT: GridLayout = {
  itemCount: 200,
  columnCount: 3,
  cellWidth: 88,
  cellHeight: 188,
  marginLeft: 20,
  handleCorner: 'top',
};
const VIEWPORT_HEIGHT = 400;

it.each([
  [{x: 169, y: 16}, 1],
  [{x: 171, y: 16}, 2],
  [{x: 20, y: 117}, 3],
  [{x: -500, y: -500}, 0],
  [{x: 900, y: 16}, 2],
  [{x: 20, y: 99999}, 199],
])('drops a cell at %j on index %i', (position, expectedIndex) => {
  expect(findNearestIndex(LAYOUT, position)).toBe(expectedIndex);
});

it('finds the cell under a point', () => {
  expect(findCellAt(LAYOUT, {x: 125, y: 400})).toEqual({
    index: 4,
    offset: {x: 5, y: 184},
  });
});

it.each([
  ['a margin', {x: 10, y: 50}],
  ['a gap', {x: 114, y: 50}],
  ['the free end of the last row', getCellPosition(LAYOUT, 200)],
])('finds no cell in %s', (_description, point) => {
  expect(findCellAt(LAYOUT, point)).toBeUndefined();
});

it.each([
  ['top', {x: 44, y: 44}, true],
  ['top', {x: 80, y: 180}, false],
  ['top', {x: 10, y: 10}, false],
  ['bottom', {x: 44, y: 144}, true],
  ['bottom', {x: 80, y: 10}, false],
] as const)(
  'hit-tests the %s handle at %j as %s',
  (handleCorner, offset, expected) => {
    expect(isOnHandle({...LAYOUT, handleCorner}, offset)).toBe(expected);
  },
);

it.each([
  {fromIndex: 1, toIndex: 3, expectedIndexes: [0, 1, 2, 4]},
  {fromIndex: 3, toIndex: 1, expectedIndexes: [0, 2, 3, 4]},
  {fromIndex: 2, toIndex: 2, expectedIndexes: [0, 1, 3, 4]},
])(
  'frees index $toIndex for the item dragged from $fromIndex',
  ({fromIndex, toIndex, expectedIndexes}) => {
    const otherIndexes = range(5).filter(index => index !== fromIndex);

    expect(
      otherIndexes.map(index => getShiftedIndex(index, fromIndex, toIndex)),
    ).toEqual(expectedIndexes);
  },
);

it.each([
  [0, {startIndex: 0, endIndex: 15}],
  [30, {startIndex: 81, endIndex: 105}],
  [500, {startIndex: 192, endIndex: 200}],
])('mounts, at top row %i, the items %j', (topRowIndex, expectedRange) => {
  expect(getRenderedRange(LAYOUT, topRowIndex, VIEWPORT_HEIGHT)).toEqual(
    expectedRange,
  );
});

it.each([
  ['above the viewport', 0, 0],
  ['inside the viewport', 6, 300],
  ['below the viewport', 12, 620],
])(
  'scrolls the least distance to a cell %s',
  (_description, index, expectedOffset) => {
    expect(getRevealingOffset(LAYOUT, index, 300, VIEWPORT_HEIGHT)).toBe(
      expectedOffset,
    );
  },
);

it('keeps the dragged cell under the pointer while the grid scrolls', () => {
  const drag = {
    ...NO_DRAG,
    pointer: {x: 150, y: 100},
    cellOffset: {x: 10, y: 30},
  };

  expect(getDragPosition(LAYOUT, drag, 1000)).toEqual({x: 140, y: 1070});
});

it('keeps the dragged cell of a single column from moving sideways', () => {
  const drag = {...NO_DRAG, pointer: {x: 150, y: 100}};

  expect(getDragPosition({...LAYOUT, columnCount: 1}, drag, 0).x).toBe(
    LAYOUT.marginLeft,
  );
});

it.each([
  {startY: 200, y: 390, expectedSign: 1},
  {startY: 200, y: 10, expectedSign: -1},
  {startY: 100, y: 250, expectedSign: 0},
  {startY: 385, y: 390, expectedSign: 0},
  {startY: 395, y: 360, expectedSign: 0},
])(
  'scrolls in direction $expectedSign for a drag from y = $startY to $y',
  ({startY, y, expectedSign}) => {
    const drag = {
      ...NO_DRAG,
      startPointer: {x: 0, y: startY},
      pointer: {x: 0, y},
    };

    expect(Math.sign(getScrollSpeed(drag, VIEWPORT_HEIGHT))).toBe(expectedSign);
  },
);
