import { type Angle, findNearestCrossing, normalizeSignedDegrees } from '@/lib/astronomy';
import { getIstDayNumber, MS_PER_DAY } from '@/lib/civil-date';

import type { DayRange, TimeSpan } from './types';

/**
 * The consecutive divisions of an angle (tithis, nakshatras or solar months), each with a serial
 * number. The serial modulo the division count is the division's 0-based index.
 */
export type Timeline = {
  getStart: (serial: number) => number;
  getSpan: (serial: number) => TimeSpan;
  getSerialAt: (instant: number) => number;
  /**
   * The serials with the 0-based `index` (any, if undefined) that may overlap `range`. It uses the
   * mean motion alone, so a rule evaluates no series for dates outside the range.
   */
  listCandidates: (range: DayRange, index?: number) => number[];
};

type TimelineDefinition = {
  divisionCount: number;
  /** The mean angle at J2000, counted from the start of serial 0 and not reduced to 360°. */
  meanDegreesAtJ2000: number;
  /** An upper bound of the time between the mean and the true start of a division. */
  maxDeviationDays: number;
};

const J2000 = Date.UTC(2000, 0, 1, 12);

/** The remainder with the sign of `divisor`. */
export function modulo(value: number, divisor: number): number {
  return value - divisor * Math.floor(value / divisor);
}

export function memoizeByNumber<Value>(compute: (key: number) => Value): (key: number) => Value {
  const values = new Map<number, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}

export function createTimeline(angle: Angle, definition: TimelineDefinition): Timeline {
  const { divisionCount, meanDegreesAtJ2000, maxDeviationDays } = definition;
  const divisionDegrees = 360 / divisionCount;
  const degreesPerMs = angle.meanDegreesPerDay / MS_PER_DAY;
  const dayZeroDegrees = meanDegreesAtJ2000 - getIstDayNumber(J2000) * angle.meanDegreesPerDay;

  const getStart = memoizeByNumber((serial) => {
    const estimate = J2000 + (serial * divisionDegrees - meanDegreesAtJ2000) / degreesPerMs;
    return findNearestCrossing(angle, modulo(serial, divisionCount) * divisionDegrees, estimate);
  });

  function estimateSerial(dayNumber: number): number {
    return Math.floor((dayZeroDegrees + dayNumber * angle.meanDegreesPerDay) / divisionDegrees);
  }

  return {
    getStart,
    getSpan: (serial) => ({ start: getStart(serial), end: getStart(serial + 1) }),
    getSerialAt: (instant) => {
      const meanDegrees = meanDegreesAtJ2000 + (instant - J2000) * degreesPerMs;
      const deviation = normalizeSignedDegrees(angle.getDegrees(instant) - meanDegrees);
      return Math.floor((meanDegrees + deviation) / divisionDegrees);
    },
    listCandidates: ({ firstDay, lastDay }, index) => {
      // estimateSerial refers to 17:30 IST, so one more day covers the rest of the date.
      const first = estimateSerial(firstDay - maxDeviationDays - 1);
      const last = estimateSerial(lastDay + maxDeviationDays + 1);
      const step = index === undefined ? 1 : divisionCount;
      const serials: number[] = [];
      for (
        let serial = first + modulo((index ?? 0) - first, step);
        serial <= last;
        serial += step
      ) {
        serials.push(serial);
      }
      return serials;
    },
  };
}
