import type { Range } from '@/lib/assertions';

import { MAX_RUPEES } from './money';
import { type DecimalErrorCode, type NumberUnit, parseDecimal } from './parse-decimal';

export type FieldRule = Range & { fractionDigitCount: number; unit: NumberUnit };
export type FieldErrorCode = DecimalErrorCode | 'notWhole' | 'tooManyDecimals' | 'outOfRange';
export type FieldResult = { value: number } | { errorCode: FieldErrorCode };

/** The limits of each input, for the forms and the functions alike. */
export const FIELD_RULES = {
  principal: { min: 1, max: MAX_RUPEES, fractionDigitCount: 2, unit: 'rupees' },
  amount: { min: 0.01, max: MAX_RUPEES, fractionDigitCount: 2, unit: 'rupees' },
  annualRate: { min: 0, max: 50, fractionDigitCount: 4, unit: 'percent' },
  monthCount: { min: 1, max: 600, fractionDigitCount: 0, unit: 'none' },
  yearCount: { min: 1, max: 50, fractionDigitCount: 0, unit: 'none' },
  personCount: { min: 2, max: 50, fractionDigitCount: 0, unit: 'none' },
  weight: { min: 0.01, max: 100_000, fractionDigitCount: 2, unit: 'percent' },
} as const satisfies Record<string, FieldRule>;

export function parseField(text: string, rule: FieldRule): FieldResult {
  const result = parseDecimal(text, rule);
  if ('errorCode' in result) return result;

  const { value } = result;
  if (value < rule.min || value > rule.max) return { errorCode: 'outOfRange' };
  if (Number(value.toFixed(rule.fractionDigitCount)) !== value) {
    return { errorCode: rule.fractionDigitCount === 0 ? 'notWhole' : 'tooManyDecimals' };
  }
  return result;
}

/** The field's value, or `null` while it is empty or invalid. */
export function getFieldValue(text: string, rule: FieldRule): number | null {
  const result = parseField(text, rule);
  return 'value' in result ? result.value : null;
}
