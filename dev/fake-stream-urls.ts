import type { CatalogApi } from '@/lib/services/catalog';

import { getFakeStreamPath, STREAM_HOST_PORT } from './streams/stream-paths';

/** Wraps `catalogApi` so that each stream URL points at the fake stream host on `host`. */
export function replaceStreamUrls(catalogApi: CatalogApi, host: string): CatalogApi {
  const origin = `http://${host}:${STREAM_HOST_PORT}`;
  return {
    ...catalogApi,
    async fetchChannels() {
      return (await catalogApi.fetchChannels()).map((channel) => ({
        ...channel,
        streamUrl: channel.streamUrl && origin + getFakeStreamPath('tv', channel.id),
      }));
    },
    async fetchStations() {
      return (await catalogApi.fetchStations()).map((station) => ({
        ...station,
        streamUrl: origin + getFakeStreamPath('radio', station.id),
      }));
    },
  };
}
