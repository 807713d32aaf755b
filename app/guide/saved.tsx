import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { NoteSupport } from '@/components/guide/NoteSupport';
import { SavedNoteRow } from '@/components/guide/SavedNoteRow';
import { Screen } from '@/components/kit/Screen';
import { StateMessage } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';
import { listNoteFlags } from '@/core/notes';
import { useNotes } from '@/store/notes';
import { useResults } from '@/store/results';

export default function SavedNotesScreen(): ReactElement {
  const { t } = useTranslation('guide', { keyPrefix: 'savedNotes' });
  const savedNotes = useNotes().filter(({ saved }) => saved);
  const results = useResults();
  const flags = listNoteFlags(savedNotes, results);

  return (
    <Screen>
      <TopBar title={t('title')} />
      <FlatList
        data={savedNotes}
        renderItem={({ item }) => <SavedNoteRow note={item} />}
        contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
        ListHeaderComponent={flags.length > 0 ? <NoteSupport flags={flags} /> : null}
        ListEmptyComponent={
          <StateMessage
            icon="bookmarks"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('openGuide'), onPress: () => router.dismissTo('/guide') }}
          />
        }
      />
    </Screen>
  );
}
