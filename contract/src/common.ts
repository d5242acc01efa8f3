import * as z from 'zod';
import { DEFAULT_LIST_LIMIT, MAX_LIST_LIMIT, MAX_NAME_LENGTH } from './limits';
import { countCharacters, normalizeText } from './text';

/** Any UUID version. Lower-cased, because Foundation's `UUID` formats in upper case. */
export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();
/** A calendar date, YYYY-MM-DD. It is never converted to an instant. */
export const calendarDateSchema = z.iso
  .date('Enter a real date.')
  .refine((date) => date >= '1000', 'Enter a four-digit year.');

export function isCalendarDate(text: string): boolean {
  return calendarDateSchema.safeParse(text).success;
}

/** A name that may be blank. */
export const optionalNameSchema = z
  .string()
  .overwrite(normalizeText)
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );
export const nameSchema = optionalNameSchema.min(1, 'Enter a name.');

export const idParamsSchema = z.object({ id: idSchema });

/** The member ids that a lock admits; null when there is no lock. */
export const lockedToSchema = z.array(idSchema).nullable();

export const listQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_LIST_LIMIT).default(DEFAULT_LIST_LIMIT),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export interface ListResponse<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
