import { assertDate, throwRangeError } from '@/lib/assertions';
import { toDayNumber } from '@/lib/civil-date';

import type { Almanac } from './almanac';
import { findFollowedConvention } from './calendar-styles';
import { getWindowSpan, intersectSpans, overlapsSpan } from './day-selection';
import { FASTING_IDS, type FastingId, FESTIVALS, isFastingDay } from './festivals';
import { createRuleContext } from './occurrences';
import { matchRule } from './rules/match-rule';
import { toRashi } from './solar-months';
import type { CalendarLocation, CalendarStyle, RuleMatch, TimeSpan } from './types';

export type FastingDetails =
  /** `parana` is the time to break the fast, on the next date, by the Smarta tradition. */
  | { festivalId: 'ekadashi'; parana: TimeSpan }
  | { festivalId: 'pradosh'; window: TimeSpan }
  | { festivalId: 'sankashti-chaturthi'; moonrise: number }
  | { festivalId: 'purnima' | 'amavasya'; tithi: TimeSpan }
  | { festivalId: 'sankranti'; rashi: number; instant: number };

/**
 * The fast ends in the first fifth of the next day, once Hari Vasara (the first quarter of
 * Dwadashi) is over, or else after midday. It ends within Dwadashi if Dwadashi lasts that long.
 */
function getParana(almanac: Almanac, { dayNumber, anchor }: RuleMatch): TimeSpan {
  const paranaDay = dayNumber + 1;
  const dwadashi = almanac.tithis.getSpan(anchor + 1);
  const hariVasaraEnd = Math.round(dwadashi.start + (dwadashi.end - dwadashi.start) / 4);
  const morning = {
    start: almanac.getSunrise(paranaDay),
    end: getWindowSpan(almanac, paranaDay, 'thirdMuhurta').end,
  };
  const afternoon = getWindowSpan(almanac, paranaDay, 'aparahna');
  const evening = { start: afternoon.end, end: almanac.getSunset(paranaDay) };
  const permitted = { start: hariVasaraEnd, end: dwadashi.end };
  const period = [morning, afternoon, evening].find((span) => overlapsSpan(span, permitted));
  return period ? intersectSpans(period, permitted) : morning;
}

/** The part of pradosha that lies in Trayodashi, or all of it when none does. */
function getPradoshWindow(almanac: Almanac, { dayNumber, anchor }: RuleMatch): TimeSpan {
  const pradosha = getWindowSpan(almanac, dayNumber, 'pradosha');
  const trayodashi = almanac.tithis.getSpan(anchor);
  return overlapsSpan(pradosha, trayodashi) ? intersectSpans(pradosha, trayodashi) : pradosha;
}

/** `date` is the date of an occurrence of `festivalId` for the same location and style. */
export function computeFastingDetails(
  festivalId: FastingId,
  date: string,
  location: CalendarLocation,
  style?: CalendarStyle,
): FastingDetails {
  if (!isFastingDay(festivalId)) {
    throwRangeError('festivalId', `one of ${FASTING_IDS.join(', ')}`, festivalId);
  }
  assertDate('date', date);
  const context = createRuleContext(location, style);
  const { almanac } = context;
  const { rule } = FESTIVALS[festivalId];
  const dayNumber = toDayNumber(date);
  const [match] = matchRule(context, rule, { firstDay: dayNumber, lastDay: dayNumber });
  if (!match) throwRangeError('date', `a date of ${festivalId}`, date);

  switch (festivalId) {
    case 'ekadashi':
      return { festivalId, parana: getParana(almanac, match) };
    case 'pradosh':
      return { festivalId, window: getPradoshWindow(almanac, match) };
    case 'sankashti-chaturthi':
      return { festivalId, moonrise: getWindowSpan(almanac, dayNumber, 'moonrise').start };
    case 'purnima':
    case 'amavasya':
      return { festivalId, tithi: almanac.tithis.getSpan(match.anchor) };
    case 'sankranti': {
      const sunModel = findFollowedConvention(rule, style)?.sunModel ?? 'lahiri';
      const instant = almanac.solarMonths[sunModel].getStart(match.anchor);
      return { festivalId, rashi: toRashi(match.anchor), instant };
    }
  }
}
