import { createSearchIndex, searchIndex } from '@/lib/search';

import { listCities, type City } from './cities';

export function createCitySearch(): (query: string) => City[] {
  const index = createSearchIndex(listCities(), (city) => [
    ...Object.values(city.names),
    ...city.aliases,
  ]);
  return (query) => searchIndex(index, query);
}
