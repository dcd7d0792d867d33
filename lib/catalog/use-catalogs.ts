import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { MS_PER_HOUR } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';
import { useLanguage } from '@/lib/i18n/use-language';
import { useServices } from '@/lib/services';

import {
  type CacheFile,
  CHANNELS_FILE,
  getHoroscopeFile,
  readCachedList,
  removeOldHoroscopeFiles,
  STATIONS_FILE,
  writeCachedList,
} from './cache-files';
import type { Channel, Horoscope, Station } from './entries';

const LIST_STALE_TIME_MS = MS_PER_HOUR;
const NO_ENTRIES: readonly never[] = [];

/**
 * - `ready`: downloaded entries, or cached ones while the download runs.
 * - `saved`: the last download failed, and the entries are cached ones.
 * - `unavailable`: the last download failed, and there is no cache.
 */
export type CatalogStatus = 'loading' | 'ready' | 'saved' | 'unavailable';

export type CatalogState<Entry> = {
  status: CatalogStatus;
  /** Keeps its identity until an entry changes. */
  entries: readonly Entry[];
  fetchedAt: number | null;
  /** True only during a download that `refresh` started. */
  isRefreshing: boolean;
  refresh: () => void;
};

type CatalogSource<Entry> = {
  file: CacheFile<Entry>;
  fetchEntries: () => Promise<Entry[]>;
  /** How long a successful download counts as fresh. */
  staleTimeMs?: number;
  /** A change of this value starts a new download. */
  revision?: string;
  /** Whether the cached entries cannot change, which rules out any download. */
  isFinal?: (entries: Entry[]) => boolean;
};

/** One query holds the list, starting from its file. A second downloads into the first. */
function useCatalog<Entry>({
  file,
  fetchEntries,
  staleTimeMs = LIST_STALE_TIME_MS,
  revision,
  isFinal,
}: CatalogSource<Entry>): CatalogState<Entry> {
  const { fileCache, clock } = useServices();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const listKey = ['list', file.name];
  const { data: list, isSuccess: hasReadFile } = useQuery({
    queryKey: listKey,
    queryFn: () => readCachedList(fileCache, file),
    staleTime: Infinity,
  });
  const canDownload = hasReadFile && !(list && isFinal?.(list.entries));

  async function downloadList(): Promise<number> {
    const downloadedList = { entries: await fetchEntries(), fetchedAt: clock.now() };
    queryClient.setQueryData(listKey, downloadedList);
    await writeCachedList(fileCache, file, downloadedList);
    return downloadedList.fetchedAt;
  }

  const download = useQuery({
    queryKey: ['download', file.name, revision],
    queryFn: downloadList,
    enabled: canDownload,
    staleTime: staleTimeMs,
  });

  function refresh(): void {
    if (!canDownload) return;
    setIsRefreshing(true);
    void download.refetch({ cancelRefetch: false }).finally(() => setIsRefreshing(false));
  }

  function getStatus(): CatalogStatus {
    if (!list) return download.isError ? 'unavailable' : 'loading';
    // A query without data clears its error when it retries; the saved-copy notice must stay.
    const isRetrying = download.isPending && download.errorUpdateCount > 0;
    return canDownload && (download.isError || isRetrying) ? 'saved' : 'ready';
  }

  return {
    status: getStatus(),
    entries: list?.entries ?? NO_ENTRIES,
    fetchedAt: list?.fetchedAt ?? null,
    isRefreshing,
    refresh,
  };
}

export function useChannels(): CatalogState<Channel> {
  const { catalogApi } = useServices();
  return useCatalog({ file: CHANNELS_FILE, fetchEntries: catalogApi.fetchChannels });
}

export function useStations(): CatalogState<Station> {
  const { catalogApi } = useServices();
  return useCatalog({ file: STATIONS_FILE, fetchEntries: catalogApi.fetchStations });
}

/** Today's readings in the reader's language or, until they arrive, the cached day's. */
export function useHoroscope(): CatalogState<Horoscope> {
  const { catalogApi, fileCache, clock } = useServices();
  const language = useLanguage();
  const today = useToday();

  async function fetchEntries(): Promise<Horoscope[]> {
    const entries = await catalogApi.fetchHoroscope(language, today);
    void removeOldHoroscopeFiles(fileCache, language, clock.now());
    return entries;
  }

  return useCatalog({
    file: getHoroscopeFile(language),
    fetchEntries,
    // Only `isFinal` prevents a download: after a clock change, a fetched day may be needed again.
    staleTimeMs: 0,
    revision: today,
    isFinal: (entries) => entries[0]?.date === today,
  });
}
