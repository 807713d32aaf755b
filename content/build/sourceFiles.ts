import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { load, YAMLException } from 'js-yaml';

import { ContentError, createFileError, type Located, locateEntries } from '@/content/build/problems';
import { readTextFile } from '@/content/build/readTextFile';
import {
  type ArticleSource,
  frontMatterSchema,
  type NormsSource,
  normsSourceSchema,
  type ScaleSource,
  sharedScalesSourceSchema,
  type TestSource,
  testSourceSchema,
} from '@/content/build/sourceSchemas';
import { validateSource } from '@/content/build/validateSource';
import { slugSchema } from '@/core/schemas/content';

export const DEFAULT_CONTENT_DIRECTORY = path.resolve(__dirname, '..');

export const SOURCE_EXTENSIONS = { tests: '.yaml', scales: '.yaml', norms: '.json', articles: '.md' };

export type SourceKind = keyof typeof SOURCE_EXTENSIONS;

export function getSourceFile(contentDirectory: string, kind: SourceKind, id: string): string {
  return path.join(contentDirectory, kind, id + SOURCE_EXTENSIONS[kind]);
}

export function getSourceId(file: string): string {
  return path.parse(file).name;
}

/** Omits hidden files, which editors and operating systems leave behind. */
export function listFiles(directory: string): string[] {
  const names = existsSync(directory) ? readdirSync(directory).sort() : [];
  return names.filter((name) => !name.startsWith('.')).map((name) => path.join(directory, name));
}

export function listSourceFiles(contentDirectory: string, kind: SourceKind): string[] {
  return listFiles(path.join(contentDirectory, kind)).filter((file) =>
    file.endsWith(SOURCE_EXTENSIONS[kind]),
  );
}

// js-yaml parses about eight times faster than `yaml`, which the tool uses for positions and edits.
export function parseYaml(file: string, text: string): unknown {
  try {
    return load(text, { maxAliases: 0 });
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error;
    const message =
      `The file cannot be read from here on (${error.reason}). On this line and the one above, ` +
      'check that quotes and brackets are closed and that the indentation uses spaces and lines up.';
    throw new ContentError([{ file, path: [], line: (error.mark?.line ?? 0) + 1, message }]);
  }
}

export function readTestSource(file: string): Located<TestSource> {
  return validateSource(file, testSourceSchema, parseYaml(file, readTextFile(file)));
}

export function readSharedScales(file: string): Located<ScaleSource>[] {
  const source = validateSource(file, sharedScalesSourceSchema, parseYaml(file, readTextFile(file)));
  return locateEntries(source, 'scales', source.value.scales);
}

export function readNormsSource(contentDirectory: string, testId: string): NormsSource | undefined {
  const file = getSourceFile(contentDirectory, 'norms', testId);
  if (!existsSync(file)) return undefined;
  const text = readTextFile(file);
  try {
    return normsSourceSchema.parse(JSON.parse(text));
  } catch {
    throw createFileError(
      file,
      `The figures are damaged. Delete the file and run: npm run content -- norms ${testId} FILE.csv`,
    );
  }
}

/** `frontMatter` keeps its opening `---`, so that its line numbers are those of the file. */
export function splitFrontMatter(text: string): { frontMatter: string; body: string } | undefined {
  const match = /^(---\r?\n.*?\n)---\r?\n(.*)$/s.exec(text);
  return match ? { frontMatter: match[1], body: match[2].replaceAll('\r\n', '\n').trim() } : undefined;
}

export function assertValidId(file: string, id: string): void {
  if (slugSchema.safeParse(id).success) return;
  throw createFileError(
    file,
    `"${id}" cannot be a name. Use small letters, digits and hyphens, with a letter first.`,
  );
}

export function readArticleSource(file: string): Located<ArticleSource> {
  const id = getSourceId(file);
  assertValidId(file, id);
  const parts = splitFrontMatter(readTextFile(file));
  if (!parts?.body) {
    throw createFileError(
      file,
      'Start the article with its fields between two lines of ---, then add its text.',
    );
  }
  const fields = validateSource(file, frontMatterSchema, parseYaml(file, parts.frontMatter));
  return { ...fields, value: { ...fields.value, id, body: parts.body } };
}
