import { timeZoneSchema } from '@drawerful/contract';

/** Returns the device's IANA time zone, or UTC when it reports an invalid one (`Etc/Unknown`). */
export function getDeviceTimeZone(): string {
  return timeZoneSchema.catch('UTC').parse(new Intl.DateTimeFormat().resolvedOptions().timeZone);
}
