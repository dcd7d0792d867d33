import { createFakeStorage } from '@/dev/stand-ins/core';
import { createPersistentStore } from '@/lib/storage/persistent-store';
import storedVersion1 from '@/tests/fixtures/stored/settings.v1.json';

import { SETTINGS_STORE } from './settings-store';

const DELHI_ID = '1273294';

async function loadSettings(text: string | null) {
  const storage = createFakeStorage();
  if (text !== null) storage.items.set('dinavani.settings', text);
  const store = createPersistentStore(storage, SETTINGS_STORE);
  await store.loaded;
  return store.getState().data;
}

test('the version 1 format opens whole', async () => {
  expect(await loadSettings(JSON.stringify(storedVersion1))).toEqual(storedVersion1.data);
});

test('missing settings start onboarding', async () => {
  expect((await loadSettings(null)).onboarded).toBe(false);
});

test('corrupt settings start onboarding', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  expect((await loadSettings('{"version":1,')).onboarded).toBe(false);
});

test('an unknown city falls back alone', async () => {
  const record = { version: 1, data: { ...storedVersion1.data, cityId: 'atlantis' } };
  expect(await loadSettings(JSON.stringify(record))).toEqual({
    ...storedVersion1.data,
    cityId: DELHI_ID,
  });
});

test('a newer version keeps every field that this one understands', async () => {
  const record = {
    version: 2,
    data: { ...storedVersion1.data, theme: 'indigo', digits: 'native' },
  };
  expect(await loadSettings(JSON.stringify(record))).toEqual({
    ...storedVersion1.data,
    theme: 'marigold-maroon',
  });
});
