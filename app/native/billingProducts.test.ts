import { mapOffers, PRODUCT_IDS } from './billingProducts';

const appleProduct = {
  id: PRODUCT_IDS.annual,
  platform: 'ios',
  displayPrice: '39,99 €',
  subscriptionOffers: [
    { type: 'promotional', paymentMode: 'free-trial', period: { unit: 'month', value: 1 } },
    { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 2 } },
  ],
};

const paidPhase = { billingPeriod: 'P1M', formattedPrice: '£4.99', priceAmountMicros: '4990000' };
const baseOffer = {
  offerTokenAndroid: 'base',
  pricingPhasesAndroid: { pricingPhaseList: [paidPhase] },
};

function buildGoogleProduct(subscriptionOffers) {
  return { id: PRODUCT_IDS.monthly, platform: 'android', displayPrice: 'Free', subscriptionOffers };
}

test('an App Store offer has the store’s price and introductory trial', () => {
  expect(mapOffers([appleProduct], true)).toEqual([
    { plan: 'annual', displayPrice: '39,99 €', trialDayCount: 14, offerToken: null },
  ]);
});

test('an App Store account that is not eligible gets no trial', () => {
  expect(mapOffers([appleProduct], false)[0].trialDayCount).toBeNull();
});

test.each(['P2W', 'P14D'])('a Google Play trial of %s has the recurring price', (billingPeriod) => {
  const freePhase = { billingPeriod, formattedPrice: 'Free', priceAmountMicros: '0' };
  const trialOffer = {
    offerTokenAndroid: 'trial',
    pricingPhasesAndroid: { pricingPhaseList: [freePhase, paidPhase] },
  };

  expect(mapOffers([buildGoogleProduct([baseOffer, trialOffer])], false)).toEqual([
    { plan: 'monthly', displayPrice: '£4.99', trialDayCount: 14, offerToken: 'trial' },
  ]);
});

test('a Google Play account with no trial offer gets the base plan', () => {
  expect(mapOffers([buildGoogleProduct([baseOffer])], false)).toEqual([
    { plan: 'monthly', displayPrice: '£4.99', trialDayCount: null, offerToken: 'base' },
  ]);
});

test('a Google Play product with no offer is left out', () => {
  expect(mapOffers([buildGoogleProduct([])], false)).toEqual([]);
});
