import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';

export const IOS_DIRECTORY = path.resolve(__dirname, '../../../ios');

/** Paths in this module are relative to `IOS_DIRECTORY`. */
export function readText(filePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

export function readPlist(filePath: string): plist.PlistObject {
  return plist.parse(readText(filePath)) as plist.PlistObject;
}

/** Returns the sorted paths under `directories` that match `pattern`. */
export function listFiles(directories: string[], pattern: RegExp): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(path.join(IOS_DIRECTORY, directory), {
        recursive: true,
        encoding: 'utf8',
      }).map(name => path.join(directory, name)),
    )
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
