import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/kit/PillButton';
import { HELPLINE_DIRECTORY_URL } from '@/core/supportLines';
import { openExternalUrl } from '@/store/links';

const CHANNELS = {
  call: { scheme: 'tel', icon: 'call' },
  callOrText: { scheme: 'tel', icon: 'call' },
  text: { scheme: 'sms', icon: 'chatbubble' },
} as const;

const BUTTON_PROPS = { accent: 'mental', size: 'compact', layoutStyle: { maxWidth: '100%' } } as const;

export function ContactButton({
  channel,
  number,
}: {
  channel: keyof typeof CHANNELS;
  number: string;
}): ReactElement {
  const { t } = useTranslation('support');
  const { scheme, icon } = CHANNELS[channel];
  const url = `${scheme}:${number.replace(/\D/g, '')}`;
  return (
    <PillButton
      {...BUTTON_PROPS}
      label={t(channel, { number })}
      icon={icon}
      onPress={() => openExternalUrl(url)}
    />
  );
}

export function HelplineDirectoryButton(): ReactElement {
  const { t } = useTranslation('support');
  return (
    <PillButton
      {...BUTTON_PROPS}
      label={t('findHelpline')}
      icon="globe-outline"
      onPress={() => openExternalUrl(HELPLINE_DIRECTORY_URL)}
    />
  );
}
