import assert from 'node:assert/strict';
import {MAX_STEP_INSTRUCTION_LENGTH, type Step} from '../../../models';
import type {AppServices} from '../../../services';
import type {AppPage, AppSetup} from '../../browser';
import type {VariantName} from '../../browser/variants';
import {interceptBridgeMethod} from '../interceptBridgeMethod';
import {waitForFilmstrip} from '../sampleProject';
import type {Scene} from '../scene';

/** Holds a slow service for longer than any capture takes. */
const HOLD_MS = 600000;

const LIST_VARIANT_NAMES: VariantName[] = [
  'phone-light',
  'phone-dark',
  'small-german',
];

const LONG_TITLE =
  'Open the basket, check every item and its quantity, and then go on to the checkout page';

/** A processed sample whose second step is edited. `editGuide` runs afterwards. */
function createGuideSetup(
  editGuide?: (
    services: AppServices,
    projectId: string,
    steps: Step[],
  ) => unknown,
): AppSetup {
  return {
    sampleNames: ['shop-checkout-android'],
    prepareData({services, projectIds: [projectId]}) {
      const steps = services.storage.steps.listRecords(projectId);
      services.projects.renameProject(projectId, 'Pay for an order');
      services.guide.updateStepText(projectId, steps[1].id, {
        instruction: 'Check the items before you pay.',
      });
      return editGuide?.(services, projectId, steps);
    },
  };
}

const GUIDE = createGuideSetup();

const TRIMMED_GUIDE = createGuideSetup(({storage}, projectId, steps) =>
  storage.projects.updateProject(projectId, {
    trimRange: {
      startMs: steps[1].atMs,
      endMs: storage.projects.getProject(projectId).durationMs,
    },
  }),
);

async function openGuide({page, t, openProject}: AppPage): Promise<void> {
  await openProject();
  await page.getByText(t('projectDetail.links.guide'), {exact: true}).click();
}

function pressStep(
  {page, t}: AppPage,
  role: 'button' | 'checkbox',
  number: number,
): Promise<void> {
  return page
    .getByRole(role, {
      name: new RegExp(`^${t('guideEditor.stepNumber', {number})},`),
    })
    .click();
}

async function openStep(app: AppPage, number = 3): Promise<void> {
  await openGuide(app);
  await pressStep(app, 'button', number);
}

async function selectSteps(app: AppPage, numbers: number[]): Promise<void> {
  await openGuide(app);
  await app.pressButton(app.t('guideEditor.actions.select'));
  for (const number of numbers) {
    await pressStep(app, 'checkbox', number);
  }
}

async function mergeTwoSteps(app: AppPage): Promise<void> {
  await selectSteps(app, [2, 3]);
  await app.pressButton(new RegExp(app.t('guideEditor.merge.action'), 'i'));
}

async function deleteAllSteps(app: AppPage): Promise<void> {
  await selectSteps(app, []);
  await app.pressButton(app.t('guideEditor.selection.selectAll'));
  await app.pressButton(app.t('common.delete'));
}

async function refineWording(
  app: AppPage,
  expectedText: string,
): Promise<void> {
  await openGuide(app);
  await app.pressButton(app.t('guideEditor.actions.refine'));
  await app.page.getByText(expectedText).waitFor();
}

async function openHighlightEditor(app: AppPage): Promise<void> {
  await openStep(app);
  await app.pressButton(app.t('guideEditor.highlight.move'));
  await app.page
    .getByRole('img', {name: app.t('guideEditor.highlight.area')})
    .waitFor();
}

async function openViewer(app: AppPage): Promise<void> {
  await openStep(app);
  await app.pressButton(app.t('guideEditor.viewScreenshot', {number: 3}));
  await app.page
    .getByRole('img', {name: app.t('guideEditor.screenshot', {number: 3})})
    .locator('img')
    .waitFor();
}

async function openPreview(app: AppPage): Promise<void> {
  await openGuide(app);
  await app.pressButton(app.t('guideEditor.preview.open'));
}

/** Holds step 2 with a touch, which stays down when the capture moves the mouse away. */
async function startDrag(app: AppPage): Promise<void> {
  const {page} = app;
  await openGuide(app);
  const box = await page.getByTestId('step-handle').nth(1).boundingBox();
  assert(box, 'the handle of step 2 has no bounding box');
  await page.addStyleTag({content: '* {touch-action: none !important}'});
  const session = await page.context().newCDPSession(page);
  for (const distance of [0, 20, 60, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 - distance,
          y: box.y + box.height / 2 + distance,
        },
      ],
    });
  }
}

