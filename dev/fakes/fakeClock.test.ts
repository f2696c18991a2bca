import { createFakeClock } from './fakeClock';

const HOUR_MS = 3_600_000;

test('advanceTime fires the due timers in order of due time', () => {
  const clock = createFakeClock();
  const firedHours = [];
  [2, 5, 1].forEach((hour) => clock.setTimeout(() => firedHours.push(hour), hour * HOUR_MS));

  clock.advanceTime(3 * HOUR_MS);
  clock.cancelTimers();

  expect(firedHours).toEqual([1, 2]);
});

test('a due timer does not fire if an earlier callback cancels it', () => {
  const clock = createFakeClock();
  const callback = jest.fn();
  clock.setTimeout(clock.setTimeout(callback, 2 * HOUR_MS), HOUR_MS);

  clock.advanceTime(3 * HOUR_MS);

  expect(callback).not.toHaveBeenCalled();
});

test('the rest of a delay elapses in real time after advanceTime', async () => {
  const clock = createFakeClock(0);
  const timeout = new Promise((resolve) => clock.setTimeout(resolve, HOUR_MS));

  clock.advanceTime(HOUR_MS - 20);
  await timeout;

  expect(clock.now()).toBeGreaterThanOrEqual(HOUR_MS);
});

test('a paused clock moves only by advanceTime', async () => {
  const clock = createFakeClock();
  clock.setPaused(true);
  const pausedAt = clock.now();

  await new Promise((resolve) => setTimeout(resolve, 5));
  clock.advanceTime(150);

  expect(clock.now() - pausedAt).toBe(150);
});
