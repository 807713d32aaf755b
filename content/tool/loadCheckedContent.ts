import path from 'node:path';

import { buildContent, type ContentBuild } from '@/content/build/buildContent';
import { assertNoProblems, type Problem } from '@/content/build/problems';
import { listFiles, SOURCE_EXTENSIONS } from '@/content/build/sourceFiles';
import { checkArticles } from '@/content/tool/rules/articles';
import { checkClaims } from '@/content/tool/rules/claims';
import { checkFreeTier } from '@/content/tool/rules/freeTier';
import { checkLabels } from '@/content/tool/rules/labels';
import { checkLengths } from '@/content/tool/rules/lengths';
import { checkMotifs } from '@/content/tool/rules/motifs';
import { checkReachability } from '@/content/tool/rules/reachability';
import { checkRepetition } from '@/content/tool/rules/repetition';
import { checkTestDesign } from '@/content/tool/rules/testDesign';
import { checkTypeAxes } from '@/content/tool/rules/typeAxes';
import type { Content } from '@/core/contentExport';

const EDITORIAL_RULES = [
  checkArticles,
  checkClaims,
  checkFreeTier,
  checkLabels,
  checkLengths,
  checkMotifs,
  checkReachability,
  checkRepetition,
  checkTestDesign,
  checkTypeAxes,
];

function checkFileExtensions(contentDirectory: string): Problem[] {
  return Object.entries(SOURCE_EXTENSIONS).flatMap(([kind, extension]) =>
    listFiles(path.join(contentDirectory, kind))
      .filter((file) => !file.endsWith(extension))
      .map((file) => ({
        file,
        path: [],
        message: `Only ${extension} files are read here. Rename or move this one.`,
      })),
  );
}

export function checkEditorialRules(build: ContentBuild, contentDirectory: string): Problem[] {
  return [
    ...checkFileExtensions(contentDirectory),
    ...EDITORIAL_RULES.flatMap((checkRule) => checkRule(build)),
  ];
}

/** Like `loadContent`, but its ContentError also holds every breach of an editorial rule. */
export function loadCheckedContent(contentDirectory: string): Content {
  const build = buildContent(contentDirectory);
  assertNoProblems([...build.problems, ...checkEditorialRules(build, contentDirectory)]);
  return build.content;
}
