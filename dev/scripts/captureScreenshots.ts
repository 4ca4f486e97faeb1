import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {startBrowserSession} from '../browser';
import {VARIANTS, type VariantName} from '../browser/variants';
import {clearSampleCache} from '../browser/workspaces';
import {captureScene, listScenes} from '../screenshots';
import {runScript} from './runScript';

const USAGE =
  'usage: npm run capture:screenshots -- --output-directory DIRECTORY [--scene NAME_PREFIX]... [--variant NAME]... [--refresh-samples]';

const DEFAULT_VARIANT_NAMES: VariantName[] = [
  'phone-light',
  'phone-dark',
  'tablet',
  'small-german',
];

function parseVariantName(name: string): VariantName {
  if (!Object.hasOwn(VARIANTS, name)) {
    throw new Error(
      `--variant must be one of ${Object.keys(VARIANTS).join(
        ', ',
      )}, received ${name}`,
    );
  }
  return name as VariantName;
}

runScript(async () => {
  const {values} = parseArgs({
    options: {
      'output-directory': {type: 'string'},
      scene: {type: 'string', multiple: true, default: ['']},
      variant: {type: 'string', multiple: true, default: DEFAULT_VARIANT_NAMES},
      'refresh-samples': {type: 'boolean'},
    },
  });
  const outputDirectory = values['output-directory'];
  if (!outputDirectory) {
    throw new Error(USAGE);
  }
  const variantNames = values.variant.map(parseVariantName);
  const scenes = listScenes().filter(({name}) =>
    values.scene.some(prefix => name.startsWith(prefix)),
  );
  if (scenes.length === 0) {
    throw new Error(`no scene name starts with ${values.scene.join(' or ')}`);
  }
  if (values['refresh-samples']) {
    clearSampleCache();
  }

  const session = await startBrowserSession();
  for (const scene of scenes) {
    for (const variantName of variantNames.filter(
      name => scene.variantNames?.includes(name) ?? true,
    )) {
      const outputPath = join(
        outputDirectory,
        variantName,
        `${scene.name}.png`,
      );
      try {
        await captureScene(session, scene, variantName, outputPath);
        console.log(outputPath);
      } catch (error) {
        console.error(
          `Scene ${scene.name} failed in variant ${variantName}: ${error}`,
        );
        process.exitCode = 1;
      }
    }
  }
  await session.close();
});
