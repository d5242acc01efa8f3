import { BASKET_NAME } from './archivePaths';
import { formatCsvBoolean, formatCsvHeader, formatCsvRows, formatCsvTime } from './csv';
import type { LocatedDocument } from './queries';

const PROBLEM_MESSAGES = {
  noPages: 'Not included: none of its pages has arrived yet.',
  assemblyFailed: "Not included: its PDF couldn't be made. Try exporting it again.",
  readFailed: "This PDF is cut off: the stored file couldn't be read in full.",
  incompleteUpload: "Incomplete: some of its pages haven't arrived yet.",
};

export interface ExportResult {
  /** Undefined if the ZIP has no file for the document. */
  path?: string;
  problem?: keyof typeof PROBLEM_MESSAGES;
}

export function formatIndexLine(
  { document, drawer, folder, creatorName }: LocatedDocument,
  { path, problem }: ExportResult,
  timeZone: string,
): string {
  const row = [
    document.name,
    drawer?.name,
    folder?.name ?? BASKET_NAME,
    path,
    problem && PROBLEM_MESSAGES[problem],
    document.paperDate,
    document.dueDate,
    document.expiryDate,
    document.pageCount,
    formatCsvBoolean(document.sensitive),
    formatCsvBoolean(document.needsPassword),
    creatorName,
    formatCsvTime(document.createdAt, timeZone),
  ];
  return formatCsvRows([row]);
}

/** Yields the header and then `lines`, which come from `formatIndexLine`. */
export async function* generateIndexCsv(lines: string[], timeZone: string): AsyncGenerator<Buffer> {
  const columnNames = [
    'Name',
    'Drawer',
    'Folder',
    'File',
    'Problem',
    'Paper date',
    'Due date',
    'Expiry date',
    'Pages',
    'Sensitive',
    'Needs a password',
    'Added by',
    `Added (${timeZone})`,
  ];
  yield Buffer.from(formatCsvHeader(columnNames));
  for (const line of lines) yield Buffer.from(line);
}
