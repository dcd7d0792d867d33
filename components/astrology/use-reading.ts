import type { Horoscope } from '@/lib/catalog/entries';
import { useHoroscope } from '@/lib/catalog/use-catalogs';
import { useToday } from '@/lib/clock/use-clock';

type ReadingState = {
  /** Today's reading, or else the latest saved one. */
  reading: Horoscope | undefined;
  isToday: boolean;
  hasDownloadFailed: boolean;
  isLoading: boolean;
  retry: () => void;
};

/** All twelve readings are downloaded together, so no request reveals `rashi`. */
export function useReading(rashi: number | null): ReadingState {
  const { status, entries, isRefreshing, refresh } = useHoroscope();
  const today = useToday();
  const reading = entries.find((entry) => entry.rashi === rashi);
  return {
    reading,
    isToday: reading?.date === today,
    hasDownloadFailed: status === 'saved',
    isLoading: status === 'loading' || isRefreshing,
    retry: refresh,
  };
}
