import {createHash} from 'node:crypto';
import {copyFileSync, readFileSync, statSync} from 'node:fs';
import {range} from 'es-toolkit';
import {strFromU8, unzipSync, type Unzipped} from 'fflate';
import type {Browser} from 'playwright-core';
import {createDesktopAdapters} from '../../dev/desktop';
import {launchChromium} from '../../dev/desktop/chromium';
import {desktopPdfWriter} from '../../dev/desktop/pdfWriter';
import {getSampleVideoPath} from '../../dev/samples';
import {FULL_FRAME_RECT} from '../../models';
import {readExportSource} from '../../services/export/content/exportSource';
import type {GuideContent} from '../../services/export/content/guideContent';
import {renderHtmlGuide} from '../../services/export/documents/htmlGuide';
import {renderManualHtml} from '../../services/export/documents/manual/manualHtml';
import {A4, LETTER} from '../../services/export/documents/manual/paper';
import type {Manifest} from '../../services/export/formats/manifest';
import {
  illustrateSteps,
  type IllustratedStep,
} from '../../services/export/images/renderStepImages';
import {createTemporaryDirectory} from '../support/desktop';
import {setUpExports, type ProjectContent} from '../support/exports';
import {readPdfPageTexts, runCommand} from '../support/media';
import {createStep, PROJECT_ID} from '../support/records';

const TITLES = [
  'Tap “Billing”',
  'W'.repeat(80),
  '更改付款卡'.repeat(16),
  'اضغط على الفواتير 🎉',
];

const INSTRUCTIONS = [
  '',
  'On the Account screen, tap “Billing”.',
  'Choose how the workspace pays each month. '.repeat(24).slice(0, 1000),
  '请在账户页面点击账单'.repeat(100),
  'في شاشة الحساب، اضغط على الفواتير. '.repeat(28),
  '✅'.repeat(1000),
  'a\n'.repeat(500),
];

async function setUpSampleExports(content: ProjectContent) {
  const setup = await setUpExports(content, {
    adapters: createDesktopAdapters(createTemporaryDirectory()),
  });
  copyFileSync(getSampleVideoPath('bank-account-ios'), setup.videoPath);
  return setup;
}

describe('100 steps with the longest texts, in every card layout', () => {
  let browser: Browser;
  let guide: GuideContent;
  let steps: IllustratedStep[];

  beforeAll(async () => {
    browser = await launchChromium();
    const {context} = await setUpSampleExports({
      project: {
        title: 'W '.repeat(50),
        orientationChanges: [{atMs: 2000, rotationDegrees: 90}],
      },
      steps: [
        createStep(),
        createStep({focusRect: FULL_FRAME_RECT}),
        createStep({atMs: 3000, focusRect: {x: 0.4, y: 0.4, w: 0.1, h: 0.1}}),
      ],
    });
    await context.jobs.runJob(PROJECT_ID, 'images', async job => {
      const source = await readExportSource(job, {
        isMaskingEnabled: true,
        isSoundIncluded: false,
      });
      const layoutSteps = await illustrateSteps(job, source, jest.fn());
      // The three list lengths are coprime, so every combination occurs.
      steps = range(100).map(index => ({
        ...layoutSteps[index % layoutSteps.length],
        number: index + 1,
        title: TITLES[index % TITLES.length],
        instruction: INSTRUCTIONS[index % INSTRUCTIONS.length].trim(),
      }));
      guide = {...source.guide, steps};
    });
  });

  afterAll(() => browser.close());

  async function openPage(html: string, width: number) {
    const page = await browser.newPage({
      viewport: {width, height: 800},
      offline: true,
    });
    await page.setContent(html);
    return page;
  }

  it.each([360, 1280])('the HTML guide fits %i px', async width => {
    const page = await openPage(renderHtmlGuide(guide, steps), width);

    expect(
      await page.locator('html').evaluate(element => element.scrollWidth),
    ).toBe(width);
  });

  describe.each([
    ['A4', A4],
    ['letter', LETTER],
  ])('the %s manual', (paperName, paper) => {
    const outputPath = `${createTemporaryDirectory()}/manual.pdf`;
    let html: string;

    beforeAll(async () => {
      html = renderManualHtml(guide, steps, paper);
      await desktopPdfWriter.writePdf({
        html,
        outputPath,
        pageWidthPt: paper.widthPt,
        pageHeightPt: paper.heightPt,
      });
    });

    it('has that paper size', () => {
      expect(runCommand('pdfinfo', [outputPath]).toString()).toContain(
        `(${paperName})`,
      );
    });

    it('has no sheet without its page number', () => {
      const pageTexts = readPdfPageTexts(outputPath);

      expect(pageTexts.map(text => text.match(/Page \d+ of \d+/)?.[0])).toEqual(
        pageTexts.map((_, index) => `Page ${index + 1} of ${pageTexts.length}`),
      );
    });

    it('holds whole instructions as selectable text', () => {
      const removeSpace = (text: string) => text.replace(/\s/g, '');

      const text = removeSpace(
        readPdfPageTexts(outputPath).join('').normalize('NFKC'),
      );

      expect(text).toContain(removeSpace(INSTRUCTIONS[2]));
      expect(text).toContain('点击账单');
    });

    it('ends the last card of each page above the footer', async () => {
      const page = await openPage(html, 900);

      const gapsPx = await page
        .locator('footer')
        .evaluateAll(footers =>
          footers.map(
            footer =>
              footer.getBoundingClientRect().top -
              footer.previousElementSibling.getBoundingClientRect().bottom,
          ),
        );

      expect(Math.min(...gapsPx)).toBeGreaterThan(0);
    });
  });
});

