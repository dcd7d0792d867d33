/** Argument checks. Each throws a RangeError that names the parameter and its value. */
import { isSupportedDate, MAX_DATE, MIN_DATE } from '@/lib/civil-date';

export type Range = { min: number; max: number };

export function throwRangeError(name: string, requirement: string, value: unknown): never {
  const description = typeof value === 'string' ? `"${value}"` : String(value);
  throw new RangeError(`${name} must be ${requirement}, got ${description}`);
}

export function assertNumber(name: string, value: number, { min, max }: Range): void {
  if (!Number.isFinite(value) || value < min || value > max) {
    throwRangeError(name, `a number from ${min} to ${max}`, value);
  }
}

export function assertInteger(name: string, value: number, { min, max }: Range): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throwRangeError(name, `an integer from ${min} to ${max}`, value);
  }
}

export function assertString(name: string, value: string): void {
  if (typeof value !== 'string') throwRangeError(name, 'a string', value);
}

export function assertDate(name: string, value: string): void {
  if (!isSupportedDate(value)) {
    throwRangeError(name, `a YYYY-MM-DD date from ${MIN_DATE} to ${MAX_DATE}`, value);
  }
}
