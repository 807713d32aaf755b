import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EvidenceScreen } from '@/components/evidence/EvidenceScreen';
import { TestGate } from '@/components/library/TestGate';

export default function TestEvidenceScreen(): ReactElement {
  const { t } = useTranslation('evidence');
  return <TestGate>{(pack) => <EvidenceScreen pack={pack} title={t('sourcesTitle')} />}</TestGate>;
}
