import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, MAX_DATE, MIN_DATE, splitDate } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { type DateRange, listPageChoices, type PickerUnit } from './picker-pages';
import { PickerGrid } from './PickerGrid';

const FINER_UNIT = { decade: 'year', year: 'month', month: 'day', day: 'day' } as const;

type DatePickerSheetProps = {
  title: string;
  value: string | null;
  /** With `resultUnit` 'month', receives the month's first day. `onClose` follows. */
  onSelect: (date: string) => void;
  onClose: () => void;
  resultUnit?: 'day' | 'month';
  /** 'decade' reaches any date in four taps. */
  initialUnit?: PickerUnit;
  maxDate?: string;
  hasTodayButton?: boolean;
};

function UnitButton({
  text,
  label,
  onPress,
}: {
  text: string;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable
      label={`${text}, ${label}`}
      onPress={onPress}
      className="min-w-12 flex-row items-center gap-0.5 px-1.5"
    >
      <Text size="cell" weight="semibold">
        {text}
      </Text>
      <Icon icon={ChevronDown} size={16} color="mutedForeground" />
    </Touchable>
  );
}

export function DatePickerSheet({
  title,
  value,
  onSelect,
  onClose,
  resultUnit = 'day',
  initialUnit = resultUnit,
  maxDate = MAX_DATE,
  hasTodayButton = false,
}: DatePickerSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [unit, setUnit] = useState(initialUnit);
  const [pageDate, setPageDate] = useState(value ?? today);

  const limits = { first: MIN_DATE, last: maxDate };
  const choices = listPageChoices(unit, pageDate, limits);
  const pageFirst = choices[0]?.first ?? pageDate;
  const pageLast = choices.at(-1)?.last ?? pageDate;
  const { year, month } = splitDate(pageFirst);

  function selectDate(date: string): void {
    onSelect(date);
    onClose();
  }

  function handleChoose(choice: DateRange): void {
    if (unit === resultUnit) {
      selectDate(choice.first);
    } else {
      setPageDate(choice.first);
      setUnit(FINER_UNIT[unit]);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {unit !== 'decade' && (
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            isDirectional
            label={t('datePicker.previous')}
            isDisabled={pageFirst <= limits.first}
            onPress={() => setPageDate(addDays(pageFirst, -1))}
          />
          <View className="flex-1 flex-row flex-wrap justify-center">
            {unit === 'day' && (
              <UnitButton
                text={t(`format.months.${month - 1}`)}
                label={t('datePicker.chooseMonth')}
                onPress={() => setUnit('month')}
              />
            )}
            {unit === 'year' ? (
              <UnitButton
                text={`${year}–${splitDate(pageLast).year}`}
                label={t('datePicker.chooseDecade')}
                onPress={() => setUnit('decade')}
              />
            ) : (
              <UnitButton
                text={String(year)}
                label={t('datePicker.chooseYear')}
                onPress={() => setUnit('year')}
              />
            )}
          </View>
          <IconButton
            icon={ChevronRight}
            isDirectional
            label={t('datePicker.next')}
            isDisabled={pageLast >= limits.last}
            onPress={() => setPageDate(addDays(pageLast, 1))}
          />
        </View>
      )}
      <PickerGrid
        unit={unit}
        pageDate={pageDate}
        choices={choices}
        limits={limits}
        value={value}
        onChoose={handleChoose}
      />
      {hasTodayButton && (
        <Button variant="outline" label={t('common.today')} onPress={() => selectDate(today)} />
      )}
    </Sheet>
  );
}
