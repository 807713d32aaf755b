import { readFileSync } from 'node:fs';

import { isMap, isNode, isScalar, isSeq, LineCounter, parseDocument } from 'yaml';

import type { FieldPath, Problem } from '@/content/build/problems';
import { splitFrontMatter } from '@/content/build/sourceFiles';
import { formatCount, formatFileName } from '@/content/tool/formatting';

/** The offset of the field at `fieldPath`, or of its nearest parent when the file lacks that field. */
function findOffset(node: unknown, [key, ...remainingPath]: FieldPath): number | undefined {
  if (isMap(node)) {
    const pair = node.items.find((item) => isScalar(item.key) && item.key.value === key);
    if (isScalar(pair?.key)) return findOffset(pair.value, remainingPath) ?? pair.key.range?.[0];
  }
  if (isSeq(node) && typeof key === 'number') {
    const entry = node.items[key];
    if (isNode(entry)) return findOffset(entry, remainingPath) ?? entry.range?.[0];
  }
  return undefined;
}

function createLineFinder(file: string): (fieldPath: FieldPath) => number {
  const text = readFileSync(file, 'utf8');
  const lineCounter = new LineCounter();
  const { contents } = parseDocument(splitFrontMatter(text)?.frontMatter ?? text, { lineCounter });
  return (fieldPath) => lineCounter.linePos(findOffset(contents, fieldPath) ?? 0).line;
}

function addLines(file: string, problems: Problem[]): Problem[] {
  if (problems.every((problem) => problem.path.length === 0)) return problems;
  const findLine = createLineFinder(file);
  return problems.map((problem) => ({ ...problem, line: problem.line ?? findLine(problem.path) }));
}

/** One `file:line: message` for each problem, in file and line order, then their count. */
export function formatProblems(problems: Problem[]): string[] {
  const files = [...new Set(problems.map(({ file }) => file))].sort();
  const lines = files.flatMap((file) =>
    addLines(
      file,
      problems.filter((problem) => problem.file === file),
    )
      .sort((a, b) => (a.line ?? 0) - (b.line ?? 0))
      .map(({ line, message }) => `${[formatFileName(file), line].filter(Boolean).join(':')}: ${message}`),
  );
  // Every test that uses a shared scale reports that scale's problems.
  const distinctLines = [...new Set(lines)];
  return [...distinctLines, '', `${formatCount(distinctLines.length, 'problem')} to mend.`];
}
