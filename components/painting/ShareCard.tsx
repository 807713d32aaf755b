import { Image } from 'expo-image';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { PICTURE_ASPECT_RATIO, ResultPicture } from '@/components/painting/ResultPicture';
import { useAiLabel } from '@/components/painting/useAiLabel';
import { isHeadlineWithheld } from '@/core/headline';
import type { ShareCaption } from '@/core/paintings';
import type { Result } from '@/core/schemas/records';

interface ShareCardProps {
  result: Result;
  /** The only text about the result that the card shows. */
  caption: ShareCaption | undefined;
  ref: Ref<View>;
}

/** Opaque and square-cornered, because some apps fill transparency with black. */
export function ShareCard({ result, caption, ref }: ShareCardProps): ReactElement {
  const { t } = useTranslation(['painting', 'common']);
  const { isAiPainting, onPaintingLoad } = useAiLabel(result);
  return (
    <View ref={ref} collapsable={false} testID="share-card" className="bg-card p-3">
      <View style={{ aspectRatio: PICTURE_ASPECT_RATIO }} className="overflow-hidden rounded-note">
        <ResultPicture result={result} onPaintingLoad={onPaintingLoad} />
      </View>
      <View className="items-center px-2 py-4">
        {caption?.typeCode && (
          <AppText variant="title" weight="heavy" tone={result.areaId} className="tracking-[4px]">
            {caption.typeCode}
          </AppText>
        )}
        <AppText variant="heading" className="text-center">
          {caption?.headline ?? t('share.neutralTitle')}
        </AppText>
        {caption && !isHeadlineWithheld(result) && (
          <AppText variant="detail" tone="quiet" className="text-center">
            {caption.testTitle}
          </AppText>
        )}
      </View>
      <View className="flex-row items-center justify-center gap-2 border-t border-line pt-3">
        <Image
          accessibilityLabel=""
          source={require('@/assets/images/splash-icon.png')}
          style={{ width: 26, height: 26 }}
        />
        <AppText weight="heavy">{t('common:appName')}</AppText>
        {isAiPainting && (
          <AppText variant="caption" tone="quiet">
            {t('share.aiLabel')}
          </AppText>
        )}
      </View>
    </View>
  );
}
