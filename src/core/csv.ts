import Papa from 'papaparse';

import type { Entry } from './entry';

export interface CsvRow extends Pick<
  Entry,
  'name' | 'issuer' | 'algorithm' | 'digits' | 'period' | 'createdAt' | 'accountName'
> {
  secret: string;
}

const COLUMNS: (keyof CsvRow)[] = [
  'name',
  'issuer',
  'secret',
  'algorithm',
  'digits',
  'period',
  'createdAt',
  'accountName',
];

/** papaparse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

/**
 * Formats a header and `rows` as RFC 4180 text. A cell that a spreadsheet would run as a formula
 * gets a leading apostrophe, because names come from QR codes.
 */
export function formatCsv(rows: readonly CsvRow[]): string {
  const records = rows.map((row) => COLUMNS.map((column) => row[column]));
  return Papa.unparse([COLUMNS, ...records], { newline: '\r\n', escapeFormulae: FORMULA_START });
}
