import styleTable from './calendar-styles.json';
import type { CalendarStyle, FestivalRule, SolarConvention } from './types';

export type Era = 'vikram' | 'shaka' | 'kollam' | 'bangabda' | 'bhaskarabda' | 'utkalabda';

export type StyleDefinition = {
  /** Present for the solar styles. */
  solar?: SolarConvention;
  /** Present for the styles that show a lunar month. */
  lunarMonths?: 'amanta' | 'purnimanta';
  era: Era;
  /** The era's year minus the Gregorian year in which it begins. */
  yearOffset: number;
  yearStart: { rashi: number } | { month: number; tithi: number };
  hasYearName?: boolean;
};

export const STYLE_DEFINITIONS = styleTable as Record<CalendarStyle, StyleDefinition>;

export const CALENDAR_STYLES = [
  'purnimanta',
  'amanta',
  'gujarati',
  'tamil-vakya',
  'tamil-drik',
  'malayalam',
  'bengali',
  'assamese',
  'odia',
  'punjabi',
] as const satisfies readonly CalendarStyle[];

export function isCalendarStyle(value: unknown): value is CalendarStyle {
  return CALENDAR_STYLES.some((style) => style === value);
}

export function getSolarConvention(style: CalendarStyle): SolarConvention {
  const { solar } = STYLE_DEFINITIONS[style];
  if (!solar) throw new RangeError(`style must be a solar style, got ${style}`);
  return solar;
}

/** The solar convention of `style` if `rule` follows that style. */
export function findFollowedConvention(
  rule: FestivalRule,
  style: CalendarStyle | undefined,
): SolarConvention | undefined {
  return style && rule.followsStyles?.includes(style) ? getSolarConvention(style) : undefined;
}
