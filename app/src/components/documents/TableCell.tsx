import type { DocumentSummary } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCalendarDate } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { AppText } from '../common';
import type { TableColumn } from './listLayout';

interface TableCellProps {
  document: DocumentSummary;
  column: TableColumn;
  /** YYYY-MM-DD. */
  today: string;
}

interface CellContent {
  text?: string;
  status?: keyof typeof STATUS_COLORS;
}

const STATUS_COLORS = {
  Paid: 'success',
  Today: 'warning',
  Overdue: 'error',
  Expired: 'error',
} as const;

function describeDeadline(
  date: string | null,
  today: string,
  pastStatus: 'Overdue' | 'Expired',
): CellContent {
  if (date === null) return {};
  const text = formatCalendarDate(date);
  if (date > today) return { text };
  return { text, status: date === today ? 'Today' : pastStatus };
}

function getCellContent({ document, column, today }: TableCellProps): CellContent {
  switch (column.field) {
    case 'paperDate':
      return { text: formatCalendarDate(document.paperDate) };
    case 'pageCount':
      return { text: formatCount(document.pageCount, 'page') };
    case 'dueDate': {
      const content = describeDeadline(document.dueDate, today, 'Overdue');
      return document.paid ? { ...content, status: 'Paid' } : content;
    }
    case 'expiryDate':
      return describeDeadline(document.expiryDate, today, 'Expired');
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
        <AppText variant="captionStrong" color={STATUS_COLORS[status]}>
          {status}
        </AppText>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  cell: { paddingHorizontal: spacing.sm },
}));
