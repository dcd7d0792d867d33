import { memoizeRecent } from '@/lib/cache/memoize-recent';
import { type CalendarDay, type CalendarStyle, computeCalendarMonth } from '@/lib/calendar';
import type { City } from '@/lib/cities';
import { splitDate } from '@/lib/civil-date';
import { useCalendarStyle, useCity } from '@/lib/settings/use-settings';

const getCalendarMonth = memoizeRecent(
  (year: number, month: number, city: City, style: CalendarStyle) =>
    computeCalendarMonth(year, month, city, style),
  (year, month, city, style) => `${year} ${month} ${city.id} ${style}`,
);

/** The days of the Gregorian month that contains `date`. */
export function useCalendarMonth(date: string): CalendarDay[] {
  const { year, month } = splitDate(date);
  return getCalendarMonth(year, month, useCity(), useCalendarStyle());
}

export function useCalendarDay(date: string): CalendarDay {
  const day = useCalendarMonth(date).find((candidate) => candidate.date === date);
  if (!day) throw new RangeError(`date ${date} is not a day of its month`);
  return day;
}
