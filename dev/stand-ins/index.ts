import type { Services } from '@/lib/services';

import { createFakeCatalogServices } from './catalog';
import {
  createFakeAppState,
  createFakeBackButton,
  createFakeClock,
  createFakeConnectivity,
  createFakeLinks,
  createFakeLocation,
  createFakeSharing,
  createFakeStorage,
  createFakeSystemPreferences,
} from './core';
import { createFakeMediaServices } from './media';
import { createFakeNotifications } from './notifications';

/** In-memory services. The inferred return type keeps each stand-in's controls. */
export function createFakeServices() {
  return {
    clock: createFakeClock(),
    appState: createFakeAppState(),
    storage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    location: createFakeLocation(),
    links: createFakeLinks(),
    sharing: createFakeSharing(),
    haptics: { playSelection: (): void => undefined },
    backButton: createFakeBackButton(),
    systemPreferences: createFakeSystemPreferences(),
    notifications: createFakeNotifications(),
    ...createFakeCatalogServices(),
    ...createFakeMediaServices(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
