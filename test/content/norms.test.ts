import { loadContent } from '@/content/build/loadContent';
import { getPublishedItems } from '@/content/build/publishedForms';
import { readNormsSource } from '@/content/build/sourceFiles';
import { runNorms } from '@/content/tool/commands/norms';
import {
  captureProblems,
  createContentDirectory,
  expectOneProblem,
  writeResponses,
} from '@/test/content/contentDirectories';
import {
  createItems,
  createScale,
  createTest,
  formatYaml,
  type TestFixture,
} from '@/test/content/sourceFixtures';

describe('on a worked example', () => {
  // After reversing item 3 the rows are 1 2 1, 3 2 3 and 5 5 2. The item variances are 4, 3 and 1.
  // The sums 4, 8 and 12 have variance 16, so alpha is 3/2 × (1 − 8/16).
  const rows = [
    [1, 2, 5],
    [3, 2, 3],
    [5, 5, 4],
  ];
  const items = createItems(['calm']).map((item, index) => ({ ...item, reverse: index === 2 }));

  function createDirectory(scoring: 'sum' | 'mean' = 'sum') {
    return createContentDirectory([createTest({ scoring, scales: [createScale('calm')], items })]);
  }

  test('computes alpha, mean, SD, standard error and frequencies', () => {
    const directory = createDirectory();
    runNorms(directory, 'sample', writeResponses(rows));
    expect(readNormsSource(directory, 'sample')?.scales.calm).toEqual({
      alpha: 0.75,
      mean: 8,
      standardDeviation: 4,
      standardError: 2,
      frequencies: [
        [4, 1],
        [8, 1],
        [12, 1],
      ],
    });
  });

  test('gives means the same alpha as sums', () => {
    const directory = createDirectory('mean');
    runNorms(directory, 'sample', writeResponses(rows));
    expect(readNormsSource(directory, 'sample')?.scales.calm).toMatchObject({ alpha: 0.75, mean: 2.6667 });
  });

  test('keeps the sample name when none is given', () => {
    const directory = createDirectory();
    runNorms(directory, 'sample', writeResponses(rows), 'students');
    runNorms(directory, 'sample', writeResponses([...rows, ...rows]));
    expect(readNormsSource(directory, 'sample')).toMatchObject({ sampleName: 'students', sampleSize: 6 });
  });

  test('refuses a sample without variance', () => {
    const problems = captureProblems(() =>
      runNorms(createDirectory(), 'sample', writeResponses([rows[0], rows[0]])),
    );
    expectOneProblem(problems, 'Everyone here has the same "calm" score');
  });
});

describe('on a published scale', () => {
  const sharedScale = createScale('E1', [0, 30, 75]);
  const bands = sharedScale.bands.map(({ from, ...band }) => ({ ...band, fromPercentile: from }));
  // Five people whose E1 sums are 10, 20, 30, 40 and 50, at the percentiles 10, 30, 50, 70 and 90.
  const wholeFormRows = [1, 2, 3, 4, 5].map((points) =>
    getPublishedItems({ form: 'ipip-neo-300' }).map(({ scale, reverse }) => {
      if (scale !== 'E1') return 3;
      return reverse ? 6 - points : points;
    }),
  );

  function createDirectory(scales: TestFixture['scales'] = []) {
    const source = createTest({
      scoring: 'sum',
      published: { form: 'ipip-neo-300', scales: ['E1'] },
      scales,
      minutes: 2,
    });
    return createContentDirectory([source], {
      'scales/shared.yaml': formatYaml({ scales: [{ ...sharedScale, bands }] }),
    });
  }

  function compileWithNorms(directory: string) {
    runNorms(directory, 'sample', writeResponses(wholeFormRows));
    return loadContent(directory).packs[0].categories;
  }

  test('asks for norms before it compiles', () => {
    expectOneProblem(
      captureProblems(() => loadContent(createDirectory())),
      'Run: npm run content -- norms sample',
    );
  });

  test('takes its items from a file of the whole form', () => {
    expect(compileWithNorms(createDirectory())[0].norms).toMatchObject({ sampleSize: 5, mean: 30, alpha: 1 });
  });

  test('starts each band at the lowest score that reaches its percentile', () => {
    expect(compileWithNorms(createDirectory())[0].bands.map(({ from }) => from)).toEqual([10, 20, 41]);
  });

  test('validates that scale and not the test’s own', () => {
    const categories = compileWithNorms(createDirectory([createScale('calm', [3, 9])]));
    expect(categories.map(({ evidenceLevel }) => evidenceLevel)).toEqual(['validated', 'research-based']);
  });
});
