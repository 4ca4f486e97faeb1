import {existsSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

export type PackageManifest = {
  name: string;
  version: string;
  license?: string;
  /** The deprecated form of `license`. */
  licenses?: {type: string}[];
  author?: string | {name: string};
  dependencies?: Record<string, string>;
};

export type InstalledPackage = {directory: string; manifest: PackageManifest};

/** Dependencies of runtime packages that run on the build machine only. */
const BUILD_TOOL_PATTERNS = [
  /^@(types|jridgewell)\//,
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|convert-source-map|hermes-compiler|metro-source-map)$/,
  /^(react-devtools-core|tinyglobby|ws|yargs)$/,
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, startDirectory: string): string {
  const directory = join(startDirectory, 'node_modules', name);
  if (existsSync(directory)) {
    return directory;
  }
  if (dirname(startDirectory) === startDirectory) {
    throw new Error(`package ${name} is not installed`);
  }
  return findPackageDirectory(name, dirname(startDirectory));
}

/** Lists the project's `dependencies` and theirs, once per name, without build tools. */
export function listRuntimePackages(
  projectDirectory: string,
): InstalledPackage[] {
  const packagesByName = new Map<string, InstalledPackage>();
  const pendingDirectories = [projectDirectory];
  for (const parentDirectory of pendingDirectories) {
    for (const name of Object.keys(
      readManifest(parentDirectory).dependencies ?? {},
    )) {
      if (
        !packagesByName.has(name) &&
        !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name))
      ) {
        const directory = findPackageDirectory(name, parentDirectory);
        packagesByName.set(name, {
          directory,
          manifest: readManifest(directory),
        });
        pendingDirectories.push(directory);
      }
    }
  }
  return [...packagesByName.values()];
}
