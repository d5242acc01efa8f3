import { TZDate } from '@date-fns/tz';
import { type Options, stringify } from 'csv-stringify/sync';
import { lightFormat } from 'date-fns/lightFormat';

export type CsvRow = (string | number | null | undefined)[];

const CSV_OPTIONS: Options = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader(columnNames: string[]): string {
  return stringify([columnNames], { ...CSV_OPTIONS, bom: true });
}

export function formatCsvRows(rows: CsvRow[]): string {
  return stringify(rows, CSV_OPTIONS);
}

/** Returns the local time in a format that Excel parses as a date and time. */
export function formatCsvTime(instant: Date, timeZone: string): string {
  return lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd HH:mm:ss');
}

export function formatCsvBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}
