import { assertDate } from '@/lib/assertions';
import {
  IST_OFFSET_MS,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  toDayNumber,
} from '@/lib/civil-date';

import clockHistory from './clock-history.json';
import { type ClockTime, splitTime } from './clock-time';

/** Madras time is UTC+5:21:10, standard time UTC+5:30 and the wartime clock UTC+6:30. */
export type IndianClock = 'madras' | 'standard' | 'wartime';

type ClockPeriod = { clock: IndianClock; utcOffsetMs: number; endsAt: number };

const CURRENT_PERIOD: ClockPeriod = {
  clock: 'standard',
  utcOffsetMs: IST_OFFSET_MS,
  endsAt: Infinity,
};

const PAST_PERIODS: ClockPeriod[] = clockHistory.periods.map((period) => ({
  clock: period.clock as IndianClock,
  utcOffsetMs: period.utcOffsetSeconds * MS_PER_SECOND,
  endsAt: Date.parse(period.endsAt),
}));

/**
 * The instant at which India's clocks showed `time` on `date`. A time that a clock change skipped
 * or repeated takes the offset from before the change.
 */
export function resolveClockTime(
  date: string,
  time: string,
): { instant: number; clock: IndianClock } {
  assertDate('date', date);
  const { hour, minute } = splitTime(time);
  const localMs = toDayNumber(date) * MS_PER_DAY + hour * MS_PER_HOUR + minute * MS_PER_MINUTE;
  const { clock, utcOffsetMs } =
    PAST_PERIODS.find((period, index) => {
      const nextPeriod = PAST_PERIODS[index + 1] ?? CURRENT_PERIOD;
      return localMs < period.endsAt + Math.max(period.utcOffsetMs, nextPeriod.utcOffsetMs);
    }) ?? CURRENT_PERIOD;
  return { instant: localMs - utcOffsetMs, clock };
}

/** What India's clocks showed at `instant`, without the seconds. */
export function getClockTime(instant: number): ClockTime {
  if (!Number.isFinite(instant)) throw new RangeError(`instant must be finite, got ${instant}`);
  const { utcOffsetMs } = PAST_PERIODS.find(({ endsAt }) => instant < endsAt) ?? CURRENT_PERIOD;
  const shifted = new Date(instant + utcOffsetMs);
  return { hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}
