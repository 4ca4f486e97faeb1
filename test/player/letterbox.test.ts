import {
  getAnchoredZoom,
  getFrameBox,
  getTargetZoom,
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  toFramePoint,
  toStageBox,
} from '../../components/player/geometry/letterbox';

const PORTRAIT_FRAME = {width: 500, height: 1000};
const STAGE = {width: 400, height: 300};

it.each([
  ['portrait', PORTRAIT_FRAME, {left: 125, top: 0, width: 150, height: 300}],
  [
    'landscape',
    {width: 1000, height: 500},
    {left: 0, top: 50, width: 400, height: 200},
  ],
])('centers a %s frame', (_orientation, frameSize, expectedBox) => {
  expect(getFrameBox(frameSize, STAGE, NO_ZOOM)).toEqual(expectedBox);
});

it('offsets a rect by the letterbox', () => {
  const frameBox = getFrameBox(PORTRAIT_FRAME, STAGE, NO_ZOOM);

  const box = toStageBox({x: 0.2, y: 0.5, w: 0.4, h: 0.1}, frameBox);

  expect(box).toEqual({left: 155, top: 150, width: 60, height: 30});
});

it('leaves no gap when a zoom is centered on a corner', () => {
  const zoom = {scale: 4, centerX: 0, centerY: 1};

  expect(getFrameBox(PORTRAIT_FRAME, STAGE, zoom)).toEqual({
    left: 0,
    top: -900,
    width: 600,
    height: 1200,
  });
});

it('keeps the pinched point under the fingers', () => {
  const stagePoint = {x: 220, y: 100};

  const zoom = getAnchoredZoom(
    PORTRAIT_FRAME,
    STAGE,
    4,
    {x: 0.6, y: 0.3},
    stagePoint,
  );

  expect(
    toFramePoint(stagePoint, getFrameBox(PORTRAIT_FRAME, STAGE, zoom)),
  ).toEqual({
    x: expect.closeTo(0.6),
    y: expect.closeTo(0.3),
  });
});

it.each([
  [0.2, 1],
  [50, MAX_ZOOM_SCALE],
])('limits the scale %d to %d', (scale, expectedScale) => {
  const origin = {x: 0, y: 0};

  expect(
    getAnchoredZoom(PORTRAIT_FRAME, STAGE, scale, origin, origin).scale,
  ).toBe(expectedScale);
});

it('centers a zoom target on the stage', () => {
  const rect = {x: 0.3, y: 0.2, w: 0.4, h: 0.04};

  const zoom = getTargetZoom(PORTRAIT_FRAME, STAGE, rect);

  const box = toStageBox(rect, getFrameBox(PORTRAIT_FRAME, STAGE, zoom));
  expect(box.left + box.width / 2).toBeCloseTo(200);
  expect(box.top + box.height / 2).toBeCloseTo(150);
});
