import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

export function getDefaultName(capturedAt: Date, timeZone: string): string {
  return `Scan ${lightFormat(new TZDate(capturedAt, timeZone), 'yyyy-MM-dd HH:mm')}`;
}

export function getDefaultPaperDate(capturedAt: Date, timeZone: string): string {
  return lightFormat(new TZDate(capturedAt, timeZone), 'yyyy-MM-dd');
}
