import { createChannel, createStation } from '@/tests/fixtures/catalog/entries';

import { replaceStreamUrls } from './fake-stream-urls';
import { createFakeCatalogServices } from './stand-ins/catalog';

const { catalogApi, fakeCatalog } = createFakeCatalogServices();
const api = replaceStreamUrls(catalogApi, 'laptop.test');

test('points a station at the fake stream host', async () => {
  fakeCatalog.stations = [createStation()];
  expect(await api.fetchStations()).toMatchObject([
    { streamUrl: 'http://laptop.test:8001/radio/live.m3u8' },
  ]);
});

test('points a channel at the fake stream host', async () => {
  fakeCatalog.channels = [createChannel()];
  expect(await api.fetchChannels()).toMatchObject([
    { streamUrl: 'http://laptop.test:8001/tv/live.m3u8' },
  ]);
});

test('leaves an external channel unchanged', async () => {
  const externalUrl = 'https://www.youtube.com/@news';
  fakeCatalog.channels = [createChannel({ group: 'external', streamUrl: null, externalUrl })];
  expect(await api.fetchChannels()).toEqual(fakeCatalog.channels);
});
