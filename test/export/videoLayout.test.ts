import {compact} from 'es-toolkit';
import fc from 'fast-check';
import {VIDEO_FORMATS} from '../../models';
import {buildLayers} from '../../services/export/video/buildRenderPlan';
import {getVideoLayout} from '../../services/export/video/videoLayout';
import {expectToContain, frameSizes, PROPERTY_OPTIONS} from './arbitraries';

const PHONE_SIZE = {width: 780, height: 1688};
const TABLET_SIZE = {width: 1536, height: 1152};

const layoutNames = fc.constantFrom(...VIDEO_FORMATS, 'sourceAspect' as const);

it.each([
  ['mp4Landscape', 1920, 1080],
  ['mp4Portrait', 1080, 1920],
  ['mp4Square', 1080, 1080],
  ['sourceAspect', 780, 1688],
] as const)('sizes %s at %i×%i', (name, width, height) => {
  expect(getVideoLayout(name, PHONE_SIZE).canvasSize).toEqual({width, height});
});

it('puts the focus crop above the whole screen in portrait', () => {
  expect(getVideoLayout('mp4Portrait', PHONE_SIZE)).toMatchObject({
    focusRect: {x: 40, y: 40, w: 1000, h: 900},
    screenRect: {x: 332, y: 980, w: 416, h: 900},
  });
});

it('puts a tall screen beside the focus crop in landscape', () => {
  expect(getVideoLayout('mp4Landscape', PHONE_SIZE)).toMatchObject({
    focusRect: {x: 170, y: 40, w: 1080, h: 1000},
    screenRect: {x: 1290, y: 40, w: 462, h: 1000},
  });
});

it('fits a wide screen in landscape', () => {
  const {focusRect, screenRect} = getVideoLayout('mp4Landscape', TABLET_SIZE);

  expect(focusRect).toBeUndefined();
  expect(screenRect).toEqual({x: 240, y: 0, w: 1440, h: 1080});
});

it('does not show the whole screen twice when there is no action', () => {
  const [focusLayer] = buildLayers(
    getVideoLayout('mp4Portrait', PHONE_SIZE),
    PHONE_SIZE,
    [],
  );

  expect(focusLayer.cropKeyframes).toMatchObject([{rect: {x: 0, y: 0, w: 1}}]);
});

it('keeps every picture on even pixels inside the canvas', () => {
  fc.assert(
    fc.property(layoutNames, frameSizes, (name, size) => {
      const {canvasSize, focusRect, screenRect} = getVideoLayout(name, size);

      for (const rect of compact([focusRect, screenRect])) {
        expectToContain(
          {x: 0, y: 0, w: canvasSize.width, h: canvasSize.height},
          rect,
        );
        expect(Object.values(rect).filter(value => value % 2 !== 0)).toEqual(
          [],
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not stretch the whole screen', () => {
  const namesWithScreen = layoutNames.filter(name => name !== 'mp4Square');
  fc.assert(
    fc.property(namesWithScreen, frameSizes, (name, size) => {
      const {w = 0, h = 0} = getVideoLayout(name, size).screenRect ?? {};

      expect(w / size.width / (h / size.height)).toBeCloseTo(1, 2);
    }),
    PROPERTY_OPTIONS,
  );
});
