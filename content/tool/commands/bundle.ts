import { loadContent } from '@/content/build/loadContent';
import { createFileError } from '@/content/build/problems';
import { formatFileName } from '@/content/tool/formatting';
import { writeTextFile } from '@/content/tool/writeTextFile';
import { catalogueSchema, PACK_FORMAT_VERSION } from '@/core/schemas/content';

/** Writes what the app ships with, so that a first launch needs no network. */
export function runBundle(contentDirectory: string, outputFile: string): string[] {
  const { packs } = loadContent(contentDirectory);
  const pack = packs.find(({ test }) => test.isStarter);
  if (!pack)
    throw createFileError(contentDirectory, 'There is no starter test. Give one test "access: starter".');
  // Parsing strips each test to its summary, so no premium content reaches the app's bundle.
  const catalogue = catalogueSchema.parse({
    format: PACK_FORMAT_VERSION,
    tests: packs.map(({ test }) => test),
  });

  writeTextFile(outputFile, JSON.stringify({ catalogue, pack }));
  return [`Wrote ${formatFileName(outputFile)}.`];
}
