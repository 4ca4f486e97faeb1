import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {zipSync, type Zippable} from 'fflate';
import type {ZipWriter} from '../../services/interfaces';

export const desktopZipWriter: ZipWriter = {
  async writeZip(sourceDirectory, outputPath) {
    const entries = await readdir(sourceDirectory, {
      recursive: true,
      withFileTypes: true,
    });
    const files: Zippable = {};
    for (const entry of entries.filter(candidate => candidate.isFile())) {
      const path = join(entry.parentPath, entry.name);
      files[relative(sourceDirectory, path)] = await readFile(path);
    }
    await writeFile(outputPath, zipSync(files));
  },
};
