import {
  createEphemeris,
  type Ephemeris,
  findMoonrise,
  findSunrise,
  findSunset,
  type GeoLocation,
} from '@/lib/astronomy';

import { suryaSiddhantaSun } from './surya-siddhanta';
import { createTimeline, memoizeByNumber, type Timeline } from './timeline';
import type { SunModel } from './types';

export const TITHI_COUNT = 30;
export const TITHIS_PER_PAKSHA = 15;
export const MONTH_COUNT = 12;

const MUHURTAS_PER_HALF_DAY = 15;

/** Serial 0 begins at the new moon of 2000-01-06. */
const TITHIS = { divisionCount: TITHI_COUNT, meanDegreesAtJ2000: -62.15, maxDeviationDays: 1 };
const NAKSHATRAS = { divisionCount: 27, meanDegreesAtJ2000: 194.46, maxDeviationDays: 1 };
/** The serial is 12 × the Gregorian year of the latest Mesha ingress, plus the rashi. */
const SOLAR_MONTHS = {
  divisionCount: MONTH_COUNT,
  meanDegreesAtJ2000: 1999 * 360 + 256.61,
  maxDeviationDays: 3,
};

/** The events that the rules ask about at one location, each computed at most once. */
export type Almanac = {
  ephemeris: Ephemeris;
  tithis: Timeline;
  nakshatras: Timeline;
  solarMonths: Record<SunModel, Timeline>;
  getSunrise: (dayNumber: number) => number;
  getSunset: (dayNumber: number) => number;
  getMoonrise: (dayNumber: number) => number | null;
  /**
   * The instant `position` muhurtas into the day: 0 is sunrise, 15 sunset and 30 the next sunrise.
   * Negative positions lie in the preceding night.
   */
  getMuhurtaInstant: (dayNumber: number, position: number) => number;
};

function interpolate(start: number, end: number, muhurtaCount: number): number {
  return Math.round(start + ((end - start) * muhurtaCount) / MUHURTAS_PER_HALF_DAY);
}

/** Creation is cheap. Each public function creates its own, so nothing is cached between calls. */
export function createAlmanac(location: GeoLocation): Almanac {
  const ephemeris = createEphemeris();
  const getSunrise = memoizeByNumber((dayNumber) => findSunrise(ephemeris, dayNumber, location));
  const getSunset = memoizeByNumber((dayNumber) => findSunset(ephemeris, dayNumber, location));

  function getMuhurtaInstant(dayNumber: number, position: number): number {
    if (position === 0) return getSunrise(dayNumber);
    if (position < 0) return getMuhurtaInstant(dayNumber - 1, position + 2 * MUHURTAS_PER_HALF_DAY);
    const sunset = getSunset(dayNumber);
    return position <= MUHURTAS_PER_HALF_DAY
      ? interpolate(getSunrise(dayNumber), sunset, position)
      : interpolate(sunset, getSunrise(dayNumber + 1), position - MUHURTAS_PER_HALF_DAY);
  }

  return {
    ephemeris,
    tithis: createTimeline(ephemeris.elongation, TITHIS),
    nakshatras: createTimeline(ephemeris.moon.longitude, NAKSHATRAS),
    solarMonths: {
      lahiri: createTimeline(ephemeris.sun.longitude, SOLAR_MONTHS),
      'surya-siddhanta': createTimeline(suryaSiddhantaSun, SOLAR_MONTHS),
    },
    getSunrise,
    getSunset,
    getMoonrise: memoizeByNumber((dayNumber) => findMoonrise(ephemeris, dayNumber, location)),
    getMuhurtaInstant,
  };
}
