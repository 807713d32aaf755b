import type { ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';
import { Platform } from 'react-native';

export const PRODUCT_ID = 'premium.yearly';

const COMMON_FIELDS = {
  id: PRODUCT_ID,
  type: 'subs',
  title: 'Premium',
  description: 'Every test',
  currency: 'GBP',
  displayPrice: '£34.99',
  price: 34.99,
} as const;

/** In Play Billing, `recurrenceMode` 1 renews without end, 2 ends after some cycles and 3 is prepaid. */
export function createGoogleOffer(
  basePlanId: string,
  billingPeriod: string,
  recurrenceModes = [1],
): SubscriptionOffer {
  const pricingPhaseList = recurrenceModes.map((recurrenceMode) => ({
    recurrenceMode,
    billingPeriod,
    billingCycleCount: 0,
    formattedPrice: '£34.99',
    priceAmountMicros: '34990000',
    priceCurrencyCode: 'GBP',
  }));
  return {
    id: basePlanId,
    type: 'introductory',
    basePlanIdAndroid: basePlanId,
    offerTokenAndroid: `${basePlanId}-offer-token`,
    displayPrice: '£34.99',
    price: 34.99,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

export function createGoogleProduct(
  subscriptionOffers = [createGoogleOffer('yearly', 'P1Y')],
): ProductSubscription {
  return { ...COMMON_FIELDS, platform: 'android', nameAndroid: 'Premium', subscriptionOffers };
}

export function createAppleProduct(): ProductSubscription {
  return {
    ...COMMON_FIELDS,
    platform: 'ios',
    typeIOS: 'auto-renewable-subscription',
    displayNameIOS: 'Premium',
    introductoryPricePaymentModeIOS: 'empty',
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
    subscriptionPeriodNumberIOS: '1',
    subscriptionPeriodUnitIOS: 'year',
  };
}

/** An unfinished purchase from the store of the platform under test. */
export function createPurchase(changes: Partial<Purchase> = {}): Purchase {
  return {
    id: 'transaction-1',
    productId: PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: 'purchase-token',
    isAutoRenewing: true,
    quantity: 1,
    transactionDate: 0,
    ...(Platform.OS === 'ios' ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
    ...changes,
  };
}
