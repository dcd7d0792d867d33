import type { Almanac } from '../almanac';
import type { CalendarStyle, DayRange } from '../types';

/** Everything besides the rule that a festival's date depends on. */
export type RuleContext = { almanac: Almanac; stateCode?: string; style?: CalendarStyle };

export function shiftRange({ firstDay, lastDay }: DayRange, dayCount: number): DayRange {
  return { firstDay: firstDay + dayCount, lastDay: lastDay + dayCount };
}

export function isInRange(dayNumber: number, { firstDay, lastDay }: DayRange): boolean {
  return dayNumber >= firstDay && dayNumber <= lastDay;
}
