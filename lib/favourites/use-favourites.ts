import { useStore } from 'zustand';

import { usePersistentStore } from '@/lib/storage/use-persistent-store';

import { type Favourites, FAVOURITES_STORE, setFavourite } from './favourites-store';

export function useFavourites(): Favourites {
  return useStore(usePersistentStore(FAVOURITES_STORE), (state) => state.data);
}

/** Whether a station is a favourite, and a function that reverses that. */
export function useFavouriteToggle(stationId: string): [boolean, () => void] {
  const store = usePersistentStore(FAVOURITES_STORE);
  const isFavourite = useStore(store, (state) => state.data.stationIds.includes(stationId));
  return [
    isFavourite,
    () => void store.update((data) => setFavourite(data, stationId, !isFavourite)),
  ];
}

export function useSetLastStation(): (stationId: string) => void {
  const store = usePersistentStore(FAVOURITES_STORE);
  return (stationId) => void store.update({ lastStationId: stationId });
}
