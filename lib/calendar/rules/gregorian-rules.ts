/** Rules that depend on the Gregorian year alone. */
import { MS_PER_DAY } from '@/lib/civil-date';

import type { DayRange, GregorianRule, RuleMatch } from '../types';

function getYear(dayNumber: number): number {
  return new Date(dayNumber * MS_PER_DAY).getUTCFullYear();
}

function matchEachYear(range: DayRange, getDayNumber: (year: number) => number): RuleMatch[] {
  const matches: RuleMatch[] = [];
  const lastYear = getYear(range.lastDay);
  for (let year = getYear(range.firstDay); year <= lastYear; year++) {
    matches.push({ dayNumber: getDayNumber(year), anchor: year });
  }
  return matches;
}

/** The Gregorian computus: the first Sunday after the ecclesiastical full moon of spring. */
function getEasterDay(year: number): number {
  const century = Math.floor(year / 100) + 1;
  const metonicYear = year % 19;
  const solarCorrection = Math.floor((3 * century) / 4);
  const lunarCorrection = Math.floor((5 + 8 * century) / 25);
  const epact = (14 + 11 * metonicYear - solarCorrection + lunarCorrection + 30) % 30;
  const adjustedEpact = epact === 0 || (epact === 1 && metonicYear > 10) ? epact + 1 : epact;
  const fullMoon = new Date(Date.UTC(year, 3, 19 - adjustedEpact));
  return fullMoon.getTime() / MS_PER_DAY + 7 - fullMoon.getUTCDay();
}

export function matchGregorianRule(rule: GregorianRule, range: DayRange): RuleMatch[] {
  const { month, day, firstYear = 0 } = rule;
  return matchEachYear(range, (year) => Date.UTC(year, month - 1, day) / MS_PER_DAY).filter(
    ({ anchor: year }) => year >= firstYear,
  );
}

export function matchEasterRule(range: DayRange): RuleMatch[] {
  return matchEachYear(range, getEasterDay);
}
