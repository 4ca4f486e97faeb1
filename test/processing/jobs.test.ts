import {delay, noop} from 'es-toolkit';
import {createFakePlatform} from '../../dev/fakes';
import {AppError} from '../../models';
import {runResumable} from '../../services/jobs/runResumable';
import {createSerialQueue} from '../../services/jobs/serialQueue';

const createSignal = () => new AbortController().signal;

describe('runResumable', () => {
  it('restarts in the foreground a task that failed in the background', async () => {
    const fakes = createFakePlatform();
    const {appLifecycle} = fakes.platform;
    fakes.setForeground(false);
    const task = jest
      .fn(async () => appLifecycle.isForeground())
      .mockRejectedValueOnce(new Error('codec is invalid'));

    const wasForeground = runResumable(appLifecycle, createSignal(), task);
    await delay(0);
    fakes.setForeground(true);

    expect(await wasForeground).toBe(true);
  });

  it.each([
    ['export/failed', 1],
    ['job/interrupted', 3],
  ] as const)(
    'runs a task that always fails with %s %d times in the foreground',
    async (code, expectedCount) => {
      const task = jest
        .fn()
        .mockRejectedValue(new AppError(code, 'task failed'));

      await expect(
        runResumable(
          createFakePlatform().platform.appLifecycle,
          createSignal(),
          task,
        ),
      ).rejects.toMatchObject({code});
      expect(task).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('createSerialQueue', () => {
  it('starts a task after the previous one has ended', async () => {
    const enqueueTask = createSerialQueue();
    const events = [];

    enqueueTask(createSignal(), () =>
      delay(0).then(() => events.push('first ended')),
    );
    await enqueueTask(createSignal(), async () =>
      events.push('second started'),
    );

    expect(events).toEqual(['first ended', 'second started']);
  });

  it('cancels a waiting task without waiting for the running one', async () => {
    const enqueueTask = createSerialQueue();
    const controller = new AbortController();
    enqueueTask(createSignal(), () => new Promise(noop));
    const result = enqueueTask(controller.signal, jest.fn());

    controller.abort();

    await expect(result).rejects.toMatchObject({code: 'job/cancelled'});
  });
});
