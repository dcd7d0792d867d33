import type { TFunction } from 'i18next';

import { describeLargeAmount, type FieldRule, getFieldValue, parseField } from '@/lib/calculators';
import { formatInteger } from '@/lib/format';

const APPROXIMATE_KEYS = { lakh: 'aboutLakh', crore: 'aboutCrore' } as const;

function formatLimit(limit: number, { unit }: FieldRule): string {
  const digits = Number.isInteger(limit) ? formatInteger(limit) : String(limit);
  return unit === 'rupees' ? `₹${digits}` : digits;
}

/** An empty field has no error: the result card asks for it instead. */
export function getFieldError(t: TFunction, text: string, rule: FieldRule): string | undefined {
  const result = parseField(text, rule);
  if ('value' in result || result.errorCode === 'empty') return undefined;
  return t(`calculators.errors.${result.errorCode}`, {
    min: formatLimit(rule.min, rule),
    max: formatLimit(rule.max, rule),
    digits: rule.fractionDigitCount,
  });
}

/** '10 lakh' or 'about 1.23 crore', for a valid amount of one lakh or more. */
export function getLargeAmountText(
  t: TFunction,
  text: string,
  rule: FieldRule,
): string | undefined {
  const rupees = getFieldValue(text, rule);
  const largeAmount = rupees === null ? null : describeLargeAmount(rupees);
  if (!largeAmount) return undefined;
  const { count, unit, isExact } = largeAmount;
  return t(`calculators.largeAmounts.${isExact ? unit : APPROXIMATE_KEYS[unit]}`, {
    amount: count,
  });
}
