import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferComponent } from '@/components/deferred/deferComponent';
import { CurrentNote } from '@/components/guide/CurrentNote';
import { EmptyGuideArea } from '@/components/guide/EmptyGuideArea';
import { GuideActions } from '@/components/guide/GuideActions';
import { NoteSupport } from '@/components/guide/NoteSupport';
import { RequestPreview } from '@/components/guide/RequestPreview';
import { RoundButton } from '@/components/kit/RoundButton';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SessionExpiredNotice } from '@/components/sync/SessionExpiredNotice';
import { isAreaId, type AreaId } from '@/core/areas';
import { createNoteInput, findCurrentNote, listNoteFlags } from '@/core/notes';
import { getGuidePath } from '@/lib/navigation';
import { useGenerationState, useNotes } from '@/store/notes';
import { useResults } from '@/store/results';

const AreaPicker = deferComponent('AreaPicker');

function AreaGuide({ areaId }: { areaId: AreaId }): ReactElement {
  const { t } = useTranslation('guide');
  const results = useResults();
  const notes = useNotes();
  const { isPending } = useGenerationState(areaId);
  const input = createNoteInput(areaId, results);
  const note = findCurrentNote(notes, areaId);
  const savedNotesButton = (
    <RoundButton
      icon="bookmarks-outline"
      label={t('savedNotes.title')}
      onPress={() => router.navigate('/guide/saved')}
    />
  );

  return (
    <Screen>
      <TopBar title={t('title')} trailing={savedNotesButton} />
      {/* The key resets the scroll position, which brings a new note into view. */}
      <ScreenBody key={String(isPending)}>
        <SessionExpiredNotice returnPath={getGuidePath(areaId)} />
        <AreaPicker areaId={areaId} onChange={(id) => router.setParams({ area: id })} />
        {input ? (
          <>
            <NoteSupport flags={listNoteFlags([note ?? { areaId, resultIds: [] }], results)} />
            <CurrentNote areaId={areaId} note={note} isPending={isPending} />
            <RequestPreview request={input.request} />
          </>
        ) : (
          <EmptyGuideArea areaId={areaId} />
        )}
      </ScreenBody>
      {input && <GuideActions input={input} note={note} />}
    </Screen>
  );
}

export default function GuideScreen(): ReactElement {
  const { area } = useLocalSearchParams();
  const latestResult = useResults().at(0);
  const areaId = area ?? latestResult?.areaId ?? 'personality';
  return isAreaId(areaId) ? <AreaGuide areaId={areaId} /> : <NotFoundScreen />;
}
