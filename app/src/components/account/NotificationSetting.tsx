import type { ReactElement } from 'react';
import type { Notifications, NotificationPermission } from '../../device/notifications';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { SettingsRow } from '../common';

const SUBTITLES: Record<NotificationPermission, string> = {
  undetermined: 'Tap to get reminders on this phone',
  granted: 'On for this phone',
  denied: 'Off. Turn them on in Settings',
};

export function NotificationSetting({
  notifications,
}: {
  notifications: Notifications;
}): ReactElement {
  const { permission, requestPermission } = useNotificationPermission(notifications);

  function changePermission(): void {
    if (permission === 'undetermined') requestPermission();
    else notifications.openSettings().catch(console.warn);
  }

  return (
    <SettingsRow
      icon="bell"
      title="Notifications"
      subtitle={permission && SUBTITLES[permission]}
      onPress={changePermission}
    />
  );
}
