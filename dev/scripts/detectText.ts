// Reads `{id, text}` JSON Lines from standard input and prints `{id, matches}` for each.
import {createInterface} from 'node:readline';
import {z} from 'zod';
import {findSensitiveText} from '../../services/privacy/detection';
import {decodeRecord} from '../../services/storage/recordCodec';

const textCaseSchema = z.object({
  id: z.union([z.string(), z.number()]),
  text: z.string(),
});

async function detectText(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    lineNumber++;
    const textCase = decodeRecord(textCaseSchema, line);
    if (textCase) {
      const matches = findSensitiveText(textCase.text);
      console.log(JSON.stringify({id: textCase.id, matches}));
    } else if (line.trim()) {
      console.error(
        `line ${lineNumber} must be a JSON object with id and text`,
      );
      process.exitCode = 1;
    }
  }
}

detectText();
