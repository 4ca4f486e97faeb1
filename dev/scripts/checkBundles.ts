import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {runScript} from './runScript';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/bundles');

const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|node_modules\/react-native-web)\//;

/** Builds the release bundle and returns the paths of the modules in it. */
function buildBundle(platform: string): string[] {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit']},
  );
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => relative(PROJECT_DIRECTORY, source));
}

runScript(async () => {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  for (const platform of ['ios', 'android']) {
    const sources = buildBundle(platform);
    const forbiddenSources = sources.filter(source =>
      FORBIDDEN_SOURCE_PATTERN.test(source),
    );
    if (forbiddenSources.length > 0) {
      throw new Error(
        `the ${platform} release bundle contains ${forbiddenSources.join(
          ', ',
        )}`,
      );
    }
    console.log(
      `${platform}: ${sources.length} modules, none from dev/ or test/`,
    );
  }
});
