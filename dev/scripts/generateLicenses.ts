import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {buildLicenseCatalog} from '../licenses';
import {runScript} from './runScript';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const OUTPUT_PATH = join(PROJECT_DIRECTORY, 'assets/licenses.json');

runScript(async () => {
  const catalog = buildLicenseCatalog(PROJECT_DIRECTORY);
  await writeFile(OUTPUT_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
  console.log(`Wrote ${catalog.libraries.length} licences to ${OUTPUT_PATH}`);
});
