import { unparse } from 'papaparse';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's default pattern does not match a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** CSV for spreadsheets, with the keys of the first row as its header. No text cell is read as a formula. */
export function formatCsv(rows: object[]): string {
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
