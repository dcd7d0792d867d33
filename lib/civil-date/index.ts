/**
 * Civil dates and Indian Standard Time, independent of the device's time zone.
 *
 * A date is `YYYY-MM-DD`. An instant is epoch milliseconds. A day number counts days from
 * 1970-01-01.
 */

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const IST_OFFSET_MS = 5.5 * MS_PER_HOUR;

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;

/** `month` is 1–12. */
export type DateParts = { year: number; month: number; day: number };

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const WEEKDAY_OF_DAY_ZERO = 4;

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

export function splitDate(date: string): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function joinDate({ year, month, day }: DateParts): string {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MS_PER_DAY;
}

/** Whether `value` is an existing `YYYY-MM-DD` date from MIN_DATE to MAX_DATE. */
export function isSupportedDate(value: unknown): value is string {
  if (typeof value !== 'string' || !DATE_PATTERN.test(value)) return false;
  if (value < MIN_DATE || value > MAX_DATE) return false;
  const { year, month, day } = splitDate(value);
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
}

export function toDayNumber(date: string): number {
  const { year, month, day } = splitDate(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): string {
  const utcDate = new Date(dayNumber * MS_PER_DAY);
  return joinDate({
    year: utcDate.getUTCFullYear(),
    month: utcDate.getUTCMonth() + 1,
    day: utcDate.getUTCDate(),
  });
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** 0 is Sunday. */
export function getWeekdayOfDayNumber(dayNumber: number): number {
  return (((dayNumber + WEEKDAY_OF_DAY_ZERO) % 7) + 7) % 7;
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

export function getIstDayNumber(instant: number): number {
  return Math.floor((instant + IST_OFFSET_MS) / MS_PER_DAY);
}

export function getIstDate(instant: number): string {
  return fromDayNumber(getIstDayNumber(instant));
}

/** The instant of 00:00 IST on `date`. */
export function getIstMidnight(date: string): number {
  return toDayNumber(date) * MS_PER_DAY - IST_OFFSET_MS;
}
