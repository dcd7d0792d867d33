import { type City, findNearestCity } from '@/lib/cities';
import type { GeoLocation } from '@/lib/panchang';
import type { LocationProvider } from '@/lib/services/core';

const POSITION_TIMEOUT_MS = 10_000;

export type LocationFailure = 'denied' | 'disabled' | 'timedOut' | 'outsideIndia';
export type LocationResult = { city: City } | { failure: LocationFailure };

async function getPosition(location: LocationProvider): Promise<GeoLocation> {
  return (await location.getRecentPosition()) ?? location.getCurrentPosition();
}

function getPositionWithTimeout(location: LocationProvider): Promise<GeoLocation> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void getPosition(location)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Finds the bundled city nearest to the device. Any provider error counts as `timedOut`. */
export async function locateCity(location: LocationProvider): Promise<LocationResult> {
  try {
    if (!(await location.isEnabled())) return { failure: 'disabled' };
    if (!(await location.requestPermission())) return { failure: 'denied' };
    const { city, isFarOutsideIndia } = findNearestCity(await getPositionWithTimeout(location));
    return isFarOutsideIndia ? { failure: 'outsideIndia' } : { city };
  } catch {
    return { failure: 'timedOut' };
  }
}
