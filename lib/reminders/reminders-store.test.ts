import { createFakeStorage } from '@/dev/stand-ins/core';
import { createPersistentStore } from '@/lib/storage/persistent-store';
import storedVersion1 from '@/tests/fixtures/stored/reminders.v1.json';

import { EMPTY_SELECTION, REMINDERS_STORE } from './reminders-store';

async function loadSelection(text?: string) {
  const storage = createFakeStorage();
  if (text) storage.items.set('dinavani.reminders', text);
  const store = createPersistentStore(storage, REMINDERS_STORE);
  await store.loaded;
  return store.getState().data;
}

test('the version 1 selection opens whole', async () => {
  expect(await loadSelection(JSON.stringify(storedVersion1))).toEqual(storedVersion1.data);
});

test('a missing key is an empty selection', async () => {
  expect(await loadSelection()).toEqual(EMPTY_SELECTION);
});

test('a corrupt value is an empty selection', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  expect(await loadSelection('{"singles":[')).toEqual(EMPTY_SELECTION);
});

test.each([
  { festivalId: 'no-such-festival', date: '2027-10-29' },
  { festivalId: 'diwali', date: '2027-02-30' },
  { festivalId: 'diwali' },
  null,
])('the invalid single %j is dropped alone', async (single) => {
  const data = { ...storedVersion1.data, singles: [single, ...storedVersion1.data.singles] };
  expect(await loadSelection(JSON.stringify({ version: 1, data }))).toEqual(storedVersion1.data);
});

test('a newer version keeps the series that this one knows', async () => {
  const data = { ...storedVersion1.data, series: ['eclipses', 'ekadashi'], leadDays: 2 };
  expect(await loadSelection(JSON.stringify({ version: 2, data }))).toEqual({
    ...storedVersion1.data,
    series: ['ekadashi'],
  });
});
