import { dateFieldNameSchema, type DateFieldName, type FoundDate } from '@drawerful/contract';
import { findDateLabels, type DateLabel } from './dateLabels';
import { parseDates, truncateAtMatchLimit, type DateMatch } from './parseDates';

/** A certificate can list several policies, and a bill several installments. */
const MAX_DATES_PER_FIELD = 3;
/** The number of characters before a date that are searched for its label. */
const MAX_LABEL_DISTANCE = 48;
/** Five consecutive lowercase words. An unlabeled date in a sentence is rarely the paper's own. */
const PROSE_PATTERN = /(?: \p{Ll}+,?){5}/u;
const RANGE_SEPARATOR_PATTERN = /^\W*(?:[-–—]|to|through|thru|until)\W*$/i;

interface LabeledDate extends DateMatch {
  label: DateLabel | undefined;
}

/** Labels each date by the text to its left, or else by the heading of its column. */
function labelLine(line: string, dates: DateMatch[], columnLabels: DateLabel[]): LabeledDate[] {
  const defaultLabel = PROSE_PATTERN.test(line) ? 'unrelated' : undefined;
  const labeledDates: LabeledDate[] = [];
  for (const [index, date] of dates.entries()) {
    const previousDate = labeledDates.at(-1);
    const prefix = line.slice(previousDate?.endOffset, date.startOffset).slice(-MAX_LABEL_DISTANCE);
    const columnLabel = columnLabels.length === dates.length ? columnLabels[index] : undefined;
    let label = findDateLabels(prefix).at(-1) ?? columnLabel ?? defaultLabel;
    if (previousDate && RANGE_SEPARATOR_PATTERN.test(prefix)) {
      label = previousDate.label === 'periodStart' ? 'expiryDate' : 'unrelated';
    }
    labeledDates.push({ ...date, label });
  }
  return labeledDates;
}

function labelDates(text: string): LabeledDate[] {
  const lines = truncateAtMatchLimit(text.replace(/[^\S\n]+/g, ' '))
    .split('\n')
    .map((line) => line.trim());
  const labeledDates: LabeledDate[] = [];
  let columnLabels: DateLabel[] = [];
  for (const line of lines.filter(Boolean)) {
    const dates = parseDates(line);
    labeledDates.push(...labelLine(line, dates, columnLabels));

    // One label applies to the next line only. Several are a table header, for all later rows.
    const headingLabels = dates.length === 0 ? findDateLabels(line) : [];
    if (headingLabels.length > 0 || columnLabels.length === 1) columnLabels = headingLabels;
  }
  return labeledDates;
}

function selectDates(dates: LabeledDate[], field: DateFieldName): LabeledDate[] {
  const fieldDates = dates.filter(({ label }) => label === field);
  if (field === 'paperDate') {
    const unlabeledDates = dates.filter(({ label }) => label === undefined);
    return [...fieldDates, ...unlabeledDates].slice(0, 1);
  }
  const distinctDates = new Map(fieldDates.map((date) => [date.candidates.join(), date]));
  return [...distinctDates.values()].slice(0, MAX_DATES_PER_FIELD);
}

/** Returns the paper date, due dates and expiry dates that are printed in `text`. */
export function findDates(text: string): FoundDate[] {
  const dates = labelDates(text);
  return dateFieldNameSchema.options.flatMap((field) =>
    selectDates(dates, field).map(({ printedText, candidates }) => ({
      field,
      printedText,
      candidates,
    })),
  );
}
