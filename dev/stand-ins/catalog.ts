import { createHttpCatalogApi } from '@/lib/catalog/http-catalog-api';
import type { CatalogApi, FileCache } from '@/lib/services/catalog';

import { createFakeCatalog, type FakeCatalog } from '../fake-catalog/fake-catalog';

export type FakeFileCache = FileCache & { files: Map<string, string>; shouldFail: boolean };

export function createFakeFileCache(): FakeFileCache {
  function access<Result>(operation: () => Result): Promise<Result> {
    if (fileCache.shouldFail) return Promise.reject(new Error('File access failed'));
    return Promise.resolve(operation());
  }

  const files = new Map<string, string>();
  const fileCache: FakeFileCache = {
    files,
    shouldFail: false,
    readFile: (fileName) => access(() => files.get(fileName) ?? null),
    writeFile: (fileName, text) => access(() => void files.set(fileName, text)),
    removeFile: (fileName) => access(() => void files.delete(fileName)),
  };
  return fileCache;
}

/** Delivers the fake catalog's replies without a socket, so that fake timers can drive a test. */
function createFakeFetch(fakeCatalog: FakeCatalog): (request: Request) => Promise<Response> {
  return (request) => {
    const reply = fakeCatalog.handleRequest(new URL(request.url));
    if (reply === 'hang') return new Promise(() => undefined);
    if (reply === 'drop') return Promise.reject(new TypeError('Network request failed'));
    const headers = { 'Content-Type': reply.contentType };
    return Promise.resolve(new Response(reply.body, { status: reply.status, headers }));
  };
}

type FakeCatalogServices = {
  catalogApi: CatalogApi;
  fileCache: FakeFileCache;
  fakeCatalog: FakeCatalog;
};

/** The app's HTTP client in front of the fake catalog, and files in memory. */
export function createFakeCatalogServices(): FakeCatalogServices {
  const fakeCatalog = createFakeCatalog();
  return {
    catalogApi: createHttpCatalogApi({
      getBaseUrl: () => 'https://catalog.test',
      fetch: createFakeFetch(fakeCatalog),
    }),
    fileCache: createFakeFileCache(),
    fakeCatalog,
  };
}
