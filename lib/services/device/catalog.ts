import { parseApiUrl } from '@/lib/catalog/api-url';
import { createHttpCatalogApi } from '@/lib/catalog/http-catalog-api';

import type { CatalogServices } from '../catalog';
import { createDeviceFileCache } from './file-cache';

export function createDeviceCatalogServices(): CatalogServices {
  return {
    catalogApi: createHttpCatalogApi({
      getBaseUrl: () => parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    }),
    fileCache: createDeviceFileCache('catalogs'),
  };
}
