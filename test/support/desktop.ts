import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const temporaryDirectories: string[] = [];

afterAll(() => {
  temporaryDirectories.forEach(directory =>
    rmSync(directory, {recursive: true, force: true}),
  );
});

/** The directory is deleted after the test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'stepveil-test-'));
  temporaryDirectories.push(directory);
  return directory;
}
