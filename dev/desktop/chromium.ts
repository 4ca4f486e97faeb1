import {existsSync} from 'node:fs';
import type {Browser} from 'playwright-core';
import {findExecutable} from './childProcess';

const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `CHROMIUM_PATH`, or else the path of an installed Chromium or Chrome. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findExecutable(EXECUTABLE_NAMES) ??
    MACOS_PATHS.find(path => existsSync(path))
  );
}

export async function launchChromium(): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install Chromium or Chrome, or set CHROMIUM_PATH',
    );
  }
  // Loading Playwright is slow, and most users of the adapters print no PDF.
  const {
    chromium,
  }: typeof import('playwright-core') = require('playwright-core');
  return chromium.launch({executablePath, args: ['--disable-gpu']});
}
