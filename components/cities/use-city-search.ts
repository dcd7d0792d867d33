import { useEffect } from 'react';

import { type City, createCitySearch, listCities } from '@/lib/cities';
import { AFTER_TRANSITION_MS } from '@/lib/theme/motion';

const LARGE_CITY_COUNT = 30;

let citySearch: ReturnType<typeof createCitySearch> | undefined;

function getCitySearch(): ReturnType<typeof createCitySearch> {
  citySearch ??= createCitySearch();
  return citySearch;
}

/** The cities that match `query`, or the largest ones. The index is built once, after first paint. */
export function useCitySearch(query: string): readonly City[] {
  useEffect(() => {
    const timer = setTimeout(getCitySearch, AFTER_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, []);

  return query.trim() ? getCitySearch()(query) : listCities().slice(0, LARGE_CITY_COUNT);
}
