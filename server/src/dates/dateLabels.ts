import type { DateFieldName } from '@drawerful/contract';

/** `periodStart` begins a validity period. `unrelated` is a date that is never offered. */
export type DateLabel = DateFieldName | 'periodStart' | 'unrelated';

/** Regular expressions over lowercase text without accents. At one offset the first entry wins. */
const LABEL_PHRASES: Record<DateLabel, string[]> = {
  unrelated: [
    'date of (?:birth|hire|service|loss)|(?:birth|hire|service) ?date',
    '(?:ship|shipping|delivery|order|print|reading) date',
    '(?:previous|last|next|prior) (?:\\w+ )?(?:due date|date|bill|payment|reading|statement)',
    '(?:billing|service|statement|pay) period',
    'dob|born|shipped|delivered|printed|rev|revised|edition|since|payment received',
    'omb .{0,24}expires',
    'date de naissance|geburtsdatum|fecha de nacimiento',
  ],
  dueDate: [
    'due date|date due|(?:amount|balance|total) due (?:on|by)',
    '(?<!(?:amount|balance|total) )due',
    '(?:pay|payable|payment|remit)\\b.{0,25}?\\b(?:by|before|no later than)',
    '(?:date d.)?echeance|date limite|a payer avant|a regler avant',
    'fallig\\w*|zahlbar bis|(?:fecha de )?vencimiento|fecha limite|vencimento|vervaldatum',
  ],
  expiryDate: [
    '(?:date of |date d.)?(?:expir\\w+|exp)(?: date)?',
    '(?:valid|good|effective) (?:until|through|thru|till|to)',
    '(?:renewal|end) date|renew (?:by|before)|(?:ends|terminates) on',
    'valable jusqu|gultig bis|ablaufdatum|valid[oa] hasta|(?:fecha de )?caducidad|geldig tot',
  ],
  periodStart: [
    '(?:effective|eff|start|commencement)(?: dates?)?',
    '(?:policy|coverage|license|permit|lease) (?:period|term)|valid|validity',
  ],
  paperDate: ['date of issue|date issued|issue date|issued|dated|date|\\w*datum|fecha'],
};

const LABELS = Object.keys(LABEL_PHRASES) as DateLabel[];
const LABEL_PATTERN = new RegExp(
  LABELS.map((label) => `\\b(?<${label}>${LABEL_PHRASES[label].join('|')})\\b`).join('|'),
  'g',
);

/** Returns the date labels in `text`, from left to right. */
export function findDateLabels(text: string): DateLabel[] {
  const normalizedText = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return [...normalizedText.matchAll(LABEL_PATTERN)].flatMap(({ groups }) =>
    LABELS.filter((label) => groups?.[label] !== undefined),
  );
}
