import {range} from 'es-toolkit';
import {
  A4,
  getPaper,
  LETTER,
} from '../../services/export/documents/manual/paper';
import {setUpExports} from '../support/exports';
import {createMask, createStep, PROJECT_ID} from '../support/records';

function createSteps(stepCount: number) {
  return range(stepCount).map(order => createStep({order}));
}

describe('HTML guide', () => {
  it('is written in the language of the project', async () => {
    const {exportText} = await setUpExports({
      project: {language: 'de-DE'},
      steps: createSteps(2),
    });

    const html = await exportText('html');

    expect(html).toContain('<html lang="de-DE">');
    expect(html).toContain('2 Schritte');
  });

  it('refers to nothing outside itself', async () => {
    const {exportText} = await setUpExports({steps: createSteps(10)});

    const html = await exportText('html');

    expect(html).toContain("default-src 'none'");
    expect(html).not.toMatch(/(src="|href="|url\()(?!data:|#)/);
  });

  it.each([
    {stepCount: 9, linkCount: 0},
    {stepCount: 10, linkCount: 10},
  ])(
    'has $linkCount contents links for $stepCount steps',
    async ({stepCount, linkCount}) => {
      const {exportText} = await setUpExports({steps: createSteps(stepCount)});

      expect(
        (await exportText('html')).match(/href="#step-/g) ?? [],
      ).toHaveLength(linkCount);
    },
  );
});

describe('preview', () => {
  it('equals the exported guide', async () => {
    const {service, exportText} = await setUpExports();

    expect(await service.buildPreviewHtml(PROJECT_ID)).toBe(
      await exportText('html'),
    );
  });

  it('applies the accepted masks', async () => {
    const {service, fakes} = await setUpExports({
      masks: [createMask({state: 'accepted'})],
    });

    await service.buildPreviewHtml(PROJECT_ID);

    expect(
      fakes.calls.stillImagePlans.map(plan => plan.maskRegions.length),
    ).toEqual([1, 1]);
  });

  it('stops and leaves no file when its signal aborts', async () => {
    const {service, listFileNames} = await setUpExports({
      steps: createSteps(3),
    });

    const preview = service.buildPreviewHtml(PROJECT_ID, {
      signal: AbortSignal.abort(),
    });

    await expect(preview).rejects.toMatchObject({code: 'job/cancelled'});
    expect(await listFileNames()).toEqual([]);
  });
});

describe('Markdown report', () => {
  it('links the images that lie beside it', async () => {
    const {exportText, listFileNames} = await setUpExports();

    expect(await exportText('markdown')).toContain(
      '<img src="01-tap-billing.png"',
    );
    expect(await listFileNames()).toEqual(['01-tap-billing.png', 'report.md']);
  });

  it('starts with the problem report and the device', async () => {
    const problemReport = {actualBehavior: 'It crashed.', expectedBehavior: ''};
    const {exportText} = await setUpExports({project: {problemReport}});

    expect((await exportText('markdown')).match(/^##.*/gm)).toEqual([
      '## Problem report',
      '### What happened',
      '## Device information',
      '## Steps',
      '### 1. Tap “Billing” · 0:01',
    ]);
  });

  it('names no device without a problem report', async () => {
    const {exportText} = await setUpExports();

    expect(await exportText('markdown')).not.toContain('Simulated phone');
  });
});

it.each([
  ['US', LETTER],
  ['CA', LETTER],
  ['GB', A4],
  ['', A4],
])('chooses the paper for region "%s"', (regionCode, expectedPaper) => {
  expect(getPaper(regionCode)).toBe(expectedPaper);
});
