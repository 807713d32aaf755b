import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card, TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { PillButton } from '@/components/kit/PillButton';
import type { User } from '@/core/schemas/records';
import { getAccountPath, getSignInPath } from '@/lib/navigation';

const AVATAR_SIZE = 56;

function GuestCard(): ReactElement {
  const { t } = useTranslation(['settings', 'sync']);
  return (
    <Card className="gap-4">
      <DetailRow
        title={t('guest.title')}
        detail={t('sync:states.guest.detail')}
        leading={<IconDisc name="person-outline" accent="action" size={AVATAR_SIZE} />}
      />
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          label={t('sync:states.guest.action')}
          size="compact"
          layoutStyle={{ flexGrow: 1 }}
          onPress={() => router.navigate(getAccountPath('/settings'))}
        />
        <PillButton
          label={t('guest.signIn')}
          size="compact"
          variant="tinted"
          layoutStyle={{ flexGrow: 1 }}
          onPress={() => router.navigate(getSignInPath('/settings'))}
        />
      </View>
    </Card>
  );
}

export function AccountSummary({ user }: { user: User | undefined }): ReactElement {
  const { t } = useTranslation('settings');
  if (!user) return <GuestCard />;
  return (
    <TouchableCard onPress={() => router.navigate('/settings/profile')}>
      <DetailRow
        title={user.displayName ?? t('profile.title')}
        leading={<IconDisc name="person" accent="action" size={AVATAR_SIZE} />}
        trailing={<Chevron />}
      >
        {user.email !== '' && (
          <AppText variant="detail" tone="quiet" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
        )}
      </DetailRow>
    </TouchableCard>
  );
}
