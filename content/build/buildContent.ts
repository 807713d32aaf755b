import { checkUniqueScaleKeys } from '@/content/build/checkStructure';
import { compileArticle } from '@/content/build/compileArticle';
import { compileTest } from '@/content/build/compileTest';
import { createFileError, type Located, mapCollectingProblems, type Problem } from '@/content/build/problems';
import { type ResolvedTest, resolveTest } from '@/content/build/resolveTest';
import {
  getSourceId,
  listSourceFiles,
  readArticleSource,
  readNormsSource,
  readSharedScales,
  readTestSource,
} from '@/content/build/sourceFiles';
import type { ArticleSource, ScaleSource, TestSource } from '@/content/build/sourceSchemas';
import { AREA_IDS } from '@/core/areas';
import type { Content } from '@/core/contentExport';
import type { Article, TestPack } from '@/core/schemas/content';

export interface CompiledTest extends ResolvedTest {
  pack: TestPack;
}

/** Everything that could be read or compiled, and the structural problems of the rest. */
export interface ContentBuild {
  /** Includes the tests whose files could not be read. */
  testIds: string[];
  tests: Located<TestSource>[];
  sharedScales: Located<ScaleSource>[];
  articles: Located<ArticleSource>[];
  compiledTests: CompiledTest[];
  content: Content;
  problems: Problem[];
}

function comparePacks({ test: a }: TestPack, { test: b }: TestPack): number {
  return (
    Number(b.isStarter) - Number(a.isStarter) ||
    Number(a.isPremium) - Number(b.isPremium) ||
    AREA_IDS.indexOf(a.areaId) - AREA_IDS.indexOf(b.areaId) ||
    a.title.localeCompare(b.title, 'en')
  );
}

function compareArticles(a: Article, b: Article): number {
  return Date.parse(b.publishedAt) - Date.parse(a.publishedAt);
}

export function buildContent(contentDirectory: string): ContentBuild {
  const testFiles = listSourceFiles(contentDirectory, 'tests');
  if (testFiles.length === 0) {
    throw createFileError(contentDirectory, 'There are no tests here. Name the directory that holds tests/.');
  }
  const tests = mapCollectingProblems(testFiles, readTestSource);
  const scaleFiles = mapCollectingProblems(listSourceFiles(contentDirectory, 'scales'), readSharedScales);
  const articles = mapCollectingProblems(listSourceFiles(contentDirectory, 'articles'), readArticleSource);
  const sharedScales = scaleFiles.values.flat();
  const compiledTests = mapCollectingProblems(tests.values, (source) => {
    const test = resolveTest(source, sharedScales);
    return { ...test, pack: compileTest(test, readNormsSource(contentDirectory, source.value.id)) };
  });

  return {
    testIds: testFiles.map(getSourceId),
    tests: tests.values,
    sharedScales,
    articles: articles.values,
    compiledTests: compiledTests.values,
    content: {
      packs: compiledTests.values.map(({ pack }) => pack).sort(comparePacks),
      articles: articles.values.map(({ value }) => compileArticle(value)).sort(compareArticles),
    },
    problems: [
      ...[tests, scaleFiles, articles, compiledTests].flatMap(({ problems }) => problems),
      ...checkUniqueScaleKeys(sharedScales),
    ],
  };
}
