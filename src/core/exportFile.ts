import { formatCsv, type CsvRow } from './csv';
import { formatOtpauthUri } from './otpauthUri';

/** `uriList` has one otpauth URI per line, for moving to another authenticator. */
export type ExportFormat = 'csv' | 'uriList';

export interface ExportFile {
  fileName: string;
  contents: string;
}

/** Formats the date of `timeMs` in the device's time zone as `YYYY-MM-DD`. */
function formatLocalDate(timeMs: number): string {
  const date = new Date(timeMs);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

export function createExportFile(
  format: ExportFormat,
  rows: readonly CsvRow[],
  timeMs: number,
): ExportFile {
  const baseName = `authenticator-export-${formatLocalDate(timeMs)}`;
  return format === 'csv'
    ? { fileName: `${baseName}.csv`, contents: formatCsv(rows) }
    : { fileName: `${baseName}.txt`, contents: rows.map(formatOtpauthUri).join('\n') };
}
