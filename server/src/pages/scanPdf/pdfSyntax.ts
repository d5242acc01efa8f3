const NUMBER_PRECISION = 1_000;

export class PdfReference {
  readonly objectNumber: number;

  constructor(objectNumber: number) {
    this.objectNumber = objectNumber;
  }
}

/** A `string` is a PDF name and is not escaped. Pass people's text through `encodePdfText`. */
export type PdfValue = number | string | Buffer | PdfReference | PdfValue[] | PdfDictionary;

export interface PdfDictionary {
  [name: string]: PdfValue;
}

/** Returns a PDF text string: UTF-16BE with a byte order mark. */
export function encodePdfText(text: string): Buffer {
  return Buffer.from(`\uFEFF${text}`, 'utf16le').swap16();
}

/** Rounds to three decimals, which also avoids exponents. PDF has no syntax for them. */
export function formatPdfNumber(value: number): string {
  return String(Math.round(value * NUMBER_PRECISION) / NUMBER_PRECISION);
}

export function formatPdfValue(value: PdfValue): string {
  if (typeof value === 'number') return formatPdfNumber(value);
  if (typeof value === 'string') return `/${value}`;
  if (value instanceof PdfReference) return `${value.objectNumber} 0 R`;
  if (Buffer.isBuffer(value)) return `<${value.toString('hex')}>`;
  if (Array.isArray(value)) return `[${value.map(formatPdfValue).join(' ')}]`;
  const entries = Object.entries(value).map(([name, entry]) => `/${name} ${formatPdfValue(entry)}`);
  return `<< ${entries.join(' ')} >>`;
}
