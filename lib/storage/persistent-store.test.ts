import { z } from 'zod';

import { createFakeStorage } from '@/dev/stand-ins/core';

import { createListSchema } from './list-schema';
import { createPersistentStore } from './persistent-store';

const KEY = 'test.key';
const DEFINITION = {
  key: KEY,
  version: 1,
  schema: z.object({ name: z.string().catch('default'), ids: createListSchema(z.number()) }),
};

function createStorage(record?: unknown) {
  const storage = createFakeStorage();
  if (record) storage.items.set(KEY, typeof record === 'string' ? record : JSON.stringify(record));
  return storage;
}

async function openStore(storage) {
  const store = createPersistentStore(storage, DEFINITION);
  await store.loaded;
  return store;
}

const readRecord = (storage) => JSON.parse(storage.items.get(KEY));

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('a missing key gives the defaults', async () => {
  const store = await openStore(createStorage());
  expect(store.getState().data).toEqual({ name: 'default', ids: [] });
});

test.each(['{"version":1,"da', 'null', '[]', '{"version":1,"data":7}'])(
  'the corrupt value %s gives the defaults',
  async (text) => {
    const store = await openStore(createStorage(text));
    expect(store.getState().data).toEqual({ name: 'default', ids: [] });
  },
);

test('an invalid field falls back alone', async () => {
  const store = await openStore(createStorage({ version: 1, data: { name: 7, ids: [1] } }));
  expect(store.getState().data).toEqual({ name: 'default', ids: [1] });
});

test('an invalid list entry is dropped alone', async () => {
  const store = await openStore(createStorage({ version: 1, data: { ids: [1, 'x', 3] } }));
  expect(store.getState().data.ids).toEqual([1, 3]);
});

test('loading writes nothing', async () => {
  const storage = createStorage();
  await openStore(storage);
  expect(storage.items.size).toBe(0);
});

test('an update is there after a restart', async () => {
  const storage = createStorage();
  await (await openStore(storage)).update({ name: 'saved' });
  expect((await openStore(storage)).getState().data.name).toBe('saved');
});

test('an update made before the read is applied on top of the stored value', async () => {
  const storage = createStorage({ version: 1, data: { name: 'stored', ids: [1] } });
  await createPersistentStore(storage, DEFINITION).update(({ ids }) => ({ ids: [...ids, 2] }));
  expect(readRecord(storage).data).toEqual({ name: 'stored', ids: [1, 2] });
});

test('nothing is written while the stored value cannot be read', async () => {
  const record = { version: 1, data: { name: 'stored', ids: [1] } };
  const storage = createStorage(record);
  storage.shouldFailReads = true;
  await (await openStore(storage)).update({ name: 'new' });
  expect(readRecord(storage)).toEqual(record);
});

test('a change made during a read failure is merged once reading works', async () => {
  const storage = createStorage({ version: 1, data: { name: 'stored', ids: [1] } });
  storage.shouldFailReads = true;
  const store = await openStore(storage);
  await store.update({ name: 'new' });
  storage.shouldFailReads = false;
  await store.save();
  expect(readRecord(storage).data).toEqual({ name: 'new', ids: [1] });
});

test('a write keeps the version and the fields of a newer release', async () => {
  const storage = createStorage({
    version: 5,
    data: { name: { first: 'a' }, ids: [1], extra: true },
  });
  await (await openStore(storage)).update({ ids: [2] });
  expect(readRecord(storage)).toEqual({
    version: 5,
    data: { name: { first: 'a' }, ids: [2], extra: true },
  });
});

test('a failed write keeps the change in memory and marks it unsaved', async () => {
  const storage = createStorage();
  storage.shouldFailWrites = true;
  const store = await openStore(storage);
  expect(await store.update({ name: 'new' })).toBe(false);
  expect(store.getState()).toMatchObject({ data: { name: 'new' }, hasUnsavedChanges: true });
});

test('clear removes the key', async () => {
  const storage = createStorage({ version: 1, data: { name: 'stored' } });
  await (await openStore(storage)).clear();
  expect(storage.items.has(KEY)).toBe(false);
});
