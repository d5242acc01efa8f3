import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@drawerful/app/src/device/notifications';
import { createEmitter } from '@drawerful/app/src/services/emitter';

interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  schedule: ScheduledNotification[];
  pressNotification(): void;
}

/** The permission prompt always answers "granted". */
export function createFakeNotifications(): FakeNotifications {
  const pressEmitter = createEmitter();
  const notifications: FakeNotifications = {
    permission: 'undetermined',
    schedule: [],
    pressNotification: pressEmitter.emit,
    subscribeToPress: pressEmitter.subscribe,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.permission = 'granted';
      return notifications.permission;
    },
    openSettings: () => Promise.resolve(),
    async replaceSchedule(schedule) {
      notifications.schedule = schedule;
    },
    async cancelAll() {
      notifications.schedule = [];
    },
  };
  return notifications;
}
