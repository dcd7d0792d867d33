import type { FestivalOccurrence, Reader } from '@/lib/calendar';
import { MS_PER_DAY, MS_PER_HOUR, toDayNumber } from '@/lib/civil-date';

import type { OccurrenceKey, ReminderSelection } from './reminders-store';
import { createOccurrenceMatcher, isInSelectedSeries } from './selection';

export const REMINDER_HOUR = 18;
/** iOS keeps 64 pending notifications. */
export const MAX_SCHEDULED_COUNT = 60;
/** Android may deliver an alarm late. After midnight, "tomorrow" would be wrong. */
const LATE_DELIVERY_MS = (24 - REMINDER_HOUR) * MS_PER_HOUR;

/** `id` is also the notification's identifier. */
export type Reminder = FestivalOccurrence & { id: string };
export type ScheduledReminder = Reminder & { notifyAt: number };

export type ReminderPlan = {
  /** Every future reminder, earliest first. */
  reminders: Reminder[];
  /** The earliest reminders, which the system should hold. The rest wait for a later plan. */
  scheduled: ScheduledReminder[];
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

/** The date comes first, so ids sort chronologically. */
export function getReminderId({ festivalId, date }: OccurrenceKey): string {
  return `${date}:${festivalId}`;
}

/** The instant at which the phone's clock shows 18:00 on the day before `date`. */
export function getNotifyAt(date: string, getUtcOffsetMs: (instant: number) => number): number {
  const wallTime = (toDayNumber(date) - 1) * MS_PER_DAY + REMINDER_HOUR * MS_PER_HOUR;
  // The offset is read twice, because daylight saving may begin between the two instants.
  return wallTime - getUtcOffsetMs(wallTime - getUtcOffsetMs(wallTime));
}

function listSeriesOccurrences({
  selection,
  occurrences,
  reader,
}: PlanInput): FestivalOccurrence[] {
  const members = occurrences.upcoming.filter(({ festivalId }) =>
    isInSelectedSeries(selection, festivalId, reader),
  );
  const excluded = new Set(
    selection.exclusions.map((key) => members.find(createOccurrenceMatcher(key))),
  );
  return members.filter((occurrence) => !excluded.has(occurrence));
}

/** Decides which reminders exist and which of them the system should hold. */
export function planReminders(input: PlanInput): ReminderPlan {
  const { occurrences, now, getUtcOffsetMs } = input;
  const occurrencesById = new Map<string, FestivalOccurrence>();
  for (const occurrence of [...listSeriesOccurrences(input), ...occurrences.singles])
    occurrencesById.set(getReminderId(occurrence), occurrence);

  const selectedReminders = [...occurrencesById]
    .map(([id, occurrence]) => ({ ...occurrence, id }))
    .sort((left, right) => (left.id < right.id ? -1 : 1));

  const plan: ReminderPlan = { reminders: [], scheduled: [], dueIds: [] };
  for (const reminder of selectedReminders) {
    // Reading the time zone is slow on Hermes, and every reminder past the limit is in the future.
    if (plan.scheduled.length === MAX_SCHEDULED_COUNT) {
      plan.reminders.push(reminder);
      continue;
    }
    const notifyAt = getNotifyAt(reminder.date, getUtcOffsetMs);
    if (notifyAt > now) {
      plan.reminders.push(reminder);
      plan.scheduled.push({ ...reminder, notifyAt });
    } else if (notifyAt + LATE_DELIVERY_MS > now) {
      plan.dueIds.push(reminder.id);
    }
  }
  return plan;
}
