import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideCard } from '@/components/guide/GuideCard';
import { confirmAndDeleteNote } from '@/components/guide/noteActions';
import { NoteCard } from '@/components/guide/NoteCard';
import { PendingNoteCard } from '@/components/guide/PendingNoteCard';
import { DetailRow } from '@/components/kit/DetailRow';
import type { AreaId } from '@/core/areas';
import type { AiNote } from '@/core/schemas/records';

interface CurrentNoteProps {
  areaId: AreaId;
  note: AiNote | undefined;
  isPending: boolean;
}

/** The area's note, its placeholder during generation, or an introduction before the first. */
export function CurrentNote({ areaId, note, isPending }: CurrentNoteProps): ReactElement {
  const { t } = useTranslation('guide');
  if (isPending) return <PendingNoteCard areaId={areaId} />;
  if (note) return <NoteCard note={note} onDelete={() => confirmAndDeleteNote(note.id)} />;
  return (
    <GuideCard areaId={areaId}>
      <DetailRow title={t('introduction.title')} detail={t('introduction.message')} />
    </GuideCard>
  );
}
