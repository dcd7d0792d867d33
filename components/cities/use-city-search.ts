import { useEffect } from 'react';

import { type City, createCitySearch, listCities } from '@/lib/cities';

const LARGE_CITY_COUNT = 30;
/** Longer than the screen's opening transition. */
const INDEX_DELAY_MS = 400;

let citySearch: ReturnType<typeof createCitySearch> | undefined;

function getCitySearch(): ReturnType<typeof createCitySearch> {
  citySearch ??= createCitySearch();
  return citySearch;
}

/** The cities that match `query`, or the largest ones. The index is built once, after first paint. */
export function useCitySearch(query: string): readonly City[] {
  useEffect(() => {
    const timer = setTimeout(getCitySearch, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return query.trim() ? getCitySearch()(query) : listCities().slice(0, LARGE_CITY_COUNT);
}
