import { createFileError } from '@/content/build/problems';
import { getSourceFile, readNormsSource } from '@/content/build/sourceFiles';
import type { NormsSource } from '@/content/build/sourceSchemas';
import { computeStatistics, type ScaleStatistics } from '@/content/tool/computeStatistics';
import { formatFileName } from '@/content/tool/formatting';
import { loadTest } from '@/content/tool/loadTest';
import { keepAnsweredPart, readResponses } from '@/content/tool/readResponses';
import { writeTextFile } from '@/content/tool/writeTextFile';

const DEFAULT_SAMPLE_NAME = 'respondents';
const COLUMN_WIDTH = 9;

function formatTable(scales: NormsSource['scales']): string[] {
  const rows = [
    ['scale', 'alpha', 'mean', 'SD', 'error'],
    ...Object.entries(scales).map(([key, { alpha, mean, standardDeviation, standardError }]) => [
      key,
      ...[alpha, mean, standardDeviation, standardError].map((figure) => figure.toFixed(2)),
    ]),
  ];
  const keyWidth = Math.max(...rows.map(([key]) => key.length));
  return rows.map(
    ([key, ...cells]) => key.padEnd(keyWidth) + cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join(''),
  );
}

function serializeEntries(record: object, indent: string): string {
  return Object.entries(record)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${indent}${JSON.stringify(key)}: ${JSON.stringify(value)}`)
    .join(',\n');
}

/** One scale a line, which keeps the file short and its diffs readable. */
function serializeNorms({ scales, ...sample }: NormsSource): string {
  return `{\n${serializeEntries(sample, '  ')},\n  "scales": {\n${serializeEntries(scales, '    ')}\n  }\n}\n`;
}

function assertScoresVary(responsesFile: string, key: string, { frequencies }: ScaleStatistics): void {
  if (frequencies.length > 1) return;
  throw createFileError(
    responsesFile,
    `Everyone here has the same "${key}" score, so nothing can be computed. Add more people.`,
  );
}

export function runNorms(
  contentDirectory: string,
  testId: string,
  responsesFile: string,
  sampleName?: string,
): string[] {
  const test = loadTest(contentDirectory, testId);
  const responses = readResponses(responsesFile, test);
  const scales: NormsSource['scales'] = {};
  for (const category of keepAnsweredPart(test, responses[0].length).categories) {
    const { key } = category.source.value;
    scales[key] = computeStatistics(test, category, responses);
    assertScoresVary(responsesFile, key, scales[key]);
  }
  const { published } = test.source.value;
  const norms: NormsSource = {
    form: published?.form,
    sampleName: sampleName || (readNormsSource(contentDirectory, testId)?.sampleName ?? DEFAULT_SAMPLE_NAME),
    sampleSize: responses.length,
    scales,
  };
  const file = getSourceFile(contentDirectory, 'norms', testId);
  writeTextFile(file, serializeNorms(norms));

  return [
    ...formatTable(scales),
    '',
    `Wrote these figures and the percentiles of ${norms.sampleSize.toLocaleString('en')} ${norms.sampleName} to ${formatFileName(file)}.`,
    published
      ? 'Bands of published scales follow these figures. Raise the test’s version and revision to publish.'
      : 'The app shows figures only for published scales, and this test has none.',
  ];
}
