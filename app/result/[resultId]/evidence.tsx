import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EvidenceScreen } from '@/components/evidence/EvidenceScreen';
import { PackGate } from '@/components/library/PackGate';
import { ResultGate } from '@/components/result/ResultGate';
import { getMatchingPack } from '@/core/resultOutline';

/** Applies no access rule, so that a result's evidence stays readable after premium ends. */
export default function ResultEvidenceScreen(): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <ResultGate>
      {(result) => (
        <PackGate testId={result.testId}>
          {(pack) => (
            <EvidenceScreen
              pack={pack}
              title={t('trustTitle')}
              notice={getMatchingPack(pack, result) ? undefined : t('page.otherVersion')}
            />
          )}
        </PackGate>
      )}
    </ResultGate>
  );
}
