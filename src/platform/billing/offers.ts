import { fetchProducts, type ProductOrSubscription } from 'expo-iap';

import type { Product } from '@/domain/services/billing-service';

/** offerToken identifies the displayed price to Google Play. It is null on iOS. */
export type Offer = { product: Product; offerToken: string | null };

type ProductDefinition = Pick<Product, 'id' | 'period'>;

const PRODUCT_DEFINITIONS: ProductDefinition[] = [
  { id: 'premium_monthly', period: 'month' },
  { id: 'premium_yearly', period: 'year' },
];

export const PRODUCT_IDS: string[] = PRODUCT_DEFINITIONS.map(({ id }) => id);

/** ProductDetails.RecurrenceMode.INFINITE_RECURRING in the Play Billing Library. */
const INFINITE_RECURRENCE_MODE = 1;

function findOffer(
  definition: ProductDefinition,
  storeProducts: ProductOrSubscription[],
): Offer | null {
  const storeProduct = storeProducts.find(({ id }) => id === definition.id);
  if (!storeProduct) return null;
  if (storeProduct.platform === 'ios') {
    const { displayPrice } = storeProduct;
    return { product: { ...definition, displayPrice }, offerToken: null };
  }

  // Trials and introductory offers start with a finite phase. Only the base plan recurs at once.
  for (const { pricingPhasesAndroid, offerTokenAndroid } of storeProduct.subscriptionOffers ?? []) {
    const firstPhase = pricingPhasesAndroid?.pricingPhaseList[0];
    if (offerTokenAndroid && firstPhase?.recurrenceMode === INFINITE_RECURRENCE_MODE) {
      const displayPrice = firstPhase.formattedPrice;
      return { product: { ...definition, displayPrice }, offerToken: offerTokenAndroid };
    }
  }
  return null;
}

export async function queryOffers(): Promise<Offer[]> {
  const storeProducts = (await fetchProducts({ skus: PRODUCT_IDS, type: 'subs' })) ?? [];
  const offers = PRODUCT_DEFINITIONS.flatMap(
    (definition) => findOffer(definition, storeProducts) ?? [],
  );
  if (offers.length === 0) {
    throw new Error(`The store returned no offer for the product ids ${PRODUCT_IDS.join(', ')}.`);
  }
  return offers;
}
