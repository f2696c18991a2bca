import { NO_ENTITLEMENT } from '@child-meal-menu/contracts/entitlement';
import { DAY_MS } from '../../time/durations';
import { getAccess } from './access';

const trial = { ...NO_ENTITLEMENT, status: 'trial', trialEndsAt: DAY_MS };
const active = { ...NO_ENTITLEMENT, status: 'active', expiresAt: DAY_MS };

test('a family with no entitlement has the free tier', () => {
  expect(getAccess(NO_ENTITLEMENT, 0)).toEqual({
    tier: 'free',
    isSubscribed: false,
    kitchenLimit: 20,
  });
});

describe.each([trial, active])('an entitlement with status $status', (entitlement) => {
  test('has full access until its period ends', () => {
    expect(getAccess(entitlement, DAY_MS - 1)).toEqual({
      tier: entitlement.status,
      isSubscribed: true,
      kitchenLimit: Infinity,
    });
  });

  test('is in grace when its period ends with no answer from the store', () => {
    expect(getAccess(entitlement, DAY_MS)).toMatchObject({ tier: 'grace', isSubscribed: true });
  });

  test('is still in grace 3 days after the last check', () => {
    expect(getAccess(entitlement, 3 * DAY_MS).tier).toBe('grace');
  });

  test('is free more than 3 days after the last check', () => {
    expect(getAccess(entitlement, 3 * DAY_MS + 1).tier).toBe('free');
  });
});

test('an active entitlement with no expiresAt is active', () => {
  expect(getAccess({ ...active, expiresAt: null }, 2 * DAY_MS).tier).toBe('active');
});

test('a confirmed expiry has no grace', () => {
  expect(getAccess({ ...active, status: 'expired' }, 0)).toEqual({
    tier: 'expired',
    isSubscribed: false,
    kitchenLimit: 20,
  });
});
