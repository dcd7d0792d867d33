import type { Interval } from './types';

/** Part `index` (0-based) of `partCount` equal parts of `start` to `end`, in whole milliseconds. */
export function getEqualPart(
  start: number,
  end: number,
  partCount: number,
  index: number,
): Interval {
  const partMs = (end - start) / partCount;
  return {
    start: start + Math.round(index * partMs),
    end: start + Math.round((index + 1) * partMs),
  };
}
