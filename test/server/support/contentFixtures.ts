import type { Content } from '@/core/contentExport';
import { getItemId } from '@/core/ids';
import { type Article, type Test, testPackSchema } from '@/core/schemas/content';

const EVIDENCE = {
  model: 'Model',
  measures: 'Measures',
  origin: 'Origin',
  licence: 'Licence',
  reliability: 'Reliability',
  sample: 'Sample',
  limits: ['Limit'],
  sources: [{ citation: 'Citation', url: 'https://example.test' }],
};

/** A likert5 test with one summed scale, whose bands split at a mean answer of 3. */
export function createPack(id: string, testFields: Partial<Test> = {}) {
  const { itemCount = 3 } = testFields;
  const categoryId = `${id}.total`;
  const band = { meaning: 'Meaning', motifs: ['lantern', 'path'] };
  return testPackSchema.parse({
    format: 1,
    test: {
      id,
      areaId: 'mental',
      title: `Title of ${id}`,
      purpose: 'Purpose',
      icon: 'leaf',
      itemCount,
      categoryCount: 1,
      shortCount: 1,
      estMinutes: 1,
      isStarter: false,
      isPremium: false,
      scoringMethod: 'sum',
      evidenceLevel: 'reflection',
      version: 1,
      revision: 1,
      audience: 'Audience',
      instructions: 'Instructions',
      prompt: 'Prompt',
      answerScale: 'likert5',
      answerOptions: [1, 2, 3, 4, 5].map((value) => ({ value, label: `Option ${value}` })),
      lead: 'total',
      isCentred: false,
      evidence: EVIDENCE,
      sections: [],
      types: [],
      ...testFields,
    },
    categories: [
      {
        id: categoryId,
        testId: id,
        name: 'Total',
        description: 'Description',
        direction: 'neutral',
        evidenceLevel: 'reflection',
        minScore: itemCount,
        maxScore: itemCount * 5,
        parts: [],
        bands: [
          { ...band, id: 'low', label: `Low on ${id}`, from: itemCount, to: itemCount * 3 },
          { ...band, id: 'high', label: `High on ${id}`, from: itemCount * 3, to: itemCount * 5 },
        ],
      },
    ],
    items: Array.from({ length: itemCount }, (_, index) => ({
      id: getItemId(id, index + 1),
      testId: id,
      categoryId,
      text: `Item ${index + 1} of ${id}`,
      order: index + 1,
      reverse: false,
      scale: 'likert5',
    })),
    shorts: [
      {
        id: `${categoryId}.low.insight`,
        testId: id,
        categoryId,
        band: `Low on ${id}`,
        bandId: 'low',
        kind: 'insight',
        title: 'Title',
        body: `Short of ${id}`,
        order: 1,
      },
    ],
  });
}

export function createArticle(id: string, fields: Partial<Article> = {}): Article {
  return {
    id,
    title: 'Title',
    summary: 'Summary',
    body: 'Body',
    areaIds: ['mental'],
    typeCodes: [],
    relatedTestId: 'free',
    motifs: ['lantern', 'path'],
    readingMinutes: 3,
    publishedAt: '2026-01-01T00:00:00.000Z',
    revision: 1,
    ...fields,
  };
}

export const CONTENT: Content = {
  packs: [
    createPack('starter', { isStarter: true }),
    createPack('premium', { isPremium: true }),
    createPack('free'),
  ],
  articles: [createArticle('first-article')],
};
