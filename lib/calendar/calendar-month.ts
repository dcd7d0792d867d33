import { countDaysInMonth, joinDate, toDayNumber } from '@/lib/civil-date';

import { STYLE_DEFINITIONS } from './calendar-styles';
import { toTithiIndex } from './lunar-months';
import { createRuleContext, type FestivalOccurrence, listOccurrencesByDay } from './occurrences';
import { getSolarDate } from './solar-months';
import { memoizeByNumber } from './timeline';
import type { CalendarLocation, CalendarStyle, FestivalId } from './types';
import { assertMonth, assertYear } from './validation';

export type CalendarDay = {
  date: string;
  /** The tithi at sunrise, 1–30. */
  tithiIndex: number;
  /** A tithi that begins and ends between this sunrise and the next. */
  skippedTithiIndex: number | null;
  /** Marks the dates of the 'purnima' and 'amavasya' occurrences. */
  moonPhase: 'full' | 'new' | null;
  /** The day of the solar month, for solar styles. */
  solarDay: number | null;
  festivalIds: FestivalId[];
  occurrences: FestivalOccurrence[];
};

function getMoonPhase(festivalIds: FestivalId[]): CalendarDay['moonPhase'] {
  if (festivalIds.includes('purnima')) return 'full';
  return festivalIds.includes('amavasya') ? 'new' : null;
}

/** Each day of the Gregorian `month` (1–12). */
export function computeCalendarMonth(
  year: number,
  month: number,
  location: CalendarLocation,
  style?: CalendarStyle,
): CalendarDay[] {
  assertYear(year);
  assertMonth(month);
  const context = createRuleContext(location, style);
  const { almanac } = context;
  const solarConvention = style && STYLE_DEFINITIONS[style].solar;
  const firstDay = toDayNumber(joinDate({ year, month, day: 1 }));
  const range = { firstDay, lastDay: firstDay + countDaysInMonth(year, month) - 1 };
  const getSunriseTithi = memoizeByNumber((dayNumber) =>
    almanac.tithis.getSerialAt(almanac.getSunrise(dayNumber)),
  );

  return listOccurrencesByDay(context, range).map((occurrences, dayIndex) => {
    const dayNumber = firstDay + dayIndex;
    const tithiSerial = getSunriseTithi(dayNumber);
    const skipsTithi = getSunriseTithi(dayNumber + 1) > tithiSerial + 1;
    const festivalIds = occurrences.map(({ festivalId }) => festivalId);
    return {
      date: joinDate({ year, month, day: dayIndex + 1 }),
      tithiIndex: toTithiIndex(tithiSerial),
      skippedTithiIndex: skipsTithi ? toTithiIndex(tithiSerial + 1) : null,
      moonPhase: getMoonPhase(festivalIds),
      solarDay: solarConvention ? getSolarDate(almanac, dayNumber, solarConvention).day : null,
      festivalIds,
      occurrences,
    };
  });
}
