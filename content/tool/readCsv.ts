import { parse } from 'papaparse';

import {
  assertNoProblems,
  ContentError,
  createFileError,
  mapCollectingProblems,
} from '@/content/build/problems';
import { readTextFile } from '@/content/build/readTextFile';

/** Tried before the comma, which such files may hold as a decimal separator. */
const OTHER_DELIMITERS = ['\t', ';', '|'];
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

export function createRowError(file: string, row: Pick<CsvRow, 'number'>, message: string): ContentError {
  return new ContentError([{ file, path: [], line: row.number, message: `Row ${row.number}: ${message}` }]);
}

function parseFirstRows(text: string, delimiter: string): CsvRow[] {
  const { data } = parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
  return toFilledRows(data);
}

function toFilledRows(records: string[][]): CsvRow[] {
  return records
    .map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
}

function findHeader(rows: CsvRow[], rateHeader: RateHeader): CsvRow | undefined {
  return rows
    .map(({ number, cells }) => ({ number, cells: cells.map((cell) => cell.toLowerCase()) }))
    .sort((a, b) => rateHeader(b.cells) - rateHeader(a.cells))
    .at(0);
}

/** Papa Parse's own guess relies on the evenness of the first rows, which title rows upset. */
function isDelimitedBy(text: string, delimiter: string, rateHeader: RateHeader): boolean {
  const splitRows = parseFirstRows(text, delimiter).filter(({ cells }) => cells.length > 1);
  const header = findHeader(splitRows, rateHeader);
  return header !== undefined && rateHeader(header.cells) > 0 && splitRows.length > 1;
}

/** Reads a table as spreadsheets save it, skipping title rows and empty rows and trimming cells. */
export function readCsv(file: string, rateHeader: RateHeader): CsvTable {
  const text = readTextFile(file).replace(/\r\n?/g, '\n');
  const delimiter = OTHER_DELIMITERS.find((candidate) => isDelimitedBy(text, candidate, rateHeader)) ?? ',';
  const header = findHeader(parseFirstRows(text, delimiter), rateHeader);
  if (!header) throw createFileError(file, 'The file is empty. Save the sheet that holds the table as CSV.');

  const { data, errors } = parse<string[]>(text, { delimiter });
  if (errors.length > 0) {
    throw createRowError(
      file,
      { number: (errors[0].row ?? 0) + 1 },
      'a quotation mark is not closed. Close or remove it.',
    );
  }
  return { file, header, rows: toFilledRows(data).filter(({ number }) => number > header.number) };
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
