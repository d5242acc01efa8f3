import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';
import { openSettings } from 'react-native-permissions';
import type { Coordinator } from '../coordinator';
import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../notifications';

/** The system's notification sound. Without a `sound`, the library's notifications are silent. */
const SOUND = 'default';
const CHANNEL = { id: 'reminders', name: 'Reminders', sound: SOUND };
const LOCK_NAME = 'notifications';

const PERMISSIONS_BY_STATUS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function replaceTriggers(schedule: ScheduledNotification[]): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.cancelTriggerNotifications();
  for (const { timestamp, ...content } of schedule) {
    if (timestamp <= Date.now()) continue;
    await notifee.createTriggerNotification(
      {
        ...content,
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          // For Android 7, which has no channels.
          sound: SOUND,
        },
        ios: { sound: SOUND },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

function createPressSubscription(): Notifications['subscribeToPress'] {
  let pressListener: (() => void) | null = null;
  let hasPendingPress = false;

  function reportPress(): void {
    hasPendingPress = pressListener === null;
    pressListener?.();
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) reportPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  notifee.getInitialNotification().then((initialNotification) => {
    if (initialNotification) reportPress();
  }, console.warn);

  return (listener) => {
    pressListener = listener;
    if (hasPendingPress) reportPress();
    return () => {
      pressListener = null;
    };
  };
}

/** Call once, at startup: the background handler must be registered outside React. */
export function createNotifications(coordinator: Coordinator): Notifications {
  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return PERMISSIONS_BY_STATUS[authorizationStatus];
    },
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return PERMISSIONS_BY_STATUS[authorizationStatus];
    },
    openSettings: () => openSettings('notifications'),
    replaceSchedule: (schedule) =>
      coordinator.runExclusive(LOCK_NAME, () => replaceTriggers(schedule)),
    cancelAll: () => coordinator.runExclusive(LOCK_NAME, () => notifee.cancelAllNotifications()),
    subscribeToPress: createPressSubscription(),
  };
}
