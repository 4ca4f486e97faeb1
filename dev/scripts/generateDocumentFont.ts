import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {range} from 'es-toolkit';
import {runScript} from './runScript';

// The package has no type declarations.
const subsetFont: (
  font: Buffer,
  characters: string,
  options: {targetFormat: 'woff2'; keepFeatures: string[]},
) => Promise<Buffer> = require('subset-font');

const PROJECT_DIRECTORY = join(__dirname, '../..');
const OUTPUT_PATH = join(
  PROJECT_DIRECTORY,
  'services/export/documents/interSubset.json',
);

const FONT_FILES_BY_WEIGHT = {400: 'Inter-Regular.ttf', 700: 'Inter-Bold.ttf'};

/** ASCII, Latin-1 and the remaining letters and punctuation of the six languages. */
const CHARACTERS =
  String.fromCharCode(...range(0x20, 0x7f), ...range(0xa0, 0x100)) +
  'ŒœŸẞĲĳ‘’‚“”„‹›–—…•€\u202f';

/** Kerning and tabular figures. Inter's ligatures would turn a typed `->` into an arrow. */
const FEATURE_TAGS = ['kern', 'tnum'];

runScript(async () => {
  const subsetsByWeight: Record<string, string> = {};
  for (const [weight, fileName] of Object.entries(FONT_FILES_BY_WEIGHT)) {
    const font = await readFile(
      join(PROJECT_DIRECTORY, 'assets/fonts', fileName),
    );
    const subset = await subsetFont(font, CHARACTERS, {
      targetFormat: 'woff2',
      keepFeatures: FEATURE_TAGS,
    });
    subsetsByWeight[weight] = subset.toString('base64');
  }
  await writeFile(OUTPUT_PATH, `${JSON.stringify(subsetsByWeight, null, 2)}\n`);
});
