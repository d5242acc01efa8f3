import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useMember } from '../../context/AuthContext';
import type { DraftFields } from '../../services/scan/draft';
import { RemindWhomField } from '../review/RemindWhomField';

export function DraftAssigneeField({ control }: { control: Control<DraftFields> }): ReactElement {
  const member = useMember();
  const [dueDate, expiryDate] = useWatch({ control, name: ['dueDate', 'expiryDate'] });
  const { field } = useController({ control, name: 'assigneeId' });
  return (
    <RemindWhomField
      dueDate={dueDate}
      expiryDate={expiryDate}
      value={field.value ?? member.id}
      onChange={field.onChange}
    />
  );
}
