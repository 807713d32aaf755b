import { fetchProducts, type ProductSubscription } from 'expo-iap';

import { fetchStorePlans } from '@/lib/billing/storePlans';
import {
  createAppleProduct,
  createGoogleOffer,
  createGoogleProduct,
  PRODUCT_ID,
} from '@/test/native/billing/storeFixtures';

jest.mock('expo-iap', () => ({ fetchProducts: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

function fetchPlansOf(product: ProductSubscription) {
  jest.mocked(fetchProducts).mockResolvedValue([product]);
  return fetchStorePlans([PRODUCT_ID]);
}

test('an App Store product becomes one plan', async () => {
  expect(await fetchPlansOf(createAppleProduct())).toEqual([
    {
      id: PRODUCT_ID,
      productId: PRODUCT_ID,
      price: 34.99,
      displayPrice: '£34.99',
      period: { unit: 'year', count: 1 },
    },
  ]);
});

test('each base plan of a Google Play product becomes a plan', async () => {
  const offers = [createGoogleOffer('quarterly', 'P3M'), createGoogleOffer('yearly', 'P1Y')];
  expect(await fetchPlansOf(createGoogleProduct(offers))).toMatchObject([
    {
      id: `${PRODUCT_ID}:quarterly`,
      period: { unit: 'month', count: 3 },
      offerToken: 'quarterly-offer-token',
    },
    { id: `${PRODUCT_ID}:yearly`, period: { unit: 'year', count: 1 }, displayPrice: '£34.99' },
  ]);
});

test.each([
  ['trial', createGoogleOffer('yearly', 'P1Y', [2, 1])],
  ['prepaid', createGoogleOffer('yearly', 'P1Y', [3])],
  [
    'instalment',
    {
      ...createGoogleOffer('monthly', 'P1M'),
      installmentPlanDetailsAndroid: { commitmentPaymentsCount: 12, subsequentCommitmentPaymentsCount: 0 },
    },
  ],
])('a Google Play %s offer is omitted', async (_kind, offer) => {
  expect(await fetchPlansOf(createGoogleProduct([offer]))).toEqual([]);
});

test('a build without product ids does not query the store', async () => {
  expect(await fetchStorePlans([])).toEqual([]);
  expect(fetchProducts).not.toHaveBeenCalled();
});
