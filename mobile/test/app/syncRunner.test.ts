import { SyncRunner } from '../../src/store/sync/syncRunner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('requests made during a run share one more run', async () => {
  const run = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, true)));
  const runner = new SyncRunner(run);
  const first = runner.request(false);
  await jest.advanceTimersByTimeAsync(10);
  const later = [runner.request(true), runner.request(false)];
  await jest.advanceTimersByTimeAsync(1000);
  expect(await Promise.all([first, ...later])).toEqual([true, true, true]);
  expect(run.mock.calls).toEqual([[false], [true]]);
});

test('a failing run is retried ever less often, up to five minutes apart, until stopped', async () => {
  const times = [];
  const runner = new SyncRunner(async () => !times.push(Date.now()));
  await runner.request(false);
  await jest.advanceTimersByTimeAsync(3_600_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps[0]).toBeLessThanOrEqual(2000);
  expect(gaps.at(-1)).toBeGreaterThanOrEqual(150_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(300_000);

  runner.stop();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(times).toHaveLength(gaps.length + 1);
});
