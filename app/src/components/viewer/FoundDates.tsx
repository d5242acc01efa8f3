import type { DateFieldName, DocumentDetail } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useFoundDates } from '../../hooks/useFoundDates';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { formatCalendarDate } from '../../utils/dates';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { AppText, Chip } from '../common';

const CHIP_PREFIXES: Record<DateFieldName, string> = {
  paperDate: 'Dated',
  dueDate: 'Due',
  expiryDate: 'Expires',
};

function formatChipLabel(field: DateFieldName, date: string): string {
  return `${CHIP_PREFIXES[field]} ${formatCalendarDate(date)}`;
}

/** The dates printed on `document`, as chips that each save one date. */
export function FoundDates({ document }: { document: DocumentDetail }): ReactElement | null {
  const styles = useStyles(createStyles);
  const foundDates = useFoundDates(document);
  const { mutateAsync: updateDocument } = useUpdateDocument();

  function saveDate(field: DateFieldName, date: string | null, onSuccess?: () => void): void {
    updateDocument({ documentId: document.id, changes: { [field]: date } }).then(
      onSuccess,
      (error: unknown) => showErrorToast(getErrorMessage(error)),
    );
  }

  function applyDate(field: DateFieldName, date: string): void {
    const undoAction = { label: 'Undo', onPress: () => saveDate(field, document[field]) };
    saveDate(field, date, () =>
      showSuccessToast(`Saved: ${formatChipLabel(field, date)}`, undoAction),
    );
  }

  if (foundDates.length === 0) return null;
  const ambiguousDates = foundDates.filter(({ candidates }) => candidates.length > 1);

  return (
    <View role="group" aria-label="Dates on the page" style={styles.section}>
      <AppText variant="small" color="textSecondary">
        Use a date from the page
      </AppText>
      <View style={styles.chips}>
        {foundDates.map(({ field, printedText, candidates }) => (
          // The candidates of one date wrap together, so that neither is seen alone.
          <View key={`${field} ${printedText}`} style={styles.chips}>
            {candidates.map((date) => (
              <Chip
                key={date}
                icon="plus"
                label={formatChipLabel(field, date)}
                onPress={() => applyDate(field, date)}
              />
            ))}
          </View>
        ))}
      </View>
      {ambiguousDates.map(({ field, printedText }) => (
        <AppText key={`${field} ${printedText}`} variant="caption" color="textSecondary">
          “{printedText}” can be read two ways.
        </AppText>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  section: { gap: spacing.sm, paddingVertical: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
}));
