import type { ReactElement } from 'react';

import type { OfferProps } from '@/components/paywall/offerProps';
import { PhoneOnlyOffer } from '@/components/paywall/PhoneOnlyOffer';
import { StoreOffer } from '@/components/paywall/StoreOffer';
import { getServices } from '@/lib/services';

export function PremiumOffer(props: OfferProps): ReactElement {
  const { storeName } = getServices().billing;
  return storeName ? <StoreOffer {...props} storeName={storeName} /> : <PhoneOnlyOffer {...props} />;
}
