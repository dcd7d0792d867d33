import { assertInteger, assertNumber, throwRangeError } from '@/lib/assertions';

import { FIELD_RULES } from './field-rules';

const SAFE_RANGE = { min: 0, max: Number.MAX_SAFE_INTEGER };

/** Integers in exactly the ratio of the decimal forms of `weights`: 0.1 and 2 become 1 and 20. */
function scaleToIntegers(weights: number[]): bigint[] {
  const decimals = weights.map((weight) => {
    const [mantissa = '', exponent] = weight.toExponential().split('e');
    const digits = mantissa.replace('.', '');
    return { digits, exponent: Number(exponent) - digits.length };
  });
  const minExponent = decimals.reduce((min, { exponent }) => Math.min(min, exponent), Infinity);
  return decimals.map(({ digits, exponent }) =>
    BigInt(digits + '0'.repeat(exponent - minExponent)),
  );
}

function assertWeights(weights: number[]): void {
  if (!Array.isArray(weights)) throwRangeError('weights', 'an array', weights);
  for (const [index, weight] of weights.entries()) {
    assertNumber(`weights[${index}]`, weight, SAFE_RANGE);
  }
  if (!weights.some((weight) => weight > 0)) {
    throw new RangeError(`weights must include a positive number, got [${weights.join(', ')}]`);
  }
}

/**
 * Shares in paise that add up to `totalPaise`, by the largest remainder method: each share is
 * rounded down, and the paise left go to the largest remainders, the earliest first.
 */
export function splitAmountByWeights(totalPaise: number, weights: number[]): number[] {
  assertInteger('totalPaise', totalPaise, SAFE_RANGE);
  assertWeights(weights);

  const integerWeights = scaleToIntegers(weights);
  const weightSum = integerWeights.reduce((sum, weight) => sum + weight, 0n);
  const shares = integerWeights.map((weight, index) => {
    const product = BigInt(totalPaise) * weight;
    return { index, paise: Number(product / weightSum), remainder: product % weightSum };
  });

  const unassignedPaise = shares.reduce((rest, { paise }) => rest - paise, totalPaise);
  const sharesByRemainder = [...shares].sort(
    (left, right) => Number(right.remainder - left.remainder) || left.index - right.index,
  );
  for (const share of sharesByRemainder.slice(0, unassignedPaise)) share.paise += 1;
  return shares.map(({ paise }) => paise);
}

export type ShareGroup = { sharePaise: number; personCount: number };

/** Equal shares as one group, or as two groups that differ by a paisa, the larger share first. */
export function splitBill(totalPaise: number, personCount: number): ShareGroup[] {
  assertInteger('totalPaise', totalPaise, SAFE_RANGE);
  assertInteger('personCount', personCount, FIELD_RULES.personCount);

  const unassignedPaise = totalPaise % personCount;
  const sharePaise = (totalPaise - unassignedPaise) / personCount;
  return [
    { sharePaise: sharePaise + 1, personCount: unassignedPaise },
    { sharePaise, personCount: personCount - unassignedPaise },
  ].filter((group) => group.personCount > 0);
}
