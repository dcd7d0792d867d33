import { assertDate } from '@/lib/assertions';
import {
  type Angle,
  createEphemeris,
  findMoonrise,
  findMoonset,
  findNextCrossing,
  findSunrise,
  findSunset,
  type GeoLocation,
  listDivisionEnds,
  listDivisionSpans,
} from '@/lib/astronomy';
import { getWeekdayOfDayNumber, toDayNumber } from '@/lib/civil-date';

import { KARANA_COUNT, NAKSHATRA_COUNT, YOGA_COUNT } from './constants';
import { listPeriods } from './periods';
import type { LimbSpan, PanchangDay } from './types';
import { assertInstant, assertLocation } from './validation';

const TITHI_DEGREES = 12;

/** A tithi is two karanas. Deriving it from them gives both limbs identical end instants. */
function listTithis(elongation: Angle, karanas: LimbSpan[]): LimbSpan[] {
  const tithis: LimbSpan[] = [];
  karanas.forEach(({ index: karanaIndex, endsAt }, position) => {
    const index = Math.floor(karanaIndex / 2) + 1;
    if (karanaIndex % 2 === 1) {
      tithis.push({ index, endsAt });
    } else if (position === karanas.length - 1) {
      tithis.push({ index, endsAt: findNextCrossing(elongation, index * TITHI_DEGREES, endsAt) });
    }
  });
  return tithis;
}

/** Throws a RangeError for a date outside 1900–2100 or a location beyond 60° of latitude. */
export function computePanchangDay(date: string, location: GeoLocation): PanchangDay {
  assertDate('date', date);
  assertLocation(location);

  const ephemeris = createEphemeris();
  const { moon, elongation, longitudeSum } = ephemeris;
  const dayNumber = toDayNumber(date);
  const vara = getWeekdayOfDayNumber(dayNumber);
  const sunrise = findSunrise(ephemeris, dayNumber, location);
  const sunset = findSunset(ephemeris, dayNumber, location);
  const nextSunrise = findSunrise(ephemeris, dayNumber + 1, location);

  const nakshatraSpans = listDivisionSpans(moon.longitude, NAKSHATRA_COUNT, sunrise, nextSunrise);
  const karanas = listDivisionEnds(elongation, KARANA_COUNT, sunrise, nextSunrise);

  return {
    date,
    vara,
    sunrise,
    sunset,
    nextSunrise,
    moonrise: findMoonrise(ephemeris, dayNumber, location),
    moonset: findMoonset(ephemeris, dayNumber, location),
    tithis: listTithis(elongation, karanas),
    nakshatras: nakshatraSpans.map(({ index, end }) => ({ index, endsAt: end })),
    yogas: listDivisionEnds(longitudeSum, YOGA_COUNT, sunrise, nextSunrise),
    karanas,
    periods: listPeriods({ vara, sunrise, sunset, nextSunrise }, nakshatraSpans),
  };
}

/** The Moon's angle east of the Sun in degrees, 0–360: 0 at new moon and 180 at full moon. */
export function computeMoonElongation(instant: number): number {
  assertInstant('instant', instant);
  return createEphemeris().elongation.getDegrees(instant);
}
