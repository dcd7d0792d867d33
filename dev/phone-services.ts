import type { Services } from '@/lib/services';
import { createDeviceCoreServices } from '@/lib/services/device/core';
import { createDeviceMediaServices } from '@/lib/services/device/media';
import { createDeviceNotifications } from '@/lib/services/device/notifications';

import { createDevCatalogServices } from './catalog-services';

/** The device adapters, with the API and the streams served by the development machine. */
export function createPhoneServices(): Services {
  return {
    ...createDeviceCoreServices(),
    ...createDevCatalogServices(),
    ...createDeviceMediaServices(),
    notifications: createDeviceNotifications(),
  };
}
