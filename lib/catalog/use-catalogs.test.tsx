import { act, renderHook, screen } from '@testing-library/react-native';

import { FAILURE_BEHAVIORS } from '@/dev/fake-catalog/fake-catalog';
import { createFakeServices, type FakeServices } from '@/dev/stand-ins';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/civil-date';
import type { Language } from '@/lib/i18n/languages';
import { LanguageContext } from '@/lib/i18n/use-language';
import { ServicesContext } from '@/lib/services';
import { STATIONS } from '@/tests/fixtures/catalog/entries';

import { CatalogProvider } from './CatalogProvider';
import { REQUEST_TIMEOUT_MS } from './http-catalog-api';
import { type CatalogState, useChannels, useHoroscope, useStations } from './use-catalogs';

const NOW = Date.parse('2027-01-15T11:40:00+05:30');
const RESPONSE_TIME_MS = 50;

let services: FakeServices;

/** Runs `action`, renders, then lets a request finish. */
async function performAndWait(action: () => void) {
  await act(async () => action());
  await advanceTime(RESPONSE_TIME_MS);
  await advanceTime(RESPONSE_TIME_MS);
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each call is one launch of the app: only the files carry over. */
async function launchHook<Entry>(useCatalog: () => CatalogState<Entry>, language: Language = 'en') {
  const { result } = renderHook(useCatalog, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <LanguageContext value={language}>
          <CatalogProvider>{children}</CatalogProvider>
        </LanguageContext>
      </ServicesContext>
    ),
  });
  await performAndWait(() => undefined);
  return result;
}

async function fillCache<Entry>(useCatalog: () => CatalogState<Entry>) {
  await launchHook(useCatalog);
  screen.unmount();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'info').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  services = createFakeServices();
  services.fakeCatalog.stations = STATIONS;
});

afterEach(() => jest.restoreAllMocks());

describe('without a cache', () => {
  test('downloads the channels', async () => {
    const result = await launchHook(useChannels);
    expect(result.current).toMatchObject({
      status: 'ready',
      entries: services.fakeCatalog.channels,
    });
  });

  test('is loading while the server is slow', async () => {
    services.fakeCatalog.behavior = 'hang';
    const result = await launchHook(useStations);
    expect(result.current.status).toBe('loading');
  });

  test.each(FAILURE_BEHAVIORS)('is unavailable when the behavior is %s', async (behavior) => {
    services.fakeCatalog.behavior = behavior;
    const result = await launchHook(useStations);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(result.current).toMatchObject({ status: 'unavailable', entries: [] });
  });

  test('shows the download when files cannot be read or written', async () => {
    services.fileCache.shouldFail = true;
    const result = await launchHook(useStations);
    expect(result.current).toMatchObject({ status: 'ready', entries: STATIONS });
  });

  test('downloads when the connection returns', async () => {
    services.connectivity.setOnline(false);
    services.fakeCatalog.behavior = 'drop';
    const result = await launchHook(useStations);

    services.fakeCatalog.behavior = 'ok';
    await performAndWait(() => services.connectivity.setOnline(true));

    expect(result.current.status).toBe('ready');
  });
});

