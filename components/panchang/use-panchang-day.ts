import { memoizeRecent } from '@/lib/cache/memoize-recent';
import { type CalendarStyle, computeRegionalDate, type RegionalDate } from '@/lib/calendar';
import type { City } from '@/lib/cities';
import { computePanchangDay, type PanchangDay } from '@/lib/panchang';
import { useCalendarStyle, useCity } from '@/lib/settings/use-settings';

const getPanchangDay = memoizeRecent(
  (date: string, city: City) => computePanchangDay(date, city),
  (date, city) => `${date} ${city.id}`,
);

const getRegionalDate = memoizeRecent(
  (date: string, city: City, style: CalendarStyle) => computeRegionalDate(date, city, style),
  (date, city, style) => `${date} ${city.id} ${style}`,
);

export function usePanchangDay(date: string): PanchangDay {
  return getPanchangDay(date, useCity());
}

export function useRegionalDate(date: string): RegionalDate {
  return getRegionalDate(date, useCity(), useCalendarStyle());
}
