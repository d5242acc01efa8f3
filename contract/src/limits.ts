export const MAX_FILE_BYTES = 52_428_800;
export const MAX_PAGES_PER_DOCUMENT = 2_000;
export const MAX_IMAGE_PIXELS = 210_000_000;
export const MAX_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;
export const DEFAULT_LIST_LIMIT = 30;
export const MAX_LIST_LIMIT = 100;
export const MAX_RECENT_SEARCHES = 20;
export const DELETE_UNDO_WINDOW_MS = 60_000;
/** The app abandons a suggestion request after this time. The server answers within it. */
export const SUGGESTION_TIMEOUT_MS = 10_000;
/** The number of days between a review item's `remindOn` and its document's due or expiry date. */
export const REMINDER_LEAD_DAYS = { due: 3, expiry: 30 } as const;

export type MediaType = 'application/pdf' | 'image/jpeg' | 'image/png' | 'image/heic';
