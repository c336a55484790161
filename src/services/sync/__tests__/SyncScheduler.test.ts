import { SyncScheduler } from '@/services/sync/SyncScheduler';

const POLL_INTERVAL_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startScheduler(synchronize) {
  const runTimes = [];
  const scheduler = new SyncScheduler(
    () => {
      runTimes.push(Date.now());
      return synchronize();
    },
    () => POLL_INTERVAL_MS,
  );
  scheduler.start();
  return { scheduler, runTimes };
}

test('requests during a run cause one more run, after it', async () => {
  const { scheduler, runTimes } = startScheduler(
    () => new Promise((resolve) => setTimeout(resolve, 100)),
  );
  await jest.advanceTimersByTimeAsync(10);

  scheduler.requestSync();
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1000);

  expect(runTimes).toEqual([0, 100]);
});

test('failures are retried with growing delays up to 30 seconds', async () => {
  const { runTimes } = startScheduler(() => Promise.reject(new Error('Offline')));

  await jest.advanceTimersByTimeAsync(91_000);

  expect(runTimes).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
});

test('polling ends with stop', async () => {
  const { scheduler, runTimes } = startScheduler(async () => undefined);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS * 3);

  expect(runTimes).toEqual([0, POLL_INTERVAL_MS]);
});
