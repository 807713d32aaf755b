import { type Content, type ContentTables, flattenContent } from '@/core/contentExport';
import {
  type ArticlePack,
  type Catalogue,
  PACK_FORMAT_VERSION,
  type TestPack,
  type TestSummary,
  testSummarySchema,
} from '@/core/schemas/content';

type DownloadableTables = Omit<ContentTables, 'tests'> & { tests: TestSummary[] };

/** Parsing strips the fields that are not part of a summary. */
function toSummary({ test }: TestPack): TestSummary {
  return testSummarySchema.parse(test);
}

export function buildCatalogue({ packs }: Content): Catalogue {
  return { format: PACK_FORMAT_VERSION, tests: packs.map(toSummary) };
}

export function buildArticlePack({ articles }: Content): ArticlePack {
  return { format: PACK_FORMAT_VERSION, articles };
}

/** Tests outside `downloadablePacks` appear as summaries only. */
export function buildContentTables(content: Content, downloadablePacks: TestPack[]): DownloadableTables {
  return {
    ...flattenContent({ packs: downloadablePacks, articles: content.articles }),
    tests: content.packs.map((pack) => (downloadablePacks.includes(pack) ? pack.test : toSummary(pack))),
  };
}
