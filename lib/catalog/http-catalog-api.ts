import createClient from 'openapi-fetch';

import type { CatalogApi } from '@/lib/services/catalog';

import type { paths } from './api-schema.generated';
import { parseChannelsResponse, parseHoroscopeResponse, parseStationsResponse } from './responses';

export const REQUEST_TIMEOUT_MS = 10_000;
/** In bytes or characters. The station catalog is about 1% of this. */
export const MAX_RESPONSE_LENGTH = 4 * 1024 * 1024;

type HttpCatalogApiOptions = {
  /** Called for each request, so an invalid address fails that request and not the app's launch. */
  getBaseUrl: () => string;
  fetch?: (request: Request) => Promise<Response>;
};

// The body is read with the native `text()`. Reading it as a stream would need Expo's TextDecoder,
// which runs in JavaScript.
type RequestOptions = { baseUrl: string; signal: AbortSignal; parseAs: 'text' };
type SendRequest = (options: RequestOptions) => Promise<{ data?: string; response: Response }>;

function assertResponseLength(length: number): void {
  if (length > MAX_RESPONSE_LENGTH)
    throw new Error(`The response length ${length} exceeds ${MAX_RESPONSE_LENGTH}`);
}

export function createHttpCatalogApi({ getBaseUrl, fetch }: HttpCatalogApiOptions): CatalogApi {
  const client = createClient<paths>({ fetch });
  client.use({
    onResponse: ({ response }) =>
      assertResponseLength(Number(response.headers.get('Content-Length'))),
  });

  /** The timeout covers the headers and the body together. */
  async function requestJson(sendRequest: SendRequest): Promise<unknown> {
    const controller = new AbortController();
    const options = { baseUrl: getBaseUrl(), signal: controller.signal, parseAs: 'text' } as const;

    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      const message = `The request timed out after ${REQUEST_TIMEOUT_MS} ms`;
      timer = setTimeout(() => reject(new Error(message)), REQUEST_TIMEOUT_MS);
    });

    try {
      const { data, response } = await Promise.race([sendRequest(options), timeout]);
      if (data === undefined)
        throw new Error(`The response has status ${response.status} and no data`);
      // Content-Length is optional, and counts compressed bytes.
      assertResponseLength(data.length);
      return JSON.parse(data);
    } catch (error) {
      controller.abort();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async fetchChannels() {
      return parseChannelsResponse(
        await requestJson((options) => client.GET('/channels', options)),
      );
    },
    async fetchStations() {
      return parseStationsResponse(
        await requestJson((options) => client.GET('/stations', options)),
      );
    },
    async fetchHoroscope(language, date) {
      const params = { query: { lang: language, date } };
      const body = await requestJson((options) => client.GET('/horoscope', { ...options, params }));
      return parseHoroscopeResponse(body, language, date);
    },
  };
}
