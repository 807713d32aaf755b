import type { ContentBuild } from '@/content/build/buildContent';
import { type Problem, reportUnless } from '@/content/build/problems';
import { readTextFile } from '@/content/build/readTextFile';

/** Captures the destination of `[text](destination)`, `[label]: destination`, `<scheme:…>` and `scheme://…`. */
const LINK_PATTERNS = [
  /\]\(\s*<?([^\s)>]*)/g,
  /^[ >]*\[[^\]]+\]:\s*<?([^\s>]+)/gm,
  /<([\w+.-]+[:@][^\s>]+)>/g,
  /(?<=\s)(\w+:\/\/\S+)/g,
];

function checkLinks(file: string): Problem[] {
  const text = readTextFile(file);
  return LINK_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])
    .filter(([, destination]) => !destination.startsWith('https://'))
    .map((match) => ({
      file,
      path: [],
      line: text.slice(0, match.index).split('\n').length,
      message: `The app will not open the link "${match[1]}". Use a full address that starts with https://.`,
    }));
}

export function checkArticles({ articles, testIds }: ContentBuild): Problem[] {
  return articles.flatMap((article) => [
    ...reportUnless(
      testIds.includes(article.value.test),
      article,
      ['test'],
      `There is no test called "${article.value.test}". Use the name of a file in tests/, without .yaml.`,
    ),
    ...checkLinks(article.file),
  ]);
}
