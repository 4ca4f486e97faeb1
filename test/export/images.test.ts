import fc from 'fast-check';
import {FULL_FRAME_RECT} from '../../models';
import {getZoomWindow} from '../../services/export/documents/cardGeometry';
import {getZoomRect} from '../../services/export/images/zoomRect';
import {setUpExports, type ProjectContent} from '../support/exports';
import {createMask, createStep} from '../support/records';
import {
  expectToContain,
  frameSizes,
  PROPERTY_OPTIONS,
  rects,
} from './arbitraries';

async function listGuideImagePlans(content: ProjectContent) {
  const {exportFormats, fakes} = await setUpExports(content);
  await exportFormats(['html']);
  return fakes.calls.stillImagePlans;
}

it('keeps a close-up inside the frame and around its control', () => {
  fc.assert(
    fc.property(rects, frameSizes, (controlRect, size) => {
      const zoomRect = getZoomRect(controlRect, size);
      fc.pre(zoomRect !== undefined);

      expectToContain(FULL_FRAME_RECT, zoomRect);
      expectToContain(zoomRect, controlRect);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the control visible in a shortened close-up', () => {
  fc.assert(
    fc.property(rects, controlRect => {
      const zoom = {width: 1400, height: 1000, dataUri: '', controlRect};

      const {top, height} = getZoomWindow(zoom, 0.6);

      // Both values are rounded down to whole pixels.
      expectToContain(
        {x: 0, y: top / 1000, w: 1, h: (height + 2) / 1000},
        controlRect,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('highlights the control in the whole screen and in the close-up', async () => {
  const step = createStep();

  const [screen, zoom] = await listGuideImagePlans({steps: [step]});

  expect(screen.cropRect).toBeUndefined();
  expectToContain(screen.highlight.rect, step.focusRect);
  expectToContain(zoom.cropRect, zoom.highlight.rect);
});

it('renders one plain image for a step without a highlight', async () => {
  const plans = await listGuideImagePlans({
    steps: [createStep({focusRect: FULL_FRAME_RECT})],
  });

  expect(plans).toMatchObject([{cropRect: undefined, highlight: undefined}]);
});

it('turns a sideways frame upright around the same control', async () => {
  const focusRect = {x: 0.1, y: 0.7, w: 0.1, h: 0.15};

  const [screen, zoom] = await listGuideImagePlans({
    project: {orientationChanges: [{atMs: 500, rotationDegrees: 90}]},
    steps: [createStep({focusRect})],
  });

  expect([screen.rotationDegrees, zoom.rotationDegrees]).toEqual([90, 90]);
  expectToContain(zoom.cropRect, focusRect);
  expectToContain(zoom.highlight.rect, focusRect);
});

it('applies a mask that covers the frame but ends before screenshotAtMs', async () => {
  const [screen] = await listGuideImagePlans({
    steps: [createStep({atMs: 1020})],
    masks: [createMask({state: 'accepted', endMs: 1010})],
  });

  expect(screen).toMatchObject({atMs: 1000, maskRegions: [{endMs: 1010}]});
});
