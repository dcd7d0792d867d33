import { countDaysInMonth, getWeekday, joinDate, splitDate } from '@/lib/civil-date';

export type PickerUnit = 'day' | 'month' | 'year' | 'decade';

/** A day, month, year or decade, as its first and last date. */
export type DateRange = { first: string; last: string };

function getYearRange(firstYear: number, yearCount: number): DateRange {
  return { first: `${firstYear}-01-01`, last: `${firstYear + yearCount - 1}-12-31` };
}

function getMonthRange(year: number, month: number): DateRange {
  return {
    first: joinDate({ year, month, day: 1 }),
    last: joinDate({ year, month, day: countDaysInMonth(year, month) }),
  };
}

function getFirstYearOfDecade(date: string): number {
  return Math.floor(splitDate(date).year / 10) * 10;
}

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** The choices on the page of `unit` that contains `date`. The decade page spans `limits`. */
export function listPageChoices(unit: PickerUnit, date: string, limits: DateRange): DateRange[] {
  const { year, month } = splitDate(date);
  switch (unit) {
    case 'day':
      return listIndexes(countDaysInMonth(year, month)).map((index) => {
        const day = joinDate({ year, month, day: index + 1 });
        return { first: day, last: day };
      });
    case 'month':
      return listIndexes(12).map((index) => getMonthRange(year, index + 1));
    case 'year':
      return listIndexes(10).map((index) => getYearRange(getFirstYearOfDecade(date) + index, 1));
    case 'decade': {
      const firstYear = getFirstYearOfDecade(limits.first);
      const decadeCount = (getFirstYearOfDecade(limits.last) - firstYear) / 10 + 1;
      return listIndexes(decadeCount).map((index) => getYearRange(firstYear + 10 * index, 10));
    }
  }
}

/** The number of empty cells before day 1, in a grid whose weeks start on Sunday. */
export function countLeadingCells(date: string): number {
  return getWeekday(joinDate({ ...splitDate(date), day: 1 }));
}

export function doRangesOverlap(left: DateRange, right: DateRange): boolean {
  return left.first <= right.last && right.first <= left.last;
}
