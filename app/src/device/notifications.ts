export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  timestamp: number;
}

/** Local notifications. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Replaces the pending notifications. Entries whose `timestamp` has passed are skipped. */
  replaceSchedule(schedule: ScheduledNotification[]): Promise<void>;
  /** Removes the pending and the displayed notifications. */
  cancelAll(): Promise<void>;
  /** Also reports a press that preceded the call. Returns a function that removes the listener. */
  subscribeToPress(listener: () => void): () => void;
}
