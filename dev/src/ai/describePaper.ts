import type { DefaultFolderName } from '@drawerful/contract';
import type { AiAnswer } from '@drawerful/server/src/suggestions/parseAnswer';

const MAX_ISSUER_WORD_COUNT = 5;
/** Skips the lower-case fragments and punctuation that OCR makes of a logo. */
const NAME_WORD_PATTERN = /[\p{Lu}\d&][\p{L}\d&'’-]*/gu;

type PaperKind = [pattern: RegExp, label: string, folderName: DefaultFolderName];

/** The earliest matching line decides. Within one line, the first entry does. */
const PAPER_KINDS: PaperKind[] = [
  [/employment eligibility|form [i1l]-9\b/i, 'I-9', 'I-9'],
  [/wage and tax statement|\bW-2\b/i, 'W-2', 'HR'],
  [/withholding certificate|\bW-4\b/i, 'W-4', 'HR'],
  [/pay ?(stub|slip)|earnings statement|net pay/i, 'pay stub', 'HR'],
  [/offer of employment|offer letter/i, 'offer letter', 'HR'],
  [/\bpatient\b|doctor.s note|diagnosis/i, 'medical record', 'Medical'],
  [/certificate of .*insurance/i, 'insurance certificate', 'Insurance'],
  [/remittance advice/i, 'remittance', 'AR'],
  [/invoice|facture|factura|rechnung/i, 'invoice', 'AP'],
  [/receipt|cash (sale|bill)/i, 'receipt', 'AP'],
  [/policy (number|no)|insurance policy/i, 'policy', 'Insurance'],
  [/bank statement|(opening|beginning) balance/i, 'statement', 'Bank'],
  [/tax (return|notice)|form (941|1099|1120|W-9)/i, 'tax form', 'Taxes'],
  [/vehicle inspection/i, 'vehicle inspection', 'Fleet'],
  [/vehicle (registration|title)|odometer/i, 'vehicle record', 'Fleet'],
  [/\bpermit\b/i, 'permit', 'Licenses & Permits'],
  [/\blicen[cs]e\b/i, 'license', 'Licenses & Permits'],
  [/\b(agreement|contract|lease)\b/i, 'agreement', 'Legal'],
  [/(amount|balance|total) due|subtotal/i, 'bill', 'AP'],
];

const NUMBER_PATTERN =
  /\b(?:invoice|facture|receipt|policy|permit|license|certificate) *(?:number|no|n°|#)?[ .:#]*([a-z/-]*\d[\w/-]{2,})/i;
const DATE_PATTERN = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* (\d\d?, )?\d{4}/i;

function findKind(line: string): PaperKind | undefined {
  return PAPER_KINDS.find(([pattern]) => pattern.test(line));
}

/** Returns the first line of words, without a title such as "Invoice" that shares the line. */
function findIssuer(lines: string[], titlePattern: RegExp | undefined): string | undefined {
  return lines
    .map((line) => line.replace(titlePattern ?? '', '').trim())
    .find((line) => /\p{Lu}[\p{L}&']{3}/u.test(line) && !/[:#]|\d{3}/.test(line))
    ?.match(NAME_WORD_PATTERN)
    ?.slice(0, MAX_ISSUER_WORD_COUNT)
    .join(' ');
}

/** Derives a name (who, what, number or date) and a default folder from a page's `text`. */
export function describePaper(text: string): AiAnswer {
  const lines = text.split('\n');
  const [titlePattern, label, folderName = null] = lines.map(findKind).find(Boolean) ?? [];
  const reference = text.match(NUMBER_PATTERN)?.[1] ?? text.match(DATE_PATTERN)?.[0];
  const name = [findIssuer(lines, titlePattern), label, reference].filter(Boolean).join(' ');
  return { name: name || null, folderName };
}
