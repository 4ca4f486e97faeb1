// Runs every *.browser.ts file in one process, so that all share one bundle and one browser.
// Arguments select files by prefix: `npm run test:browser -- projects`.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const prefixes = process.argv.length > 2 ? process.argv.slice(2) : [''];
const fileNames = readdirSync(__dirname).filter(
  name =>
    name.endsWith('.browser.ts') &&
    prefixes.some(prefix => name.startsWith(prefix)),
);
if (fileNames.length === 0) {
  throw new Error(`no browser test file starts with ${prefixes.join(' or ')}`);
}
fileNames.forEach(name => require(join(__dirname, name)));
