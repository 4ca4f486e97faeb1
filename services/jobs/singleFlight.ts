/** Runs `task`, unless one with the same `key` is in flight; then it returns that one's promise. */
export type RunSingleFlight<Result> = (
  key: string,
  task: () => Promise<Result>,
) => Promise<Result>;

export function createSingleFlight<Result>(): RunSingleFlight<Result> {
  const promisesByKey = new Map<string, Promise<Result>>();

  return (key, task) => {
    const promise =
      promisesByKey.get(key) ?? task().finally(() => promisesByKey.delete(key));
    promisesByKey.set(key, promise);
    return promise;
  };
}
