import { stringify } from 'csv-stringify/sync';

import { formatIn, type Instant } from '@/domain/core/time';

/** A time in the form that spreadsheets read and sort. */
export function csvTime(instant: Instant, zone: string): string {
  return formatIn(instant, zone, 'yyyy-MM-dd HH:mm');
}

/**
 * Rows as a file that is safe to open in a spreadsheet: no cell can start a formula, and the byte
 * order mark makes Excel read accents properly.
 */
export function toCsv(rows: (string | number | null)[][]): string {
  return stringify(rows, {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
