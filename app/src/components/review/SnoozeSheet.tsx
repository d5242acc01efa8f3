import { isCalendarDate, calendarDateSchema, type ReviewItem } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, formatISO, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUndoableReviewUpdate } from '../../hooks/useReviewActions';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate } from '../../utils/dates';
import { Button, Chip, DateField, Notice, Sheet } from '../common';
import { ReviewItemSummary } from './ReviewItemSummary';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

const LATE_WARNINGS = {
  due: "That is after the due date. You won't be reminded until then.",
  expiry: "That is after the expiry date. You won't be reminded until then.",
};

function addCalendarDays(calendarDate: string, dayCount: number): string {
  return formatISO(addDays(parseISO(calendarDate), dayCount), { representation: 'date' });
}

interface SnoozeSheetProps {
  item: ReviewItem;
  isVisible: boolean;
  onClose(): void;
}

export function SnoozeSheet({ item, isVisible, onClose }: SnoozeSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const today = useToday();
  const updateItem = useUndoableReviewUpdate();
  const futureDateSchema = calendarDateSchema.refine(
    (date) => date > today,
    'Choose a day after today.',
  );
  const form = useForm({
    resolver: zodResolver(z.object({ remindOn: futureDateSchema })),
    values: { remindOn: addCalendarDays(today, 1) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'remindOn' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async ({ remindOn }) => {
    await updateItem({
      itemId: item.id,
      changes: { remindOn },
      undoChanges: { remindOn: item.remindOn },
      message: `Snoozed until ${formatCalendarDate(remindOn)}`,
    });
    onClose();
  });
  const isAfterItemDate = isCalendarDate(field.value) && field.value > item.date;

  return (
    <Sheet
      visible={isVisible}
      title="Snooze"
      footer={<Button label="Snooze" loading={isSubmitting} onPress={submitForm} />}
      onClose={onClose}
      onClosed={() => form.reset()}
    >
      <ReviewItemSummary item={item} />
      <View role="radiogroup" aria-label="Snooze until" style={styles.presets}>
        {PRESETS.map(({ label, dayCount }) => {
          const date = addCalendarDays(today, dayCount);
          return (
            <Chip
              key={label}
              label={label}
              selected={date === field.value}
              onPress={() => field.onChange(date)}
            />
          );
        })}
      </View>
      <DateField
        label="Remind me on"
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {isAfterItemDate && item.reason !== 'review' && (
        <Notice tone="warning" icon="calendar-alert" message={LATE_WARNINGS[item.reason]} />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
