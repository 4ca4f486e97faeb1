// Reads `{id, text}` JSON Lines from standard input and prints `{id, matches}` for each.
import {text} from 'node:stream/consumers';
import {z} from 'zod';
import {findSensitiveText} from '../../services/privacy/detection';
import {decodeRecord} from '../../services/storage/recordCodec';
import {runScript} from './runScript';

const textCaseSchema = z.object({
  id: z.union([z.string(), z.number()]),
  text: z.string(),
});

runScript(async () => {
  const lines = (await text(process.stdin)).split('\n');
  for (const [index, line] of lines.entries()) {
    const textCase = decodeRecord(textCaseSchema, line);
    if (textCase) {
      const matches = findSensitiveText(textCase.text);
      console.log(JSON.stringify({id: textCase.id, matches}));
    } else if (line.trim()) {
      console.error(`line ${index + 1} must be a JSON object with id and text`);
      process.exitCode = 1;
    }
  }
});
