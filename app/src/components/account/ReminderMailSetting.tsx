import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useMember } from '../../context/AuthContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { showErrorToast } from '../../utils/toast';
import { SettingsSwitch } from './SettingsSwitch';

export function ReminderMailSetting(): ReactElement {
  const member = useMember();
  const { mutate: updateSettings, isPending, variables } = useUpdateSettings();
  const pendingValue = isPending ? variables.reminderMail : undefined;

  function saveReminderMail(reminderMail: boolean): void {
    updateSettings(
      { reminderMail },
      { onError: (error) => showErrorToast(getErrorMessage(error)) },
    );
  }

  return (
    <SettingsSwitch
      icon="email"
      tone="info"
      label="Reminder e-mail"
      description="One a day, only when papers are waiting"
      value={pendingValue ?? member.reminderMail}
      onValueChange={saveReminderMail}
    />
  );
}
