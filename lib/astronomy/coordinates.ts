import { RADIANS_PER_DEGREE } from './angles';
import { type Body, LAHIRI_AYANAMSA_J2000_DEGREES } from './ephemeris';
import { toUniversalCenturies } from './time-scales';

export type HourAnglePosition = { greenwichHourAngleDegrees: number; sinDeclination: number };

// Each polynomial is in degrees, with time in centuries from J2000. Sidereal time, obliquity and
// the largest nutation term are from Meeus, Astronomical Algorithms, chapters 12 and 22.
const AYANAMSA = { at0: LAHIRI_AYANAMSA_J2000_DEGREES, linear: 1.39688794, quadratic: 0.00030708 };
const SIDEREAL_TIME = { at0: 280.46061837, linear: 13_185_000.77005361, quadratic: 0.000387933 };
const MEAN_OBLIQUITY = { at0: 23.43929111, linear: -0.01300417, quadratic: 0 };
const LUNAR_NODE = { at0: 125.04452, linear: -1934.136261, quadratic: 0.0020708 };
const NUTATION_IN_LONGITUDE_DEGREES = -17.2 / 3600;
const NUTATION_IN_OBLIQUITY_DEGREES = 9.2 / 3600;

function evaluateQuadratic({ at0, linear, quadratic }: typeof AYANAMSA, centuries: number): number {
  return at0 + (linear + quadratic * centuries) * centuries;
}

/** The position of `body` relative to the true equator and the Greenwich meridian. */
export function computeHourAnglePosition(body: Body, instant: number): HourAnglePosition {
  // Precession and nutation move by under 0.001″ in ΔT, so Universal Time serves them too.
  const centuries = toUniversalCenturies(instant);
  const node = evaluateQuadratic(LUNAR_NODE, centuries) * RADIANS_PER_DEGREE;
  const nutationDegrees = NUTATION_IN_LONGITUDE_DEGREES * Math.sin(node);
  const obliquityDegrees =
    evaluateQuadratic(MEAN_OBLIQUITY, centuries) + NUTATION_IN_OBLIQUITY_DEGREES * Math.cos(node);
  const tropicalDegrees =
    body.longitude.getDegrees(instant) + evaluateQuadratic(AYANAMSA, centuries) + nutationDegrees;

  const longitude = tropicalDegrees * RADIANS_PER_DEGREE;
  const latitude = body.getLatitudeDegrees(instant) * RADIANS_PER_DEGREE;
  const sinObliquity = Math.sin(obliquityDegrees * RADIANS_PER_DEGREE);
  const cosObliquity = Math.cos(obliquityDegrees * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(latitude);
  const x = cosLatitude * Math.cos(longitude);
  const y = cosLatitude * Math.sin(longitude);
  const z = Math.sin(latitude);

  const rightAscension = Math.atan2(y * cosObliquity - z * sinObliquity, x);
  const siderealTimeDegrees =
    evaluateQuadratic(SIDEREAL_TIME, centuries) + nutationDegrees * cosObliquity;
  return {
    greenwichHourAngleDegrees: siderealTimeDegrees - rightAscension / RADIANS_PER_DEGREE,
    sinDeclination: y * sinObliquity + z * cosObliquity,
  };
}
