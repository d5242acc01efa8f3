import type { AuditAction, AuditEvent } from '@drawerful/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { businesses } from '../cabinet/tables';
import { TIMESTAMP_OPTIONS } from '../db/columns';
import { documents } from '../documents/tables';

export type ChangedFields = Record<string, unknown>;

export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** The id in the API. Gaps in the sequential `id` would reveal hidden events. */
    publicId: uuid().notNull().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    documentId: uuid().references(() => documents.id),
    subjectType: text().$type<AuditEvent['subjectType']>().notNull(),
    subjectId: uuid().notNull(),
    actorId: uuid().references(() => accounts.id),
    action: text().$type<AuditAction>().notNull(),
    before: jsonb().$type<ChangedFields>(),
    after: jsonb().$type<ChangedFields>(),
    at: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    index('audit_events_document_index').on(table.documentId, table.id),
    index('audit_events_business_index').on(table.businessId, table.at, table.id),
    index('audit_events_actor_index').on(table.businessId, table.actorId, table.at, table.id),
    index('audit_events_action_index').on(table.businessId, table.action, table.at, table.id),
    index('audit_events_view_index')
      .on(table.documentId, table.actorId, table.at)
      .where(sql`${table.action} = 'view'`),
  ],
);

export type AuditEventRow = typeof auditEvents.$inferSelect;
