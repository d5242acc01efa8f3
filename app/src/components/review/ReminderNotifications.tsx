import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../context/ApiContext';
import { useMember } from '../../context/AuthContext';
import type { Notifications } from '../../device/notifications';
import { queryKeys } from '../../hooks/queryKeys';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { buildReminderSchedule } from '../../services/reminderSchedule';

/** Keeps the local notifications in sync with the server's forecast, and opens the basket on a press. */
export function ReminderNotifications({ notifications }: { notifications: Notifications }): null {
  const api = useApi();
  const navigation = useNavigation();
  const { reminderHour, timeZone } = useMember();
  const { permission, requestPermission } = useNotificationPermission(notifications);
  const { data: forecast } = useQuery({
    queryKey: [...queryKeys.review, 'forecast'],
    queryFn: ({ signal }) => api.review.getReviewForecast(signal),
  });
  const hasReminders = forecast?.days.some(({ itemCount }) => itemCount > 0) ?? false;

  useEffect(() => {
    if (hasReminders && permission === 'undetermined') requestPermission();
  }, [hasReminders, permission, requestPermission]);

  useEffect(() => {
    if (!forecast || permission !== 'granted') return;
    const schedule = buildReminderSchedule(forecast, { reminderHour, timeZone });
    notifications.replaceSchedule(schedule).catch(console.warn);
  }, [forecast, notifications, permission, reminderHour, timeZone]);

  useEffect(
    () =>
      notifications.subscribeToPress(() =>
        navigation.navigate('Tabs', { screen: 'ReviewBasket' }, { pop: true }),
      ),
    [navigation, notifications],
  );

  return null;
}
