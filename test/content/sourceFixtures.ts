import { mkdtempSync } from 'node:fs';
import path from 'node:path';

import { dump } from 'js-yaml';
import type * as z from 'zod';

import type { testSourceSchema } from '@/content/build/sourceSchemas';
import { estimateMinutes } from '@/content/tool/estimateMinutes';
import { writeTextFile } from '@/content/tool/writeTextFile';
import { createRandom, pickOption } from '@/core/scene/random';

type TestInput = z.input<typeof testSourceSchema>;
type ScaleFixture = NonNullable<TestInput['scales']>[number];
type ItemFixture = NonNullable<TestInput['items']>[number];
type BandFixture = ScaleFixture['bands'][number];

export type TestFixture = TestInput & { scales: ScaleFixture[]; items: ItemFixture[] };

const SYLLABLES = [...'bdfgklmnprstvz'].flatMap((consonant) =>
  [...'aeiou'].map((vowel) => consonant + vowel),
);

/** Pseudo-words that differ for every `seed`, so that fixtures pass the repetition rules. */
export function generateText(seed: string, wordCount: number): string {
  const random = createRandom(seed);
  return Array.from(
    { length: wordCount },
    () => pickOption(SYLLABLES, random) + pickOption(SYLLABLES, random),
  ).join(' ');
}

function createBand(scaleKey: string, id: string, from: number): BandFixture {
  const label = `${scaleKey} ${id}`;
  return {
    id,
    from,
    label,
    meaning: generateText(`${label} meaning`, 16),
    motifs: ['lantern', 'bridge'],
    insight: { title: `${label} insight`, body: generateText(`${label} insight`, 45) },
    action: {
      title: `${label} action`,
      body: generateText(`${label} action`, 45),
      goal: { title: 'Take a walk', category: 'body', perWeek: 3 },
    },
  };
}

export function createScale(key: string, bandEdges = [1, 2.5, 3.5]): ScaleFixture {
  return {
    key,
    name: `Name of ${key}`,
    description: generateText(key, 14),
    direction: 'neutral',
    bands: bandEdges.map((from, index) => createBand(key, `band-${index + 1}`, from)),
  };
}

/** Interleaves `countPerScale` items of each scale. */
export function createItems(scaleKeys: string[], countPerScale = 3): ItemFixture[] {
  return Array.from({ length: countPerScale }, (_, index) =>
    scaleKeys.map((scale) => ({ scale, text: `Statement ${index + 1} on ${scale}.` })),
  ).flat();
}

/** A starter test that passes every rule, with the scales `calm` and `bold` unless `overrides` has others. */
export function createTest(overrides: Partial<TestFixture> = {}): TestFixture {
  const scales = overrides.scales ?? [createScale('calm'), createScale('bold')];
  const items = overrides.items ?? createItems(scales.map(({ key }) => key));
  return {
    id: 'sample',
    version: 1,
    revision: 1,
    title: 'Sample',
    area: 'social',
    access: 'starter',
    icon: 'compass',
    minutes: estimateMinutes(items.length),
    scoring: 'mean',
    lead: 'standout',
    purpose: 'A sample purpose.',
    audience: 'Any adult.',
    instructions: 'Answer for a usual week.',
    prompt: 'How often?',
    answers: { scale: 'likert5', labels: ['Never', 'Rarely', 'Sometimes', 'Often', 'Always'] },
    evidence: {
      level: 'research-based',
      model: 'A model',
      measures: 'Some habits.',
      origin: 'Our own questions.',
      licence: 'Our own.',
      reliability: 'Not measured.',
      sample: 'None.',
      limits: ['Habits change.'],
      sources: [{ citation: 'A source.', url: 'https://example.org/source' }],
    },
    ...overrides,
    scales,
    items,
  };
}

export function createArticleText(overrides: object = {}, body = generateText('article', 600)): string {
  const fields = {
    title: 'An article',
    summary: 'A summary.',
    areas: ['social'],
    test: 'sample',
    motifs: ['lantern', 'jetty'],
    published: '2027-01-08',
    revision: 1,
    ...overrides,
  };
  return `---\n${dump(fields)}---\n${body}\n`;
}

export function formatYaml(value: object): string {
  return dump(value, { lineWidth: -1, noRefs: true });
}

/** `otherFiles` maps paths within the new content directory to their text. */
export function writeContentDirectory(
  parentDirectory: string,
  tests: TestFixture[],
  otherFiles: Record<string, string> = {},
): string {
  const directory = mkdtempSync(path.join(parentDirectory, 'content-'));
  for (const test of tests) writeTextFile(path.join(directory, 'tests', `${test.id}.yaml`), formatYaml(test));
  for (const [name, text] of Object.entries(otherFiles)) writeTextFile(path.join(directory, name), text);
  return directory;
}
