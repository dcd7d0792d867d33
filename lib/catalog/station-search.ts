import { createSearchIndex, type SearchIndex, searchIndex } from '@/lib/search';
import { listStationSearchTexts } from '@/lib/station-names';

import type { Station } from './entries';

/** One index serves every language, and lasts as long as its list. */
const indexByList = new WeakMap<readonly Station[], SearchIndex<Station>>();

/** Adds up to `maxCount` stations that are not indexed yet, and returns the index so far. */
export function extendStationIndex(
  stations: readonly Station[],
  maxCount: number,
): SearchIndex<Station> {
  const index = indexByList.get(stations) ?? [];
  if (index.length === stations.length) return index;

  const batch = stations.slice(index.length, index.length + maxCount);
  const extendedIndex = index.concat(
    createSearchIndex(batch, ({ name }) => listStationSearchTexts(name)),
  );
  indexByList.set(stations, extendedIndex);
  return extendedIndex;
}

/** Completes the index if necessary. The best match comes first. */
export function searchStations(stations: readonly Station[], query: string): Station[] {
  return searchIndex(extendStationIndex(stations, stations.length), query);
}
