import { type AuditAction, type AuditEvent, HIDDEN_FOLDER_ID, idSchema } from '@drawerful/contract';
import { formatCsvBoolean } from './csv';

/** Labels of the actions and fields whose identifiers do not read as words. */
const ACTION_LABELS: Partial<Record<AuditAction, string>> = {
  share: 'Share or download',
  send_page_to_ai: 'Send page 1 to the AI service',
};
const FIELD_LABELS: Record<string, string> = {
  assigneeId: 'Assigned to',
  folderId: 'Folder',
  isReordered: 'Reordered',
  passToId: 'Passed to',
  removedIndexes: 'Pages removed',
  restoredIndexes: 'Pages brought back',
  rotatedIndexes: 'Pages rotated',
};

/** The fields that hold people's own text, which is never resolved as an id. */
const TEXT_FIELD_NAMES = ['name', 'note'];

/** Converts "add_page" to "Add page", "dueDate" to "Due date" and "documentId" to "Document". */
function convertToLabel(identifier: string): string {
  const words = identifier
    .replace(/Id(s?)$/, '$1')
    .replace(/_|(?=[A-Z])/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function formatValue(value: unknown, namesById: AuditEvent['namesById']): string {
  if (value === null) return 'None';
  if (typeof value === 'boolean') return formatCsvBoolean(value);
  if (Array.isArray(value)) return value.map((item) => formatValue(item, namesById)).join(', ');
  const isId = value === HIDDEN_FOLDER_ID || idSchema.safeParse(value).success;
  return isId ? (namesById[String(value)] ?? 'Not available') : String(value);
}

function formatField(name: string, value: unknown, namesById: AuditEvent['namesById']): string {
  const label = FIELD_LABELS[name] ?? convertToLabel(name);
  if (name === 'folderId' && value === null) return `${label}: Filing Basket`;
  // A page index is not a page number, so only the count has meaning for a reader.
  if (name.endsWith('Indexes') && Array.isArray(value)) return `${label}: ${value.length}`;
  if (TEXT_FIELD_NAMES.includes(name) && value !== null) return `${label}: ${value}`;
  return `${label}: ${formatValue(value, namesById)}`;
}

export function formatAction(action: AuditAction): string {
  return ACTION_LABELS[action] ?? convertToLabel(action);
}

/** Returns text such as "Name: Lease; Folder: Legal", with a name in place of each id. */
export function formatChangedFields(
  fields: AuditEvent['before'],
  namesById: AuditEvent['namesById'],
): string {
  return Object.entries(fields ?? {})
    .map(([name, value]) => formatField(name, value, namesById))
    .join('; ');
}
