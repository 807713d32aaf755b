import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAndDeleteNote } from '@/components/guide/noteActions';
import { NoteCard } from '@/components/guide/NoteCard';
import { NoteSupport } from '@/components/guide/NoteSupport';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { listNoteFlags } from '@/core/notes';
import { useNotes } from '@/store/notes';
import { useResults } from '@/store/results';

export default function SavedNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const note = useNotes().find(({ id }) => id === noteId);
  const results = useResults();
  if (!note) return <NotFoundScreen />;

  const closeNote = (): void => router.dismissTo('/guide/saved');
  return (
    <Screen>
      <TopBar title={t(`areas.${note.areaId}`)} />
      <ScreenBody>
        <NoteSupport flags={listNoteFlags([note], results)} />
        <NoteCard note={note} onDelete={() => confirmAndDeleteNote(note.id, closeNote)} />
      </ScreenBody>
    </Screen>
  );
}
