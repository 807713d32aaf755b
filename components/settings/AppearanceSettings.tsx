import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/kit/Segments';
import { SettingsRow, SwitchRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { updatePreferences, usePreferenceStore } from '@/store/usePreferenceStore';

const APPEARANCES = ['light', 'dark', 'system'] as const;
const TEXT_SIZES = ['small', 'standard', 'large'] as const;

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const preferences = usePreferenceStore();

  return (
    <SettingsSection title={t('title')}>
      <SettingsRow icon="contrast" accent="personality" title={t('theme')}>
        <Segments
          label={t('theme')}
          options={APPEARANCES.map((value) => ({ value, title: t(`themes.${value}`) }))}
          selectedValue={preferences.appearance}
          onSelect={(appearance) => updatePreferences({ appearance })}
        />
      </SettingsRow>
      <SettingsRow icon="text" accent="personality" title={t('textSize')}>
        <Segments
          label={t('textSize')}
          options={TEXT_SIZES.map((value) => ({ value, title: t(`textSizes.${value}`) }))}
          selectedValue={preferences.textSize}
          onSelect={(textSize) => updatePreferences({ textSize })}
        />
      </SettingsRow>
      <SwitchRow
        icon="water"
        accent="personality"
        title={t('motion')}
        detail={t('motionDetail')}
        value={preferences.isMotionReduced}
        onValueChange={(isMotionReduced) => updatePreferences({ isMotionReduced })}
      />
      <SwitchRow
        icon="radio"
        accent="personality"
        title={t('haptics')}
        detail={t('hapticsDetail')}
        value={preferences.areHapticsEnabled}
        onValueChange={(areHapticsEnabled) => updatePreferences({ areHapticsEnabled })}
      />
    </SettingsSection>
  );
}
