import { getIstDayNumber } from '@/lib/civil-date';

import type { Almanac } from './almanac';
import type { DaySelection, ObservanceWindow, TimeSpan } from './types';
import WINDOW_POSITIONS from './windows.json';

export function getWindowSpan(
  almanac: Almanac,
  dayNumber: number,
  window: ObservanceWindow,
): TimeSpan {
  if (window === 'moonrise') {
    // A date without a moonrise has it just after midnight, in the same night.
    const moonrise = almanac.getMoonrise(dayNumber);
    return moonrise === null
      ? getWindowSpan(almanac, dayNumber + 1, window)
      : { start: moonrise, end: moonrise };
  }
  const { start, end } = WINDOW_POSITIONS[window];
  return {
    start: almanac.getMuhurtaInstant(dayNumber, start),
    end: almanac.getMuhurtaInstant(dayNumber, end),
  };
}

export function overlapsSpan(window: TimeSpan, span: TimeSpan): boolean {
  return window.end >= span.start && window.start < span.end;
}

export function intersectSpans(first: TimeSpan, second: TimeSpan): TimeSpan {
  return { start: Math.max(first.start, second.start), end: Math.min(first.end, second.end) };
}

function getCoveredFraction(window: TimeSpan, span: TimeSpan): number {
  if (window.start === window.end) return 1;
  const { start, end } = intersectSpans(window, span);
  return (end - start) / (window.end - window.start);
}

/** The day number on which `span`, a tithi or nakshatra, is observed. */
export function selectDay(almanac: Almanac, span: TimeSpan, selection: DaySelection): number {
  const { window = 'sunrise', tieBreak = 'first', fallback = 'earlier' } = selection;

  // Find the first day whose window does not end before the span. Only nishita passes midnight.
  let dayNumber = getIstDayNumber(span.start) - (window === 'nishita' ? 1 : 0);
  while (getWindowSpan(almanac, dayNumber, window).end < span.start) dayNumber++;

  const firstWindow = getWindowSpan(almanac, dayNumber, window);
  if (!overlapsSpan(firstWindow, span)) return fallback === 'later' ? dayNumber : dayNumber - 1;
  if (tieBreak === 'first') return dayNumber;

  const secondWindow = getWindowSpan(almanac, dayNumber + 1, window);
  if (!overlapsSpan(secondWindow, span)) return dayNumber;
  if (tieBreak === 'last') return dayNumber + 1;
  return getCoveredFraction(secondWindow, span) > getCoveredFraction(firstWindow, span)
    ? dayNumber + 1
    : dayNumber;
}
