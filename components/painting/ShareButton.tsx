import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferComponent } from '@/components/deferred/deferComponent';
import { RoundButton } from '@/components/kit/RoundButton';
import type { Result } from '@/core/schemas/records';

const ShareSheet = deferComponent('ShareSheet');

export function ShareButton({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('painting');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RoundButton icon="share-outline" label={t('share.title')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ShareSheet result={result} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
