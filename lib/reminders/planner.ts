import type { FestivalOccurrence, Reader } from '@/lib/calendar';
import { MS_PER_DAY, MS_PER_HOUR, toDayNumber } from '@/lib/civil-date';

import type { OccurrenceKey, ReminderSelection } from './reminders-store';
import { containsOccurrence, isInSelectedSeries } from './selection';

export const REMINDER_HOUR = 18;
/** iOS keeps 64 pending notifications. */
export const MAX_SCHEDULED_COUNT = 60;
/** Android may deliver an alarm late. After midnight, "tomorrow" would be wrong. */
const LATE_DELIVERY_MS = (24 - REMINDER_HOUR) * MS_PER_HOUR;

/** `id` is also the notification's identifier. */
export type Reminder = FestivalOccurrence & { id: string; notifyAt: number };

export type ReminderPlan = {
  /** Every future reminder, earliest first. */
  reminders: Reminder[];
  /** The earliest reminders, which the system should hold. The rest wait for a later plan. */
  scheduled: Reminder[];
  /** Reminders that fell due this evening: neither scheduled again nor cancelled. */
  dueIds: string[];
};

/** The occurrences that a plan chooses from, with their dates for the current city and style. */
export type ResolvedOccurrences = {
  /** One for each of the selection's singles that may still be in the future. */
  singles: FestivalOccurrence[];
  /** Every festival and fasting day within the series horizon. */
  upcoming: FestivalOccurrence[];
};

type PlanInput = {
  selection: ReminderSelection;
  occurrences: ResolvedOccurrences;
  reader: Reader;
  now: number;
  getUtcOffsetMs: (instant: number) => number;
};

export function getReminderId({ festivalId, date }: OccurrenceKey): string {
  return `${festivalId}:${date}`;
}

/** The instant at which the phone's clock shows 18:00 on the day before `date`. */
export function getNotifyAt(date: string, getUtcOffsetMs: (instant: number) => number): number {
  const wallTime = (toDayNumber(date) - 1) * MS_PER_DAY + REMINDER_HOUR * MS_PER_HOUR;
  // The offset is read twice, because daylight saving may begin between the two instants.
  return wallTime - getUtcOffsetMs(wallTime - getUtcOffsetMs(wallTime));
}

/** Decides which reminders exist and which of them the system should hold. */
export function planReminders(input: PlanInput): ReminderPlan {
  const { selection, occurrences, reader, now, getUtcOffsetMs } = input;
  const seriesOccurrences = occurrences.upcoming.filter(
    (occurrence) =>
      isInSelectedSeries(selection, occurrence.festivalId, reader) &&
      !containsOccurrence(selection.exclusions, occurrence),
  );

  const remindersById = new Map<string, Reminder>();
  for (const occurrence of [...occurrences.singles, ...seriesOccurrences]) {
    const id = getReminderId(occurrence);
    const notifyAt = getNotifyAt(occurrence.date, getUtcOffsetMs);
    remindersById.set(id, { ...occurrence, id, notifyAt });
  }

  const currentReminders = [...remindersById.values()]
    .filter(({ notifyAt }) => notifyAt + LATE_DELIVERY_MS > now)
    .sort((left, right) => left.notifyAt - right.notifyAt || (left.id < right.id ? -1 : 1));
  const reminders = currentReminders.filter(({ notifyAt }) => notifyAt > now);
  return {
    reminders,
    scheduled: reminders.slice(0, MAX_SCHEDULED_COUNT),
    dueIds: currentReminders.filter(({ notifyAt }) => notifyAt <= now).map(({ id }) => id),
  };
}
