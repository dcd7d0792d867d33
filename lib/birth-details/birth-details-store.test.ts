import { createFakeStorage } from '@/dev/stand-ins/core';
import { createPersistentStore } from '@/lib/storage/persistent-store';
import storedVersion1 from '@/tests/fixtures/stored/birth-details.v1.json';

import { BIRTH_DETAILS_STORE } from './birth-details-store';

const { details } = storedVersion1.data;

async function loadDetails(text?: string) {
  const storage = createFakeStorage();
  if (text) storage.items.set('dinavani.birth-details', text);
  const store = createPersistentStore(storage, BIRTH_DETAILS_STORE);
  await store.loaded;
  return store.getState().data.details;
}

function loadChangedDetails(change: object, version = 1) {
  return loadDetails(JSON.stringify({ version, data: { details: { ...details, ...change } } }));
}

test('the version 1 format opens whole', async () => {
  expect(await loadDetails(JSON.stringify(storedVersion1))).toEqual(details);
});

test('a missing key has no details', async () => {
  expect(await loadDetails()).toBeNull();
});

test('a corrupt value has no details', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  expect(await loadDetails('{"version":1,')).toBeNull();
});

test.each([{ date: '1944-02-30' }, { time: '25:00' }])(
  '%j drops the details, because any star would be a guess',
  async (change) => {
    expect(await loadChangedDetails(change)).toBeNull();
  },
);

test('an unknown city keeps the date and time', async () => {
  expect(await loadChangedDetails({ cityId: 'atlantis' })).toEqual({ ...details, cityId: null });
});

test('a newer version keeps the fields that this one understands', async () => {
  expect(await loadChangedDetails({ name: 'Asha' }, 2)).toEqual(details);
});
