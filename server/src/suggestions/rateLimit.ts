import type { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createRateLimiter } from '../accounts/rateLimits';
import type { Database } from '../db/types';

/** Exceeds one document every 15 seconds for eight hours. */
export const MAX_SUGGESTIONS_PER_DAY = 2_000;
const WINDOW_SECONDS = 24 * 60 * 60;

/** The limiter's keys are member ids. */
export function createSuggestionLimiter(database: Database): RateLimiterPostgres {
  return createRateLimiter(database, {
    keyPrefix: 'suggestion',
    points: MAX_SUGGESTIONS_PER_DAY,
    duration: WINDOW_SECONDS,
  });
}
