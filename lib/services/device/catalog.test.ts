import { createDeviceCatalogServices } from './catalog';

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_API_URL;
});

function stubFetch() {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('', { status: 503 }));
}

test('sends requests to EXPO_PUBLIC_API_URL', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test/v1/';
  const fetch = stubFetch();
  await expect(createDeviceCatalogServices().catalogApi.fetchStations()).rejects.toThrow('503');
  expect(fetch.mock.calls[0]?.[0]).toMatchObject({ url: 'https://api.test/v1/stations' });
});

test.each(['', 'http://api.test'])(
  'starts with the address %p, and sends no request',
  async (url) => {
    process.env.EXPO_PUBLIC_API_URL = url;
    const fetch = stubFetch();
    const { catalogApi } = createDeviceCatalogServices();
    await expect(catalogApi.fetchStations()).rejects.toThrow('EXPO_PUBLIC_API_URL');
    expect(fetch).not.toHaveBeenCalled();
  },
);
