import { POLL_INTERVAL_MS, PUSH_DELAY_MS, SyncScheduler } from '@/lib/sync/SyncScheduler';

const synchronise = jest.fn();
let scheduler: SyncScheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  synchronise.mockReset();
  scheduler = new SyncScheduler(synchronise);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('writes close together share one push', async () => {
  scheduler.schedulePush();
  scheduler.schedulePush();
  await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS * 3);
  expect(synchronise.mock.calls).toEqual([['push']]);
});

test('a write during a sync gets its own push', async () => {
  synchronise.mockImplementationOnce(() => scheduler.schedulePush());
  await scheduler.runNow();
  await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS);
  expect(synchronise.mock.calls).toEqual([['full'], ['push']]);
});

test('failures back off exponentially', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const attemptTimes: number[] = [];
  synchronise.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new Error('injected failure');
  });
  await scheduler.runNow();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(attemptTimes).toEqual([0, 2000, 6000, 14_000]);
});

test('a stopped scheduler does not poll', async () => {
  await scheduler.runNow();
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS * 2);
  expect(synchronise).toHaveBeenCalledTimes(1);
});
