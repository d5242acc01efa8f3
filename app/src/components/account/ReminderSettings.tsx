import type { ReactElement } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { SettingsGroup } from '../common';
import { NotificationSetting } from './NotificationSetting';
import { ReminderMailSetting } from './ReminderMailSetting';
import { ReminderTimeSetting } from './ReminderTimeSetting';
import { TimeZoneSetting } from './TimeZoneSetting';

export function ReminderSettings(): ReactElement {
  const { notifications } = useDevice();
  return (
    <SettingsGroup title="Reminders">
      <ReminderTimeSetting />
      <TimeZoneSetting />
      <ReminderMailSetting />
      {notifications && <NotificationSetting notifications={notifications} />}
    </SettingsGroup>
  );
}
