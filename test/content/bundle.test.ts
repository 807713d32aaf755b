import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runBundle } from '@/content/tool/commands/bundle';
import { catalogueSchema, testPackSchema } from '@/core/schemas/content';
import { createContentDirectory } from '@/test/content/contentDirectories';
import { createTest } from '@/test/content/sourceFixtures';

function createBundleText() {
  const directory = createContentDirectory([
    createTest(),
    createTest({ id: 'paid', access: 'premium', instructions: 'Members only.' }),
  ]);
  const outputFile = path.join(directory, 'assets', 'starter.json');
  runBundle(directory, outputFile);
  return readFileSync(outputFile, 'utf8');
}

test('holds the starter’s whole pack', () => {
  expect(testPackSchema.parse(JSON.parse(createBundleText()).pack).test.id).toBe('sample');
});

test('lists every test in the catalogue', () => {
  const { tests } = catalogueSchema.parse(JSON.parse(createBundleText()).catalogue);
  expect(tests.map(({ id }) => id)).toEqual(['sample', 'paid']);
});

test('holds no more of a premium test than its summary', () => {
  expect(createBundleText()).not.toContain('Members only.');
});
