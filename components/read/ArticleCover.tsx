import type { ReactElement } from 'react';

import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { composeScene } from '@/core/scene/composeScene';
import type { Article } from '@/core/schemas/content';

/** Fills its parent. */
export function ArticleCover({
  article: { title, areaIds, typeCodes, motifs },
}: {
  article: Article;
}): ReactElement {
  const cues = [{ label: title, motifs, isDifficult: false }];
  return <SceneDrawing scene={composeScene({ area: areaIds[0], typeCode: typeCodes.at(0), cues })} />;
}
