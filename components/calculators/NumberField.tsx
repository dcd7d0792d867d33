import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '@/components/forms/Footnote';
import { FormGroup } from '@/components/forms/FormGroup';
import { Field } from '@/components/ui/Field';
import { type FieldRule, formatFieldText } from '@/lib/calculators';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { getFieldError, getLargeAmountText } from './field-messages';
import { useNumberInput } from './use-number-input';

/** The characters of value and suffix that fit side by side on a 360-point screen. */
const MAX_INLINE_LENGTH = 30;

type NumberFieldProps = {
  label: string;
  value: string;
  rule: FieldRule;
  onChange: (text: string) => void;
  onFocus?: () => void;
  /** An amount in rupees shows its size in lakh or crore instead. */
  suffix?: string;
  /** Controls beside the input. */
  accessory?: ReactNode;
};

export function NumberField({
  label,
  value,
  rule,
  onChange,
  onFocus,
  suffix,
  accessory,
}: NumberFieldProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const inputProps = useNumberInput(value, rule, onChange);
  const isAmount = rule.unit === 'rupees';
  const error = getFieldError(t, value, rule);
  const note = isAmount ? getLargeAmountText(t, value, rule) : suffix;
  const isNoteBelow = isLargeText || value.length + (note?.length ?? 0) > MAX_INLINE_LENGTH;

  return (
    <FormGroup error={error}>
      {(focusHandlers) => (
        <>
          <View className="flex-row flex-wrap items-end justify-end gap-x-2 gap-y-1">
            <Field
              {...inputProps}
              label={label}
              value={value}
              prefix={isAmount ? '₹' : undefined}
              suffix={isNoteBelow ? undefined : note}
              hasError={error !== undefined}
              inputMode={rule.fractionDigitCount > 0 ? 'decimal' : 'numeric'}
              autoComplete="off"
              onFocus={() => {
                focusHandlers.onFocus();
                onFocus?.();
              }}
              onBlur={() => {
                focusHandlers.onBlur();
                onChange(formatFieldText(value, rule));
              }}
              className={clsx('shrink grow', isLargeText ? 'basis-60' : 'basis-28')}
            />
            {accessory}
          </View>
          {isNoteBelow && note ? <Footnote>{note}</Footnote> : null}
        </>
      )}
    </FormGroup>
  );
}
