import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {strFromU8, unzipSync} from 'fflate';
import type {Page} from 'playwright-core';
import {interceptBridgeMethod} from '../../dev/screenshots/interceptBridgeMethod';
import {runFfmpeg} from '../support/media';
import {defineBrowserTest} from './harness';

/** Processing and rendering are real, and slow on a busy machine. */
const JOB_TIMEOUT_MS = 480000;

const CANNED_VIDEO_PATH = join(
  __dirname,
  '../../dev/samples/canned/recording.mp4',
);

/** Makes capture yield two taps, an e-mail and a phone number, in a video that renders quickly. */
function captureShortVideo(page: Page) {
  return interceptBridgeMethod(page, 'writeRecording', route => {
    const [outputPath] = route.request().postDataJSON().args;
    runFfmpeg(
      ['-t', '8', '-i', CANNED_VIDEO_PATH],
      ['-vf', 'scale=520:-2', '-preset', 'superfast', '-crf', '18', outputPath],
    );
    return route.fulfill({body: `${JSON.stringify({type: 'result'})}\n`});
  });
}

defineBrowserTest(
  'a recording becomes a downloaded support package',
  {preparePage: captureShortVideo},
  async ({page, openTab, pressButton}) => {
    await openTab('record');
    await pressButton('Record in app');
    await pressButton('Stop recording');

    await page.getByRole('heading', {name: 'Building your guide'}).waitFor();
    await page
      .getByRole('button', {name: 'Export', exact: true})
      .waitFor({timeout: JOB_TIMEOUT_MS});
    const firstStepLabel = await page
      .getByRole('button', {name: /^Step 1: /})
      .getAttribute('aria-label');

    await page.getByText('Privacy review').click();
    await page
      .getByRole('button', {name: /^Accept .*@/})
      .first()
      .click();
    await page.getByText('Hidden', {exact: true}).waitFor();
    await pressButton('Done');

    await pressButton('Export');
    await page.getByRole('checkbox', {checked: true}).click();
    await page.getByRole('checkbox', {name: 'ZIP support package'}).click();
    await pressButton('Export 1 file');
    const [download] = await Promise.all([
      page.waitForEvent('download', {timeout: JOB_TIMEOUT_MS}),
      pressButton('Hide all and export'),
    ]);

    const entries = unzipSync(readFileSync(await download.path()));
    const topLevelNames = new Set(
      Object.keys(entries).map(path => path.split('/')[0]),
    );
    const manifest = JSON.parse(strFromU8(entries['manifest.json']));
    assert.deepEqual(
      topLevelNames,
      new Set([
        'video.mp4',
        'guide.html',
        'manual.pdf',
        'report.md',
        'screenshots',
        'manifest.json',
      ]),
    );
    assert.equal(manifest.masksApplied, true);
    assert.equal(`Step 1: ${manifest.steps[0].title}`, firstStepLabel);
  },
);
