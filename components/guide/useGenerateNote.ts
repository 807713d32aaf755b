import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { NoteInput } from '@/core/notes';
import { getGuidePath, getPaywallPath } from '@/lib/navigation';
import { playHaptic } from '@/store/haptics';
import { generateNote } from '@/store/notes';
import { runWithSession } from '@/store/sessionGuard';
import { showSnackbar } from '@/store/useSnackbarStore';

/** Returns the handler of Generate. The reply can arrive after the person has left the Guide. */
export function useGenerateNote(input: NoteInput): () => void {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const areaId = input.request.area;
  const guidePath = getGuidePath(areaId);

  const announceNote = (): void => {
    playHaptic('completion');
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(t('ready'));
    else
      showSnackbar({
        text: t('ready'),
        action: { label: t('read'), onPress: () => router.navigate(guidePath) },
      });
  };

  const runGeneration = async (): Promise<void> => {
    const outcome = await generateNote(input);
    if (outcome === 'success') announceNote();
    if (outcome === 'daily_limit' && navigation.isFocused()) {
      router.navigate(getPaywallPath({ feature: 'notes', areaId }));
    }
  };

  return () => runWithSession(guidePath, runGeneration);
}
