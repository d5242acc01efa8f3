/** Adds `dayCount`, which may be negative, to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  const midnight = new Date(`${date}T00:00:00Z`);
  midnight.setUTCDate(midnight.getUTCDate() + dayCount);
  return midnight.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
