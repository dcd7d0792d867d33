import { assertInteger, assertNumber, throwRangeError } from '@/lib/assertions';
import { type GeoLocation, MAX_LATITUDE_DEGREES } from '@/lib/astronomy';
import { getIstMidnight, MAX_DATE, MIN_DATE, MS_PER_DAY } from '@/lib/civil-date';

// A day's margin admits the first and last date in every time zone.
const MIN_INSTANT = getIstMidnight(MIN_DATE) - MS_PER_DAY;
const MAX_INSTANT = getIstMidnight(MAX_DATE) + 2 * MS_PER_DAY;

export function assertLocation({ lat, lon }: GeoLocation): void {
  assertNumber('location.lat', lat, { min: -MAX_LATITUDE_DEGREES, max: MAX_LATITUDE_DEGREES });
  assertNumber('location.lon', lon, { min: -180, max: 180 });
}

export function assertInstant(name: string, instant: number): void {
  if (!Number.isFinite(instant) || instant < MIN_INSTANT || instant > MAX_INSTANT) {
    throwRangeError(name, `epoch milliseconds from ${MIN_DATE} to ${MAX_DATE}`, instant);
  }
}

export function assertIndex(name: string, index: number, count: number): void {
  assertInteger(name, index, { min: 0, max: count - 1 });
}
