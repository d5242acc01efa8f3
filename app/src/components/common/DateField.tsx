import { isCalendarDate } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { useDevice } from '../../context/DeviceContext';
import type { DateInputProps } from '../../device/components';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';

/** Validate `value` with `calendarDateSchema`: it may hold typed text that is not a date. */
export function DateField({
  label,
  hint,
  error,
  direction,
  value,
  onChange,
}: DateInputProps & FieldLayoutProps): ReactElement {
  const { DateInput } = useDevice().components;
  // The input shows its own, more specific message for unresolved text.
  const messages = value === null || isCalendarDate(value) ? { hint, error } : {};
  return (
    <FieldLayout label={label} {...messages}>
      <DateInput label={label} direction={direction} value={value} onChange={onChange} />
    </FieldLayout>
  );
}
