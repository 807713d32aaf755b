import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Icon } from '@/components/kit/Icon';
import { PillButton } from '@/components/kit/PillButton';
import { ContactButton, HelplineDirectoryButton } from '@/components/support/ContactButton';
import { useSupportCountry } from '@/components/support/useSupportCountry';
import { getSupportTopics, type SupportFlag, type SupportTopic } from '@/core/support';
import { COUNTRY_SUPPORT, findSupportLine } from '@/core/supportLines';

function TopicCard({ topic }: { topic: SupportTopic }): ReactElement {
  const { t } = useTranslation('support');
  const countryCode = useSupportCountry();
  const line = findSupportLine(countryCode, topic);
  const { emergencyNumber } = COUNTRY_SUPPORT[countryCode];

  return (
    <Card role="region" aria-label={t('card.label')} edge="mental" wash="mental" className="gap-2.5">
      <DetailRow
        title={t(`card.${topic}.title`)}
        leading={<Icon name="heart-circle" tone="mental" size={30} />}
      />
      <AppText>{t(`card.${topic}.message`)}</AppText>
      <View className="flex-row flex-wrap gap-2">
        {line ? (
          <ContactButton channel={line.acceptsText ? 'callOrText' : 'call'} number={line.number} />
        ) : (
          <HelplineDirectoryButton />
        )}
        <PillButton
          label={t('otherCountries')}
          accent="mental"
          size="compact"
          variant="plain"
          onPress={() => router.navigate('/support')}
        />
      </View>
      {topic !== 'distress' && (
        <AppText variant="detail">
          {emergencyNumber ? t('emergency', { number: emergencyNumber }) : t('emergencyUnknown')}
        </AppText>
      )}
    </Card>
  );
}

/** Cannot be dismissed. Addresses the most urgent topic of `flags`, and renders nothing without one. */
export function SupportCard({ flags }: { flags: SupportFlag[] }): ReactElement | null {
  const topic = getSupportTopics(flags).at(0);
  return topic ? <TopicCard topic={topic} /> : null;
}
