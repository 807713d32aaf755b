import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureChipButton } from '@/components/painting/PictureChip';
import { SceneSheet } from '@/components/painting/SceneSheet';
import type { Result } from '@/core/schemas/records';

interface WhySceneButtonProps {
  result: Result;
  isAiPainting: boolean;
}

export function WhySceneButton({ result, isAiPainting }: WhySceneButtonProps): ReactElement {
  const { t } = useTranslation('painting');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PictureChipButton
        label={t(isAiPainting ? 'why.aiTitle' : 'why.title')}
        icon={isAiPainting ? 'sparkles' : 'color-palette'}
        accent={result.areaId}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SceneSheet result={result} isAiPainting={isAiPainting} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
