import * as Location from 'expo-location';

import { MS_PER_MINUTE } from '@/lib/civil-date';
import type { GeoLocation } from '@/lib/panchang';

import type { LocationProvider } from '../core';

const MAX_POSITION_AGE_MS = 30 * MS_PER_MINUTE;

function toGeoLocation({ coords }: Location.LocationObject): GeoLocation {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const deviceLocation: LocationProvider = {
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted;
  },
  async getRecentPosition() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return position && toGeoLocation(position);
  },
  async getCurrentPosition() {
    return toGeoLocation(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
    );
  },
};
