import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import type {TFunction} from 'i18next';
import type {Browser, Page} from 'playwright-core';
import {getTranslator} from '../../translation';
import {launchChromium} from '../desktop/chromium';
import type {FakeState} from '../fakes/fakeState';
import {startBundleServer} from '../preview/server';
import {VARIANTS, type VariantName} from './variants';
import {addSampleProject, openWorkspace, type Workspace} from './workspaces';

/** The device and its data at launch. */
export type AppSetup = {
  /** Recordings from dev/samples. Each becomes a processed project. */
  sampleNames?: string[];
  state?: Partial<FakeState>;
  /** Edits the stored data in Node. `projectIds` follows the order of `sampleNames`. */
  prepareData?(workspace: Workspace & {projectIds: string[]}): unknown;
  /** Runs before the page loads, for example to intercept bridge calls. */
  preparePage?(page: Page): Promise<unknown>;
};

export type AppPage = {
  page: Page;
  /** Translates into the page's interface language. */
  t: TFunction;
  /** The app's files and its store.json. */
  dataDirectory: string;
  projectIds: string[];
  /** A string must equal the whole accessible name. Among equal names, it presses the frontmost. */
  pressButton(name: string | RegExp): Promise<void>;
  openTab(tab: 'projects' | 'record' | 'settings'): Promise<void>;
  /** Opens the first project of the list. */
  openProject(): Promise<void>;
};

export type BrowserSession = {
  /** Runs `task` on a newly launched app, and returns the page's console errors and uncaught exceptions. */
  runApp(
    setup: AppSetup,
    variantName: VariantName,
    task: (app: AppPage) => Promise<unknown>,
  ): Promise<string[]>;
  close(): Promise<void>;
};

async function createPage(
  browser: Browser,
  variantName: VariantName,
): Promise<Page> {
  const {safeAreaInsets, ...contextOptions} = VARIANTS[variantName];
  const page = await browser.newPage({...contextOptions, deviceScaleFactor: 2});
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: safeAreaInsets,
  });
  return page;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errors;
}

async function prepareWorkspace(
  dataDirectory: string,
  {sampleNames = [], prepareData}: AppSetup,
): Promise<string[]> {
  const projectIds: string[] = [];
  for (const sampleName of sampleNames) {
    projectIds.push(await addSampleProject(dataDirectory, sampleName));
  }
  if (prepareData) {
    const workspace = await openWorkspace(dataDirectory);
    await prepareData({...workspace, projectIds});
    await workspace.services.jobs.waitUntilIdle();
  }
  return projectIds;
}

/** Bundles the preview once and starts Chromium. Screenshots and browser tests both use it. */
export async function startBrowserSession(): Promise<BrowserSession> {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'stepveil-browser-'));
  process.once('exit', () =>
    rmSync(rootDirectory, {recursive: true, force: true, maxRetries: 3}),
  );
  const server = await startBundleServer(rootDirectory);
  const browser = await launchChromium().catch(async error => {
    await server.close();
    throw error;
  });

  return {
    async runApp(setup, variantName, task) {
      const dataDirectory = mkdtempSync(join(rootDirectory, 'workspace-'));
      const projectIds = await prepareWorkspace(dataDirectory, setup);
      const page = await createPage(browser, variantName);
      const errors = collectErrors(page);
      const t = getTranslator(VARIANTS[variantName].locale);
      const query = new URLSearchParams({
        workspace: basename(dataDirectory),
        state: JSON.stringify(setup.state ?? {}),
      });
      try {
        await setup.preparePage?.(page);
        await page.goto(`${server.url}?${query}`);
        await page.waitForFunction('window.preview');
        await task({
          page,
          t,
          dataDirectory,
          projectIds,
          pressButton: name =>
            page.getByRole('button', {name, exact: true}).last().click(),
          openTab: tab =>
            page.getByRole('tab', {name: t(`common.tabs.${tab}`)}).click(),
          openProject: () => page.getByTestId('project-row').first().click(),
        });
        return [...errors];
      } catch (error) {
        errors.forEach(pageError => console.error(pageError));
        throw error;
      } finally {
        await page.close();
      }
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
