import type { GeoLocation } from '@/lib/astronomy';

import type calendarStyles from './calendar-styles.json';
import type festivals from './festivals.json';

/** `stateCode` is ISO 3166-2, such as 'IN-TN'. */
export type CalendarLocation = GeoLocation & { stateCode: string };

export type CalendarStyle = keyof typeof calendarStyles;
export type FestivalId = keyof typeof festivals;

/** Inclusive bounds, as day numbers. */
export type DayRange = { firstDay: number; lastDay: number };
export type TimeSpan = { start: number; end: number };

export type ObservanceWindow =
  | 'arunodaya'
  | 'sunrise'
  | 'firstMuhurta'
  | 'thirdMuhurta'
  | 'purvahna'
  | 'madhyahna'
  | 'aparahna'
  | 'pradosha'
  | 'nishita'
  | 'moonrise';

/**
 * The time after which an ingress counts for the next date. `midnight` keeps the civil date, and
 * `nextSunrise` the sunrise-to-sunrise day.
 */
export type IngressCutoff =
  'sunrise' | 'aparahna' | 'sunset' | 'lateEvening' | 'midnight' | 'nextSunrise';
export type SunModel = 'lahiri' | 'surya-siddhanta';
export type IngressConvention = { sunModel: SunModel; cutoff: IngressCutoff };

/** Day 1 of a solar month is `firstDayOffset` days after the date of its ingress. */
export type SolarConvention = IngressConvention & { firstDayOffset: number };

/** How a tithi or nakshatra maps to one date. The defaults are sunrise, first and earlier. */
export type DaySelection = {
  window?: ObservanceWindow;
  /** Applies when the windows of two days overlap the span. */
  tieBreak?: 'first' | 'last' | 'longest';
  /** Applies when no window overlaps the span. */
  fallback?: 'earlier' | 'later';
};

type RuleModifiers = {
  offsetDays?: number;
  /** Under these styles the rule takes its ingresses from the style's solar convention. */
  followsStyles?: CalendarStyle[];
};

export type TithiRule = DaySelection &
  RuleModifiers & {
    kind: 'tithi';
    /** 1–30. */
    tithi: number | number[];
    /** Amanta, 1 for Chaitra. An adhika month never matches. */
    month?: number;
    /** The rashi that the Sun is in at the day's sunset. */
    solarMonth?: number;
    /** Selects one date when `solarMonth` has two. Without it, both are kept. */
    whenRepeated?: 'first' | 'last';
    weekdayOnOrBefore?: number;
    preferNakshatra?: number;
    requireNextTithiAtSunrise?: boolean;
    regionalOverride?: DaySelection & { stateCodes: string[] };
  };

export type NakshatraRule = DaySelection &
  RuleModifiers & { kind: 'nakshatra'; nakshatra: number; solarMonth: number };

/** Without `rashi` the rule matches every ingress, and `makaraCutoff` applies to Makara's. */
export type IngressRule = RuleModifiers & {
  kind: 'ingress';
  rashi?: number;
  cutoff: IngressCutoff;
  makaraCutoff?: IngressCutoff;
};

export type SolarDateRule = RuleModifiers & {
  kind: 'solarDate';
  rashi: number;
  day: number;
  defaultStyle: CalendarStyle;
};

export type GregorianRule = RuleModifiers & {
  kind: 'gregorian';
  month: number;
  day: number;
  firstYear?: number;
};

export type EasterRule = RuleModifiers & { kind: 'easter' };

/** `month` is 1 for Muharram. */
export type HijriRule = RuleModifiers & { kind: 'hijri'; month: number; day: number };

export type FestivalRule =
  TithiRule | NakshatraRule | IngressRule | SolarDateRule | GregorianRule | EasterRule | HijriRule;

export type Festival = {
  rule: FestivalRule;
  /** The readers whose festival this is: 'all', language codes and state codes. */
  regionTags: string[];
  /** The readers for whom it is a main festival. */
  mainTags: string[];
  /** Festivals of one group are regional forms of the same day. */
  aliasGroup?: string;
  omitWhenSameAs?: FestivalId;
};

/**
 * A date that a rule selects. `anchor` is the serial number of the tithi, nakshatra or solar month
 * behind it (see `Timeline`), or the year for a Gregorian or Easter rule.
 */
export type RuleMatch = { dayNumber: number; anchor: number };
