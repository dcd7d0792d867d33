/** Rules that follow the Sun's ingress into a rashi. */
import { findFollowedConvention, getSolarConvention } from '../calendar-styles';
import { getFirstDayOfSolarMonth, getIngressDay, toRashi } from '../solar-months';
import type {
  CalendarStyle,
  DayRange,
  IngressConvention,
  IngressRule,
  RuleMatch,
  SolarDateRule,
} from '../types';
import type { RuleContext } from './context';

const MAKARA = 9;

export function getIngressConvention(
  rule: IngressRule,
  style: CalendarStyle | undefined,
  rashi: number | undefined,
): IngressConvention {
  const cutoff = rashi === MAKARA ? (rule.makaraCutoff ?? rule.cutoff) : rule.cutoff;
  return findFollowedConvention(rule, style) ?? { sunModel: 'lahiri', cutoff };
}

export function matchIngressRule(
  { almanac, style }: RuleContext,
  rule: IngressRule,
  range: DayRange,
): RuleMatch[] {
  // The Sun models share their serials, and differ by hours.
  return almanac.solarMonths.lahiri.listCandidates(range, rule.rashi).map((serial) => ({
    dayNumber: getIngressDay(almanac, serial, getIngressConvention(rule, style, toRashi(serial))),
    anchor: serial,
  }));
}

export function matchSolarDateRule(
  { almanac, style }: RuleContext,
  rule: SolarDateRule,
  range: DayRange,
): RuleMatch[] {
  const convention = findFollowedConvention(rule, style) ?? getSolarConvention(rule.defaultStyle);
  const solarMonths = almanac.solarMonths[convention.sunModel];
  return solarMonths.listCandidates(range, rule.rashi).map((serial) => ({
    dayNumber: getFirstDayOfSolarMonth(almanac, serial, convention) + rule.day - 1,
    anchor: serial,
  }));
}
