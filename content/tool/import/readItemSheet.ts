import { findDuplicates } from '@/content/build/findDuplicates';
import { createFileError } from '@/content/build/problems';
import type { ItemSource } from '@/content/build/sourceSchemas';
import { getItemWording } from '@/content/tool/itemWording';
import { createRowError, type CsvRow, type CsvTable, parseRows, readCsv } from '@/content/tool/readCsv';
import { MAX_BATCH_SIZE } from '@/core/limits';
import { TYPE_CODES } from '@/core/typeCodes';

const COLUMNS = ['text', 'scale', 'reverse', 'prompt', 'pole', 'first', 'second', 'high'] as const;
const TRUE_WORDS = ['yes', 'y', 'true', 'x', '1'];
const FALSE_WORDS = ['no', 'n', 'false', '0'];
const POLE_LETTERS = [...new Set(TYPE_CODES.join(''))];

export type Column = (typeof COLUMNS)[number];

export interface ItemRow {
  row: CsvRow;
  /** Its `scale` is the cell as typed: a key, a name or nothing. */
  item: ItemSource;
}

export interface ItemSheet {
  file: string;
  header: CsvRow;
  rows: ItemRow[];
  ignoredHeadings: string[];
}

function isColumn(heading: string): heading is Column {
  return COLUMNS.some((column) => column === heading);
}

function assertValidHeader({ file, header }: CsvTable): void {
  const headings = header.cells;
  if (!headings.includes('text')) {
    throw createRowError(file, header, 'no column is headed "text". Put that heading above the items.');
  }
  // Other columns are ignored, but ignoring "reversed" would change the scoring.
  const misspeltHeading = headings.find((heading) => /\brev(ers|\b)/.test(heading) && !isColumn(heading));
  if (misspeltHeading)
    throw createRowError(file, header, `a column is headed "${misspeltHeading}". Head it "reverse".`);
  const [repeat] = findDuplicates(headings.filter(isColumn), (heading) => heading);
  if (repeat) throw createRowError(file, header, `two columns are headed "${repeat.duplicate}". Remove one.`);
}

function parseItem({ file, header }: CsvTable, row: CsvRow): ItemSource {
  function readCell(column: Column): string {
    const cell = (row.cells[header.cells.indexOf(column)] ?? '').replace(/\s+/g, ' ');
    if (!/\p{Control}/u.test(cell)) return cell;
    throw createRowError(file, row, `the "${column}" column holds an invisible character. Type it again.`);
  }
  function readRequiredCell(column: Column): string {
    if (!readCell(column))
      throw createRowError(file, row, `the "${column}" column is empty. Fill it in, or remove the row.`);
    return readCell(column);
  }
  function readChoice(column: Column, choices: string[]): string {
    const cell = readRequiredCell(column);
    const choice = choices.find((candidate) => candidate.toLowerCase() === cell.toLowerCase());
    if (!choice)
      throw createRowError(
        file,
        row,
        `the "${column}" column holds "${cell}". Enter one of ${choices.join(', ')}.`,
      );
    return choice;
  }

  const item: ItemSource = { scale: readCell('scale'), text: readRequiredCell('text'), reverse: false };
  if (readCell('reverse'))
    item.reverse = TRUE_WORDS.includes(readChoice('reverse', [...TRUE_WORDS, ...FALSE_WORDS]));
  if (readCell('prompt')) item.prompt = readCell('prompt');
  if (readCell('pole')) item.pole = readChoice('pole', POLE_LETTERS);
  if (readCell('first') || readCell('second') || readCell('high')) {
    const statementColumns: Column[] = ['first', 'second'];
    const highColumn = readChoice('high', statementColumns);
    item.pair = statementColumns.map((column) => ({
      text: readRequiredCell(column),
      pole: column === highColumn ? 'high' : 'low',
    }));
  }
  return item;
}

export function readItemSheet(file: string): ItemSheet {
  const table = readCsv(file, (cells) => cells.filter(isColumn).length);
  assertValidHeader(table);
  if (table.rows.length > MAX_BATCH_SIZE) {
    throw createFileError(
      file,
      `The sheet has ${table.rows.length} items. A test holds at most ${MAX_BATCH_SIZE}.`,
    );
  }
  const rows = parseRows(table, (row) => ({ row, item: parseItem(table, row) }));
  const [repeat] = findDuplicates(rows, ({ item }) => getItemWording(item));
  if (repeat)
    throw createRowError(
      file,
      repeat.duplicate.row,
      `it repeats row ${repeat.original.row.number}. Remove one.`,
    );
  const ignoredHeadings = table.header.cells.filter((heading) => heading && !isColumn(heading));
  return { file, header: table.header, rows, ignoredHeadings };
}
