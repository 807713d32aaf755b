import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaPicker } from '@/components/guide/AreaPicker';
import { CurrentNote } from '@/components/guide/CurrentNote';
import { EmptyGuideArea } from '@/components/guide/EmptyGuideArea';
import { GuideActions } from '@/components/guide/GuideActions';
import { RequestPreview } from '@/components/guide/RequestPreview';
import { RoundButton } from '@/components/kit/RoundButton';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SupportCard } from '@/components/support/SupportCard';
import { isAreaId } from '@/core/areas';
import { createNoteInput, findCurrentNote, listSupportFlags } from '@/core/notes';
import { useNotes } from '@/store/notes';
import { useResults } from '@/store/results';

export default function GuideScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const { area } = useLocalSearchParams();
  const results = useResults();
  const notes = useNotes();
  const areaId = area ?? results.at(0)?.areaId ?? 'personality';
  if (!isAreaId(areaId)) return <NotFoundScreen />;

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
      <ScreenBody>
        <AreaPicker areaId={areaId} onChange={(id) => router.setParams({ area: id })} />
        {input ? (
          <>
            <SupportCard
              flags={listSupportFlags(results, [...input.resultIds, ...(note?.resultIds ?? [])])}
            />
            <CurrentNote areaId={areaId} note={note} />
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