it('keeps the HTML guide of ten steps under 2 MB', async () => {
  const {exportFormats, storage} = await setUpSampleExports({
    steps: range(10).map(index => createStep({atMs: 1400 * index})),
  });

  const [{path}] = await exportFormats(['html']);

  expect(path).toMatch(/\.html$/);
  expect(statSync(storage.files.resolvePath(path)).size).toBeLessThan(2e6);
});

describe('the support package', () => {
  let files: Unzipped;
  let manifest: Manifest;

  beforeAll(async () => {
    const {exportFormats, storage} = await setUpSampleExports({
      project: {hasAudio: false, trimRange: {startMs: 800, endMs: 1400}},
    });
    const [{path}] = await exportFormats(['zip']);
    files = unzipSync(readFileSync(storage.files.resolvePath(path)));
    manifest = JSON.parse(strFromU8(files['manifest.json']));
  });

  it('holds the video, the documents, the screenshots and the manifest', () => {
    expect(Object.keys(files).sort()).toEqual([
      'guide.html',
      'manifest.json',
      'manual.pdf',
      'report.md',
      'screenshots/01-tap-billing.png',
      'video.mp4',
    ]);
  });

  it('links the screenshots from the report', () => {
    expect(strFromU8(files['report.md'])).toContain(
      'src="screenshots/01-tap-billing.png"',
    );
  });

  it('lists the size and SHA-256 of every other file', () => {
    const expectedFiles = Object.entries(files)
      .filter(([path]) => path !== 'manifest.json')
      .map(([path, bytes]) => ({
        path,
        sizeBytes: bytes.length,
        sha256: createHash('sha256').update(bytes).digest('hex'),
      }));

    expect(new Set(manifest.files)).toEqual(new Set(expectedFiles));
  });

  it('describes the app, the device and the steps, and nothing else', () => {
    expect(manifest).toEqual({
      formatVersion: 1,
      createdAt: expect.any(String),
      app: {name: 'Stepveil', version: '1.0.0'},
      device: {
        model: 'Simulated phone',
        osName: 'Simulated OS',
        osVersion: '1.0',
      },
      title: 'Change your payment card',
      language: 'en-US',
      recording: {
        recordedAt: expect.any(String),
        durationMs: 600,
        width: 780,
        height: 1688,
        hasSound: false,
      },
      masksApplied: true,
      problemReport: null,
      steps: [
        {
          number: 1,
          title: 'Tap “Billing”',
          instruction: 'On the Account screen, tap “Billing”.',
          atMs: 200,
          screenshot: 'screenshots/01-tap-billing.png',
        },
      ],
      files: expect.any(Array),
    });
  });
});
