import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/kit/PillButton';

import type { ProviderButtonProps } from './ProviderButton';

export function ProviderButton({ providerName, onPress }: ProviderButtonProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <PillButton
      label={t(`platform.${providerName}`)}
      icon={`logo-${providerName}`}
      variant="tinted"
      size="compact"
      onPress={onPress}
    />
  );
}
