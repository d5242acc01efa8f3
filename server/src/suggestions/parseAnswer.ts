import { truncateName } from '@drawerful/contract';
import * as z from 'zod';

/** Bounds the cost of `FLAT_OBJECT_PATTERN`, which is quadratic on malformed text. */
const MAX_SCANNED_LENGTH = 8_000;
/** Matches a JSON object without nested objects. Braces inside strings do not end it. */
const FLAT_OBJECT_PATTERN = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;
const NULL_WORD_PATTERN = /^(null|none|unknown|n\/a)$/i;

/** An unusable value becomes null without invalidating the other field. */
const fieldSchema = z
  .string()
  .transform((text) => truncateName(text.replace(/\p{Bidi_Control}/gu, '')))
  .refine((text) => /[\p{L}\p{N}]/u.test(text) && !NULL_WORD_PATTERN.test(text))
  .nullable()
  .catch(null);
const answerSchema = z.object({ name: fieldSchema, folderName: fieldSchema });

export type AiAnswer = z.infer<typeof answerSchema>;

export const BLANK_ANSWER: AiAnswer = { name: null, folderName: null };

function parseObject(json: string): AiAnswer {
  try {
    return answerSchema.parse(JSON.parse(json));
  } catch {
    return BLANK_ANSWER;
  }
}

/**
 * Extracts the answer from untrusted `messageText`, which may wrap it in prose or a code fence.
 * The last usable object wins, because a reasoning model prints its drafts first.
 */
export function parseAnswer(messageText: string): AiAnswer {
  const objects = messageText.slice(-MAX_SCANNED_LENGTH).match(FLAT_OBJECT_PATTERN) ?? [];
  const answers = objects.map(parseObject);
  return answers.findLast(({ name, folderName }) => name ?? folderName) ?? BLANK_ANSWER;
}
