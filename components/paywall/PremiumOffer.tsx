import type { ReactElement } from 'react';

import type { OfferProps } from '@/components/paywall/offerProps';
import { PhoneOnlyOffer } from '@/components/paywall/PhoneOnlyOffer';
import { StoreOffer } from '@/components/paywall/StoreOffer';
import { SessionExpiredNotice } from '@/components/sync/SessionExpiredNotice';
import { getServices } from '@/lib/services';

export function PremiumOffer({ children, ...offerProps }: OfferProps): ReactElement {
  const { storeName } = getServices().billing;
  const notices = (
    <>
      {children}
      <SessionExpiredNotice returnPath={offerProps.paywallPath} />
    </>
  );
  if (!storeName) return <PhoneOnlyOffer {...offerProps}>{notices}</PhoneOnlyOffer>;
  return (
    <StoreOffer {...offerProps} storeName={storeName}>
      {notices}
    </StoreOffer>
  );
}
