import type * as z from 'zod';
import { ApiError } from './apiError';

/** Labels of the fields whose names do not read as words. */
const FIELD_LABELS: Record<string, string> = {
  aiConsent: 'AI Suggestions',
  displayName: 'Your name',
  email: 'E-mail address',
  folderId: 'Folder',
  q: 'Search',
  'x-sha256': 'X-Sha256 header',
};

function getFieldLabel(fieldName: string): string {
  const words = fieldName.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return FIELD_LABELS[fieldName] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** Returns the user-facing message for a rule that declares none in its schema. */
function getDefaultMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) {
    return 'This is required.';
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `Use ${issue.maximum} characters or fewer.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'number') {
    return `Use ${issue.maximum} or less.`;
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return `Use ${issue.minimum} or more.`;
  }
  return "This isn't valid.";
}

function createValidationError({ issues: [issue] }: z.ZodError): ApiError {
  const fieldName = issue?.path[0];
  if (!issue || typeof fieldName !== 'string') {
    return new ApiError('invalid_request');
  }
  return new ApiError('invalid_request', {
    message: `${getFieldLabel(fieldName)}: ${issue.message}`,
  });
}

/** Parses a query, headers or body. Throws `invalid_request`, naming the first invalid field. */
export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input, { error: getDefaultMessage });
  if (error) {
    throw createValidationError(error);
  }
  return data;
}

/** Parses path parameters. A malformed `id` gets the same `forbidden` as an unknown one. */
export function parsePathParams(schema: z.ZodType, params: unknown): unknown {
  const { data, error } = schema.safeParse(params, { error: getDefaultMessage });
  if (error) {
    const hasMalformedId = error.issues.some((issue) => issue.path[0] === 'id');
    throw hasMalformedId ? new ApiError('forbidden') : createValidationError(error);
  }
  return data;
}
