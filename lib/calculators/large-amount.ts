import { assertNumber } from '@/lib/assertions';

import { MAX_RUPEES } from './money';

const LAKH = 100_000;
const CRORE = 10_000_000;

/** `count` is cut to two decimals; rounding would call 99,99,999 "100 lakh". */
export type LargeAmount = { count: number; unit: 'lakh' | 'crore'; isExact: boolean };

/** Expresses `rupees` in lakh or crore, or returns `null` below one lakh. */
export function describeLargeAmount(rupees: number): LargeAmount | null {
  assertNumber('rupees', rupees, { min: 0, max: MAX_RUPEES });
  if (rupees < LAKH) return null;
  const rupeesPerHundredth = (rupees < CRORE ? LAKH : CRORE) / 100;
  return {
    count: Math.floor(rupees / rupeesPerHundredth) / 100,
    unit: rupees < CRORE ? 'lakh' : 'crore',
    isExact: rupees % rupeesPerHundredth === 0,
  };
}
