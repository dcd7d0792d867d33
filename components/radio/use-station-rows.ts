import { useEffect, useMemo } from 'react';

import type { Station } from '@/lib/catalog/entries';
import { createStationDirectory, type StationDirectory } from '@/lib/catalog/station-directory';
import {
  listDirectoryRows,
  listSearchRows,
  type StationFilter,
  type StationRow,
} from '@/lib/catalog/station-rows';
import { extendStationIndex, searchStations } from '@/lib/catalog/station-search';
import { useFavourites } from '@/lib/favourites/use-favourites';
import { useLanguage } from '@/lib/i18n/use-language';
import { useCity } from '@/lib/settings/use-settings';
import { AFTER_TRANSITION_MS } from '@/lib/theme/motion';

/** A batch fits within a frame, so taps are handled while the search index is built. */
const INDEX_BATCH_SIZE = 20;

export function useStationRows(
  stations: readonly Station[],
  query: string,
  filter: StationFilter,
): { directory: StationDirectory; rows: StationRow[] } {
  const language = useLanguage();
  const { stateCode } = useCity();
  const favourites = useFavourites();

  useEffect(() => {
    function indexNextBatch(): void {
      const index = extendStationIndex(stations, INDEX_BATCH_SIZE);
      if (index.length < stations.length) timer = setTimeout(indexNextBatch);
    }
    let timer = setTimeout(indexNextBatch, AFTER_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [stations]);

  const directory = useMemo(
    () => createStationDirectory(stations, { language, stateCode }),
    [stations, language, stateCode],
  );

  const rows = useMemo(
    () =>
      query.trim() === ''
        ? listDirectoryRows(directory, filter, favourites)
        : listSearchRows(searchStations(stations, query), filter),
    [stations, directory, query, filter, favourites],
  );

  return { directory, rows };
}
