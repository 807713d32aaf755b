import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card, TouchableCard } from '@/components/kit/Card';
import { ChoiceList } from '@/components/kit/ChoiceList';
import { DetailRow } from '@/components/kit/DetailRow';
import { Icon, IconDisc } from '@/components/kit/Icon';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { Sheet } from '@/components/kit/Sheet';
import { TopBar } from '@/components/kit/TopBar';
import { ContactButton, HelplineDirectoryButton } from '@/components/support/ContactButton';
import { useSupportCountry } from '@/components/support/useSupportCountry';
import { COUNTRY_SUPPORT, SUPPORT_COUNTRY_CODES, type SupportCountryCode } from '@/core/supportLines';
import { updatePreferences } from '@/store/usePreferenceStore';

function ContactCard({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card edge="mental" className="gap-3">
      <DetailRow title={title} detail={detail} />
      {children && <View className="flex-row flex-wrap gap-2">{children}</View>}
    </Card>
  );
}

export default function SupportScreen(): ReactElement {
  const { t } = useTranslation('support');
  const countryCode = useSupportCountry();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { lines, emergencyNumber } = COUNTRY_SUPPORT[countryCode];

  const selectCountry = (supportCountryCode: SupportCountryCode): void => {
    setIsPickerOpen(false);
    void updatePreferences({ supportCountryCode });
  };

  return (
    <Screen>
      <TopBar title={t('screen.title')} />
      <ScreenBody>
        <AppText tone="quiet">{t('screen.introduction')}</AppText>
        <TouchableCard onPress={() => setIsPickerOpen(true)}>
          <DetailRow
            title={t(`countries.${countryCode}`)}
            detail={t('screen.changeCountry')}
            leading={<IconDisc name="earth" accent="mental" />}
            trailing={<Icon name="chevron-down" tone="quiet" />}
          />
        </TouchableCard>
        {lines.map(({ name, kind, number, acceptsText }) => (
          <ContactCard key={name} title={name} detail={t(`screen.kinds.${kind}`)}>
            <ContactButton channel="call" number={number} />
            {acceptsText && <ContactButton channel="text" number={number} />}
          </ContactCard>
        ))}
        <ContactCard
          title={t('screen.emergency')}
          detail={emergencyNumber ? t('emergency', { number: emergencyNumber }) : t('emergencyUnknown')}
        >
          {emergencyNumber !== undefined && <ContactButton channel="call" number={emergencyNumber} />}
        </ContactCard>
        <ContactCard title={t('screen.directory')} detail={t('screen.directoryDetail')}>
          <HelplineDirectoryButton />
        </ContactCard>
      </ScreenBody>
      {isPickerOpen && (
        <Sheet title={t('screen.country')} onClose={() => setIsPickerOpen(false)}>
          <ChoiceList
            label={t('screen.country')}
            choices={SUPPORT_COUNTRY_CODES.map((code) => ({ value: code, title: t(`countries.${code}`) }))}
            selectedValue={countryCode}
            onSelect={selectCountry}
          />
        </Sheet>
      )}
    </Screen>
  );
}
