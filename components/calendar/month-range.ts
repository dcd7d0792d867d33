import { addDays, countDaysInMonth, joinDate, splitDate } from '@/lib/civil-date';

export function getMonthStart(date: string): string {
  return joinDate({ ...splitDate(date), day: 1 });
}

export function getMonthEnd(date: string): string {
  const { year, month } = splitDate(date);
  return joinDate({ year, month, day: countDaysInMonth(year, month) });
}

/** The first day of the next month (`step` 1) or of the previous one (`step` -1). */
export function getAdjacentMonthStart(date: string, step: 1 | -1): string {
  return getMonthStart(addDays(step === 1 ? getMonthEnd(date) : getMonthStart(date), step));
}
