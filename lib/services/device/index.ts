import type { Services } from '..';
import { createDeviceCatalogServices } from './catalog';
import { createDeviceCoreServices } from './core';
import { createDeviceMediaServices } from './media';
import { createDeviceNotifications } from './notifications';

export function createDeviceServices(): Services {
  return {
    ...createDeviceCoreServices(),
    ...createDeviceCatalogServices(),
    ...createDeviceMediaServices(),
    notifications: createDeviceNotifications(),
  };
}
