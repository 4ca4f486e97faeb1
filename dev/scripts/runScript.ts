/** Runs a command's `main`. A failure prints one line and sets exit code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(`error: ${error.message.replace(/\s*\n\s*/g, ' ')}`);
    process.exitCode = 1;
  });
}
