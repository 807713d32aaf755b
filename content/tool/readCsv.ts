import { parse } from 'papaparse';

import {
  assertNoProblems,
  ContentError,
  createFileError,
  mapCollectingProblems,
} from '@/content/build/problems';
import { readTextFile } from '@/content/build/readTextFile';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_REPORTED_ROW_COUNT = 20;

export interface CsvRow {
  /** 1-based, as a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface CsvTable {
  file: string;
  /** Its cells are in lower case. */
  header: CsvRow;
  rows: CsvRow[];
}

/** Rates how much a row looks like the header. The first row with the highest rating is taken. */
type RateHeader = (cells: string[]) => number;

export function createRowError(file: string, row: CsvRow, message: string): ContentError {
  return new ContentError([{ file, path: [], line: row.number, message: `Row ${row.number}: ${message}` }]);
}

function normalizeHeaderCells(cells: string[]): string[] {
  return cells.map((cell) => cell.trim().toLowerCase());
}

// Papa Parse guesses a delimiter from the evenness of the first rows, which title rows upset.
function findHeader(text: string, rateHeader: RateHeader): { delimiter: string; header: CsvRow } | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER, fastMode: false }).data.map(
      (cells, index) => ({
        delimiter,
        header: { number: index + 1, cells: normalizeHeaderCells(cells) },
      }),
    ),
  );
  return candidates
    .filter(({ header }) => header.cells.some(Boolean))
    .sort((a, b) => rateHeader(b.header.cells) - rateHeader(a.header.cells))
    .at(0);
}

/** Reads a table as spreadsheets save it, skipping title rows and empty rows and trimming cells. */
export function readCsv(file: string, rateHeader: RateHeader): CsvTable {
  const text = readTextFile(file).replace(/\r\n?/g, '\n');
  const layout = findHeader(text, rateHeader);
  if (!layout) throw createFileError(file, 'The file is empty. Save the sheet that holds the table as CSV.');
  const { delimiter, header } = layout;

  const { data, errors } = parse<string[]>(text, { delimiter });
  const rows = data.map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.trim()) }));
  if (errors.length > 0) {
    throw createRowError(
      file,
      rows[errors[0].row ?? 0],
      'a quotation mark is not closed. Close or remove it.',
    );
  }
  return { file, header, rows: rows.slice(header.number).filter(({ cells }) => cells.some(Boolean)) };
}

function assertRowFitsHeader({ file, header }: CsvTable, row: CsvRow): void {
  if (row.cells.slice(header.cells.length).some(Boolean)) {
    throw createRowError(
      file,
      row,
      `it has more cells than the header's ${header.cells.length}. Remove the extra ones.`,
    );
  }
}

/** Parses every row, and throws one ContentError for the rows that `parseRow` rejects. */
export function parseRows<T>(table: CsvTable, parseRow: (row: CsvRow) => T): T[] {
  if (table.rows.length === 0)
    throw createFileError(table.file, 'There is nothing under the header. Add some rows.');
  const { values, problems } = mapCollectingProblems(table.rows, (row) => {
    assertRowFitsHeader(table, row);
    return parseRow(row);
  });
  assertNoProblems(problems.slice(0, MAX_REPORTED_ROW_COUNT));
  return values;
}
