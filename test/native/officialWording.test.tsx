import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import ScoreGuideScreen from '@/app/reading-scores';
import { EvidenceCard } from '@/components/evidence/EvidenceCard';
import { EvidenceOverview } from '@/components/evidence/EvidenceOverview';
import { ScaleEvidenceCard } from '@/components/evidence/ScaleEvidenceCard';
import '@/lib/i18n';
import { createPack } from '@/test/server/support/contentFixtures';
import { getPack } from '@/test/support/packs';

jest.mock('expo-router', () => ({}));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);

const AUTHORSHIP_CLAIM = /\b(our (own|questions)|of ours|not been tested)\b/i;

function renderEvidence(testId: string, hasOfficialWording?: true) {
  const evidence = { ...createPack(testId).test.evidence, original: 'Original' };
  const pack = { ...getPack(testId), test: { ...getPack(testId).test, evidence, hasOfficialWording } };
  render(
    <>
      <EvidenceCard pack={pack} />
      <EvidenceOverview pack={pack} />
      <ScaleEvidenceCard pack={pack} category={pack.categories.find(({ norms }) => !norms)!} />
    </>,
  );
}

describe.each([
  ['research-based', 'depression'],
  ['reflection', 'drama-triangle'],
  ['mixed', 'inventory'],
])('the evidence of a %s test', (_kind, testId) => {
  test('does not call official wording ours or untested', () => {
    renderEvidence(testId, true);
    expect(screen.queryAllByText(AUTHORSHIP_CLAIM).map(({ props }) => props.children)).toEqual([]);
  });

  test('says that our own questions are ours', () => {
    renderEvidence(testId);
    expect(screen.getByText(/our own questions/i)).toBeOnTheScreen();
  });
});

test('the guide to the evidence levels holds for any wording', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ScoreGuideScreen />
    </SafeAreaInsetsContext>,
  );
  expect(screen.queryAllByText(AUTHORSHIP_CLAIM).map(({ props }) => props.children)).toEqual([]);
});
