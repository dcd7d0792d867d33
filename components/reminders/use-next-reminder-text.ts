import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/lib/i18n/use-formatter';
import { useTerms } from '@/lib/i18n/use-terms';
import { isDeliverable } from '@/lib/reminders/reminders-state';
import { useRemindersState, useUpcomingReminders } from '@/lib/reminders/use-reminders';

/** 'Next: Diwali, 29 October', or `null` when there is no reminder. */
export function useNextReminderText(): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getFestivalName } = useTerms();
  const reminder = useUpcomingReminders()?.[0];
  const isSet = useRemindersState((state) => !!reminder && isDeliverable(state, reminder.id));

  if (!reminder) return null;
  if (!isSet) return t('reminders.notSet');
  return t('reminders.next', {
    festival: getFestivalName(reminder),
    date: formatDate(reminder.date, 'dayMonth'),
  });
}
