import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CODEGEN_SCRIPT_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
);

/**
 * Runs React Native's codegen into a temporary directory, and returns the text of
 * each generated file by its base name.
 */
export function runCodegen(platform: 'ios' | 'android'): Map<string, string> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stepveil-codegen-'));
  try {
    execFileSync(
      process.execPath,
      [
        CODEGEN_SCRIPT_PATH,
        `--path=${PROJECT_DIRECTORY}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        '--forceOutputPath',
      ],
      {stdio: 'pipe'},
    );
    return new Map(
      readdirSync(outputDirectory, {recursive: true, withFileTypes: true})
        .filter(entry => entry.isFile())
        .map(entry => [
          entry.name,
          readFileSync(path.join(entry.parentPath, entry.name), 'utf8'),
        ]),
    );
  } finally {
    rmSync(outputDirectory, {recursive: true, force: true});
  }
}
