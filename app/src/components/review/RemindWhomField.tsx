import { REMINDER_LEAD_DAYS } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { AssigneeField } from './AssigneeField';

interface RemindWhomFieldProps {
  /** Undefined for a draft, whose visibility is unknown until it is uploaded. */
  documentId?: string;
  dueDate: string | null;
  expiryDate: string | null;
  value: string;
  onChange(memberId: string): void;
}

/** Renders nothing until there is a due or expiry date. */
export function RemindWhomField({
  documentId,
  dueDate,
  expiryDate,
  value,
  onChange,
}: RemindWhomFieldProps): ReactElement | null {
  const member = useMember();
  if (!dueDate && !expiryDate) return null;

  const leadTimes = [
    dueDate && `${REMINDER_LEAD_DAYS.due} days before it's due`,
    expiryDate && `${REMINDER_LEAD_DAYS.expiry} days before it expires`,
  ];
  const sentences = [`Reminders start ${leadTimes.filter(Boolean).join(' and ')}.`];
  if (!documentId && value !== member.id) {
    sentences.push("If they can't see this paper, an owner is reminded instead.");
  }

  return (
    <AssigneeField
      label="Remind whom?"
      hint={sentences.join(' ')}
      documentId={documentId}
      value={value}
      onChange={onChange}
    />
  );
}
