import { memoizeRecent } from '@/lib/cache/memoize-recent';
import {
  type CalendarStyle,
  computeRegionalDate,
  type FestivalOccurrence,
  isFastingDay,
  isOwnFestival,
  listFestivalsBetween,
  type RegionalDate,
} from '@/lib/calendar';
import type { City } from '@/lib/cities';
import { addDays, isSupportedDate } from '@/lib/civil-date';
import { useLanguage } from '@/lib/i18n/use-language';
import { computePanchangDay, type PanchangDay } from '@/lib/panchang';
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
  const city = useCity();
  const reader = { languageCode: useLanguage(), stateCode: city.stateCode };
  const occurrences = getOccurrences(date, city, useCalendarStyle());
  const festivals = occurrences.filter(({ festivalId }) => !isFastingDay(festivalId));
  const ownFestivals = festivals.filter(({ festivalId }) => isOwnFestival(festivalId, reader));
  const fastingDays = occurrences.filter(
    ({ festivalId }) =>
      isFastingDay(festivalId) &&
      (ownFestivals.length === 0 || !FESTIVAL_BASE_DAY_IDS.includes(festivalId)),
  );
  return {
    own: [...ownFestivals, ...fastingDays],
    otherCount: festivals.length - ownFestivals.length,
  };
}
