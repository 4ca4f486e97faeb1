import {resolve} from 'node:path';

/** npm runs scripts in the project root; arguments are relative to the caller's directory. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Runs a command's `main`. A failure prints one line and sets exit code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(`error: ${error.message.replace(/\s*\n\s*/g, ' ')}`);
    process.exitCode = 1;
  });
}
