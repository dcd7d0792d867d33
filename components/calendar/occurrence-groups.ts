import {
  type CalendarLocation,
  type CalendarStyle,
  FESTIVAL_IDS,
  type FestivalOccurrence,
  isFastingDay,
  isOwnFestival,
  listFestivalsBetween,
  type Reader,
} from '@/lib/calendar';
import { addDays, MAX_DATE } from '@/lib/civil-date';

const SEARCH_STEP_DAYS = 30;

export type OccurrenceGroups = Record<'own' | 'fasting' | 'other', FestivalOccurrence[]>;

/**
 * Makar Sankranti is both a festival and that month's Sankranti fast. Keeps the festival when it
 * is the reader's own, and otherwise the fasting day.
 */
export function removeDuplicateSankranti(
  occurrences: readonly FestivalOccurrence[],
  reader: Reader,
): FestivalOccurrence[] {
  const [keptId, duplicateId] = isOwnFestival('makar-sankranti', reader)
    ? ['makar-sankranti', 'sankranti']
    : ['sankranti', 'makar-sankranti'];
  const keptDates = occurrences
    .filter(({ festivalId }) => festivalId === keptId)
    .map(({ date }) => date);
  return occurrences.filter(
    ({ festivalId, date }) => festivalId !== duplicateId || !keptDates.includes(date),
  );
}

/** Separates the reader's own festivals, the fasting days and every other festival. */
export function groupOccurrences(
  occurrences: readonly FestivalOccurrence[],
  reader: Reader,
): OccurrenceGroups {
  const groups: OccurrenceGroups = { own: [], fasting: [], other: [] };
  for (const occurrence of removeDuplicateSankranti(occurrences, reader)) {
    if (isFastingDay(occurrence.festivalId)) groups.fasting.push(occurrence);
    else if (isOwnFestival(occurrence.festivalId, reader)) groups.own.push(occurrence);
    else groups.other.push(occurrence);
  }
  return groups;
}

/** The reader's first `count` festivals on or after `date`. */
export function listNextOwnFestivals(
  date: string,
  count: number,
  location: CalendarLocation,
  style: CalendarStyle,
  reader: Reader,
): FestivalOccurrence[] {
  const ownIds = FESTIVAL_IDS.filter((festivalId) => isOwnFestival(festivalId, reader));
  const festivals: FestivalOccurrence[] = [];
  let startDate = date;
  while (festivals.length < count && startDate <= MAX_DATE) {
    const nextStartDate = addDays(startDate, SEARCH_STEP_DAYS);
    const endDate = nextStartDate > MAX_DATE ? MAX_DATE : addDays(nextStartDate, -1);
    festivals.push(...listFestivalsBetween(startDate, endDate, location, style, ownIds));
    startDate = nextStartDate;
  }
  return festivals.slice(0, count);
}
