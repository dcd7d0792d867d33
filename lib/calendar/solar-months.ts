import { getIstDayNumber } from '@/lib/civil-date';

import { type Almanac, MONTH_COUNT } from './almanac';
import { modulo } from './timeline';
import type { IngressConvention, SolarConvention } from './types';

/** In muhurtas from sunrise: 9 is three fifths of the daylight, and 20 a third of the night. */
const CUTOFF_POSITIONS = { sunrise: 0, aparahna: 9, sunset: 15, lateEvening: 20 };

/** The rashi, 0 for Mesha, of the solar month that has the serial number `monthSerial`. */
export function toRashi(monthSerial: number): number {
  return modulo(monthSerial, MONTH_COUNT);
}

/** The day number to which the ingress that begins `monthSerial` is assigned. */
export function getIngressDay(
  almanac: Almanac,
  monthSerial: number,
  { sunModel, cutoff }: IngressConvention,
): number {
  const instant = almanac.solarMonths[sunModel].getStart(monthSerial);
  const civilDay = getIstDayNumber(instant);
  if (cutoff === 'midnight') return civilDay;
  if (cutoff === 'nextSunrise') {
    return instant < almanac.getSunrise(civilDay) ? civilDay - 1 : civilDay;
  }
  const cutoffInstant = almanac.getMuhurtaInstant(civilDay, CUTOFF_POSITIONS[cutoff]);
  return instant > cutoffInstant ? civilDay + 1 : civilDay;
}

export function getFirstDayOfSolarMonth(
  almanac: Almanac,
  monthSerial: number,
  convention: SolarConvention,
): number {
  return getIngressDay(almanac, monthSerial, convention) + convention.firstDayOffset;
}

/** `day` is 1–32. */
export function getSolarDate(
  almanac: Almanac,
  dayNumber: number,
  convention: SolarConvention,
): { rashi: number; day: number } {
  // Under every convention a month's first day is no earlier than the sunrise day of its ingress.
  const nextSunrise = almanac.getSunrise(dayNumber + 1);
  let monthSerial = almanac.solarMonths[convention.sunModel].getSerialAt(nextSunrise);
  if (getFirstDayOfSolarMonth(almanac, monthSerial, convention) > dayNumber) monthSerial--;
  return {
    rashi: toRashi(monthSerial),
    day: dayNumber - getFirstDayOfSolarMonth(almanac, monthSerial, convention) + 1,
  };
}
