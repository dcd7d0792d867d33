import { MAX_RESPONSE_LENGTH } from '@/lib/catalog/http-catalog-api';
import channels from '@/server/catalogs/channels.json';
import stations from '@/server/catalogs/stations.json';

export const FAILURE_BEHAVIORS = [
  'not-found',
  'unavailable',
  'hang',
  'drop',
  'html',
  'truncated',
  'oversized',
] as const;

export type FakeCatalogBehavior = 'ok' | (typeof FAILURE_BEHAVIORS)[number];

export type FakeCatalogReply =
  { status: number; contentType: string; body: string } | 'hang' | 'drop';

export type FakeCatalog = {
  behavior: FakeCatalogBehavior;
  channels: unknown[];
  stations: unknown[];
  /** The path and query of each request, in order. */
  requestedUrls: string[];
  handleRequest: (url: URL) => FakeCatalogReply;
};

const CAPTIVE_PORTAL_HTML = '<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>';

function listReadings(language: string | null, date: string | null): unknown[] {
  return Array.from({ length: 12 }, (_, rashi) => ({
    date,
    language,
    rashi,
    text: `Reading for rashi ${rashi} on ${date} in ${language}.`,
  }));
}

function createJsonReply(status: number, body: string): FakeCatalogReply {
  return { status, contentType: 'application/json', body };
}

/** Decides the reply to each API request. A transport delivers it: HTTP, or a `fetch` function. */
export function createFakeCatalog(): FakeCatalog {
  function findEntries({ pathname, searchParams }: URL): unknown[] | undefined {
    if (pathname === '/channels') return catalog.channels;
    if (pathname === '/stations') return catalog.stations;
    if (pathname === '/horoscope')
      return listReadings(searchParams.get('lang'), searchParams.get('date'));
    return undefined;
  }

  function handleRequest(url: URL): FakeCatalogReply {
    catalog.requestedUrls.push(url.pathname + url.search);
    const entries = findEntries(url);
    const behavior = entries ? catalog.behavior : 'not-found';
    const json = JSON.stringify(entries ?? []);

    switch (behavior) {
      case 'ok':
        return createJsonReply(200, json);
      case 'not-found':
        return createJsonReply(404, '{"detail":"Not Found"}');
      case 'unavailable':
        return createJsonReply(503, '{"detail":"The database is unavailable"}');
      case 'html':
        return { status: 200, contentType: 'text/html', body: CAPTIVE_PORTAL_HTML };
      case 'truncated':
        return createJsonReply(200, json.slice(0, json.length / 2));
      case 'oversized':
        return createJsonReply(200, json + ' '.repeat(MAX_RESPONSE_LENGTH));
      case 'hang':
      case 'drop':
        return behavior;
    }
  }

  const catalog: FakeCatalog = {
    behavior: 'ok',
    channels,
    stations,
    requestedUrls: [],
    handleRequest,
  };
  return catalog;
}
