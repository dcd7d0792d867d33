import { createSearchIndex, searchIndex } from '@/lib/search';

import { listCities, type City } from './cities';
import { listNamesAndAliases } from './name-record';
import { getStatesByCode } from './states';

/**
 * Indexes every city by its names, aliases and state; call it once per screen, not per keystroke.
 * The returned function lists the best match first, and every city for a blank query.
 */
export function createCitySearch(): (query: string) => City[] {
  const contextByStateCode = new Map(
    [...getStatesByCode()].map(([code, state]) => [code, listNamesAndAliases(state).join('\n')]),
  );
  const index = createSearchIndex(
    listCities(),
    listNamesAndAliases,
    (city) => contextByStateCode.get(city.stateCode) ?? '',
  );
  return (query) => searchIndex(index, query);
}
