import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  GeneralPaywall,
  NotesPaywall,
  ShortsPaywall,
  TestPaywall,
} from '@/components/paywall/featurePaywalls';

export default function PaywallScreen(): ReactElement {
  const { feature, testId, resultId, areaId } = useLocalSearchParams<Record<string, string>>();
  if (feature === 'test') return <TestPaywall testId={testId} />;
  if (feature === 'shorts') return <ShortsPaywall resultId={resultId} />;
  if (feature === 'notes') return <NotesPaywall areaId={areaId} />;
  return <GeneralPaywall />;
}
