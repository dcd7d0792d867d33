export { type CalendarDay, computeCalendarMonth } from './calendar-month';
export { CALENDAR_STYLES, type Era, isCalendarStyle } from './calendar-styles';
export { EKADASHI_NAMES, type EkadashiName } from './ekadashi-names';
export { computeFastingDetails, type FastingDetails } from './fasting-details';
export { FASTING_IDS, type FastingId, FESTIVAL_IDS, isFastingDay, isFestivalId } from './festivals';
export type { LunarMonth } from './lunar-months';
export { type FestivalOccurrence, listFestivals, listFestivalsBetween } from './occurrences';
export {
  getDefaultCalendarStyle,
  isMainFestival,
  isOwnFestival,
  listMainFestivalIds,
  type Reader,
} from './reader';
export { computeRegionalDate, type RegionalDate } from './regional-date';
export { describeFestivalRule, type RuleDescription } from './rule-description';
export type {
  CalendarLocation,
  CalendarStyle,
  FestivalId,
  IngressCutoff,
  ObservanceWindow,
  SunModel,
} from './types';
