import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormFooter } from '@/components/account/FormParts';
import { useAccountRequest } from '@/components/account/useAccountRequest';
import { IconDisc } from '@/components/kit/Icon';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TextField } from '@/components/kit/TextField';
import { TopBar } from '@/components/kit/TopBar';
import { useDiscardGuard } from '@/components/kit/useDiscardGuard';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SessionExpiredNotice } from '@/components/sync/SessionExpiredNotice';
import { MAX_DISPLAY_NAME_LENGTH } from '@/core/limits';
import { profileSchema } from '@/core/schemas/account';
import type { User } from '@/core/schemas/records';
import { formatDate } from '@/lib/formatting';
import { goBack } from '@/lib/navigation';
import { saveProfile } from '@/store/account';
import { useSessionStore } from '@/store/useSessionStore';
import { showSnackbar } from '@/store/useSnackbarStore';

function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const request = useAccountRequest();
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName ?? '' },
  });
  const closeScreen = useDiscardGuard(isDirty, goBack);

  const submitForm = handleSubmit((profile) =>
    request.send(async () => {
      await saveProfile(profile);
      showSnackbar({ text: t('saved') });
      closeScreen();
    }),
  );

  return (
    <Screen>
      <TopBar title={t('title')} />
      <ScreenBody>
        <View className="items-center">
          <IconDisc name="person" accent="action" size={88} />
        </View>
        <SessionExpiredNotice returnPath="/settings/profile" />
        <TextField
          control={control}
          name="displayName"
          label={t('name')}
          hint={t('nameHint')}
          invalidMessage={t('nameInvalid', { max: MAX_DISPLAY_NAME_LENGTH })}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
        <SettingsSection>
          <SettingsRow icon="mail" title={t('email')} detail={user.email || t('noEmail')} />
          <SettingsRow icon="calendar" title={t('joined')} detail={formatDate(user.createdAt)} />
        </SettingsSection>
      </ScreenBody>
      <FormFooter
        submitLabel={t('save')}
        isPending={request.isPending}
        errorMessage={request.errorMessage}
        onSubmit={submitForm}
      />
    </Screen>
  );
}

export default function ProfileScreen(): ReactElement {
  const user = useSessionStore((state) => state.user);
  return user ? <ProfileForm user={user} /> : <NotFoundScreen />;
}
