import { useEffect } from 'react';

import { memoizeRecent } from '@/lib/cache/memoize-recent';
import { type CalendarStyle, type FestivalOccurrence, listFestivals } from '@/lib/calendar';
import type { City } from '@/lib/cities';
import { useReader } from '@/lib/settings/use-reader';
import { useCalendarStyle, useCity } from '@/lib/settings/use-settings';
import { AFTER_TRANSITION_MS } from '@/lib/theme/motion';

import { createFestivalSearch, type FestivalSearch } from './festival-search';
import { groupOccurrences, removeDuplicateSankranti } from './occurrence-groups';

export type FestivalFilter = 'own' | 'fasting' | 'all';

const getYearFestivals = memoizeRecent(
  (year: number, city: City, style: CalendarStyle) => listFestivals(year, city, style),
  (year, city, style) => `${year} ${city.id} ${style}`,
);

const getFestivalSearch = memoizeRecent<[], FestivalSearch>(createFestivalSearch, () => '');

/** A query searches every festival of the year, whatever `filter` is. */
export function useYearFestivals(
  year: number,
  filter: FestivalFilter,
  query: string,
): FestivalOccurrence[] {
  const reader = useReader();
  const occurrences = getYearFestivals(year, useCity(), useCalendarStyle());

  useEffect(() => {
    const timer = setTimeout(() => getFestivalSearch(), AFTER_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (query.trim())
    return removeDuplicateSankranti(getFestivalSearch()(occurrences, query), reader);
  return filter === 'all'
    ? removeDuplicateSankranti(occurrences, reader)
    : groupOccurrences(occurrences, reader)[filter];
}
