import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import type {BrowserSession} from '../browser';
import type {VariantName} from '../browser/variants';
import type {Scene} from './scene';

const SCENES_DIRECTORY = join(__dirname, 'scenes');

/** Longer than any transition in the app. */
const SETTLE_DURATION_MS = 500;

export function listScenes(): Scene[] {
  return readdirSync(SCENES_DIRECTORY).flatMap(
    fileName => require(join(SCENES_DIRECTORY, fileName)).scenes,
  );
}

/** Writes the screenshot even when `scene` fails, because it shows where the scene stopped. */
export async function captureScene(
  session: BrowserSession,
  scene: Scene,
  variantName: VariantName,
  outputPath: string,
): Promise<void> {
  const errors = await session.runApp(scene, variantName, async app => {
    const {page} = app;
    try {
      await scene.showState(app);
      // A phone has no pointer that hovers over the last pressed control.
      await page.mouse.move(0, 0);
      await page.waitForFunction(
        'document.fonts.status === "loaded" && [...document.images].every(image => image.complete)',
      );
      await page.waitForTimeout(SETTLE_DURATION_MS);
    } finally {
      await page.screenshot({path: outputPath});
    }
  });
  if (errors.length > 0 && !scene.isConsoleErrorExpected) {
    throw new Error(`the page logged errors:\n${errors.join('\n')}`);
  }
}
