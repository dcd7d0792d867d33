import type { TFunction } from 'i18next';

import { getIstDate, getWeekday, IST_OFFSET_MS, MS_PER_MINUTE, splitDate } from '@/lib/civil-date';

export type DateStyle =
  'dayMonthShort' | 'dayMonth' | 'dayMonthYear' | 'weekdayDayMonth' | 'full' | 'monthYear';

/** Instants are shown in IST, rounded to the nearest minute. */
export type Formatter = {
  formatDate: (date: string, style: DateStyle) => string;
  /** `hour` is 0–23. */
  formatClockTime: (hour: number, minute: number) => string;
  /** Adds the instant's date when it differs from `referenceDate`. */
  formatTime: (instant: number, referenceDate?: string) => string;
  /** Adds the date to each end that is not on `referenceDate`. */
  formatTimeRange: (start: number, end: number, referenceDate: string) => string;
  formatDuration: (durationMs: number) => string;
  /** 'Today', 'Tomorrow', 'in 6 days', '3 days ago'. */
  formatRelativeDays: (dayCount: number) => string;
};

type DayPart =
  'lateNight' | 'dawn' | 'morning' | 'afternoon' | 'lateAfternoon' | 'evening' | 'night';

export function roundToMinute(instant: number): number {
  return Math.round(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Indian languages name the part of the day where English writes AM or PM. */
function getDayPart(hour: number): DayPart {
  if (hour < 3) return 'lateNight';
  if (hour < 6) return 'dawn';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  if (hour < 18) return 'lateAfternoon';
  return hour < 20 ? 'evening' : 'night';
}

function formatDigits(hour: number, minute: number): string {
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
}

function splitInstant(instant: number): { date: string; hour: number; minute: number } {
  const roundedInstant = roundToMinute(instant);
  const shifted = new Date(roundedInstant + IST_OFFSET_MS);
  return {
    date: getIstDate(roundedInstant),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** Takes every word and word order from the catalog behind `t`, and nothing from `Intl`. */
export function createFormatter(t: TFunction): Formatter {
  function formatDate(date: string, style: DateStyle): string {
    const { year, month, day } = splitDate(date);
    return t(`format.date.${style}`, {
      day,
      year,
      month: t(`format.${style === 'dayMonthShort' ? 'monthsShort' : 'months'}.${month - 1}`),
      weekday: t(`format.weekdays.${getWeekday(date)}`),
    });
  }

  function getDayPartName(hour: number): string {
    return t(`format.dayParts.${getDayPart(hour)}`);
  }

  function formatClockTime(hour: number, minute: number): string {
    return t('format.time', { time: formatDigits(hour, minute), dayPart: getDayPartName(hour) });
  }

  function appendDate(time: string, date: string, referenceDate: string): string {
    if (date === referenceDate) return time;
    return t('format.timeOnDate', { time, date: formatDate(date, 'dayMonthShort') });
  }

  function formatTime(instant: number, referenceDate?: string): string {
    const { date, hour, minute } = splitInstant(instant);
    return appendDate(formatClockTime(hour, minute), date, referenceDate ?? date);
  }

  function formatTimeRange(start: number, end: number, referenceDate: string): string {
    const from = splitInstant(start);
    const to = splitInstant(end);
    if (from.date !== to.date)
      return `${formatTime(start, referenceDate)} – ${formatTime(end, referenceDate)}`;

    const dayPart = getDayPartName(from.hour);
    const range =
      dayPart === getDayPartName(to.hour)
        ? t('format.time', {
            time: `${formatDigits(from.hour, from.minute)} – ${formatDigits(to.hour, to.minute)}`,
            dayPart,
          })
        : `${formatTime(start)} – ${formatTime(end)}`;
    return appendDate(range, from.date, referenceDate);
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.ceil(durationMs / MS_PER_MINUTE);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('format.duration.minutes', { minutes });
    if (minutes === 0) return t('format.duration.hours', { hours });
    return t('format.duration.hoursMinutes', { hours, minutes });
  }

  function formatRelativeDays(dayCount: number): string {
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('format.tomorrow');
    if (dayCount === -1) return t('format.yesterday');
    return t(dayCount > 0 ? 'format.inDays' : 'format.daysAgo', { days: Math.abs(dayCount) });
  }

  return {
    formatDate,
    formatClockTime,
    formatTime,
    formatTimeRange,
    formatDuration,
    formatRelativeDays,
  };
}
