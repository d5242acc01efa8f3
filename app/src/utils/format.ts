const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

const numberFormatter = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** Returns, for example, "1 page" or "1,200 pages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MB
    ? `${formatNumber(Math.ceil(byteCount / BYTES_PER_KB))} KB`
    : `${formatNumber(byteCount / BYTES_PER_MB)} MB`;
}

export type Detail = string | false | null | undefined;

/** Joins the non-empty entries of `details` with a middle dot. */
export function joinDetails(details: readonly Detail[]): string {
  return details.filter(Boolean).join(' · ');
}
