import { readFileSync, statSync } from 'node:fs';

import { createFileError } from '@/content/build/problems';

const MAX_FILE_MEGABYTES = 100;

/** Decodes UTF-8, dropping a byte-order mark. */
export function readTextFile(file: string): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw createFileError(file, 'There is no such file. Check the spelling of its name.');
  if (stats.size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw createFileError(file, `The file is larger than ${MAX_FILE_MEGABYTES} MB. Use a smaller one.`);
  }
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError(file, 'The file is not UTF-8 text. Save it again as "UTF-8" or "CSV UTF-8".');
  }
}
