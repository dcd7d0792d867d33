import { assertDate, throwRangeError } from '@/lib/assertions';
import { countDaysBetween, countDaysInMonth, joinDate, splitDate } from '@/lib/civil-date';

export const MONTHS_PER_YEAR = 12;
const DAYS_PER_WEEK = 7;

/** Totals count completed units. The start date counts as a day and the end date does not. */
export type DateSpan = {
  years: number;
  months: number;
  days: number;
  totalMonths: number;
  totalWeeks: number;
  totalDays: number;
  /** Whether the last day of a month stood in for a day that the month lacks. */
  usesMonthEnd: boolean;
};

export type Age = DateSpan & {
  /** On a birthday, that same date. */
  nextBirthday: string;
  daysToNextBirthday: number;
};

/** A day that the target month lacks becomes its last day: 31 January plus 1 is 28 February. */
function addMonths(date: string, monthCount: number): string {
  const start = splitDate(date);
  const monthIndex = start.month - 1 + monthCount;
  const year = start.year + Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  return joinDate({ year, month, day: Math.min(start.day, countDaysInMonth(year, month)) });
}

function measureSpan(startDate: string, endDate: string): DateSpan {
  const start = splitDate(startDate);
  const end = splitDate(endDate);
  const monthDifference = (end.year - start.year) * MONTHS_PER_YEAR + end.month - start.month;
  const isLastMonthComplete = addMonths(startDate, monthDifference) <= endDate;
  const totalMonths = isLastMonthComplete ? monthDifference : monthDifference - 1;
  const lastAnniversary = addMonths(startDate, totalMonths);
  const totalDays = countDaysBetween(startDate, endDate);
  return {
    years: Math.floor(totalMonths / MONTHS_PER_YEAR),
    months: totalMonths % MONTHS_PER_YEAR,
    days: countDaysBetween(lastAnniversary, endDate),
    totalMonths,
    totalWeeks: Math.floor(totalDays / DAYS_PER_WEEK),
    totalDays,
    usesMonthEnd: splitDate(lastAnniversary).day !== start.day,
  };
}

/** The span from the earlier of the two dates to the later. */
export function computeDateDifference(firstDate: string, secondDate: string): DateSpan {
  assertDate('firstDate', firstDate);
  assertDate('secondDate', secondDate);
  return firstDate <= secondDate
    ? measureSpan(firstDate, secondDate)
    : measureSpan(secondDate, firstDate);
}

export function computeAge(birthDate: string, onDate: string): Age {
  assertDate('birthDate', birthDate);
  assertDate('onDate', onDate);
  if (onDate < birthDate) throwRangeError('onDate', `on or after birthDate ${birthDate}`, onDate);

  const span = measureSpan(birthDate, onDate);
  const isBirthday = span.years > 0 && span.months === 0 && span.days === 0;
  const nextBirthday = isBirthday
    ? onDate
    : addMonths(birthDate, (span.years + 1) * MONTHS_PER_YEAR);
  return {
    ...span,
    nextBirthday,
    daysToNextBirthday: countDaysBetween(onDate, nextBirthday),
    usesMonthEnd: span.usesMonthEnd || splitDate(nextBirthday).day !== splitDate(birthDate).day,
  };
}
