import { type GeoLocation, MAX_LATITUDE_DEGREES } from '@/lib/astronomy';
import { getIstMidnight, isSupportedDate, MAX_DATE, MIN_DATE, MS_PER_DAY } from '@/lib/civil-date';

// A day's margin admits the first and last date in every time zone.
const MIN_INSTANT = getIstMidnight(MIN_DATE) - MS_PER_DAY;
const MAX_INSTANT = getIstMidnight(MAX_DATE) + 2 * MS_PER_DAY;

function throwRangeError(name: string, requirement: string, value: unknown): never {
  const shownValue = typeof value === 'string' ? `"${value}"` : String(value);
  throw new RangeError(`${name} must be ${requirement}, got ${shownValue}`);
}

function isInRange(value: number, min: number, max: number): boolean {
  return Number.isFinite(value) && value >= min && value <= max;
}

export function assertDate(date: string): void {
  if (!isSupportedDate(date)) {
    throwRangeError('date', `a YYYY-MM-DD date from ${MIN_DATE} to ${MAX_DATE}`, date);
  }
}

export function assertLocation({ lat, lon }: GeoLocation): void {
  if (!isInRange(lat, -MAX_LATITUDE_DEGREES, MAX_LATITUDE_DEGREES)) {
    const requirement = `a number from -${MAX_LATITUDE_DEGREES} to ${MAX_LATITUDE_DEGREES}`;
    throwRangeError('location.lat', requirement, lat);
  }
  if (!isInRange(lon, -180, 180)) throwRangeError('location.lon', 'a number from -180 to 180', lon);
}

export function assertInstant(name: string, instant: number): void {
  if (!isInRange(instant, MIN_INSTANT, MAX_INSTANT)) {
    throwRangeError(name, `epoch milliseconds from ${MIN_DATE} to ${MAX_DATE}`, instant);
  }
}

export function assertIndex(name: string, index: number, count: number): void {
  if (!Number.isInteger(index) || !isInRange(index, 0, count - 1)) {
    throwRangeError(name, `an integer from 0 to ${count - 1}`, index);
  }
}
