import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { useAccent } from '@/components/kit/theme';
import { Touchable } from '@/components/kit/Touchable';
import { SceneSheet } from '@/components/painting/SceneSheet';
import type { Result } from '@/core/schemas/records';
import { usePaintingRequest } from '@/store/paintings';

const CHIP_ICON_SIZE = 16;

function Chip({ label, leading }: { label: string; leading: ReactElement }): ReactElement {
  return (
    <View className="min-h-8 max-w-full flex-row items-center gap-1.5 rounded-2xl bg-card px-3 py-1">
      {leading}
      <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.3} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

function StatusChip({ result }: { result: Result }): ReactElement | null {
  const { t } = useTranslation(['painting', 'common']);
  const { color } = useAccent(result.areaId);
  const { status, retry } = usePaintingRequest(result);

  switch (status) {
    case 'ready':
      return null;
    case 'pending':
      return <Chip label={t('status.pending')} leading={<ActivityIndicator aria-hidden color={color} />} />;
    case 'offline':
      return (
        <Chip
          label={t('status.offline')}
          leading={<Icon name="cloud-offline" size={CHIP_ICON_SIZE} tone="quiet" />}
        />
      );
    case 'failed':
      return (
        <Touchable layoutStyle={{ maxWidth: '100%' }} className="min-h-touch justify-end" onPress={retry}>
          <Chip
            label={t('common:generationFailed')}
            leading={<Icon name="refresh" size={CHIP_ICON_SIZE} tone="action" />}
          />
        </Touchable>
      );
  }
}

interface PictureChipsProps {
  result: Result;
  isAiPainting: boolean;
}

/** Requests the painting and shows that request's status above "Why this scene?". Place it in a column. */
export function PictureChips({ result, isAiPainting }: PictureChipsProps): ReactElement {
  const { t } = useTranslation('painting');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const icon = isAiPainting ? 'sparkles' : 'color-palette';

  return (
    <>
      <StatusChip result={result} />
      <Touchable
        layoutStyle={{ maxWidth: '100%' }}
        className="min-h-touch justify-center"
        onPress={() => setIsSheetOpen(true)}
      >
        <Chip
          label={t(isAiPainting ? 'why.aiTitle' : 'why.title')}
          leading={<Icon name={icon} size={CHIP_ICON_SIZE} tone={result.areaId} />}
        />
      </Touchable>
      {isSheetOpen && (
        <SceneSheet result={result} isAiPainting={isAiPainting} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
