import { type FestivalId, isFastingDay, isMainFestival, type Reader } from '@/lib/calendar';
import { fromDayNumber, toDayNumber } from '@/lib/civil-date';

import type { OccurrenceKey, ReminderSelection, SeriesId } from './reminders-store';

/** Less than half the shortest interval between two fortnightly fasts, which is 13 days. */
const MAX_FASTING_SHIFT_DAYS = 6;
/** A festival that is tied to a solar month can move by a whole lunar month. */
const MAX_FESTIVAL_SHIFT_DAYS = 40;

/** How far a change of city or calendar style can move one occurrence of `festivalId`. */
export function getMaxShiftDays(festivalId: FestivalId): number {
  return isFastingDay(festivalId) ? MAX_FASTING_SHIFT_DAYS : MAX_FESTIVAL_SHIFT_DAYS;
}

/** Matches the keys that name the occurrence `key`, whichever city their dates come from. */
export function createOccurrenceMatcher(key: OccurrenceKey): (other: OccurrenceKey) => boolean {
  const maxShiftDays = getMaxShiftDays(key.festivalId);
  const dayNumber = toDayNumber(key.date);
  const firstDate = fromDayNumber(dayNumber - maxShiftDays);
  const lastDate = fromDayNumber(dayNumber + maxShiftDays);
  return ({ festivalId, date }) =>
    festivalId === key.festivalId && date >= firstDate && date <= lastDate;
}

/** The only series that can contain `festivalId`. */
export function getSeriesId(festivalId: FestivalId): SeriesId {
  return isFastingDay(festivalId) ? festivalId : 'main-festivals';
}

export function isInSelectedSeries(
  { series }: ReminderSelection,
  festivalId: FestivalId,
  reader: Reader,
): boolean {
  if (!series.includes(getSeriesId(festivalId))) return false;
  return isFastingDay(festivalId) || isMainFestival(festivalId, reader);
}

export function isOccurrenceSelected(
  selection: ReminderSelection,
  key: OccurrenceKey,
  reader: Reader,
): boolean {
  const isSameOccurrence = createOccurrenceMatcher(key);
  if (selection.singles.some(isSameOccurrence)) return true;
  return (
    isInSelectedSeries(selection, key.festivalId, reader) &&
    !selection.exclusions.some(isSameOccurrence)
  );
}

/** Deselecting an occurrence of a selected series excludes that occurrence alone. */
export function setOccurrenceSelected(
  selection: ReminderSelection,
  { festivalId, date }: OccurrenceKey,
  isSelected: boolean,
): ReminderSelection {
  const key = { festivalId, date };
  const isSameOccurrence = createOccurrenceMatcher(key);
  const singles = selection.singles.filter((other) => !isSameOccurrence(other));
  const exclusions = selection.exclusions.filter((other) => !isSameOccurrence(other));
  if (isSelected) singles.push(key);
  else if (selection.series.includes(getSeriesId(festivalId))) exclusions.push(key);
  return { series: selection.series, singles, exclusions };
}

/** Deselecting a series forgets its exclusions and keeps the singles. */
export function setSeriesSelected(
  selection: ReminderSelection,
  seriesId: SeriesId,
  isSelected: boolean,
): ReminderSelection {
  const otherSeries = selection.series.filter((id) => id !== seriesId);
  if (isSelected) return { ...selection, series: [...otherSeries, seriesId] };
  const exclusions = selection.exclusions.filter(
    ({ festivalId }) => getSeriesId(festivalId) !== seriesId,
  );
  return { singles: selection.singles, series: otherSeries, exclusions };
}

export function removeKeysBefore(selection: ReminderSelection, date: string): ReminderSelection {
  return {
    series: selection.series,
    singles: selection.singles.filter((key) => key.date >= date),
    exclusions: selection.exclusions.filter((key) => key.date >= date),
  };
}
