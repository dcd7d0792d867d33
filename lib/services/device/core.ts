import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CoreServices } from '../core';
import { deviceAppState } from './app-state';
import { deviceBackButton } from './back-button';
import { deviceClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { deviceHaptics } from './haptics';
import { deviceLinks } from './links';
import { deviceLocation } from './location';
import { deviceSharing } from './sharing';
import { deviceSystemPreferences } from './system-preferences';

export function createDeviceCoreServices(): CoreServices {
  return {
    clock: deviceClock,
    appState: deviceAppState,
    storage: AsyncStorage,
    connectivity: createDeviceConnectivity(),
    location: deviceLocation,
    links: deviceLinks,
    sharing: deviceSharing,
    haptics: deviceHaptics,
    backButton: deviceBackButton,
    systemPreferences: deviceSystemPreferences,
  };
}
