import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import type { AccentName } from '@/constants/palette';
import type { Range } from '@/core/answerScales';
import type { NormsSummary } from '@/core/evidence';
import { formatAlphaRange } from '@/lib/scoreText';

interface AlphaFigureProps {
  alphas: Range;
  caption: string;
  accent: AccentName;
}

function AlphaFigure({ alphas, caption, accent }: AlphaFigureProps): ReactElement {
  return (
    <View accessible className="grow items-center rounded-note bg-page p-3">
      <AppText variant="section" tone={accent}>
        {formatAlphaRange(alphas)}
      </AppText>
      <AppText variant="caption" tone="quiet">
        {caption}
      </AppText>
    </View>
  );
}

export function ReliabilityFigures({
  norms,
  accent,
}: {
  norms: NormsSummary;
  accent: AccentName;
}): ReactElement {
  const { t } = useTranslation('evidence');
  const { broadAlphas, narrowAlphas, sampleName, sampleSize } = norms;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {broadAlphas && <AlphaFigure alphas={broadAlphas} caption={t('page.broadTraits')} accent={accent} />}
        {narrowAlphas && (
          <AlphaFigure
            alphas={narrowAlphas}
            caption={t(broadAlphas ? 'page.facets' : 'page.scales')}
            accent={accent}
          />
        )}
      </View>
      <AppText variant="detail" tone="quiet">
        {t('page.alphaNote', { sampleName, sampleSize })}
      </AppText>
    </>
  );
}
