import { createHmac } from 'node:crypto';
import pluralize from 'pluralize';
import type { BusinessKeys } from '../storage/keyStore';
import type { TermCondition } from './nameTerms';
import { joinParts, listTokens, MAX_TOKEN_LENGTH, tokenizeText, type Word } from './tokenizer';

/** A tsvector holds 1 MB of terms. This many take 450 kB. */
export const MAX_VECTOR_TERM_COUNT = 50_000;
/** Marks a document with more terms than that. It is a candidate in every lookup of page text. */
export const OVERFLOW_TERM = '+';

/** 48 bits: among ten million distinct tokens, one query word in 28 million has a collision. */
const HASH_LENGTH = 8;
const NUMBER_PREFIX_PATTERN = /\p{N}{4}(\.\p{N})?$/u;
const DIGIT_PATTERN = /\p{N}/u;
/** Shorter tokens are abbreviations: "IT" is not the singular of "its". */
const INFLECTABLE_PATTERN = /^[a-z]{3,}$/;
/** Shorter parts occur on most pages: "I-9" must not match "I" and "9" in different lines. */
const MIN_SEPARATE_PART_LENGTH = 3;

/** Returns the prefixes of `token` that end in at least four digits, or in those and one decimal. */
function listNumberPrefixes(token: string): string[] {
  if (!DIGIT_PATTERN.test(token)) return [];
  const prefixes = Array.from({ length: token.length }, (_, length) => token.slice(0, length));
  return prefixes.filter((prefix) => NUMBER_PREFIX_PATTERN.test(prefix));
}

/** Returns the plaintext tokens under which `text` is found. They must never be stored. */
export function buildTextTokens(text: string): Set<string> {
  const tokens = tokenizeText(text).flatMap((word) => {
    const suffixes = word.parts.map((_, start) =>
      joinParts(word.parts.slice(start, start + MAX_TOKEN_LENGTH)),
    );
    return [...listTokens(word), ...suffixes.flatMap(listNumberPrefixes)];
  });
  return new Set(tokens);
}

/** Returns `token` with its English singular and plural. */
function listInflections(token: string): string[] {
  if (!INFLECTABLE_PATTERN.test(token)) return [token];
  const forms = new Set([token, pluralize.singular(token), pluralize.plural(token)]);
  return [...forms].filter((form) => INFLECTABLE_PATTERN.test(form));
}

/** Matches the plaintext tokens of a text that contains `word`. */
export function buildTextCondition({ parts }: Word): TermCondition {
  const condition = listInflections(joinParts(parts)).map((token) => [token]);
  // "555-867-5309" matches "(555) 867-5309".
  const partTokens = parts.map((part) => joinParts([part]));
  if (parts.length > 1 && partTokens.every((token) => token.length >= MIN_SEPARATE_PART_LENGTH)) {
    condition.push(partTokens);
  }
  return condition;
}

/** Returns the stored form of `token`. The "=" separates it from name terms. */
export function hashToken(keys: BusinessKeys, token: string): string {
  const hash = createHmac('sha256', keys.searchKey).update(token).digest('base64url');
  return `=${hash.slice(0, HASH_LENGTH)}`;
}

export function hashCondition(keys: BusinessKeys, condition: TermCondition): TermCondition {
  return condition.map((tokens) => tokens.map((token) => hashToken(keys, token)));
}
