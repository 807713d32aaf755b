import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Card } from '@/components/kit/Card';
import { FilterPill } from '@/components/kit/FilterPill';
import { Notice } from '@/components/kit/Notice';
import { PillButton } from '@/components/kit/PillButton';
import { Sheet } from '@/components/kit/Sheet';
import { ShareCard } from '@/components/painting/ShareCard';
import { getShareCaption } from '@/core/paintings';
import type { Result } from '@/core/schemas/records';
import { shareFile } from '@/lib/sharing/shareFile';
import { reportUnexpectedError } from '@/store/api';

async function shareCardImage(cardRef: RefObject<View | null>): Promise<void> {
  const content = await captureRef(cardRef, { format: 'png', result: 'base64' });
  // A fixed name, because the recipient sees it.
  await shareFile({ name: 'tarn-painting.png', mimeType: 'image/png', content, encoding: 'base64' });
}

/** Previews the share card, then shares exactly what is previewed. */
export function ShareSheet({ result, onClose }: { result: Result; onClose: () => void }): ReactElement {
  const { t } = useTranslation('painting');
  const cardRef = useRef<View>(null);
  const [isCaptionShown, setIsCaptionShown] = useState(true);
  const sharing = useMutation({ mutationFn: () => shareCardImage(cardRef), onError: reportUnexpectedError });
  const caption = getShareCaption(result);

  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <Card isPadded={false} className="w-full max-w-[400px] self-center overflow-hidden">
        <ShareCard ref={cardRef} result={result} caption={isCaptionShown ? caption : undefined} />
      </Card>
      {caption ? (
        <View
          role="radiogroup"
          aria-label={t('share.captionChoice')}
          className="flex-row flex-wrap justify-center gap-2"
        >
          <FilterPill
            label={t('share.withCaption')}
            accent={result.areaId}
            isSelected={isCaptionShown}
            onPress={() => setIsCaptionShown(true)}
          />
          <FilterPill
            label={t('share.withoutCaption')}
            accent={result.areaId}
            isSelected={!isCaptionShown}
            onPress={() => setIsCaptionShown(false)}
          />
        </View>
      ) : (
        <Notice icon="lock-closed" text={t('share.privateNote')} />
      )}
      {sharing.isError && <Notice isAlert accent="danger" icon="alert-circle" text={t('share.failed')} />}
      <PillButton
        label={t('share.confirm')}
        icon="share-outline"
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </Sheet>
  );
}
