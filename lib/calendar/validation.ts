import { assertDate, assertInteger, throwRangeError } from '@/lib/assertions';
import { isSupportedDate, MAX_DATE, MAX_YEAR, MIN_YEAR } from '@/lib/civil-date';
import { assertLocation } from '@/lib/panchang';

import { CALENDAR_STYLES, isCalendarStyle } from './calendar-styles';
import { isFestivalId } from './festivals';
import type { CalendarLocation } from './types';

export function assertYear(year: number): void {
  assertInteger('year', year, { min: MIN_YEAR, max: MAX_YEAR });
}

export function assertMonth(month: number): void {
  assertInteger('month', month, { min: 1, max: 12 });
}

export function assertDateRange(startDate: string, endDate: string): void {
  assertDate('startDate', startDate);
  if (!isSupportedDate(endDate) || endDate < startDate) {
    throwRangeError('endDate', `a YYYY-MM-DD date from ${startDate} to ${MAX_DATE}`, endDate);
  }
}

export function assertStyle(style: string): void {
  if (!isCalendarStyle(style)) {
    throwRangeError('style', `one of ${CALENDAR_STYLES.join(', ')}`, style);
  }
}

export function assertFestivalId(festivalId: string): void {
  if (!isFestivalId(festivalId)) throwRangeError('festivalId', 'a known festival id', festivalId);
}

export function assertLocationAndStyle(
  location: CalendarLocation,
  style: string | undefined,
): void {
  assertLocation(location);
  if (!/^[A-Z]{2}-[A-Z0-9]{1,3}$/.test(location.stateCode)) {
    throwRangeError('location.stateCode', 'an ISO 3166-2 code such as IN-TN', location.stateCode);
  }
  if (style !== undefined) assertStyle(style);
}
