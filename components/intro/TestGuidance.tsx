import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Icon } from '@/components/kit/Icon';
import type { Test } from '@/core/schemas/content';

export function TestGuidance({ test }: { test: Test }): ReactElement {
  const { t } = useTranslation('intro');
  const optionLabels = test.answerOptions.map(({ label }) => label).join(' · ');
  const rows = [
    { key: 'audience', icon: 'person-outline', detail: test.audience },
    { key: 'instructions', icon: 'chatbubble-outline', detail: test.instructions },
    { key: 'options', icon: 'list-outline', detail: optionLabels || t('guidance.pairOptions') },
  ] as const;

  return (
    <Card className="gap-3">
      <AppText role="heading" aria-level={2} variant="section">
        {t('guidance.title')}
      </AppText>
      {rows.map(({ key, icon, detail }) => (
        <DetailRow
          key={key}
          title={t(`guidance.${key}`)}
          detail={detail}
          leading={<Icon name={icon} tone={test.areaId} size={22} />}
        />
      ))}
    </Card>
  );
}
