import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/settings/SettingsRow';
import type { IconName } from '@/constants/icons';
import type { StoreName } from '@/lib/billing/billingTypes';
import { getServices } from '@/lib/services';
import { openExternalUrl } from '@/store/links';

const STORE_PAGES: { name: StoreName; icon: IconName; url: string }[] = [
  { name: 'apple', icon: 'logo-apple-appstore', url: 'https://apps.apple.com/account/subscriptions' },
  {
    name: 'google',
    icon: 'logo-google-playstore',
    url: 'https://play.google.com/store/account/subscriptions',
  },
];

/** Links to the device's store, or to both stores on a device that has none. */
export function ManageSubscriptionRows(): ReactElement[] {
  const { t } = useTranslation('paywall');
  const { storeName } = getServices().billing;
  return STORE_PAGES.filter(({ name }) => !storeName || name === storeName).map(({ name, icon, url }) => (
    <LinkRow
      key={name}
      icon={icon}
      title={t(`manage.${name}`)}
      detail={t('manage.detail')}
      trailingIcon="open-outline"
      onPress={() => openExternalUrl(url)}
    />
  ));
}
