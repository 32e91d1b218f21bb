import { fetchProducts, type ProductSubscription } from 'expo-iap';

import { queryOffers } from './offers';

jest.mock('expo-iap');

const TRIAL_PHASE = { formattedPrice: 'Free', recurrenceMode: 2 };
const RECURRING_PHASE = { formattedPrice: '£2.99', recurrenceMode: 1 };
const TRIAL_OFFER = {
  offerTokenAndroid: 'trial-token',
  pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, RECURRING_PHASE] },
};
const BASE_PLAN_OFFER = {
  offerTokenAndroid: 'base-plan-token',
  pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] },
};

function mockStoreProducts(products: object[]) {
  jest.mocked(fetchProducts).mockResolvedValue(products as ProductSubscription[]);
}

test('lists the monthly and then the yearly product at their App Store prices', async () => {
  mockStoreProducts([
    { platform: 'ios', id: 'premium_yearly', displayPrice: '19,99 €' },
    { platform: 'ios', id: 'premium_monthly', displayPrice: '2,99 €' },
  ]);

  const offers = await queryOffers();

  expect(offers.map(({ product }) => product)).toEqual([
    { id: 'premium_monthly', period: 'month', displayPrice: '2,99 €' },
    { id: 'premium_yearly', period: 'year', displayPrice: '19,99 €' },
  ]);
});

test('selects the Google Play base plan over a trial offer', async () => {
  const subscriptionOffers = [TRIAL_OFFER, BASE_PLAN_OFFER];
  mockStoreProducts([
    { platform: 'android', id: 'premium_monthly', displayPrice: 'Free', subscriptionOffers },
  ]);

  expect(await queryOffers()).toMatchObject([
    { product: { displayPrice: '£2.99' }, offerToken: 'base-plan-token' },
  ]);
});

test('omits a Google Play product that has no offer', async () => {
  mockStoreProducts([
    { platform: 'android', id: 'premium_monthly', subscriptionOffers: [] },
    { platform: 'android', id: 'premium_yearly', subscriptionOffers: [BASE_PLAN_OFFER] },
  ]);

  expect(await queryOffers()).toMatchObject([{ product: { id: 'premium_yearly' } }]);
});

test('rejects when the store returns no product', async () => {
  mockStoreProducts([]);

  await expect(queryOffers()).rejects.toThrow('no offer');
});
