import { compileBands } from '@/content/build/compileBands';
import {
  assertNoProblems,
  mapCollectingProblems,
  type Problem,
  reportUnless,
} from '@/content/build/problems';
import type { ResolvedCategory, ResolvedTest } from '@/content/build/resolveTest';
import type { BandSource, NormsSource, TestSource } from '@/content/build/sourceSchemas';
import { ANSWER_VALUES } from '@/core/answerScales';
import {
  type Category,
  PACK_FORMAT_VERSION,
  type Short,
  type Test,
  type TestPack,
} from '@/core/schemas/content';
import { getKeyedItems, getScoreRange } from '@/core/scoring';

type TestCounts = Pick<Test, 'itemCount' | 'categoryCount' | 'shortCount'>;

function checkNormsCoverage({ source, categories }: ResolvedTest, norms: NormsSource | undefined): Problem[] {
  const { id, published } = source.value;
  if (!published) return [];
  const keys = categories
    .filter(({ isPublished }) => isPublished)
    .map((category) => category.source.value.key);
  return reportUnless(
    norms?.form === published.form && keys.every((key) => key in norms.scales),
    source,
    ['published'],
    `These published scales have no comparison figures yet. Run: npm run content -- norms ${id} FILE.csv`,
  );
}

function compileCategory(
  test: ResolvedTest,
  category: ResolvedCategory,
  normsSource: NormsSource | undefined,
): Category {
  const { key, name, description, direction, group } = category.source.value;
  const range = getScoreRange(test.rule, category, getKeyedItems(test, category.id));
  const norms =
    category.isPublished && normsSource
      ? { sampleName: normsSource.sampleName, sampleSize: normsSource.sampleSize, ...normsSource.scales[key] }
      : undefined;
  return {
    id: category.id,
    testId: test.source.value.id,
    name,
    description,
    direction,
    evidenceLevel: norms ? 'validated' : test.source.value.evidence.level,
    minScore: range.min,
    maxScore: range.max,
    bands: compileBands(category.source, range, norms),
    parts: category.parts,
    group,
    poles: category.poles,
    norms,
  };
}

function compileBandShorts(testId: string, categoryId: string, band: BandSource): Omit<Short, 'order'>[] {
  const references = { testId, categoryId, band: band.label, bandId: band.id };
  const { perWeek, ...goal } = band.action.goal;
  return [
    { id: `${categoryId}.${band.id}.insight`, ...references, kind: 'insight', ...band.insight },
    {
      id: `${categoryId}.${band.id}.action`,
      ...references,
      kind: 'action',
      ...band.action,
      goal: { ...goal, targetPerWeek: perWeek },
    },
  ];
}

function compileShorts(test: ResolvedTest): Short[] {
  const testId = test.source.value.id;
  return test.categories
    .flatMap(({ id, source }) => source.value.bands.flatMap((band) => compileBandShorts(testId, id, band)))
    .map((short, index) => ({ ...short, order: index + 1 }));
}

function compileTestFields(test: TestSource, counts: TestCounts): Test {
  const { level, ...evidence } = test.evidence;
  const { scale, labels } = test.answers;
  return {
    id: test.id,
    areaId: test.area,
    title: test.title,
    purpose: test.purpose,
    icon: test.icon,
    ...counts,
    estMinutes: test.minutes,
    isStarter: test.access === 'starter',
    isPremium: test.access === 'premium',
    scoringMethod: test.scoring,
    evidenceLevel: level,
    version: test.version,
    revision: test.revision,
    audience: test.audience,
    instructions: test.instructions,
    recallPeriod: test.recallPeriod,
    prompt: test.prompt,
    answerScale: scale,
    answerOptions: labels.map((label, index) => ({ value: ANSWER_VALUES[scale][index], label })),
    lead: test.lead,
    isCentred: test.centred,
    evidence,
    ...(test.officialWording && { hasOfficialWording: true }),
    sections: test.sections,
    types: test.types,
  };
}

export function compileTest(test: ResolvedTest, norms: NormsSource | undefined): TestPack {
  assertNoProblems(checkNormsCoverage(test, norms));
  const { values: categories, problems } = mapCollectingProblems(test.categories, (category) =>
    compileCategory(test, category, norms),
  );
  assertNoProblems(problems);

  const { items } = test;
  const shorts = compileShorts(test);
  const counts = { itemCount: items.length, categoryCount: categories.length, shortCount: shorts.length };
  return {
    format: PACK_FORMAT_VERSION,
    test: compileTestFields(test.source.value, counts),
    categories,
    items,
    shorts,
  };
}
