import { useEffect } from 'react';

import { openTab } from '@/components/calendar/open-tab';
import { parseNotificationDate } from '@/lib/reminders/notification-content';
import { useServices } from '@/lib/services';

/** Opens the Day sheet of a tapped notification, or the Calendar if its date is invalid. */
export function ReminderTapHandler() {
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) =>
        openTab('/calendar', parseNotificationDate(data) ?? undefined),
      ),
    [notifications],
  );

  return null;
}
