import { calendarDateSchema } from '@drawerful/contract';
import { addDays, addMonths, formatISO, isValid, parse, parseISO } from 'date-fns';
import type { DateDirection } from '../device/components';

const RELATIVE_DAY_OFFSETS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);

/** date-fns patterns for normalized text. `MMMM` also accepts abbreviated month names. */
const MONTH_DAY_PATTERNS = ['MMMM d', 'd MMMM', 'M d', 'd M'];
const FULL_DATE_PATTERNS = [
  'yyyy M d',
  'yyyy MMMM d',
  ...MONTH_DAY_PATTERNS.flatMap((pattern) => [`${pattern} yyyy`, `${pattern} yy`]),
];

/** The exclusive range around today for a date without a year. Two matches are ambiguous. */
const YEARLESS_RANGES: Record<DateDirection, { monthsBefore: number; monthsAfter: number }> = {
  future: { monthsBefore: 6, monthsAfter: 12 },
  past: { monthsBefore: 12, monthsAfter: 1 },
};

const LEADING_WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]* /;
/** date-fns would read "j" as January, although it may stand for June or July. */
const SINGLE_LETTER_WORD = /\b[a-z]\b/;
/** The `yy` pattern also accepts one digit, which is an unfinished year. */
const ONE_DIGIT_YEAR = /^(?!\d{4})\w+ \w+ \d$/;

/** Reduces "Fri., 5th of Sept, 2027" to "5 sep 2027". */
function normalizeDateText(text: string): string {
  const withoutOrdinals = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1');
  return withoutOrdinals
    .replace(/\d+/g, ' $& ')
    .replace(/\bsept\b/, 'sep')
    .replace(/\b(?:of|the)\b/g, ' ')
    .replace(/[\s,./'’‐‑–-]+/g, ' ')
    .trim()
    .replace(LEADING_WEEKDAY, '');
}

// parse, parseISO and formatISO all use local time, so the calendar date never shifts.
function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function parseFullDate(text: string, today: Date): string[] {
  const dates = FULL_DATE_PATTERNS.map((pattern) => parse(text, pattern, today))
    .filter(isValid)
    .map(formatIsoDate)
    .filter((date) => calendarDateSchema.safeParse(date).success);
  return [...new Set(dates)];
}

function parseYearlessDate(text: string, today: Date, direction: DateDirection): string[] {
  const { monthsBefore, monthsAfter } = YEARLESS_RANGES[direction];
  const earliestDate = formatIsoDate(addMonths(today, -monthsBefore));
  const endDate = formatIsoDate(addMonths(today, monthsAfter));
  const currentYear = today.getFullYear();
  return [currentYear - 1, currentYear, currentYear + 1]
    .flatMap((year) => parseFullDate(`${text} ${year}`, today))
    .filter((date) => date > earliestDate && date < endDate);
}

/**
 * Returns every YYYY-MM-DD date that `text` can mean: none if it is invalid, and several if its
 * day and month order or its year is ambiguous. `today` is YYYY-MM-DD.
 */
export function parseTypedDate(
  text: string,
  today: string,
  direction: DateDirection = 'future',
): string[] {
  const normalizedText = normalizeDateText(text);
  const referenceDate = parseISO(today);
  const dayOffset = RELATIVE_DAY_OFFSETS.get(normalizedText);
  if (dayOffset !== undefined) return [formatIsoDate(addDays(referenceDate, dayOffset))];
  if (SINGLE_LETTER_WORD.test(normalizedText) || ONE_DIGIT_YEAR.test(normalizedText)) return [];

  const hasYear = normalizedText.split(' ').length > 2;
  return hasYear
    ? parseFullDate(normalizedText, referenceDate)
    : parseYearlessDate(normalizedText, referenceDate, direction);
}
