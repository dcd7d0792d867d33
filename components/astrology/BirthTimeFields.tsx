import { clsx } from 'clsx';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';

import { Footnote } from '@/components/forms/Footnote';
import { FormGroup } from '@/components/forms/FormGroup';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import {
  type BirthForm,
  type BirthFormErrors,
  chooseHalfDay,
  getHalfDay,
  getHour,
  getMinute,
  HALF_DAYS,
  type HalfDay,
  isBeforeDawn,
  isHourComplete,
} from '@/lib/birth-details/birth-form';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useDirection } from '@/lib/i18n/use-language';

const INPUT_PROPS = {
  inputMode: 'numeric',
  autoComplete: 'off',
  selectTextOnFocus: true,
  maxLength: 2,
  className: 'flex-1',
} as const;

type BirthTimeFieldsProps = {
  form: BirthForm;
  error: BirthFormErrors['time'];
  onChange: (change: Partial<BirthForm>) => void;
};

export function BirthTimeFields({ form, error, onChange }: BirthTimeFieldsProps) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  const minuteRef = useRef<TextInput>(null);
  // A clock time has its hour on the left in either writing direction.
  const clockRowClass = useDirection() === 'rtl' ? 'flex-row-reverse' : 'flex-row';

  /** The whole time in the reader's words, such as "सुबह 6:30" beside "शाम 6:30". */
  function getHalfDayLabel(halfDay: HalfDay): string {
    const hour = getHour(form, halfDay);
    return hour === null ? t(`birthStar.${halfDay}`) : formatClockTime(hour, getMinute(form) ?? 0);
  }

  function handleHourChange(hourText: string): void {
    onChange({ hourText });
    if (isHourComplete(hourText)) minuteRef.current?.focus();
  }

  function handleHalfDayChange(halfDay: HalfDay): void {
    onChange(chooseHalfDay(form, halfDay));
    Keyboard.dismiss();
  }

  return (
    <FormGroup error={error && t(`birthStar.errors.${error}`)}>
      {(focusHandlers) => (
        <View role="group" aria-label={t('birthStar.time')} className="gap-2">
          <View className={clsx('items-end gap-2', clockRowClass)}>
            <Field
              {...INPUT_PROPS}
              {...focusHandlers}
              label={t('birthStar.hour')}
              value={form.hourText}
              placeholder="1–12"
              hasError={error === 'invalidHour'}
              onChangeText={handleHourChange}
            />
            <Field
              {...INPUT_PROPS}
              {...focusHandlers}
              ref={minuteRef}
              label={t('birthStar.minute')}
              value={form.minuteText}
              placeholder="00–59"
              hasError={error === 'invalidMinute'}
              onChangeText={(minuteText) => onChange({ minuteText })}
            />
          </View>
          <View role="radiogroup" aria-label={t('birthStar.time')} className="flex-row gap-2">
            {HALF_DAYS.map((halfDay) => (
              <View key={halfDay} className="flex-1">
                <Chip
                  label={getHalfDayLabel(halfDay)}
                  isSelected={halfDay === getHalfDay(form)}
                  onPress={() => handleHalfDayChange(halfDay)}
                />
              </View>
            ))}
          </View>
          {isBeforeDawn(form) && <Footnote>{t('birthStar.afterMidnightHint')}</Footnote>}
        </View>
      )}
    </FormGroup>
  );
}
