import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** SQLSTATE class 22. Its messages quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

function getLoggableFields(error: Error): object {
  if (error instanceof DrizzleQueryError) {
    // `message` and `params` hold the parameter values.
    return { query: error.query };
  }
  if (error instanceof pg.DatabaseError) {
    // `detail` and `where` hold row values.
    const { code, table, column, constraint, routine } = error;
    const message = code?.startsWith(DATA_EXCEPTION_CLASS) ? undefined : error.message;
    return { message, code, table, column, constraint, routine };
  }
  if (error instanceof SyntaxError) {
    // The `message` of `JSON.parse` quotes its input, which can be page text.
    return {};
  }
  return { message: error.message, code: 'code' in error ? error.code : undefined };
}

/** Returns the lines of `stack` that follow the header, which repeats `message`. */
function getStackFrames({ stack = '', message }: Error): string[] {
  const headerLineCount = message.split('\n').length;
  return stack
    .split('\n')
    .slice(headerLineCount)
    .map((line) => line.trim());
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    ...getLoggableFields(error),
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/**
 * Creates a JSON logger that omits SQL parameters and row values from errors. Always pass a
 * message, as in `logger.error({ err }, 'Job failed')`: without one, pino copies `err.message`.
 */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
