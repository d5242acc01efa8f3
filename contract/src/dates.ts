import * as z from 'zod';
import { calendarDateSchema, createListSchema, idParamsSchema } from './common';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

export const dateFieldNameSchema = z.enum(['paperDate', 'dueDate', 'expiryDate']);
export type DateFieldName = z.infer<typeof dateFieldNameSchema>;

const foundDateSchema = z.object({
  field: dateFieldNameSchema,
  printedText: z.string(),
  /** Two dates, month-first then day-first, if `printedText` is ambiguous; otherwise one. */
  candidates: z.array(calendarDateSchema),
});
export type FoundDate = z.infer<typeof foundDateSchema>;

export const dateEndpoints = {
  listFoundDates: {
    ...routes.listFoundDates,
    summary: "List the dates printed on a document's first pages",
    access: 'member',
    params: idParamsSchema,
    response: createListSchema(foundDateSchema),
  },
} as const satisfies Record<string, Endpoint>;
