import { IST_OFFSET_MS, MS_PER_DAY } from '@/lib/civil-date';

import { RADIANS_PER_DEGREE } from './angles';
import { computeHourAnglePosition } from './coordinates';
import { type Angle, findNearestCrossing, findNextCrossing } from './crossings';
import type { Body, Ephemeris } from './ephemeris';

/** Degrees, positive to the north and east. */
export type GeoLocation = { lat: number; lon: number };

type HorizonEvent = 'rise' | 'set';

/** Up to this latitude the Sun and the Moon rise and set on every revolution. */
export const MAX_LATITUDE_DEGREES = 60;

const SIN_HORIZON_REFRACTION = Math.sin((34 / 60) * RADIANS_PER_DEGREE);
const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
const EARTH_ECCENTRICITY_SQUARED = 0.00669438;
const EARTH_ROTATION_DEGREES_PER_DAY = 360.985612;

/**
 * The hour angle by which `body` is past `event`: 0 when its upper limb, seen from sea level, is
 * 34′ below the horizon.
 */
function createHorizonAngle(body: Body, event: HorizonEvent, { lat, lon }: GeoLocation): Angle {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  // The distance from the Earth's centre to the observer's horizon plane, which causes parallax.
  const horizonOffsetKm =
    EARTH_EQUATORIAL_RADIUS_KM * Math.sqrt(1 - EARTH_ECCENTRICITY_SQUARED * sinLat * sinLat);
  const eventSign = event === 'rise' ? -1 : 1;

  return {
    getDegrees: (instant) => {
      const { greenwichHourAngleDegrees, sinDeclination } = computeHourAnglePosition(body, instant);
      const cosDeclination = Math.sqrt(1 - sinDeclination * sinDeclination);
      const sinGeocentricAltitude =
        (horizonOffsetKm - body.radiusKm) / body.getDistanceKm(instant) - SIN_HORIZON_REFRACTION;
      const semidiurnalArc = Math.acos(
        (sinGeocentricAltitude - sinLat * sinDeclination) / (cosLat * cosDeclination),
      );
      return greenwichHourAngleDegrees + lon - (eventSign * semidiurnalArc) / RADIANS_PER_DEGREE;
    },
    meanDegreesPerDay: EARTH_ROTATION_DEGREES_PER_DAY - body.longitude.meanDegreesPerDay,
  };
}

function findSunEvent(
  sun: Body,
  event: HorizonEvent,
  dayNumber: number,
  location: GeoLocation,
): number {
  const localDayFraction = event === 'rise' ? 0.25 : 0.75;
  const estimate = (dayNumber + localDayFraction - location.lon / 360) * MS_PER_DAY;
  return findNearestCrossing(createHorizonAngle(sun, event, location), 0, estimate);
}

function findMoonEvent(
  moon: Body,
  event: HorizonEvent,
  dayNumber: number,
  location: GeoLocation,
): number | null {
  const midnight = dayNumber * MS_PER_DAY - IST_OFFSET_MS;
  const instant = findNextCrossing(createHorizonAngle(moon, event, location), 0, midnight);
  return instant < midnight + MS_PER_DAY ? instant : null;
}

/** `dayNumber` counts days from 1970-01-01, here and in the functions below. */
export function findSunrise({ sun }: Ephemeris, dayNumber: number, location: GeoLocation): number {
  return findSunEvent(sun, 'rise', dayNumber, location);
}

export function findSunset({ sun }: Ephemeris, dayNumber: number, location: GeoLocation): number {
  return findSunEvent(sun, 'set', dayNumber, location);
}

/** The moonrise from 00:00 to 24:00 IST, or null on the one day a month that has none. */
export function findMoonrise(
  { moon }: Ephemeris,
  dayNumber: number,
  location: GeoLocation,
): number | null {
  return findMoonEvent(moon, 'rise', dayNumber, location);
}

/** The moonset from 00:00 to 24:00 IST, or null on the one day a month that has none. */
export function findMoonset(
  { moon }: Ephemeris,
  dayNumber: number,
  location: GeoLocation,
): number | null {
  return findMoonEvent(moon, 'set', dayNumber, location);
}
