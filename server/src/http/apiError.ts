import { ERROR_DEFINITIONS, type ErrorCode, type ErrorResponse } from '@drawerful/contract';

/** An expected refusal. The error handler sends `body` with `status`. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(
    readonly code: ErrorCode,
    overrides: Partial<Omit<ErrorResponse, 'code'>> = {},
  ) {
    const { status, message } = ERROR_DEFINITIONS[code];
    super(`Request refused with code=${code} status=${status}`);
    this.status = status;
    this.body = { code, message, ...overrides };
  }
}
