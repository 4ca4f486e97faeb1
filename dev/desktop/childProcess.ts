import {spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {buffer, text} from 'node:stream/consumers';
import {noop} from 'es-toolkit';
import {AppError, type ErrorCode} from '../../models';

export type ProcessOptions = {
  errorCode: ErrorCode;
  signal?: AbortSignal;
  environment?: Record<string, string>;
};

export type RunningProcess = {
  child: ChildProcessWithoutNullStreams;
  /** Rejects with `errorCode` and the last line of stderr for a non-zero exit code. */
  completion: Promise<void>;
};

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return names
    .flatMap(name => directories.map(directory => join(directory, name)))
    .find(path => existsSync(path));
}

export function startProcess(
  command: string,
  args: string[],
  {errorCode, signal, environment}: ProcessOptions,
): RunningProcess {
  const child = spawn(command, args, {
    signal,
    killSignal: 'SIGKILL',
    env: {...process.env, ...environment},
  });
  const errorOutput = text(child.stderr).catch(() => '');
  let spawnError: Error | undefined;
  child.on('error', error => (spawnError = error));
  // The exit code reports a process that stops reading its input.
  child.stdin.on('error', noop);
  const completion = new Promise(resolve => child.on('close', resolve)).then(
    async exitCode => {
      if (signal?.aborted) {
        throw new AppError('job/cancelled', `${command} was cancelled`);
      }
      if (exitCode !== 0) {
        const reason =
          spawnError?.message ?? (await errorOutput).trim().split('\n').at(-1);
        throw new AppError(
          errorCode,
          `${command} exited with code ${exitCode}: ${reason}`,
        );
      }
    },
  );
  // Callers await `completion` after they have consumed stdout.
  completion.catch(noop);
  return {child, completion};
}

/** Runs `command` to completion and returns its stdout. */
export async function runProcess(
  command: string,
  args: string[],
  options: ProcessOptions & {input?: Uint8Array},
): Promise<Buffer> {
  const {child, completion} = startProcess(command, args, options);
  child.stdin.end(options.input);
  const [output] = await Promise.all([buffer(child.stdout), completion]);
  return output;
}
