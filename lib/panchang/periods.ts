import type { DivisionSpan } from '@/lib/astronomy';

import periodTables from './data/periods.json';
import { getEqualPart } from './intervals';
import { getRow } from './tables';
import type { Period, PeriodKind, SolarDay } from './types';

const KALAMS_PER_DAYTIME = 8;
const MUHURTAS_PER_HALF_DAY = 15;
const GHATIS_PER_NAKSHATRA = 60;
const NAKSHATRA_PERIOD_GHATIS = 4;

export function isAuspiciousPeriod(kind: PeriodKind): boolean {
  return kind === 'abhijit-muhurta' || kind === 'amrit-kalam';
}

function listWeekdayPeriods({ vara, sunrise, sunset, nextSunrise }: SolarDay): Period[] {
  const row = getRow(periodTables.weekdays, vara);
  // The table numbers the parts from 1, as almanacs do.
  const getKalam = (kind: PeriodKind, ordinal: number): Period => ({
    kind,
    ...getEqualPart(sunrise, sunset, KALAMS_PER_DAYTIME, ordinal - 1),
  });
  const listMuhurtas = (kind: PeriodKind, ordinals: number[], start: number, end: number) =>
    ordinals.map((ordinal) => ({
      kind,
      ...getEqualPart(start, end, MUHURTAS_PER_HALF_DAY, ordinal - 1),
    }));

  return [
    getKalam('rahu-kalam', row.rahuEighth),
    getKalam('yamagandam', row.yamagandamEighth),
    getKalam('gulika-kalam', row.gulikaEighth),
    ...listMuhurtas('abhijit-muhurta', row.abhijitMuhurtas, sunrise, sunset),
    ...listMuhurtas('durmuhurtam', row.dayDurmuhurtas, sunrise, sunset),
    ...listMuhurtas('durmuhurtam', row.nightDurmuhurtas, sunset, nextSunrise),
  ];
}

function listNakshatraPeriods({ index, start, end }: DivisionSpan): Period[] {
  const row = getRow(periodTables.nakshatras, index);
  const ghatiMs = (end - start) / GHATIS_PER_NAKSHATRA;
  const getPeriod = (kind: PeriodKind, elapsedGhatis: number): Period => ({
    kind,
    start: start + Math.round(elapsedGhatis * ghatiMs),
    end: start + Math.round((elapsedGhatis + NAKSHATRA_PERIOD_GHATIS) * ghatiMs),
  });

  return [
    ...row.varjyamGhatis.map((elapsedGhatis) => getPeriod('varjyam', elapsedGhatis)),
    getPeriod('amrit-kalam', row.amritGhatis),
  ];
}

/** The periods that start between the two sunrises of `day`, ordered by start. */
export function listPeriods(day: SolarDay, nakshatraSpans: DivisionSpan[]): Period[] {
  return [...listWeekdayPeriods(day), ...nakshatraSpans.flatMap(listNakshatraPeriods)]
    .filter(({ start }) => start >= day.sunrise && start < day.nextSunrise)
    .sort((first, second) => first.start - second.start);
}
