import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '@/components/ui/date-picker/DatePickerSheet';
import { splitDate } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';

import { PickerField } from './PickerField';

type DateFieldProps = {
  label: string;
  value: string | null;
  onChange: (date: string) => void;
  /** Starts at the decades, and ends with the current year. */
  isBirthDate?: boolean;
  error?: string;
};

export function DateField({ label, value, onChange, isBirthDate = false, error }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        value={value && formatDate(value, 'dayMonthYear')}
        placeholder={t('calculators.chooseDate')}
        icon={CalendarDays}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={label}
          value={value}
          initialUnit={isBirthDate && value === null ? 'decade' : 'day'}
          maxDate={isBirthDate ? `${splitDate(today).year}-12-31` : undefined}
          hasTodayButton={!isBirthDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
