import { getPublishedItems } from '@/content/build/publishedForms';
import type { ResolvedTest } from '@/content/build/resolveTest';
import { formatCount } from '@/content/tool/formatting';
import { createRowError, type CsvRow, type CsvTable, parseRows, readCsv } from '@/content/tool/readCsv';
import { ANSWER_VALUES } from '@/core/answerScales';
import { getKeyedItems, type PackStructure } from '@/core/scoring';

const NUMBERED_HEADING = /^\D{0,24}(\d+)$/;

/** Spreadsheets may format the answer 4 as "4.0" or "4,00". */
function parseNumber(cell: string): number {
  return cell ? Number(cell.replace(',', '.')) : Number.NaN;
}

/** A title row is narrower than the header, even when it is padded with empty cells. */
function getRowWidth(cells: string[]): number {
  return cells.findLastIndex(Boolean) + 1;
}

/**
 * The indexes of the answer columns, in item order. Headings that number the items from 1 ("i1", "Q 2") are
 * matched by number, and other columns are then ignored. Otherwise every column with a heading is an item.
 */
function findAnswerColumns(headings: string[]): number[] {
  const columns = headings.flatMap((heading, index) => (heading ? [{ heading, index }] : []));
  const numberedColumns = columns
    .map(({ heading, index }) => ({ index, order: Number(NUMBERED_HEADING.exec(heading)?.[1]) }))
    .filter(({ order }) => !Number.isNaN(order))
    .sort((a, b) => a.order - b.order);
  const isNumbered =
    numberedColumns.length > 0 && numberedColumns.every(({ order }, rank) => order === rank + 1);
  return (isNumbered ? numberedColumns : columns).map(({ index }) => index);
}

/** The column of each item that the file answers: all of them, or those of the test's published form. */
function findItemColumns({ file, header }: CsvTable, test: ResolvedTest): number[] {
  const columns = findAnswerColumns(header.cells);
  if (columns.length === test.items.length) return columns;

  const { id, published } = test.source.value;
  if (published && columns.length === getPublishedItems({ form: published.form }).length) {
    return getPublishedItems(published).map(({ formIndex }) => columns[formIndex]);
  }
  throw createRowError(
    file,
    header,
    `the header has ${formatCount(columns.length, 'answer column')}, and ${id} has ${formatCount(test.items.length, 'item')}. ` +
      'Give each item one column, headed i1, i2 and so on.',
  );
}

/** Without this, a file that lacks a header would silently lose its first person. */
function assertHasHeader({ file, header }: CsvTable): void {
  const headings = header.cells.filter(Boolean);
  const numbers = headings.map(parseNumber).filter(Number.isFinite);
  const areItemNumbers = numbers.every((number, index) => number === index + 1);
  if (numbers.length > headings.length / 2 && !areItemNumbers) {
    throw createRowError(
      file,
      header,
      'it holds answers, and no header above it names them all. Add a row of headings: i1, i2 and so on.',
    );
  }
}

function parseAnswers(table: CsvTable, row: CsvRow, columns: number[], answerValues: number[]): number[] {
  return columns.map((column) => {
    const cell = row.cells[column] ?? '';
    const value = parseNumber(cell);
    if (answerValues.includes(value)) return value;
    const cause = cell ? `holds "${cell}"` : 'is empty';
    throw createRowError(
      table.file,
      row,
      `the "${table.header.cells[column]}" column ${cause}. Enter one of ${answerValues.join(', ')}, or remove the row.`,
    );
  });
}

/** Each person's answers, in item order. For a file that holds only the published form, they stop where it ends. */
export function readResponses(file: string, test: ResolvedTest): number[][] {
  const table = readCsv(file, getRowWidth);
  assertHasHeader(table);
  const columns = findItemColumns(table, test);
  const answerValues = ANSWER_VALUES[test.source.value.answers.scale];
  return parseRows(table, (row) => parseAnswers(table, row, columns, answerValues));
}

/** Narrows a test to its first `itemCount` items and the categories that those complete. */
export function keepAnsweredPart<T extends PackStructure>(test: T, itemCount: number): T {
  return {
    ...test,
    items: test.items.slice(0, itemCount),
    categories: test.categories.filter(({ id }) =>
      getKeyedItems(test, id).every(({ item }) => item.order <= itemCount),
    ),
  };
}
