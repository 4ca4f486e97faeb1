import {
  clampToFrame,
  getEdgeFrameTimeMs,
  moveRangeEdge,
  offsetByFrames,
} from '../../components/player/geometry/timeAxis';

it.each([
  [-50, 1000, 0],
  [70, 1000, 66],
  [1000, 1000, 966],
  [500, 0, 0],
])(
  'clamps %d ms in a recording of %d ms to %d ms',
  (timeMs, durationMs, expectedMs) => {
    expect(clampToFrame(timeMs, durationMs)).toBe(expectedMs);
  },
);

it.each([
  [33, 1, 66],
  [66, 1, 100],
  [100, -1, 66],
])('offsets %d ms by %d frames to %d ms', (timeMs, frameCount, expectedMs) => {
  expect(offsetByFrames(timeMs, frameCount)).toBe(expectedMs);
});

it.each([
  ['startMs', -100, {startMs: 0, endMs: 4000}],
  ['startMs', 2010, {startMs: 2000, endMs: 4000}],
  ['startMs', 9000, {startMs: 3500, endMs: 4000}],
  ['endMs', 0, {startMs: 1000, endMs: 1500}],
  ['endMs', 9000, {startMs: 1000, endMs: 5010}],
] as const)('limits %s at %d ms', (edge, timeMs, expectedRange) => {
  const range = {startMs: 1000, endMs: 4000};

  expect(moveRangeEdge(range, edge, timeMs, 5010, 500)).toEqual(expectedRange);
});

it.each([
  ['startMs', 766],
  ['endMs', 1966],
] as const)('previews a frame inside the range for %s', (edge, expectedMs) => {
  expect(getEdgeFrameTimeMs({startMs: 750, endMs: 2000}, edge)).toBe(
    expectedMs,
  );
});
