import { createFakeFileCache, type FakeFileCache } from '@/dev/stand-ins/catalog';
import { MS_PER_DAY } from '@/lib/civil-date';
import type { Language } from '@/lib/i18n/languages';
import { createHoroscope, STATIONS } from '@/tests/fixtures/catalog/entries';
import channelsV1 from '@/tests/fixtures/stored/channels.v1.json';
import horoscopeV1 from '@/tests/fixtures/stored/horoscope.v1.json';
import stationsV1 from '@/tests/fixtures/stored/stations.v1.json';

import {
  type CacheFile,
  CHANNELS_FILE,
  getHoroscopeFile,
  readCachedList,
  removeOldHoroscopeFiles,
  STATIONS_FILE,
  writeCachedList,
} from './cache-files';

const NOW = Date.parse('2027-01-15T11:40:00+05:30');
const LIST = { fetchedAt: NOW, entries: STATIONS };

let fileCache: FakeFileCache;

beforeEach(() => {
  fileCache = createFakeFileCache();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test('reads the list that was written', async () => {
  await writeCachedList(fileCache, STATIONS_FILE, LIST);
  expect(await readCachedList(fileCache, STATIONS_FILE)).toEqual(LIST);
});

test.each<[string, CacheFile<unknown>, { entries: unknown[] }]>([
  ['channels.json', CHANNELS_FILE, channelsV1],
  ['stations.json', STATIONS_FILE, stationsV1],
  ['horoscope-en.json', getHoroscopeFile('en'), horoscopeV1],
])('opens format version 1 of %s', async (fileName, file, record) => {
  fileCache.files.set(fileName, JSON.stringify(record));
  expect(await readCachedList(fileCache, file)).toEqual({
    fetchedAt: NOW,
    entries: record.entries,
  });
});

test('a missing file is no cache', async () => {
  expect(await readCachedList(fileCache, STATIONS_FILE)).toBeNull();
});

test.each([
  ['an empty file', ''],
  ['a truncated file', JSON.stringify(stationsV1).slice(0, -10)],
  ['a newer version', JSON.stringify({ ...stationsV1, version: 2 })],
  ['a file without fetchedAt', JSON.stringify({ ...stationsV1, fetchedAt: null })],
  ['a file of other entries', JSON.stringify(channelsV1)],
])('%s is no cache', async (_description, text) => {
  fileCache.files.set(STATIONS_FILE.name, text);
  expect(await readCachedList(fileCache, STATIONS_FILE)).toBeNull();
});

test('an unreadable file is no cache', async () => {
  await writeCachedList(fileCache, STATIONS_FILE, LIST);
  fileCache.shouldFail = true;
  expect(await readCachedList(fileCache, STATIONS_FILE)).toBeNull();
});

describe('removeOldHoroscopeFiles', () => {
  function writeHoroscope(language: Language, ageDays: number): Promise<void> {
    const entries = [createHoroscope({ language })];
    const fetchedAt = NOW - ageDays * MS_PER_DAY;
    return writeCachedList(fileCache, getHoroscopeFile(language), { fetchedAt, entries });
  }

  test("removes another language's file after a week", async () => {
    await writeHoroscope('ta', 7);
    await writeHoroscope('hi', 8);
    await removeOldHoroscopeFiles(fileCache, 'en', NOW);
    expect([...fileCache.files.keys()]).toEqual(['horoscope-ta.json']);
  });

  test("keeps the current language's file", async () => {
    await writeHoroscope('en', 8);
    await removeOldHoroscopeFiles(fileCache, 'en', NOW);
    expect([...fileCache.files.keys()]).toEqual(['horoscope-en.json']);
  });
});
