/** Expected dates in the Islamic calendar. The announced dates depend on a sighting of the Moon. */
import { findMoonset, findSunset } from '@/lib/astronomy';
import { getIstDayNumber, MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/civil-date';

import { type Almanac, MONTH_COUNT, TITHI_COUNT } from '../almanac';
import { modulo } from '../timeline';
import type { DayRange, HijriRule, RuleMatch } from '../types';
import type { RuleContext } from './context';

/** The central government's holidays follow the sighting in Delhi. */
const SIGHTING_LOCATION = { lat: 28.6139, lon: 77.209 };
/** Both thresholds apply at sunset, and are fitted to the holidays of 2005–2027. */
const MIN_MOON_AGE_MS = 22 * MS_PER_HOUR;
const MIN_MOONSET_LAG_MS = 35 * MS_PER_MINUTE;
const MAX_DAYS_FROM_NEW_MOON = 4;

/** The new moon of tithi serial 0 begins Shawwal. */
const MONTH_OF_FIRST_LUNATION = 10;

function getHijriMonth(newMoonSerial: number): number {
  return modulo(newMoonSerial / TITHI_COUNT + MONTH_OF_FIRST_LUNATION - 1, MONTH_COUNT) + 1;
}

function isCrescentExpected({ ephemeris }: Almanac, dayNumber: number, newMoon: number): boolean {
  const sunset = findSunset(ephemeris, dayNumber, SIGHTING_LOCATION);
  if (sunset - newMoon < MIN_MOON_AGE_MS) return false;
  const moonset = findMoonset(ephemeris, dayNumber, SIGHTING_LOCATION);
  return moonset === null || moonset - sunset >= MIN_MOONSET_LAG_MS;
}

/** Day 1 of the month is the date after the first evening with a visible crescent. */
function findSightingDay(almanac: Almanac, newMoonSerial: number): number {
  const newMoon = almanac.tithis.getStart(newMoonSerial);
  let dayNumber = getIstDayNumber(newMoon);
  while (!isCrescentExpected(almanac, dayNumber, newMoon)) dayNumber++;
  return dayNumber;
}

export function matchHijriRule(
  { almanac }: RuleContext,
  rule: HijriRule,
  { firstDay, lastDay }: DayRange,
): RuleMatch[] {
  const newMoonRange = {
    firstDay: firstDay - rule.day - MAX_DAYS_FROM_NEW_MOON,
    lastDay: lastDay - rule.day,
  };
  return almanac.tithis
    .listCandidates(newMoonRange, 0)
    .filter((serial) => getHijriMonth(serial) === rule.month)
    .map((serial) => ({ dayNumber: findSightingDay(almanac, serial) + rule.day, anchor: serial }));
}