describe('with a cache', () => {
  beforeEach(() => fillCache(useStations));

  test('shows the cache while the server is slow', async () => {
    services.fakeCatalog.behavior = 'hang';
    const result = await launchHook(useStations);
    expect(result.current).toMatchObject({
      status: 'ready',
      entries: STATIONS,
      isRefreshing: false,
    });
  });

  test('replaces the cache with a changed list', async () => {
    services.fakeCatalog.stations = STATIONS.slice(1);
    await fillCache(useStations);
    services.fakeCatalog.behavior = 'drop';
    const result = await launchHook(useStations);
    expect(result.current.entries).toEqual(STATIONS.slice(1));
  });

  test.each(FAILURE_BEHAVIORS)('keeps the cache when the behavior is %s', async (behavior) => {
    const expectedFiles = new Map(services.fileCache.files);
    services.fakeCatalog.behavior = behavior;

    const result = await launchHook(useStations);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(result.current).toMatchObject({ status: 'saved', entries: STATIONS });
    expect(services.fileCache.files).toEqual(expectedFiles);
  });

  test('reads the cache without a network', async () => {
    services.connectivity.setOnline(false);
    services.fakeCatalog.behavior = 'drop';
    const result = await launchHook(useStations);
    expect(result.current).toMatchObject({ status: 'saved', entries: STATIONS });
  });

  test('stays a saved copy during a retry', async () => {
    services.fakeCatalog.behavior = 'drop';
    const result = await launchHook(useStations);

    services.fakeCatalog.behavior = 'hang';
    await performAndWait(result.current.refresh);

    expect(result.current).toMatchObject({ status: 'saved', isRefreshing: true });
  });

  test('keeps the identity of an unchanged list, and so its search index', async () => {
    const result = await launchHook(useStations);
    const { entries } = result.current;
    await performAndWait(result.current.refresh);
    expect(result.current.entries).toBe(entries);
  });

  test.each([
    { awayMs: MS_PER_HOUR / 2, expectedCount: 6 },
    { awayMs: MS_PER_HOUR, expectedCount: 5 },
  ])('lists $expectedCount stations after $awayMs ms away', async ({ awayMs, expectedCount }) => {
    const result = await launchHook(useStations);
    await performAndWait(() => services.appState.setForeground(false));
    services.fakeCatalog.stations = STATIONS.slice(1);
    jest.setSystemTime(Date.now() + awayMs);

    await performAndWait(() => services.appState.setForeground(true));

    expect(result.current.entries).toHaveLength(expectedCount);
  });
});

describe('useHoroscope', () => {
  const FIRST_REQUEST = '/horoscope?lang=en&date=2027-01-15';

  beforeEach(() => fillCache(useHoroscope));

  test("serves a restart on the same day from the day's file", async () => {
    const result = await launchHook(useHoroscope);
    expect(result.current.entries).toHaveLength(12);
    expect(services.fakeCatalog.requestedUrls).toEqual([FIRST_REQUEST]);
  });

  test('does not fetch the same day again on refresh', async () => {
    const result = await launchHook(useHoroscope);
    await performAndWait(result.current.refresh);
    expect(services.fakeCatalog.requestedUrls).toEqual([FIRST_REQUEST]);
  });

  test('does not fetch the same day again on reconnecting hours later', async () => {
    await launchHook(useHoroscope, 'ta');
    await performAndWait(() => services.connectivity.setOnline(false));
    jest.setSystemTime(NOW + 5 * MS_PER_HOUR);
    await performAndWait(() => services.connectivity.setOnline(true));
    expect(services.fakeCatalog.requestedUrls).toEqual([
      FIRST_REQUEST,
      '/horoscope?lang=ta&date=2027-01-15',
    ]);
  });

  test('fetches the new day at midnight IST', async () => {
    jest.setSystemTime(Date.parse('2027-01-15T23:59:30+05:30'));
    const result = await launchHook(useHoroscope);
    await performAndWait(() => jest.advanceTimersByTime(30_000));
    expect(result.current.entries[0]?.date).toBe('2027-01-16');
  });

  test("keeps the previous day's readings when the server is down", async () => {
    jest.setSystemTime(NOW + MS_PER_DAY);
    services.fakeCatalog.behavior = 'unavailable';
    const result = await launchHook(useHoroscope);
    expect([result.current.status, result.current.entries[0]?.date]).toEqual([
      'saved',
      '2027-01-15',
    ]);
  });

  test("never shows another language's readings", async () => {
    services.fakeCatalog.behavior = 'drop';
    const result = await launchHook(useHoroscope, 'ta');
    expect(result.current.status).toBe('unavailable');
  });

  test('removes old files after a download', async () => {
    jest.setSystemTime(NOW + 8 * MS_PER_DAY);
    await launchHook(useHoroscope, 'ta');
    expect([...services.fileCache.files.keys()]).toEqual(['horoscope-ta.json']);
  });

  test('fetches a day again after the clock was set forward and back', async () => {
    jest.setSystemTime(NOW + MS_PER_DAY);
    const result = await launchHook(useHoroscope);
    for (const now of [NOW + 2 * MS_PER_DAY, NOW + MS_PER_DAY]) {
      jest.setSystemTime(now);
      await performAndWait(() => services.appState.setForeground(true));
    }
    expect(result.current.entries[0]?.date).toBe('2027-01-16');
  });
});
