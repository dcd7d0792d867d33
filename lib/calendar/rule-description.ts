import { STYLE_DEFINITIONS } from './calendar-styles';
import { FESTIVALS } from './festivals';
import { toPurnimantaMonth } from './lunar-months';
import { applyRegionalOverride, listRuleTithis } from './rules/lunar-rules';
import { getIngressConvention } from './rules/solar-rules';
import type {
  CalendarLocation,
  CalendarStyle,
  FestivalId,
  IngressConvention,
  ObservanceWindow,
  TithiRule,
} from './types';
import { assertFestivalId, assertLocationAndStyle } from './validation';

type TithiDescription = {
  kind: 'tithi';
  tithis: number[];
  /** 1 for Chaitra, in the style's own reckoning. */
  lunarMonth: number | null;
  solarMonth: number | null;
  window: ObservanceWindow;
  offsetDays: number;
  weekdayOnOrBefore: number | null;
};

/** What decides a festival's date. `solarMonth` and `rashi` are 0 for Mesha. */
export type RuleDescription =
  | TithiDescription
  | {
      kind: 'nakshatra';
      nakshatra: number;
      solarMonth: number;
      window: ObservanceWindow;
      offsetDays: number;
    }
  | ({ kind: 'ingress'; rashi: number | null; offsetDays: number } & IngressConvention)
  | { kind: 'solarDate'; rashi: number; day: number }
  | { kind: 'gregorian'; month: number; day: number }
  | { kind: 'easter'; offsetDays: number }
  /** An expected date, subject to the sighting of the Moon. */
  | { kind: 'hijri'; month: number; day: number };

function getLunarMonthName(rule: TithiRule, style: CalendarStyle | undefined): number | null {
  const { month, tithi } = rule;
  if (month === undefined) return null;
  const isPurnimanta = style && STYLE_DEFINITIONS[style].lunarMonths === 'purnimanta';
  return isPurnimanta && typeof tithi === 'number' ? toPurnimantaMonth(month, tithi) : month;
}

function describeTithiRule(rule: TithiRule, style: CalendarStyle | undefined): TithiDescription {
  return {
    kind: 'tithi',
    tithis: listRuleTithis(rule),
    lunarMonth: getLunarMonthName(rule, style),
    solarMonth: rule.solarMonth ?? null,
    window: rule.window ?? 'sunrise',
    offsetDays: rule.offsetDays ?? 0,
    weekdayOnOrBefore: rule.weekdayOnOrBefore ?? null,
  };
}

/**
 * The rule of `festivalId` with the state's override and the style applied. For 'sankranti', pass
 * the occurrence's `rashi`, because Makara has a cutoff of its own.
 */
export function describeFestivalRule(
  festivalId: FestivalId,
  location: CalendarLocation,
  style?: CalendarStyle,
  rashi?: number,
): RuleDescription {
  assertFestivalId(festivalId);
  assertLocationAndStyle(location, style);
  const { rule } = FESTIVALS[festivalId];
  const { offsetDays = 0 } = rule;

  switch (rule.kind) {
    case 'tithi':
      return describeTithiRule(applyRegionalOverride(rule, location.stateCode), style);
    case 'nakshatra': {
      const { kind, nakshatra, solarMonth, window = 'sunrise' } = rule;
      return { kind, nakshatra, solarMonth, window, offsetDays };
    }
    case 'ingress': {
      const ingressRashi = rule.rashi ?? rashi;
      const { sunModel, cutoff } = getIngressConvention(rule, style, ingressRashi);
      return { kind: rule.kind, rashi: ingressRashi ?? null, sunModel, cutoff, offsetDays };
    }
    case 'solarDate':
      return { kind: rule.kind, rashi: rule.rashi, day: rule.day };
    case 'gregorian':
    case 'hijri':
      return { kind: rule.kind, month: rule.month, day: rule.day };
    case 'easter':
      return { kind: rule.kind, offsetDays };
  }
}
