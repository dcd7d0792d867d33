import { useFormatter } from '@/lib/i18n/use-formatter';
import { REMINDER_HOUR } from '@/lib/reminders/planner';

/** '6:00 PM'. It is a time on the phone's clock, so it is not converted to IST. */
export function useReminderTimeText(): string {
  return useFormatter().formatClockTime(REMINDER_HOUR, 0);
}
