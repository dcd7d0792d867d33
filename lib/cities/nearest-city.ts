import { listCities, type City } from './cities';

type Coordinates = { lat: number; lon: number };

export type NearestCity = {
  city: City;
  distanceKm: number;
  /** True when no bundled city is close enough to stand for the position. */
  isFarOutsideIndia: boolean;
};

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
// The remotest mainland villages, in eastern Ladakh, are about 200 km from a bundled city.
const MAX_DISTANCE_KM = 220;
// Car Nicobar is 270 km from the nearest bundled town of its territory.
const MAX_ISLAND_DISTANCE_KM = 300;
const ANDAMAN_AND_NICOBAR_CODE = 'IN-AN';

/** Great-circle distance, by the haversine formula. */
function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function assertDegrees(parameterName: string, degrees: number, limitDegrees: number): void {
  if (!Number.isFinite(degrees) || Math.abs(degrees) > limitDegrees) {
    throw new RangeError(
      `${parameterName} must be between -${limitDegrees} and ${limitDegrees}, received ${degrees}`,
    );
  }
}

/** Throws a RangeError when `position` is not a valid latitude and longitude. */
export function findNearestCity(position: Coordinates): NearestCity {
  assertDegrees('lat', position.lat, 90);
  assertDegrees('lon', position.lon, 180);
  const { city, distanceKm } = listCities()
    .map((candidate) => ({ city: candidate, distanceKm: computeDistanceKm(position, candidate) }))
    .reduce((nearest, next) => (next.distanceKm < nearest.distanceKm ? next : nearest));
  const maxDistanceKm =
    city.stateCode === ANDAMAN_AND_NICOBAR_CODE ? MAX_ISLAND_DISTANCE_KM : MAX_DISTANCE_KM;
  return { city, distanceKm, isFarOutsideIndia: distanceKm > maxDistanceKm };
}
