import { fromDayNumber, toDayNumber } from '@/lib/civil-date';

import { createAlmanac } from './almanac';
import { type EkadashiName, getEkadashiName } from './ekadashi-names';
import { FESTIVAL_IDS, FESTIVALS } from './festivals';
import type { RuleContext } from './rules/context';
import { matchRule } from './rules/match-rule';
import { toRashi } from './solar-months';
import type { CalendarLocation, CalendarStyle, DayRange, FestivalId, RuleMatch } from './types';
import {
  assertDateRange,
  assertFestivalId,
  assertLocationAndStyle,
  assertYear,
} from './validation';

export type FestivalOccurrence = {
  festivalId: FestivalId;
  date: string;
  /** Set for 'ekadashi'. */
  ekadashiName?: EkadashiName;
  /** Set for 'sankranti': the rashi that the Sun enters, 0 for Mesha. */
  rashi?: number;
};

export function createRuleContext(
  location: CalendarLocation,
  style: CalendarStyle | undefined,
): RuleContext {
  assertLocationAndStyle(location, style);
  return { almanac: createAlmanac(location), stateCode: location.stateCode, style };
}

function matchFestival(context: RuleContext, festivalId: FestivalId, range: DayRange): RuleMatch[] {
  const { rule, omitWhenSameAs } = FESTIVALS[festivalId];
  const matches = matchRule(context, rule, range);
  if (omitWhenSameAs === undefined) return matches;
  const otherDays = matchFestival(context, omitWhenSameAs, range).map((other) => other.dayNumber);
  return matches.filter(({ dayNumber }) => !otherDays.includes(dayNumber));
}

function toOccurrence(
  { almanac }: RuleContext,
  festivalId: FestivalId,
  { dayNumber, anchor }: RuleMatch,
): FestivalOccurrence {
  const date = fromDayNumber(dayNumber);
  if (festivalId === 'ekadashi') {
    return { festivalId, date, ekadashiName: getEkadashiName(almanac, anchor) };
  }
  if (festivalId === 'sankranti') return { festivalId, date, rashi: toRashi(anchor) };
  return { festivalId, date };
}

/** One list for each day of `range`, in the order of `festivalIds`. */
export function listOccurrencesByDay(
  context: RuleContext,
  range: DayRange,
  festivalIds: readonly FestivalId[] = FESTIVAL_IDS,
): FestivalOccurrence[][] {
  const dayCount = range.lastDay - range.firstDay + 1;
  const days = Array.from({ length: dayCount }, (): FestivalOccurrence[] => []);
  for (const festivalId of festivalIds) {
    for (const match of matchFestival(context, festivalId, range)) {
      days[match.dayNumber - range.firstDay]?.push(toOccurrence(context, festivalId, match));
    }
  }
  return days;
}

/**
 * The occurrences from `startDate` to `endDate` inclusive, sorted by date. The cost follows the
 * length of the range and the number of `festivalIds`.
 */
export function listFestivalsBetween(
  startDate: string,
  endDate: string,
  location: CalendarLocation,
  style?: CalendarStyle,
  festivalIds: readonly FestivalId[] = FESTIVAL_IDS,
): FestivalOccurrence[] {
  assertDateRange(startDate, endDate);
  festivalIds.forEach(assertFestivalId);
  const selectedIds = new Set(festivalIds);
  return listOccurrencesByDay(
    createRuleContext(location, style),
    { firstDay: toDayNumber(startDate), lastDay: toDayNumber(endDate) },
    FESTIVAL_IDS.filter((festivalId) => selectedIds.has(festivalId)),
  ).flat();
}

/** Every festival and fasting day of the Gregorian `year`, whatever its `regionTags`. */
export function listFestivals(
  year: number,
  location: CalendarLocation,
  style?: CalendarStyle,
): FestivalOccurrence[] {
  assertYear(year);
  return listFestivalsBetween(`${year}-01-01`, `${year}-12-31`, location, style);
}
