import type { ReactElement } from 'react';
import { useDevice } from '../../context/DeviceContext';
import type { DateInputProps } from '../../device/components';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';

export function DateField({
  label,
  hint,
  error,
  value,
  onChange,
}: DateInputProps & FieldLayoutProps): ReactElement {
  const { DateInput } = useDevice().components;
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <DateInput label={label} value={value} onChange={onChange} />
    </FieldLayout>
  );
}
