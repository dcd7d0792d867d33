import { ARCSECONDS_PER_DEGREE, normalizeDegrees } from './angles';
import type { Angle } from './crossings';
import moonSeries from './data/moon-series.json';
import sunSeries from './data/sun-series.json';
import { createSeriesEvaluator, type TimeFunction } from './series';

/** The apparent geocentric position of the Sun or the Moon. */
export type Body = {
  /** Sidereal (Lahiri) ecliptic longitude, 0–360. */
  longitude: Angle;
  getLatitudeDegrees: TimeFunction;
  getDistanceKm: TimeFunction;
  radiusKm: number;
};

export type Ephemeris = {
  sun: Body;
  moon: Body;
  /** The Moon's longitude minus the Sun's, 0–360: 0 at new moon, 12° for each tithi. */
  elongation: Angle;
  /** The Moon's longitude plus the Sun's, 0–360, which defines the yoga. */
  longitudeSum: Angle;
};

export const LAHIRI_AYANAMSA_J2000_DEGREES = 23.857092325;

const SUN_MEAN_DEGREES_PER_DAY = 0.985609;
const SUN_RADIUS_KM = 696_000;
const SUN_SEGMENT_DAYS = 12;
const ABERRATION_AT_1_AU_ARCSECONDS = 20.4898;
const KM_PER_AU = 149_597_870.7;

const MOON_MEAN_DEGREES_PER_DAY = 13.176358;
const MOON_RADIUS_KM = 1737.5;
const MOON_SEGMENT_DAYS = 5;
const MOON_LIGHT_TIME_ARCSECONDS = 0.704;

/** The series measure from the J2000 equinox, so precession and nutation do not enter. */
function toSiderealDegrees(j2000Arcseconds: number): number {
  return normalizeDegrees(j2000Arcseconds / ARCSECONDS_PER_DEGREE - LAHIRI_AYANAMSA_J2000_DEGREES);
}

function createSun(): Body {
  const getLongitude = createSeriesEvaluator(sunSeries.longitudeArcseconds, SUN_SEGMENT_DAYS);
  const getDistanceKm = createSeriesEvaluator(sunSeries.distanceKm, SUN_SEGMENT_DAYS);
  return {
    longitude: {
      getDegrees: (instant) => {
        const aberration = (ABERRATION_AT_1_AU_ARCSECONDS * KM_PER_AU) / getDistanceKm(instant);
        return toSiderealDegrees(getLongitude(instant) - aberration);
      },
      meanDegreesPerDay: SUN_MEAN_DEGREES_PER_DAY,
    },
    // The Sun's latitude stays near 1″, which moves a sunrise by less than 0.1 s.
    getLatitudeDegrees: () => 0,
    getDistanceKm,
    radiusKm: SUN_RADIUS_KM,
  };
}

function createMoon(): Body {
  const getLongitude = createSeriesEvaluator(moonSeries.longitudeArcseconds, MOON_SEGMENT_DAYS);
  const getLatitude = createSeriesEvaluator(moonSeries.latitudeArcseconds, MOON_SEGMENT_DAYS);
  return {
    longitude: {
      getDegrees: (instant) =>
        toSiderealDegrees(getLongitude(instant) - MOON_LIGHT_TIME_ARCSECONDS),
      meanDegreesPerDay: MOON_MEAN_DEGREES_PER_DAY,
    },
    getLatitudeDegrees: (instant) => getLatitude(instant) / ARCSECONDS_PER_DEGREE,
    getDistanceKm: createSeriesEvaluator(moonSeries.distanceKm, MOON_SEGMENT_DAYS),
    radiusKm: MOON_RADIUS_KM,
  };
}

/**
 * Creation is cheap. The ephemeris keeps the expansions that it builds, so create one for each
 * computation (a day, a month, a year) and pass it around.
 */
export function createEphemeris(): Ephemeris {
  const sun = createSun();
  const moon = createMoon();
  return {
    sun,
    moon,
    elongation: {
      getDegrees: (instant) =>
        normalizeDegrees(moon.longitude.getDegrees(instant) - sun.longitude.getDegrees(instant)),
      meanDegreesPerDay: MOON_MEAN_DEGREES_PER_DAY - SUN_MEAN_DEGREES_PER_DAY,
    },
    longitudeSum: {
      getDegrees: (instant) =>
        normalizeDegrees(moon.longitude.getDegrees(instant) + sun.longitude.getDegrees(instant)),
      meanDegreesPerDay: MOON_MEAN_DEGREES_PER_DAY + SUN_MEAN_DEGREES_PER_DAY,
    },
  };
}
