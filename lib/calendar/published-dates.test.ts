import { addDays } from '@/lib/civil-date';
import { getCity, isReproducible } from '@/tests/fixtures/calendar';
import addedDates from '@/tests/fixtures/calendar/added-festival-dates.json';
import coreDates from '@/tests/fixtures/calendar/core-festival-dates.json';

import { FESTIVAL_IDS, type FestivalId, listFestivalsBetween } from '.';

type PublishedDate = {
  festivalId: string;
  date: string;
  city: string;
  alternativeDates?: string[];
};

const SEARCH_RADIUS_DAYS = 5;

const publishedDates: PublishedDate[] = [...coreDates.dates, ...addedDates.dates].filter(
  isReproducible,
);

describe('published festival dates', () => {
  it.each(publishedDates)('$festivalId falls on $date in $city', (entry) => {
    const occurrences = listFestivalsBetween(
      addDays(entry.date, -SEARCH_RADIUS_DAYS),
      addDays(entry.date, SEARCH_RADIUS_DAYS),
      getCity(entry.city),
      undefined,
      [entry.festivalId as FestivalId],
    );

    const computedDates = occurrences.map(({ date }) => date).join();
    expect([entry.date, ...(entry.alternativeDates ?? [])]).toContain(computedDates);
  });

  it.each(FESTIVAL_IDS)('%s is tested against two or more dates', (festivalId) => {
    const entries = publishedDates.filter((entry) => entry.festivalId === festivalId);

    expect(new Set(entries.map(({ date }) => date)).size).toBeGreaterThanOrEqual(2);
  });
});
