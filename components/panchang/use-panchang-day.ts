import { groupOccurrences } from '@/components/calendar/occurrence-groups';
import { memoizeRecent } from '@/lib/cache/memoize-recent';
import {
  type CalendarStyle,
  computeRegionalDate,
  type FestivalOccurrence,
  listFestivalsBetween,
  type RegionalDate,
} from '@/lib/calendar';
import type { City } from '@/lib/cities';
import { addDays, isSupportedDate } from '@/lib/civil-date';
import { computePanchangDay, type PanchangDay } from '@/lib/panchang';
import { useReader } from '@/lib/settings/use-reader';
import { useCalendarStyle, useCity } from '@/lib/settings/use-settings';

/** Fasting days that would only repeat a festival's name, as Sankranti does Makar Sankranti's. */
const FESTIVAL_BASE_DAY_IDS = ['sankranti', 'purnima', 'amavasya'];

function getCacheKey(date: string, city: City, style?: CalendarStyle): string {
  return [date, city.id, style].join();
}

const getPanchangDay = memoizeRecent(
  (date: string, city: City) => computePanchangDay(date, city),
  getCacheKey,
);

const getRegionalDate = memoizeRecent(
  (date: string, city: City, style: CalendarStyle) => computeRegionalDate(date, city, style),
  getCacheKey,
);

const getOccurrences = memoizeRecent(
  (date: string, city: City, style: CalendarStyle) => listFestivalsBetween(date, date, city, style),
  getCacheKey,
);

export function usePanchangDay(date: string): PanchangDay {
  return getPanchangDay(date, useCity());
}

/** The days before and after `date` too, as far as they are in the supported range. */
export function useSurroundingDays(date: string): PanchangDay[] {
  const city = useCity();
  return [addDays(date, -1), date, addDays(date, 1)]
    .filter(isSupportedDate)
    .map((eachDate) => getPanchangDay(eachDate, city));
}

export function useRegionalDate(date: string): RegionalDate {
  return getRegionalDate(date, useCity(), useCalendarStyle());
}

/** `own` holds the reader's festivals and the fasting days; `otherCount` counts the rest. */
export function useDayFestivals(date: string): { own: FestivalOccurrence[]; otherCount: number } {
  const occurrences = getOccurrences(date, useCity(), useCalendarStyle());
  const { own, fasting, other } = groupOccurrences(occurrences, useReader());
  const fastingDays = fasting.filter(
    ({ festivalId }) => own.length === 0 || !FESTIVAL_BASE_DAY_IDS.includes(festivalId),
  );
  return { own: [...own, ...fastingDays], otherCount: other.length };
}
