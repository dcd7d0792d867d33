import { MS_PER_DAY, MS_PER_SECOND } from '@/lib/civil-date';

import deltaT from './data/delta-t.json';

const J2000_INSTANT = Date.UTC(2000, 0, 1, 12);
const MS_PER_JULIAN_YEAR = 365.25 * MS_PER_DAY;
export const MS_PER_CENTURY = 100 * MS_PER_JULIAN_YEAR;

/** TT − UT, interpolated between yearly values and held constant outside the table. */
function computeDeltaTSeconds(instant: number): number {
  const { firstYear, secondsOnJanuary1 } = deltaT;
  const year = 2000 + (instant - J2000_INSTANT) / MS_PER_JULIAN_YEAR;
  const position = Math.min(Math.max(year - firstYear, 0), secondsOnJanuary1.length - 1);
  const index = Math.floor(position);
  const earlierSeconds = secondsOnJanuary1[index] ?? 0;
  const laterSeconds = secondsOnJanuary1[index + 1] ?? earlierSeconds;
  return earlierSeconds + (laterSeconds - earlierSeconds) * (position - index);
}

/** Julian centuries from J2000 in Universal Time, which follows the Earth's rotation. */
export function toUniversalCenturies(instant: number): number {
  return (instant - J2000_INSTANT) / MS_PER_CENTURY;
}

/** Julian centuries from J2000 in Terrestrial Time, the argument of the series. */
export function toTerrestrialCenturies(instant: number): number {
  return toUniversalCenturies(instant + computeDeltaTSeconds(instant) * MS_PER_SECOND);
}
