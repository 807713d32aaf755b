import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { TextLink } from '@/components/kit/TextLink';
import type { StoreName } from '@/lib/billing/billingTypes';
import { getServices } from '@/lib/services';
import { useTests } from '@/store/content';
import { openExternalUrl } from '@/store/links';

function LegalLink({ label, url }: { label: string; url: string | undefined }): ReactElement | null {
  return url ? <TextLink role="link" label={label} onPress={() => openExternalUrl(url)} /> : null;
}

export function PurchaseTerms({ storeName }: { storeName: StoreName }): ReactElement {
  const { t } = useTranslation('paywall');
  const freeTests = useTests().filter(({ isPremium }) => !isPremium);
  const { legalUrls } = getServices();

  return (
    <View className="gap-2">
      <AppText variant="detail" className="text-center">
        {t('alwaysFree', { count: freeTests.length })}
      </AppText>
      <AppText variant="caption" tone="quiet" className="text-center">
        {t(`renewalTerms.${storeName}`)}
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <LegalLink label={t('terms')} url={legalUrls.terms} />
        <LegalLink label={t('privacy')} url={legalUrls.privacy} />
      </View>
    </View>
  );
}
