import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow, SwitchRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { getServices } from '@/lib/services';
import { reportUnexpectedError } from '@/store/api';
import { exportAllRecords, exportScores } from '@/store/dataExport';
import { useResults } from '@/store/results';
import { updatePreferences, usePreferenceStore } from '@/store/usePreferenceStore';
import { showSnackbar } from '@/store/useSnackbarStore';

export function DataSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const hasResults = useResults().length > 0;
  const areCrashReportsEnabled = usePreferenceStore((state) => state.areCrashReportsEnabled);

  const reportExportFailure = (error: unknown): void => {
    reportUnexpectedError(error);
    showSnackbar({ text: t('data.exportFailed'), tone: 'danger' });
  };
  const fullExport = useMutation({ mutationFn: exportAllRecords, onError: reportExportFailure });
  const scoreExport = useMutation({ mutationFn: exportScores, onError: reportExportFailure });

  const startScoreExport = (): void => {
    if (hasResults) scoreExport.mutate();
    else showSnackbar({ text: t('data.noScores'), tone: 'action' });
  };

  return (
    <SettingsSection title={t('data.title')}>
      <LinkRow
        icon="shield-checkmark"
        title={t('privacy.title')}
        onPress={() => router.navigate('/settings/privacy')}
      />
      <LinkRow
        icon="archive"
        title={t('data.exportAll')}
        detail={t('data.exportAllDetail')}
        trailingIcon="share-outline"
        isLoading={fullExport.isPending}
        onPress={fullExport.mutate}
      />
      <LinkRow
        icon="grid"
        title={t('data.exportScores')}
        detail={t('data.exportScoresDetail')}
        trailingIcon="share-outline"
        isLoading={scoreExport.isPending}
        onPress={startScoreExport}
      />
      {getServices().crashReporter.canSendReports && (
        <SwitchRow
          icon="bug"
          title={t('data.crashReports')}
          detail={t('data.crashReportsDetail')}
          value={areCrashReportsEnabled}
          onValueChange={(value) => updatePreferences({ areCrashReportsEnabled: value })}
        />
      )}
    </SettingsSection>
  );
}
