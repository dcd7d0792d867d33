import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createHttpCatalogApi } from '@/lib/catalog/http-catalog-api';
import type { CatalogServices } from '@/lib/services/catalog';
import { createDeviceFileCache } from '@/lib/services/device/file-cache';

import { createBrowserFileCache } from './browser/file-cache';
import { replaceStreamUrls } from './fake-stream-urls';

const API_PORT = 8000;

/** The machine that served the bundle also runs the API and the fake stream host. */
function getDevelopmentHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export function createDevCatalogServices(): CatalogServices {
  const host = getDevelopmentHost();
  const createFileCache = Platform.OS === 'web' ? createBrowserFileCache : createDeviceFileCache;
  const catalogApi = createHttpCatalogApi({ getBaseUrl: () => `http://${host}:${API_PORT}` });

  // Cached lists hold stream URLs, so each mode and each host has a cache directory of its own.
  if (process.env.EXPO_PUBLIC_REAL_STREAMS === '1')
    return { catalogApi, fileCache: createFileCache('catalogs-real-streams') };
  return {
    catalogApi: replaceStreamUrls(catalogApi, host),
    fileCache: createFileCache(`catalogs-fake-streams-${host}`),
  };
}
