import { addDays, format } from 'date-fns';

export const SAMPLE_BUSINESS_NAME = 'Larkspur Freight';

/** The text of one generated page. All companies and people are invented. */
export interface PaperContent {
  issuer: string;
  issuerAddress: string;
  accentColor: string;
  title: string;
  fields: [label: string, value: string][];
  lineItems?: [description: string, amount: number][];
  paragraphs: string[];
}

export function formatPrintedDate(daysFromToday: number): string {
  return format(addDays(new Date(), daysFromToday), 'MMMM d, yyyy');
}

export function formatCalendarDate(daysFromToday: number): string {
  return format(addDays(new Date(), daysFromToday), 'yyyy-MM-dd');
}
