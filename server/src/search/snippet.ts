import type { PageMatch } from '@drawerful/contract';
import { buildTextTokens } from './textTerms';
import { compactText, compactToken, matchSegments } from './tokenizer';

/** Short enough that the first highlight fits on the first line of a phone's result row. */
const LEADING_LENGTH = 30;
const TRAILING_LENGTH = 110;
/** Limits the snippet when the matching segment is a long run of text without spaces. */
const MAX_ANCHOR_LENGTH = 200;

/** From the first to the last character that is not punctuation. */
const TRIMMED_SEGMENT_PATTERN = /\P{P}(?:.*\P{P})?/u;

export type Snippet = Pick<PageMatch, 'snippet' | 'highlights'>;
type Range = PageMatch['highlights'][number];

function containsToken(segment: string, tokens: string[]): boolean {
  const compactSegment = compactText(segment);
  return tokens.some(
    (token) => compactSegment.includes(compactToken(token)) && buildTextTokens(segment).has(token),
  );
}

/** Yields the ranges of the words in `text` that are indexed under one of `tokens`. */
function* findRanges(text: string, tokens: string[]): Generator<Range> {
  for (const segment of matchSegments(text)) {
    if (!containsToken(segment[0], tokens)) continue;
    const word = TRIMMED_SEGMENT_PATTERN.exec(segment[0]);
    if (!word) continue;
    const start = segment.index + word.index;
    yield { start, end: start + word[0].length };
  }
}

/** Returns the first occurrence of the first query word that occurs in `text`. */
function findAnchor(text: string, tokensByWord: string[][]): Range | undefined {
  for (const tokens of tokensByWord) {
    for (const line of text.matchAll(/.+/g)) {
      const compactLine = compactText(line[0]);
      if (!tokens.some((token) => compactLine.includes(compactToken(token)))) continue;
      const [range] = findRanges(line[0], tokens);
      if (range) return { start: line.index + range.start, end: line.index + range.end };
    }
  }
  return undefined;
}

/** Returns the text around `anchor` as one line, without partial words at its ends. */
function extractContext(text: string, anchor: Range): string {
  const anchorEnd = Math.min(anchor.end, anchor.start + MAX_ANCHOR_LENGTH);
  const start = Math.max(0, anchor.start - LEADING_LENGTH);
  const end = anchorEnd + TRAILING_LENGTH;
  const leadingText = text.slice(start, anchor.start);
  const trailingText = text.slice(anchorEnd, end);
  return [
    start > 0 ? `…${leadingText.replace(/^\S*\s+/, '')}` : leadingText,
    text.slice(anchor.start, anchorEnd),
    end < text.length ? `${trailingText.replace(/\s+\S*$/, '')}…` : trailingText,
  ]
    .join('')
    .replace(/\p{Surrogate}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns an excerpt of `text`, or undefined if no query word occurs in it. `tokensByWord` holds the
 * plaintext tokens of each query word, in order of preference for the excerpt's position.
 */
export function buildSnippet(text: string, tokensByWord: string[][]): Snippet | undefined {
  const anchor = findAnchor(text, tokensByWord);
  if (!anchor) return undefined;
  const snippet = extractContext(text, anchor);
  return { snippet, highlights: [...findRanges(snippet, tokensByWord.flat())] };
}
