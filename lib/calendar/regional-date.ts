import { assertDate } from '@/lib/assertions';
import type { GeoLocation } from '@/lib/astronomy';
import { splitDate, toDayNumber } from '@/lib/civil-date';
import { assertLocation } from '@/lib/panchang';

import { type Almanac, createAlmanac, TITHIS_PER_PAKSHA } from './almanac';
import { type Era, STYLE_DEFINITIONS } from './calendar-styles';
import { getLunarMonth, type LunarMonth, toTithiIndex } from './lunar-months';
import { matchRule } from './rules/match-rule';
import { getSolarDate } from './solar-months';
import type { CalendarStyle, FestivalRule } from './types';
import { assertStyle } from './validation';

export type RegionalDate = {
  system: 'lunar' | 'solar';
  year: number;
  era: Era;
  /** 1 for Chaitra (lunar styles) or Mesha (solar styles). */
  month: number;
  /** The sunrise tithi, 1–30 (lunar styles), or the day of the solar month, 1–32. */
  day: number;
  isAdhika: boolean;
  /** The year of the 60-year cycle, 0 for Prabhava, in the styles that name it. */
  yearNameIndex: number | null;
  /** The tithi at sunrise, 1–30. */
  tithiIndex: number;
  paksha: 'shukla' | 'krishna';
  /** The lunar month that a solar style shows beside its own (Odia). */
  lunarMonth: LunarMonth | null;
};

const YEAR_NAME_COUNT = 60;
const SHAKA_YEAR_OF_PRABHAVA = 1789;

/** The year changes on the day of its new-year festival, even if that tithi is skipped. */
function getEraYear(almanac: Almanac, date: string, style: CalendarStyle): number {
  const { yearStart, yearOffset } = STYLE_DEFINITIONS[style];
  const newYearRule: FestivalRule =
    'rashi' in yearStart
      ? { kind: 'solarDate', rashi: yearStart.rashi, day: 1, defaultStyle: style }
      : { kind: 'tithi', ...yearStart };
  const { year } = splitDate(date);
  const yearToDate = { firstDay: toDayNumber(`${year}-01-01`), lastDay: toDayNumber(date) };
  const hasYearStarted = matchRule({ almanac }, newYearRule, yearToDate).length > 0;
  return (hasYearStarted ? year : year - 1) + yearOffset;
}

export function computeRegionalDate(
  date: string,
  location: GeoLocation,
  style: CalendarStyle,
): RegionalDate {
  assertDate('date', date);
  assertLocation(location);
  assertStyle(style);
  const { solar, lunarMonths, era, hasYearName } = STYLE_DEFINITIONS[style];
  const almanac = createAlmanac(location);
  const dayNumber = toDayNumber(date);
  const tithiSerial = almanac.tithis.getSerialAt(almanac.getSunrise(dayNumber));
  const tithiIndex = toTithiIndex(tithiSerial);
  const year = getEraYear(almanac, date, style);
  const sharedFields = {
    year,
    era,
    yearNameIndex: hasYearName ? (year - SHAKA_YEAR_OF_PRABHAVA) % YEAR_NAME_COUNT : null,
    tithiIndex,
    paksha: tithiIndex <= TITHIS_PER_PAKSHA ? 'shukla' : 'krishna',
  } as const;

  if (!solar) {
    const lunarMonth = getLunarMonth(almanac, tithiSerial, lunarMonths ?? 'amanta');
    return { ...sharedFields, ...lunarMonth, system: 'lunar', day: tithiIndex, lunarMonth: null };
  }
  const { rashi, day } = getSolarDate(almanac, dayNumber, solar);
  return {
    ...sharedFields,
    system: 'solar',
    month: rashi + 1,
    day,
    isAdhika: false,
    lunarMonth: lunarMonths ? getLunarMonth(almanac, tithiSerial, lunarMonths) : null,
  };
}
