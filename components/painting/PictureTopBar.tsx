import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LiveRegion } from '@/components/kit/LiveRegion';
import { RoundButton } from '@/components/kit/RoundButton';
import { StatusBarScrim } from '@/components/kit/StatusBarScrim';
import { PictureChip, PictureChipButton } from '@/components/painting/PictureChip';
import { ShareButton } from '@/components/painting/ShareButton';
import type { Result } from '@/core/schemas/records';
import { goBack } from '@/lib/navigation';
import { usePaintingRequest } from '@/store/paintings';

const STATUS_LABEL_KEYS = {
  pending: 'status.pending',
  offline: 'status.offline',
  failed: 'common:generationFailed',
} as const;

function PaintingStatus({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation(['painting', 'common']);
  const { status, retry } = usePaintingRequest(result);
  const label = status === 'ready' ? '' : t(STATUS_LABEL_KEYS[status]);
  return (
    <LiveRegion announcement={label} className="min-h-touch flex-1 items-center justify-center">
      {status === 'pending' && <PictureChip label={label} accent={result.areaId} />}
      {status === 'offline' && <PictureChip label={label} icon="cloud-offline" accent="neutral" />}
      {status === 'failed' && (
        <PictureChipButton label={label} icon="refresh" accent="action" onPress={retry} />
      )}
    </LiveRegion>
  );
}

interface PictureTopBarProps {
  result: Result;
  hasShareButton: boolean;
}

/** Lies over the result's picture. It requests the painting, and shows that request's status between its buttons. */
export function PictureTopBar({ result, hasShareButton }: PictureTopBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0" style={{ paddingTop: insets.top }}>
      <StatusBarScrim />
      <View className="flex-row items-start gap-2 px-4 py-3">
        <RoundButton icon="close" label={t('close')} onPress={goBack} />
        <PaintingStatus result={result} />
        <View className="min-w-touch">{hasShareButton && <ShareButton result={result} />}</View>
      </View>
    </View>
  );
}
