import {
  type Angle,
  createEphemeris,
  type DivisionSpan,
  findMoonrise,
  findMoonset,
  findNextCrossing,
  findSunrise,
  findSunset,
  type GeoLocation,
  listDivisionSpans,
} from '@/lib/astronomy';
import { getWeekdayOfDayNumber, toDayNumber } from '@/lib/civil-date';

import { KARANA_COUNT, NAKSHATRA_COUNT, YOGA_COUNT } from './constants';
import { listPeriods } from './periods';
import type { LimbSpan, PanchangDay } from './types';
import { assertDate, assertInstant, assertLocation } from './validation';

const TITHI_DEGREES = 12;

function toLimbSpan({ index, end }: DivisionSpan): LimbSpan {
  return { index, endsAt: end };
}

/** A tithi is two karanas. Deriving it from them gives both limbs identical end instants. */
function listTithis(elongation: Angle, karanaSpans: DivisionSpan[]): LimbSpan[] {
  const tithis: LimbSpan[] = [];
  karanaSpans.forEach(({ index: karanaIndex, end }, position) => {
    const index = Math.floor(karanaIndex / 2) + 1;
    if (karanaIndex % 2 === 1) {
      tithis.push({ index, endsAt: end });
    } else if (position === karanaSpans.length - 1) {
      tithis.push({ index, endsAt: findNextCrossing(elongation, index * TITHI_DEGREES, end) });
    }
  });
  return tithis;
}

/** Throws a RangeError for a date outside 1900–2100 or a location beyond 60° of latitude. */
export function computePanchangDay(date: string, location: GeoLocation): PanchangDay {
  assertDate(date);
  assertLocation(location);

  const ephemeris = createEphemeris();
  const { moon, elongation, longitudeSum } = ephemeris;
  const dayNumber = toDayNumber(date);
  const vara = getWeekdayOfDayNumber(dayNumber);
  const sunrise = findSunrise(ephemeris, dayNumber, location);
  const sunset = findSunset(ephemeris, dayNumber, location);
  const nextSunrise = findSunrise(ephemeris, dayNumber + 1, location);

  const nakshatraSpans = listDivisionSpans(moon.longitude, NAKSHATRA_COUNT, sunrise, nextSunrise);
  const yogaSpans = listDivisionSpans(longitudeSum, YOGA_COUNT, sunrise, nextSunrise);
  const karanaSpans = listDivisionSpans(elongation, KARANA_COUNT, sunrise, nextSunrise);

  return {
    date,
    vara,
    sunrise,
    sunset,
    nextSunrise,
    moonrise: findMoonrise(ephemeris, dayNumber, location),
    moonset: findMoonset(ephemeris, dayNumber, location),
    tithis: listTithis(elongation, karanaSpans),
    nakshatras: nakshatraSpans.map(toLimbSpan),
    yogas: yogaSpans.map(toLimbSpan),
    karanas: karanaSpans.map(toLimbSpan),
    periods: listPeriods({ vara, sunrise, sunset, nextSunrise }, nakshatraSpans),
  };
}

/** The Moon's angle east of the Sun in degrees, 0–360: 0 at new moon and 180 at full moon. */
export function computeMoonElongation(instant: number): number {
  assertInstant('instant', instant);
  return createEphemeris().elongation.getDegrees(instant);
}
