import { createFakeStorage } from '@/dev/stand-ins/core';
import { createPersistentStore } from '@/lib/storage/persistent-store';
import storedV1 from '@/tests/fixtures/stored/favourites.v1.json';

import { FAVOURITES_STORE, setFavourite } from './favourites-store';

const NO_FAVOURITES = { stationIds: [], lastStationId: null };

async function loadFavourites(storedText?: string) {
  const storage = createFakeStorage();
  if (storedText !== undefined) storage.items.set(FAVOURITES_STORE.key, storedText);
  const store = createPersistentStore(storage, FAVOURITES_STORE);
  await store.loaded;
  return store.getState().data;
}

afterEach(() => jest.restoreAllMocks());

test('opens format version 1', async () => {
  expect(await loadFavourites(JSON.stringify(storedV1))).toEqual({
    stationIds: ['air-1', 'air-4'],
    lastStationId: 'air-5',
  });
});

test('has no favourites when the key is missing', async () => {
  expect(await loadFavourites()).toEqual(NO_FAVOURITES);
});

test('has no favourites when the value is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  expect(await loadFavourites('{"version":1,"da')).toEqual(NO_FAVOURITES);
});

test('reads the known fields of a newer version', async () => {
  const data = { stationIds: ['air-1'], lastStationId: { id: 'air-1' }, playlists: [] };
  expect(await loadFavourites(JSON.stringify({ version: 2, data }))).toEqual({
    stationIds: ['air-1'],
    lastStationId: null,
  });
});

test('drops invalid and duplicate ids, and keeps the rest', async () => {
  const data = { stationIds: ['air-1', 7, 'air-1', 'air-4'] };
  const { stationIds } = await loadFavourites(JSON.stringify({ version: 1, data }));
  expect(stationIds).toEqual(['air-1', 'air-4']);
});

test('setFavourite appends a station', () => {
  expect(setFavourite(storedV1.data, 'air-9', true).stationIds).toEqual([
    'air-1',
    'air-4',
    'air-9',
  ]);
});

test('setFavourite removes a station', () => {
  expect(setFavourite(storedV1.data, 'air-1', false).stationIds).toEqual(['air-4']);
});
