import { assertNumber } from '@/lib/assertions';

export const PAISE_PER_RUPEE = 100;
export const MAX_RUPEES = 10_000_000_000;

/** Rounds to the nearest paisa. */
export function convertToPaise(rupees: number): number {
  assertNumber('rupees', rupees, { min: 0, max: MAX_RUPEES });
  return Math.round(rupees * PAISE_PER_RUPEE);
}

/** The quotient of two non-negative integers, with halves rounded up. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}
