import { DAY_MS } from '../time/durations';
import { PRODUCT_IDS } from './billingProducts';
import {
  buildPurchaseRequest,
  isFamilyPurchase,
  mapPurchaseError,
  mapPurchaseUpdate,
  mapSubscription,
  needsAcknowledgement,
} from './billingPurchases';

const FAMILY_ID = '0b7e6c1a-52f4-4c0e-9d43-7a1f3e9b2c5d';
const COMMON_FIELDS = {
  productId: PRODUCT_IDS.monthly,
  purchaseState: 'purchased',
  transactionDate: 0,
};

const appleTrial = {
  ...COMMON_FIELDS,
  store: 'apple',
  appAccountToken: FAMILY_ID.toUpperCase(),
  expirationDateIOS: 14 * DAY_MS,
  offerIOS: { id: '', type: 'introductory', paymentMode: 'free-trial' },
};
const appleRenewal = {
  ...appleTrial,
  transactionDate: 14 * DAY_MS,
  expirationDateIOS: 44 * DAY_MS,
  offerIOS: null,
};

function buildGooglePurchase(trialDayCount, fields = {}) {
  const offer = { plan: 'monthly', offerToken: 'token', trialDayCount };
  const { google } = buildPurchaseRequest(FAMILY_ID, offer).request;
  return {
    ...COMMON_FIELDS,
    store: 'google',
    obfuscatedAccountIdAndroid: google.obfuscatedAccountId,
    obfuscatedProfileIdAndroid: google.obfuscatedProfileId,
    ...fields,
  };
}

describe('App Store', () => {
  test('a free-trial transaction is a trial until it expires', () => {
    expect(mapSubscription([appleTrial], 14 * DAY_MS - 1)).toEqual({
      status: 'trial',
      plan: 'monthly',
      trialEndsAt: 14 * DAY_MS,
      expiresAt: 14 * DAY_MS,
    });
  });

  test('a 14-day period with no offerIOS, as before iOS 17.2, is a trial', () => {
    expect(mapSubscription([{ ...appleTrial, offerIOS: null }], 1).status).toBe('trial');
  });

  test('a renewal supersedes the trial', () => {
    expect(mapSubscription([appleTrial, appleRenewal], 15 * DAY_MS)).toEqual({
      status: 'active',
      plan: 'monthly',
      trialEndsAt: null,
      expiresAt: 44 * DAY_MS,
    });
  });

  test('a subscription with no renewal expires', () => {
    expect(mapSubscription([appleTrial, appleRenewal], 44 * DAY_MS).status).toBe('expired');
  });

  test('a subscription with renewal turned off stays active until it expires', () => {
    const purchase = { ...appleRenewal, renewalInfoIOS: { willAutoRenew: false } };

    expect(mapSubscription([purchase], 43 * DAY_MS).status).toBe('active');
  });

  test('a refunded subscription is expired', () => {
    const purchase = { ...appleRenewal, revocationDateIOS: 20 * DAY_MS };

    expect(mapSubscription([purchase], 21 * DAY_MS).status).toBe('expired');
  });

  test('a subscription stays active in the billing grace period', () => {
    const renewalInfoIOS = { gracePeriodExpirationDate: 60 * DAY_MS };
    const purchase = { ...appleRenewal, renewalInfoIOS };

    expect(mapSubscription([purchase], 50 * DAY_MS).status).toBe('active');
  });

  test('a fractional expiration date is rounded to the integer that the server accepts', () => {
    const purchase = { ...appleRenewal, expirationDateIOS: 5000.4 };

    expect(mapSubscription([purchase], 0).expiresAt).toBe(5000);
  });
});

describe('Google Play', () => {
  test('a purchase of a trial offer is a trial for its day count', () => {
    expect(mapSubscription([buildGooglePurchase(14)], 14 * DAY_MS - 1)).toEqual({
      status: 'trial',
      plan: 'monthly',
      trialEndsAt: 14 * DAY_MS,
      expiresAt: null,
    });
  });

  test('a purchase that is still listed after its trial has renewed', () => {
    expect(mapSubscription([buildGooglePurchase(14)], 14 * DAY_MS).status).toBe('active');
  });

  test('a purchase with no trial is active at once', () => {
    expect(mapSubscription([buildGooglePurchase(null)], 1).status).toBe('active');
  });

  test('a subscription with renewal turned off stays active while it is listed', () => {
    const purchase = buildGooglePurchase(null, { isAutoRenewing: false });

    expect(mapSubscription([purchase], 20 * DAY_MS).status).toBe('active');
  });

  test('a suspended subscription is expired', () => {
    const purchase = buildGooglePurchase(null, { isSuspendedAndroid: true });

    expect(mapSubscription([purchase], 1).status).toBe('expired');
  });

  test('obfuscatedProfileId is within the limit of 64 characters', () => {
    expect(buildGooglePurchase(365).obfuscatedProfileIdAndroid.length).toBeLessThanOrEqual(64);
  });

  test.each([
    ['purchased', false, true],
    ['purchased', true, false],
    ['pending', false, false],
  ])(
    'a %s purchase with isAcknowledged %s has needsAcknowledgement %s',
    (purchaseState, isAcknowledgedAndroid, expected) => {
      expect(needsAcknowledgement({ purchaseState, isAcknowledgedAndroid })).toBe(expected);
    },
  );
});

describe.each([
  ['App Store', appleTrial],
  ['Google Play', buildGooglePurchase(14)],
])('any purchase from %s', (_storeName, purchase) => {
  test('gives no subscription while it is pending', () => {
    expect(mapSubscription([{ ...purchase, purchaseState: 'pending' }], 1).status).toBe('none');
  });

  test('is reported as pending until it is paid', () => {
    expect(mapPurchaseUpdate({ ...purchase, purchaseState: 'pending' })).toBe('pending');
  });

  test('is ignored if it is of another product', () => {
    expect(mapSubscription([{ ...purchase, productId: 'other' }], 1).status).toBe('none');
  });

  test('belongs to the family that made it', () => {
    expect(isFamilyPurchase(purchase, FAMILY_ID)).toBe(true);
    expect(isFamilyPurchase(purchase, 'another-family')).toBe(false);
  });
});

test('a purchase made outside the app belongs to any family', () => {
  expect(isFamilyPurchase({ ...appleTrial, appAccountToken: null }, FAMILY_ID)).toBe(true);
});

test('an account with no purchase has nothing to restore', () => {
  expect(mapSubscription([], 1).status).toBe('none');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['network-error', null],
  ['service-disconnected', null],
  ['billing-unavailable', null],
  [undefined, null],
])('the purchase error %s has the result %s', (code, expected) => {
  expect(mapPurchaseError(code)).toBe(expected);
});
