import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DeletionNotice } from '@/components/account/DeletionNotice';
import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { PillButton } from '@/components/kit/PillButton';
import { Screen, ScreenFooter } from '@/components/kit/Screen';
import { useIsNewcomer } from '@/components/welcome/useIsNewcomer';
import { WelcomeArtwork } from '@/components/welcome/WelcomeArtwork';
import { STARTER_CONTENT } from '@/lib/content/starterContent';

const BENEFITS = [
  { key: 'evidence', icon: 'shield-checkmark', accent: 'done' },
  { key: 'painting', icon: 'color-palette', accent: 'personality' },
  { key: 'plan', icon: 'flag', accent: 'social' },
] as const;

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['welcome', 'common']);
  if (!useIsNewcomer()) return <Redirect href="/" />;

  return (
    <Screen edges={['bottom']}>
      <ScrollView tabIndex={0} bounces={false} contentContainerClassName="grow pb-4">
        <WelcomeArtwork />
        <View className="px-4">
          <AppText role="heading" variant="hero" className="text-center">
            {t('common:appName')}
          </AppText>
          <AppText variant="reading" tone="quiet" className="mb-4 text-center">
            {t('tagline')}
          </AppText>
          <Card className="gap-4">
            {BENEFITS.map(({ key, icon, accent }) => (
              <DetailRow
                key={key}
                title={t(`benefits.${key}.title`)}
                detail={t(`benefits.${key}.detail`)}
                leading={<IconDisc name={icon} accent={accent} />}
              />
            ))}
          </Card>
        </View>
      </ScrollView>
      <ScreenFooter>
        <DeletionNotice />
        <PillButton
          label={t('start')}
          onPress={() => router.navigate(`/test/${STARTER_CONTENT.pack.test.id}/run`)}
        />
        <PillButton
          label={t('signIn')}
          variant="tinted"
          onPress={() => router.navigate('/account?mode=sign-in')}
        />
      </ScreenFooter>
    </Screen>
  );
}
