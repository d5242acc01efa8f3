import * as z from 'zod';
import {
  calendarDateSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  timestampSchema,
} from './common';
import { documentSummarySchema } from './documents';
import type { Endpoint } from './endpoint';
import { routes } from './routes';
import { countCharacters, normalizeText } from './text';

const MAX_REVIEW_NOTE_LENGTH = 500;
export const REVIEW_FORECAST_DAY_COUNT = 30;

export const reviewReasonSchema = z.enum(['review', 'due', 'expiry']);
export type ReviewReason = z.infer<typeof reviewReasonSchema>;

export const deadlineReasonSchema = reviewReasonSchema.exclude(['review']);
export type DeadlineReason = z.infer<typeof deadlineReasonSchema>;

/** A blank note is stored as null. */
export const reviewNoteSchema = z
  .string()
  .overwrite(normalizeText)
  .refine(
    (note) => countCharacters(note) <= MAX_REVIEW_NOTE_LENGTH,
    `Use ${MAX_REVIEW_NOTE_LENGTH} characters or fewer.`,
  );

const reviewItemSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  assigneeId: idSchema,
  /** Null if the server chose the assignee. */
  assignedBy: idSchema.nullable(),
  reason: reviewReasonSchema,
  /** The due date, the expiry date or the day of the review. The item is overdue after it. */
  date: calendarDateSchema,
  /** The first day, in the assignee's time zone, on which the item counts. */
  remindOn: calendarDateSchema,
  /** The note of the member in `assignedBy`. */
  note: z.string().nullable(),
  status: z.enum(['open', 'done']),
  doneAt: timestampSchema.nullable(),
  document: documentSummarySchema,
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;
const reviewItemListSchema = createListSchema(reviewItemSchema);

const reviewItemQuerySchema = listQuerySchema.extend({
  /** Lists the items whose `remindOn` is after today, instead of those that count. */
  upcoming: z.stringbool().default(false),
  reason: reviewReasonSchema.optional(),
});
export type ReviewItemQuery = z.infer<typeof reviewItemQuerySchema>;

const teamReviewItemQuerySchema = listQuerySchema.extend({
  assigneeId: idSchema.optional(),
});
export type TeamReviewItemQuery = z.infer<typeof teamReviewItemQuerySchema>;

const documentReviewItemQuerySchema = listQuerySchema.extend({
  status: reviewItemSchema.shape.status.default('open'),
});
export type DocumentReviewItemQuery = z.infer<typeof documentReviewItemQuerySchema>;

export const createReviewItemBodySchema = z.object({
  assigneeId: idSchema,
  note: reviewNoteSchema.optional(),
  /** Defaults to today in the assignee's time zone. */
  remindOn: calendarDateSchema.nullish(),
});
export type CreateReviewItemBody = z.infer<typeof createReviewItemBodySchema>;

const updateReviewItemBodySchema = z
  .object({
    /** "open" undoes "done", and withdraws the item that `passToId` created. */
    status: reviewItemSchema.shape.status,
    /** With "done": recorded in History, and shown to the member in `passToId`. */
    note: reviewNoteSchema,
    /** With "done": opens an item with the same reason for this member. A bill stays unpaid. */
    passToId: idSchema,
    /** Snoozes the item until this day. */
    remindOn: calendarDateSchema,
    /** Reassigns the item. */
    assigneeId: idSchema,
  })
  .partial()
  .refine(
    ({ status, note, passToId }) => status === 'done' || (!note && passToId === undefined),
    'Mark the item done to add a note or pass it on.',
  )
  .refine(
    ({ status, remindOn, assigneeId }) =>
      status !== 'done' || (remindOn === undefined && assigneeId === undefined),
    "An item that is done can't be snoozed or reassigned.",
  );
export type UpdateReviewItemBody = z.infer<typeof updateReviewItemBodySchema>;

/** One due or expiry date of a document. */
const deadlineSchema = z.object({
  reason: deadlineReasonSchema,
  date: calendarDateSchema,
  document: documentSummarySchema,
});
export type Deadline = z.infer<typeof deadlineSchema>;

/** `from` and `to` are inclusive. */
const deadlineQuerySchema = listQuerySchema.extend({
  from: calendarDateSchema,
  to: calendarDateSchema.optional(),
});
export type DeadlineQuery = z.infer<typeof deadlineQuerySchema>;

/** The caller's item count on each day from today, if no item changes. */
const reviewForecastSchema = z.object({
  days: z.array(z.object({ date: calendarDateSchema, itemCount: z.int() })),
});
export type ReviewForecast = z.infer<typeof reviewForecastSchema>;

export const reviewEndpoints = {
  listReviewItems: {
    ...routes.listReviewItems,
    summary: "List the caller's open items, earliest date first",
    access: 'member',
    query: reviewItemQuerySchema,
    response: reviewItemListSchema,
  },
  listTeamReviewItems: {
    ...routes.listTeamReviewItems,
    summary: "List every member's open items on visible documents, earliest date first",
    access: 'owner',
    query: teamReviewItemQuerySchema,
    response: reviewItemListSchema,
  },
  getReviewForecast: {
    ...routes.getReviewForecast,
    summary: "Get the caller's item count for each of the next 30 days",
    access: 'member',
    response: reviewForecastSchema,
  },
  listDocumentReviewItems: {
    ...routes.listDocumentReviewItems,
    summary: "List a document's open or done items, earliest date first",
    access: 'member',
    params: idParamsSchema,
    query: documentReviewItemQuerySchema,
    response: reviewItemListSchema,
  },
  createReviewItem: {
    ...routes.createReviewItem,
    summary: 'Assign a document for review; a repeat for one assignee updates their open item',
    access: 'member',
    params: idParamsSchema,
    body: createReviewItemBodySchema,
    response: reviewItemSchema,
  },
  updateReviewItem: {
    ...routes.updateReviewItem,
    summary: 'Complete, pass on, reopen, snooze or reassign an item, as its assignee or an owner',
    access: 'member',
    params: idParamsSchema,
    body: updateReviewItemBodySchema,
    response: reviewItemSchema,
  },
  listDeadlines: {
    ...routes.listDeadlines,
    summary: "List visible documents' due and expiry dates in a range, earliest first",
    access: 'member',
    query: deadlineQuerySchema,
    response: createListSchema(deadlineSchema),
  },
} as const satisfies Record<string, Endpoint>;
