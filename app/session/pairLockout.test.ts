import { MINUTE_MS } from '../time/durations';
import { addPairFailure, isPairingLocked, PAIR_ATTEMPTS } from './pairLockout';

function addFailuresAtMinutes(minutes) {
  return minutes
    .map((minute) => minute * MINUTE_MS)
    .reduce(addPairFailure, PAIR_ATTEMPTS.defaultContent);
}

test('five failures within 10 minutes lock pairing', () => {
  expect(isPairingLocked(addFailuresAtMinutes([0, 1, 2, 3, 9]), 13 * MINUTE_MS)).toBe(true);
});

test('five failures over more than 10 minutes do not lock pairing', () => {
  expect(isPairingLocked(addFailuresAtMinutes([0, 2, 3, 4, 11]), 11 * MINUTE_MS)).toBe(false);
});

test('the lock ends after 5 minutes', () => {
  expect(isPairingLocked(addFailuresAtMinutes([0, 1, 2, 3, 9]), 14 * MINUTE_MS)).toBe(false);
});

test('setting the clock back does not extend the lock', () => {
  expect(isPairingLocked(addFailuresAtMinutes([60, 61, 62, 63, 64]), 0)).toBe(false);
});
