/** Rules that follow a tithi or a nakshatra. */
import { getWeekdayOfDayNumber } from '@/lib/civil-date';

import type { Almanac } from '../almanac';
import { findFollowedConvention } from '../calendar-styles';
import { getWindowSpan, overlapsSpan, selectDay } from '../day-selection';
import { isInLunarMonth } from '../lunar-months';
import { getIngressDay } from '../solar-months';
import { modulo } from '../timeline';
import type { DayRange, NakshatraRule, RuleMatch, TithiRule } from '../types';
import { isInRange, type RuleContext } from './context';

const DAYS_PER_WEEK = 7;
const NAKSHATRA_COUNT = 27;

export function listRuleTithis({ tithi }: TithiRule): number[] {
  return typeof tithi === 'number' ? [tithi] : tithi;
}

/** The rule as it is kept in `stateCode`. */
export function applyRegionalOverride(rule: TithiRule, stateCode: string | undefined): TithiRule {
  const { regionalOverride } = rule;
  if (stateCode === undefined || !regionalOverride?.stateCodes.includes(stateCode)) return rule;
  const { window, tieBreak } = regionalOverride;
  return { ...rule, window, tieBreak, preferNakshatra: undefined };
}

/** Whether the tithi reaches the next midday, and `nakshatra` reaches only that day's aparahna. */
function isNakshatraOnNextDay(
  almanac: Almanac,
  tithiSerial: number,
  dayNumber: number,
  nakshatra: number,
): boolean {
  const nextMidday = getWindowSpan(almanac, dayNumber + 1, 'madhyahna');
  if (almanac.tithis.getSpan(tithiSerial).end <= nextMidday.start) return false;

  const aparahnaEnd = getWindowSpan(almanac, dayNumber, 'aparahna').end;
  const nextSerial = almanac.nakshatras.getSerialAt(aparahnaEnd) + 1;
  const upcomingSerial = nextSerial + modulo(nakshatra - nextSerial, NAKSHATRA_COUNT);
  const nextAparahna = getWindowSpan(almanac, dayNumber + 1, 'aparahna');
  return overlapsSpan(nextAparahna, almanac.nakshatras.getSpan(upcomingSerial));
}

/** Whether the tithi is current at the day's sunrise, and the following one at no sunrise. */
function isNextTithiSkipped(almanac: Almanac, tithiSerial: number, dayNumber: number): boolean {
  const { tithis, getSunrise } = almanac;
  return (
    tithis.getSerialAt(getSunrise(dayNumber)) === tithiSerial &&
    tithis.getSerialAt(getSunrise(dayNumber + 1)) > tithiSerial + 1
  );
}

function selectTithiDay(almanac: Almanac, rule: TithiRule, tithiSerial: number): number {
  const { preferNakshatra, requireNextTithiAtSunrise, weekdayOnOrBefore } = rule;
  const dayNumber = selectDay(almanac, almanac.tithis.getSpan(tithiSerial), rule);
  if (
    preferNakshatra !== undefined &&
    isNakshatraOnNextDay(almanac, tithiSerial, dayNumber, preferNakshatra)
  ) {
    return dayNumber + 1;
  }
  if (requireNextTithiAtSunrise && isNextTithiSkipped(almanac, tithiSerial, dayNumber)) {
    return dayNumber - 1;
  }
  if (weekdayOnOrBefore !== undefined) {
    return dayNumber - modulo(getWeekdayOfDayNumber(dayNumber) - weekdayOnOrBefore, DAYS_PER_WEEK);
  }
  return dayNumber;
}

/** The days on which a tithi or nakshatra may lie when the date selected for it is in `range`. */
function getSearchRange(
  { firstDay, lastDay }: DayRange,
  rule: TithiRule | NakshatraRule,
): DayRange {
  const movesToWeekday = rule.kind === 'tithi' && rule.weekdayOnOrBefore !== undefined;
  return { firstDay: firstDay - 1, lastDay: lastDay + (movesToWeekday ? DAYS_PER_WEEK : 1) };
}

function matchTithis(almanac: Almanac, rule: TithiRule, range: DayRange): RuleMatch[] {
  const searchRange = getSearchRange(range, rule);
  const matches: RuleMatch[] = [];
  for (const tithi of listRuleTithis(rule)) {
    for (const serial of almanac.tithis.listCandidates(searchRange, tithi - 1)) {
      if (rule.month === undefined || isInLunarMonth(almanac, serial, rule.month)) {
        matches.push({ dayNumber: selectTithiDay(almanac, rule, serial), anchor: serial });
      }
    }
  }
  return matches;
}

function matchNakshatras(almanac: Almanac, rule: NakshatraRule, range: DayRange): RuleMatch[] {
  const { nakshatras } = almanac;
  return nakshatras.listCandidates(getSearchRange(range, rule), rule.nakshatra).map((serial) => ({
    dayNumber: selectDay(almanac, nakshatras.getSpan(serial), rule),
    anchor: serial,
  }));
}

/** The days of each solar month near `range` whose sunset has the Sun in `rashi`. */
function listSolarMonthRanges(
  { almanac, style }: RuleContext,
  rule: TithiRule | NakshatraRule,
  rashi: number,
  range: DayRange,
): DayRange[] {
  const sunModel = findFollowedConvention(rule, style)?.sunModel ?? 'lahiri';
  const convention = { sunModel, cutoff: 'sunset' } as const;
  return almanac.solarMonths[sunModel].listCandidates(range, rashi).map((serial) => ({
    firstDay: getIngressDay(almanac, serial, convention),
    lastDay: getIngressDay(almanac, serial + 1, convention) - 1,
  }));
}

function keepInMonth(
  matches: RuleMatch[],
  monthRange: DayRange,
  whenRepeated: TithiRule['whenRepeated'],
): RuleMatch[] {
  const inMonth = matches.filter(({ dayNumber }) => isInRange(dayNumber, monthRange));
  if (whenRepeated === undefined) return inMonth;
  return whenRepeated === 'first' ? inMonth.slice(0, 1) : inMonth.slice(-1);
}

export function matchTithiRule(
  context: RuleContext,
  rule: TithiRule,
  range: DayRange,
): RuleMatch[] {
  const localRule = applyRegionalOverride(rule, context.stateCode);
  if (rule.solarMonth === undefined) return matchTithis(context.almanac, localRule, range);
  return listSolarMonthRanges(context, rule, rule.solarMonth, range).flatMap((monthRange) =>
    keepInMonth(matchTithis(context.almanac, localRule, monthRange), monthRange, rule.whenRepeated),
  );
}

export function matchNakshatraRule(
  context: RuleContext,
  rule: NakshatraRule,
  range: DayRange,
): RuleMatch[] {
  return listSolarMonthRanges(context, rule, rule.solarMonth, range).flatMap((monthRange) =>
    keepInMonth(matchNakshatras(context.almanac, rule, monthRange), monthRange, 'last'),
  );
}
