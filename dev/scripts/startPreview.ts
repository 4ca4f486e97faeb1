import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {listMissingPrograms} from '../desktop/listMissingPrograms';
import {startDevelopmentServer} from '../preview/server';
import {runScript} from './runScript';

runScript(async () => {
  const {values} = parseArgs({
    options: {port: {type: 'string', default: process.env.PORT ?? '5173'}},
  });
  const missingPrograms = listMissingPrograms();
  if (missingPrograms.length > 0) {
    console.log(
      `Not on PATH: ${missingPrograms.join(
        ', ',
      )}. Starting on the canned fakes: no real video is processed.`,
    );
  }
  const {url} = await startDevelopmentServer(
    join(__dirname, '../../.preview-data'),
    Number(values.port),
  );
  console.log(`Stepveil is running at ${url}`);
});
