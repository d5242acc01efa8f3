import { de, en, es, fr, nl, pt, type Chrono } from 'chrono-node';
import { lightFormat } from 'date-fns/lightFormat';

export interface DateMatch {
  printedText: string;
  startOffset: number;
  endOffset: number;
  /** The calendar dates that `printedText` can mean. */
  candidates: string[];
}

const MAX_MATCH_COUNT = 200;

const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th|er|\.)?`;
const MONTH_NAME = String.raw`\p{L}{3,10}\.?`;
// In "Page 1 March 15, 2026", 15 is a day and not a two-digit year.
const SHORT_YEAR = String.raw`\d\d(?![:.]\d|\p{L}| ?,? ?${FULL_YEAR})`;

/** The lookarounds reject a part of a longer number, such as "INV-12-03-24" or "10.1.20.5". */
function buildNumericPattern(separator: string): string {
  const yearFirst = [FULL_YEAR, '\\d{1,2}', '\\d{1,2}'].join(separator);
  const yearLast = ['\\d{1,2}', '\\d{1,2}', `(?:${FULL_YEAR}|\\d\\d)`].join(separator);
  return `(?<!\\w${separator})(?:${yearFirst}|${yearLast})(?!${separator}\\d)`;
}

const DATE_SHAPES = [
  ...['/', '-', '\\.'].map(buildNumericPattern),
  `${DAY}[ /-]?(?:of |de )?${MONTH_NAME},?[ /-]?(?:de )?(?:${FULL_YEAR}|${SHORT_YEAR})`,
  `${MONTH_NAME} ?${DAY}(?: ?, ?| )${FULL_YEAR}`,
];
// A lookahead lets matches overlap, so "12 dated 15" does not consume the day of "15 March 2026".
const DATE_PATTERN = new RegExp(`(?<![\\p{L}\\d])(?=(${DATE_SHAPES.join('|')})(?!\\d))`, 'giu');

const YEAR_FIRST_PARSERS = [en.strict];
const YEAR_LAST_PARSERS = [en.strict, en.GB];
const MONTH_NAME_PARSERS = [en.GB, es.strict, fr.strict, de.strict, pt.strict, nl.strict];

function parseCalendarDate(parser: Chrono, text: string): string | undefined {
  const start = parser.parse(text)[0]?.start;
  if (!start?.isCertain('year') || !start.isCertain('day')) return undefined;
  // Both calls use the process's time zone, so the day cannot shift.
  return lightFormat(start.date(), 'yyyy-MM-dd');
}

function parseMonthNameDate(printedText: string): string[] {
  // German needs the period in "20. März"; the other parsers do better without punctuation.
  const unpunctuatedText = printedText.replace(/[ ,./-]+/g, ' ');
  for (const parser of MONTH_NAME_PARSERS) {
    const date = parseCalendarDate(parser, parser === de.strict ? printedText : unpunctuatedText);
    if (date) return [date];
  }
  return [];
}

function parseCandidates(printedText: string): string[] {
  if (/\p{L}/u.test(printedText)) return parseMonthNameDate(printedText);
  const parsers = /^\d{4}/.test(printedText) ? YEAR_FIRST_PARSERS : YEAR_LAST_PARSERS;
  return [...new Set(parsers.flatMap((parser) => parseCalendarDate(parser, printedText) ?? []))];
}

/** Cuts `text` after `MAX_MATCH_COUNT` date-shaped substrings, which bounds the parsing time. */
export function truncateAtMatchLimit(text: string): string {
  return text.slice(0, [...text.matchAll(DATE_PATTERN)][MAX_MATCH_COUNT]?.index);
}

/**
 * Returns the dates in `line` that have a day, month and year. chrono receives only date-shaped
 * substrings: on whole lines it also parses times, ranges and phrases such as "within 30 days".
 */
export function parseDates(line: string): DateMatch[] {
  const dates: DateMatch[] = [];
  let endOffset = 0;
  for (const { 1: printedText = '', index: startOffset } of line.matchAll(DATE_PATTERN)) {
    const candidates = startOffset < endOffset ? [] : parseCandidates(printedText);
    if (candidates.length === 0) continue;
    endOffset = startOffset + printedText.length;
    dates.push({ printedText, startOffset, endOffset, candidates });
  }
  return dates;
}
