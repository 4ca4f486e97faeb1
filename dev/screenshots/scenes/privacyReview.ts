import {range} from 'es-toolkit';
import type {AppPage} from '../../browser';
import {createProjectSetup, waitForFilmstrip} from '../sampleProject';
import type {Scene} from '../scene';

const SHEET_OPENING_MS = 500;

const UNREVIEWED_PROJECT = createProjectSetup();

async function openReview(app: AppPage): Promise<void> {
  await app.openProject();
  await app.page.getByText(app.t('privacyReview.title')).click();
  await app.page.getByLabel(app.t('player.zoomIn')).waitFor();
  await waitForFilmstrip(app);
}

/** Playwright scrolls to a target that is still off screen, which would displace an opening sheet. */
async function waitForSheet(
  {page}: AppPage,
  role: 'radiogroup' | 'textbox',
): Promise<void> {
  await page.waitForFunction(
    element =>
      element && element.getBoundingClientRect().bottom < window.innerHeight,
    await page.getByRole(role).elementHandle(),
  );
  await page.waitForTimeout(SHEET_OPENING_MS);
}

async function expandFirstGroup(app: AppPage): Promise<void> {
  await openReview(app);
  await app.page.locator('[aria-expanded="false"]').first().click();
}

async function openOptions(app: AppPage): Promise<void> {
  await expandFirstGroup(app);
  await app.page
    .getByText(app.t('privacyReview.appearanceTitle', {number: 1}), {
      exact: true,
    })
    .click();
}

async function startDrawing(app: AppPage): Promise<void> {
  await openReview(app);
  await app.pressButton(app.t('privacyReview.addRegion'));
}

async function addRegion(app: AppPage): Promise<void> {
  await startDrawing(app);
  await app.pressButton(app.t('privacyReview.drawing.addCentered'));
  await waitForSheet(app, 'radiogroup');
}

async function submitTerm(app: AppPage, term: string): Promise<void> {
  await openReview(app);
  await app.pressButton(app.t('privacyReview.terms.open'));
  await waitForSheet(app, 'textbox');
  await app.page.getByRole('textbox').fill(term);
  await app.pressButton(app.t('privacyReview.terms.submit'));
}

async function addTerm(app: AppPage, term: string): Promise<void> {
  await submitTerm(app, term);
  await app.page
    .getByLabel(app.t('privacyReview.terms.remove', {term}))
    .waitFor({timeout: 120000});
}

export const scenes: Scene[] = [
  {name: 'privacy-suggestions', ...UNREVIEWED_PROJECT, showState: openReview},
  {
    name: 'privacy-appearances',
    ...UNREVIEWED_PROJECT,
    showState: expandFirstGroup,
  },
  {name: 'privacy-options', ...UNREVIEWED_PROJECT, showState: openOptions},
  {
    name: 'privacy-zoomed',
    ...UNREVIEWED_PROJECT,
    async showState(app) {
      await addRegion(app);
      await app.page.getByText(app.t('privacyReview.styles.solid')).click();
      await app.pressButton(app.t('player.zoomIn'));
    },
  },
  {
    name: 'privacy-reviewed',
    ...createProjectSetup(
      {},
      ({services: {privacy, storage}, projectIds: [projectId]}) => {
        const [firstMask] = storage.masks.listRecords(projectId);
        privacy.setGroupState(projectId, firstMask.valueKey, 'rejected');
        privacy.acceptAllSuggestions(projectId);
      },
    ),
    showState: openReview,
  },
  {
    name: 'privacy-500',
    ...createProjectSetup(
      {},
      ({services: {storage}, projectIds: [projectId]}) => {
        const masks = storage.masks.listRecords(projectId);
        storage.masks.saveRecords(
          projectId,
          range(500).map(index => ({
            ...masks[index % masks.length],
            id: `mask${index}`,
            valueKey: `value${index}`,
            startMs: index * 50,
            endMs: index * 50 + 400,
          })),
        );
      },
    ),
    showState: openReview,
  },
  {
    name: 'privacy-nothing-found',
    ...createProjectSetup({}, ({services, projectIds: [projectId]}) =>
      services.storage.masks.saveRecords(projectId, []),
    ),
    showState: openReview,
  },
  {
    name: 'privacy-not-ready',
    ...createProjectSetup({status: 'failed', errorCode: 'recognition/failed'}),
    async showState({page, t, openProject}) {
      await openProject();
      await page.getByText(t('privacyReview.title')).click();
    },
  },
  {name: 'privacy-drawing', ...UNREVIEWED_PROJECT, showState: startDrawing},
  {name: 'privacy-region-options', ...UNREVIEWED_PROJECT, showState: addRegion},
  {
    name: 'privacy-region-deleted',
    ...UNREVIEWED_PROJECT,
    async showState(app) {
      await addRegion(app);
      await app.pressButton(app.t('common.delete'));
    },
  },
  {
    name: 'privacy-term-searching',
    ...UNREVIEWED_PROJECT,
    state: {behaviors: {frameReader: 'slow'}, slowDelayMs: 600000},
    showState: app => submitTerm(app, 'Driver'),
  },
  {
    name: 'privacy-term-found',
    ...UNREVIEWED_PROJECT,
    showState: app => addTerm(app, 'Driver'),
  },
  {
    name: 'privacy-term-no-match',
    ...UNREVIEWED_PROJECT,
    showState: app => addTerm(app, 'Zoë Adler'),
  },
];
