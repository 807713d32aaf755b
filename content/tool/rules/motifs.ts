import type { ContentBuild } from '@/content/build/buildContent';
import { locateEntries, type Problem, reportUnless, type SourceLocation } from '@/content/build/problems';
import { locateAllBands } from '@/content/tool/rules/locateContent';

function checkDistinctMotifs(motifs: string[], parent: SourceLocation): Problem[] {
  return reportUnless(
    new Set(motifs).size === motifs.length,
    parent,
    ['motifs'],
    'A motif is named twice. Replace one with a different motif.',
  );
}

export function checkMotifs(build: ContentBuild): Problem[] {
  const portraits = build.tests.flatMap((test) => locateEntries(test, 'types', test.value.types));
  return [
    ...[...locateAllBands(build), ...build.articles].flatMap((parent) =>
      checkDistinctMotifs(parent.value.motifs, parent),
    ),
    ...portraits.flatMap((portrait) =>
      checkDistinctMotifs(
        portrait.value.motifs.map(({ motif }) => motif),
        portrait,
      ),
    ),
  ];
}
