import type { TFunction } from 'i18next';
import { z } from 'zod';

import { type CalendarLocation, describeFestivalRule } from '@/lib/calendar';
import { isSupportedDate } from '@/lib/civil-date';
import { createFormatter } from '@/lib/format';
import { createTerms } from '@/lib/i18n/terms';
import type { NotificationRequest } from '@/lib/services/notifications';

import type { ScheduledReminder } from './planner';

const notificationDataSchema = z.object({ date: z.custom<string>(isSupportedDate) });

export function buildNotification(
  reminder: ScheduledReminder,
  location: CalendarLocation,
  t: TFunction,
): NotificationRequest {
  const { id, festivalId, date, notifyAt } = reminder;
  const dateText = createFormatter(t).formatDate(date, 'weekdayDayMonth');
  const isDateUncertain = describeFestivalRule(festivalId, location).kind === 'hijri';
  return {
    id,
    notifyAt,
    title: t('reminders.notificationTitle', { festival: createTerms(t).getFestivalName(reminder) }),
    body: isDateUncertain ? `${dateText}\n${t('calendar.rule.hijri')}` : dateText,
    data: { date },
  };
}

/** The festival's date in a tapped notification's `data`, or `null` when it has no valid one. */
export function parseNotificationDate(data: unknown): string | null {
  return notificationDataSchema.safeParse(data).data?.date ?? null;
}
