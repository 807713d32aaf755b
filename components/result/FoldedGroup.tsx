import type { ReactElement } from 'react';

import { DetailRow } from '@/components/kit/DetailRow';
import { RowCard } from '@/components/kit/RowCard';
import { DisclosureButton, useDisclosure } from '@/components/result/disclosure';
import { ScaleRow } from '@/components/result/ScaleRow';
import type { AccentName } from '@/constants/palette';
import type { ScaleNode } from '@/core/resultOutline';

interface FoldedGroupProps {
  title: string;
  nodes: ScaleNode[];
  accent: AccentName;
}

/** While folded it names its scales, so that one can be found without opening every group. */
export function FoldedGroup({ title, nodes, accent }: FoldedGroupProps): ReactElement {
  const disclosure = useDisclosure(`group/${title}`);
  return (
    <RowCard>
      <DisclosureButton {...disclosure}>
        <DetailRow title={title} detail={nodes.map(({ score }) => score.name).join(', ')} />
      </DisclosureButton>
      {disclosure.isExpanded &&
        nodes.map((node) => <ScaleRow key={node.category.id} node={node} accent={accent} />)}
    </RowCard>
  );
}