export const scenes: Scene[] = [
  {name: 'guide-steps', ...GUIDE, showState: openGuide},
  {name: 'guide-dragging', ...GUIDE, showState: startDrag},
  {name: 'guide-step-editor', ...GUIDE, showState: app => openStep(app, 2)},
  {
    name: 'guide-step-invalid',
    ...GUIDE,
    async showState(app) {
      await openStep(app);
      await app.page
        .getByRole('textbox', {name: app.t('guideEditor.step.titleLabel')})
        .fill(LONG_TITLE);
    },
  },
  {
    name: 'guide-step-options',
    ...GUIDE,
    variantNames: LIST_VARIANT_NAMES,
    async showState(app) {
      await openStep(app);
      await app.pressButton(app.t('guideEditor.step.options'));
    },
  },
  {
    name: 'guide-unsaved-prompt',
    ...GUIDE,
    async showState(app) {
      const {page, t, pressButton} = app;
      await openStep(app, 1);
      await page
        .getByRole('textbox', {name: t('guideEditor.step.titleLabel')})
        .fill('');
      if (
        await page
          .getByRole('button', {name: t('guideEditor.step.options')})
          .isVisible()
      ) {
        await pressButton(t('common.back'));
      }
      await pressButton(t('common.back'));
    },
  },
  {name: 'guide-trimmed', ...TRIMMED_GUIDE, showState: openGuide},
  {
    name: 'guide-trimmed-step',
    ...TRIMMED_GUIDE,
    variantNames: LIST_VARIANT_NAMES,
    showState: app => openStep(app, 1),
  },
  {
    name: 'guide-selection-empty',
    ...GUIDE,
    showState: app => selectSteps(app, []),
  },
  {
    name: 'guide-selection',
    ...GUIDE,
    showState: app => selectSteps(app, [3, 4]),
  },
  {name: 'guide-merged', ...GUIDE, showState: mergeTwoSteps},
  {
    name: 'guide-merge-too-long',
    ...createGuideSetup(({guide}, projectId, steps) =>
      guide.updateStepText(projectId, steps[2].id, {
        title: LONG_TITLE.slice(0, 50),
        instruction: `${LONG_TITLE}. `
          .repeat(20)
          .slice(0, MAX_STEP_INSTRUCTION_LENGTH),
      }),
    ),
    showState: mergeTwoSteps,
  },
  {
    name: 'guide-regenerate-prompt',
    ...GUIDE,
    async showState(app) {
      await openGuide(app);
      await app.pressButton(app.t('guideEditor.actions.regenerate'));
    },
  },
  {
    name: 'guide-refine-progress',
    ...GUIDE,
    state: {behaviors: {wordingRefiner: 'slow'}, slowDelayMs: HOLD_MS},
    showState: app =>
      refineWording(app, app.t('guideEditor.progress.refinement')),
  },
  {
    name: 'guide-refine-done',
    ...createGuideSetup(({guide}, projectId, steps) =>
      guide.updateStepText(projectId, steps[1].id, {
        instruction: 'um so first we open the basket',
      }),
    ),
    showState: app => refineWording(app, app.t('common.undo')),
  },
  {
    name: 'guide-refine-unchanged',
    ...createGuideSetup(({guide}, projectId) =>
      guide.refineWording(projectId, () => {}),
    ),
    showState: app => refineWording(app, app.t('guideEditor.refine.unchanged')),
  },
  {
    name: 'guide-frame-add',
    ...GUIDE,
    async showState(app) {
      await openGuide(app);
      await app.pressButton(app.t('guideEditor.actions.add'));
      await waitForFilmstrip(app);
    },
  },
  {
    name: 'guide-frame-change',
    ...GUIDE,
    async showState(app) {
      await openStep(app);
      await app.pressButton(app.t('guideEditor.frame.change'));
      await waitForFilmstrip(app);
    },
  },
  {
    name: 'guide-step-added',
    ...GUIDE,
    async showState(app) {
      await openGuide(app);
      await app.pressButton(app.t('guideEditor.actions.add'));
      await app.pressButton(app.t('guideEditor.frame.confirm'));
      await app.page
        .getByRole('button', {name: app.t('guideEditor.highlight.add')})
        .waitFor();
    },
  },
  {name: 'guide-highlight-move', ...GUIDE, showState: openHighlightEditor},
  {
    name: 'guide-highlight-removed',
    ...GUIDE,
    async showState(app) {
      await openHighlightEditor(app);
      await app.pressButton(app.t('guideEditor.highlight.remove'));
    },
  },
  {name: 'guide-viewer', ...GUIDE, showState: openViewer},
  {
    name: 'guide-viewer-zoomed',
    ...GUIDE,
    async showState(app) {
      await openViewer(app);
      await app.pressButton(app.t('player.zoomIn'));
    },
  },
  {
    name: 'guide-preview',
    ...GUIDE,
    async showState(app) {
      await openPreview(app);
      await app.page
        .frameLocator('iframe')
        .getByRole('heading')
        .first()
        .waitFor({timeout: HOLD_MS});
    },
  },
  {
    name: 'guide-preview-loading',
    ...GUIDE,
    preparePage: page =>
      interceptBridgeMethod(page, 'renderStillImage', () => undefined),
    showState: openPreview,
  },
  {
    name: 'guide-preview-empty',
    ...createGuideSetup(({storage}, projectId, steps) =>
      storage.projects.updateProject(projectId, {
        trimRange: {startMs: steps[0].atMs + 1, endMs: steps[1].atMs},
      }),
    ),
    async showState(app) {
      await openPreview(app);
      await app.page
        .getByText(app.t('guideEditor.preview.emptyTitle'))
        .waitFor();
    },
  },
  {name: 'guide-empty', ...GUIDE, showState: deleteAllSteps},
  {
    name: 'guide-not-ready',
    ...createGuideSetup(({storage}, projectId) =>
      storage.projects.updateProject(projectId, {
        status: 'failed',
        errorCode: 'recognition/failed',
      }),
    ),
    showState: deleteAllSteps,
  },
];
