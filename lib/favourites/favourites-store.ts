import { z } from 'zod';

import { createListSchema } from '@/lib/storage/list-schema';
import type { StoreDefinition } from '@/lib/storage/persistent-store';

const favouritesSchema = z.object({
  /** In the order of adding. An id stays while its station is absent from the catalog. */
  stationIds: createListSchema(z.string()).transform((ids) => [...new Set(ids)]),
  lastStationId: z.string().nullable().catch(null),
});

export type Favourites = z.infer<typeof favouritesSchema>;

export const FAVOURITES_STORE: StoreDefinition<Favourites> = {
  key: 'dinavani.favourites',
  version: 1,
  schema: favouritesSchema,
};

export function setFavourite(
  { stationIds }: Favourites,
  stationId: string,
  isFavourite: boolean,
): Partial<Favourites> {
  const otherIds = stationIds.filter((id) => id !== stationId);
  return { stationIds: isFavourite ? [...otherIds, stationId] : otherIds };
}
