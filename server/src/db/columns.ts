import { customType } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Millisecond precision, so that a value survives a round trip through `Date`. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;
