import {
  createSeekQueue,
  SEEK_TIMEOUT_MS,
} from '../../services/device/components/seekQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function requestSeeks(timesMs: number[]) {
  const startedTimesMs: number[] = [];
  const queue = createSeekQueue(timeMs => startedTimesMs.push(timeMs));
  timesMs.forEach(queue.requestSeek);
  return {queue, startedTimesMs};
}

it('starts no second seek while one runs', () => {
  const {startedTimesMs} = requestSeeks([100, 200]);

  expect(startedTimesMs).toEqual([100]);
});

it('continues with the latest request', () => {
  const {queue, startedTimesMs} = requestSeeks([100, 200, 300]);

  queue.completeSeek();

  expect(startedTimesMs).toEqual([100, 300]);
});

it('continues after the timeout when the player reports no completion', () => {
  const {startedTimesMs} = requestSeeks([100, 200]);

  jest.advanceTimersByTime(SEEK_TIMEOUT_MS);

  expect(startedTimesMs).toEqual([100, 200]);
});

it('drops the waiting request on cancellation', () => {
  const {queue, startedTimesMs} = requestSeeks([100, 200]);

  queue.cancelSeeks();
  jest.advanceTimersByTime(SEEK_TIMEOUT_MS);

  expect(startedTimesMs).toEqual([100]);
});
