import type { DeadlineReason, DocumentSummary } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCalendarDate } from '../../utils/dates';
import { AppText } from '../common';
import { getDeadlineUrgency, URGENCY_TONES, type DeadlineUrgency } from '../review/deadlineUrgency';
import { describePageCount } from './describeDocument';
import type { TableColumn } from './listLayout';

interface TableCellProps {
  document: DocumentSummary;
  column: TableColumn;
  /** YYYY-MM-DD. */
  today: string;
}

interface CellContent {
  text?: string;
  status?: { label: string; color: ColorName };
}

const URGENCY_LABELS: Record<DeadlineReason, Record<Exclude<DeadlineUrgency, 'later'>, string>> = {
  due: { past: 'Overdue', today: 'Due today', soon: 'Due soon' },
  expiry: { past: 'Expired', today: 'Expires today', soon: 'Expires soon' },
};

function describeDeadline(reason: DeadlineReason, date: string | null, today: string): CellContent {
  if (date === null) return {};
  const text = formatCalendarDate(date);
  const urgency = getDeadlineUrgency(reason, date, today);
  if (urgency === 'later') return { text };
  return {
    text,
    status: { label: URGENCY_LABELS[reason][urgency], color: URGENCY_TONES[urgency] },
  };
}

function getCellContent({ document, column, today }: TableCellProps): CellContent {
  switch (column.field) {
    case 'paperDate':
      return { text: formatCalendarDate(document.paperDate) };
    case 'pageCount':
      return { text: describePageCount(document) };
    case 'dueDate': {
      const content = describeDeadline('due', document.dueDate, today);
      return document.paid ? { ...content, status: { label: 'Paid', color: 'success' } } : content;
    }
    case 'expiryDate':
      return describeDeadline('expiry', document.expiryDate, today);
  }
}

export function TableCell(props: TableCellProps): ReactElement {
  const styles = useStyles(createStyles);
  const { text, status } = getCellContent(props);
  return (
    <View style={[styles.cell, { width: props.column.width }]}>
      <AppText variant="small" color="textSecondary">
        {text}
      </AppText>
      {status && (
        <AppText variant="captionStrong" color={status.color}>
          {status.label}
        </AppText>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  cell: { paddingHorizontal: spacing.sm },
}));
