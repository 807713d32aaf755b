import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EvidenceTag } from '@/components/evidence/EvidenceTag';
import { RowCard } from '@/components/kit/RowCard';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { FoldedGroup } from '@/components/result/FoldedGroup';
import { ScaleCard } from '@/components/result/ScaleCard';
import { ScaleRow } from '@/components/result/ScaleRow';
import { getEvidenceKind } from '@/core/evidence';
import { isTotal } from '@/core/ranking';
import { getResultOutline, type OutlineSection, type ScaleNode } from '@/core/resultOutline';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { i18n } from '@/lib/i18n';

/** A test with more scales than this shows its groups folded. */
const MAX_UNFOLDED_SCALE_COUNT = 30;

function hasOwnCard({ parts, category }: ScaleNode): boolean {
  return parts.length > 0 || category.norms !== undefined || isTotal(category);
}

/** In a test that mixes evidence levels, the title carries the level of its scales. */
function renderTitle(pack: TestPack, title: string, [firstNode]: ScaleNode[]): ReactElement {
  return (
    <View key={`title/${title}`} className="flex-row items-center gap-2">
      <View className="flex-1">
        <SectionTitle title={title} />
      </View>
      {getEvidenceKind(pack) === 'mixed' && <EvidenceTag level={firstNode.category.evidenceLevel} />}
    </View>
  );
}

function getSectionTitle(section: OutlineSection, isFirstSection: boolean): string {
  if (section.kind === 'group') return section.title;
  return i18n.t(`result:outline.${section.kind === 'ungrouped' && isFirstSection ? 'all' : section.kind}`);
}

function renderSection(pack: TestPack, section: OutlineSection, isFirstSection: boolean): ReactElement[] {
  const accent = pack.test.areaId;
  const title = getSectionTitle(section, isFirstSection);
  const scaleCards = section.nodes
    .filter(hasOwnCard)
    .map((node, index) => (
      <ScaleCard
        key={node.category.id}
        node={node}
        accent={accent}
        isInitiallyExpanded={index === 0 || node.parts.length === 0}
      />
    ));
  const rows = section.nodes
    .filter((node) => !hasOwnCard(node))
    .map((node) => <ScaleRow key={node.category.id} node={node} accent={accent} />);
  const rowCards = rows.length > 0 ? [<RowCard key={`rows/${title}`}>{rows}</RowCard>] : [];
  return [renderTitle(pack, title, section.nodes), ...scaleCards, ...rowCards];
}

/** The keyed cards of every scale below the summary, as items for a virtualised list. */
export function renderOutlineCards(result: Result, pack: TestPack): ReactElement[] {
  const sections = getResultOutline(pack, result);
  const groups = sections.filter((section) => section.kind === 'group');
  const areGroupsFolded = groups.length > 0 && result.scores.length > MAX_UNFOLDED_SCALE_COUNT;
  const unfoldedCards = sections
    .filter(({ kind }) => kind !== 'group' || !areGroupsFolded)
    .flatMap((section, index) => renderSection(pack, section, index === 0));
  if (!areGroupsFolded) return unfoldedCards;

  return [
    ...unfoldedCards,
    renderTitle(pack, i18n.t('result:outline.foldedGroups'), groups[0].nodes),
    ...groups.map(({ title, nodes }) => (
      <FoldedGroup key={`group/${title}`} title={title} nodes={nodes} accent={pack.test.areaId} />
    )),
  ];
}
