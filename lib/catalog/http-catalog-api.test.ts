import { createFakeCatalog, type FakeCatalog } from '@/dev/fake-catalog/fake-catalog';
import { type FakeCatalogServer, startFakeCatalogServer } from '@/dev/fake-catalog/http-server';
import type { CatalogApi } from '@/lib/services/catalog';

import { createHttpCatalogApi, MAX_RESPONSE_LENGTH } from './http-catalog-api';

afterEach(() => jest.useRealTimers());

describe('over a socket', () => {
  let catalog: FakeCatalog;
  let server: FakeCatalogServer;
  let api: CatalogApi;

  beforeEach(async () => {
    catalog = createFakeCatalog();
    server = await startFakeCatalogServer(catalog);
    api = createHttpCatalogApi({ getBaseUrl: () => server.url });
  });

  afterEach(() => server.close());

  test('fetches the channels', async () => {
    expect(await api.fetchChannels()).toEqual(catalog.channels);
  });

  test('fetches the stations', async () => {
    expect(await api.fetchStations()).toEqual(catalog.stations);
  });

  test('requests the horoscope by language and date', async () => {
    await api.fetchHoroscope('ta', '2027-01-15');
    expect(catalog.requestedUrls).toEqual(['/horoscope?lang=ta&date=2027-01-15']);
  });

  test.each([
    ['not-found', 'status 404'],
    ['unavailable', 'status 503'],
    ['drop', 'terminated'],
    ['html', 'JSON'],
    ['truncated', 'JSON'],
    ['oversized', 'exceeds'],
  ] as const)('rejects when the behavior is %s', async (behavior, expectedMessage) => {
    catalog.behavior = behavior;
    await expect(api.fetchStations()).rejects.toThrow(expectedMessage);
  });

  test('rejects when the server hangs', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    catalog.behavior = 'hang';
    const request = api.fetchStations();
    while (catalog.requestedUrls.length === 0) await new Promise(setImmediate);

    jest.advanceTimersByTime(10_000);

    await expect(request).rejects.toThrow('timed out');
  });

  test('rejects when the connection is refused', async () => {
    const closedServer = await startFakeCatalogServer(catalog);
    await closedServer.close();
    const unreachableApi = createHttpCatalogApi({ getBaseUrl: () => closedServer.url });
    await expect(unreachableApi.fetchStations()).rejects.toThrow('fetch failed');
  });
});

describe('with a response body that never ends', () => {
  function startRequest(headers: Record<string, string> = {}) {
    jest.useFakeTimers();
    const fetch = jest.fn((_request: Request) =>
      Promise.resolve(new Response(new ReadableStream(), { headers })),
    );
    const api = createHttpCatalogApi({ getBaseUrl: () => 'https://catalog.test', fetch });
    const onError = jest.fn();
    api.fetchStations().catch(onError);
    return { fetch, onError };
  }

  test('waits for just under 10 s', async () => {
    const { onError } = startRequest();
    await jest.advanceTimersByTimeAsync(9_999);
    expect(onError).not.toHaveBeenCalled();
  });

  test('aborts the request at 10 s', async () => {
    const { fetch } = startRequest();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(fetch.mock.calls[0]?.[0].signal.aborted).toBe(true);
  });

  test('rejects an oversized Content-Length without reading the body', async () => {
    const { onError } = startRequest({ 'Content-Length': String(MAX_RESPONSE_LENGTH + 1) });
    await jest.advanceTimersByTimeAsync(0);
    expect(String(onError.mock.calls[0]?.[0])).toContain('exceeds');
  });
});
