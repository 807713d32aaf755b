import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { saveNoteWithFeedback } from '@/components/guide/noteActions';
import { useGenerateNote } from '@/components/guide/useGenerateNote';
import { AppText } from '@/components/kit/AppText';
import { Notice } from '@/components/kit/Notice';
import { PillButton } from '@/components/kit/PillButton';
import { ScreenFooter } from '@/components/kit/Screen';
import { FREE_NOTES_PER_DAY } from '@/core/access';
import type { NoteInput } from '@/core/notes';
import type { AiNote } from '@/core/schemas/records';
import { useGenerationState, type GenerationFailure } from '@/store/notes';
import { useTier } from '@/store/useSessionStore';
import { useSyncStore } from '@/store/useSyncStore';

function useHint(failure: GenerationFailure | undefined, hasUnsavedNote: boolean): string | undefined {
  const { t } = useTranslation('guide');
  const tier = useTier();
  const isDeviceOnline = useSyncStore((state) => state.isDeviceOnline);
  if (!isDeviceOnline) return t('offline');
  if (failure === 'error') return undefined;
  if (tier === 'guest') return t('guestAllowance');
  if (tier === 'free' && failure === 'daily_limit') return t('limitReached');
  if (hasUnsavedNote) return t('note.unsaved');
  return tier === 'free' ? t('allowance', { count: FREE_NOTES_PER_DAY }) : undefined;
}

export function GuideActions({ input, note }: { input: NoteInput; note: AiNote | undefined }): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const { isPending, failure } = useGenerationState(input.request.area);
  const generateNote = useGenerateNote(input);
  const canSave = note !== undefined && !note.saved && !isPending;
  const hint = useHint(failure, canSave);

  return (
    <ScreenFooter>
      {failure === 'error' && (
        <Notice isAlert icon="rainy" accent="caution" text={t('common:generationFailed')} />
      )}
      {hint !== undefined && (
        <AppText variant="detail" tone="quiet" className="text-center">
          {hint}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          label={t(note ? 'regenerate' : 'generate')}
          variant={note ? 'tinted' : 'solid'}
          isLoading={isPending}
          layoutStyle={{ flexGrow: 1 }}
          onPress={generateNote}
        />
        {canSave && (
          <PillButton
            label={t('save')}
            layoutStyle={{ flexGrow: 2 }}
            onPress={() => saveNoteWithFeedback(note)}
          />
        )}
      </View>
    </ScreenFooter>
  );
}
