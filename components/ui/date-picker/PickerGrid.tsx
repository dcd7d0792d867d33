import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitDate } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { WeekdayRow } from '../WeekdayRow';
import {
  countLeadingCells,
  type DateRange,
  doRangesOverlap,
  type PickerUnit,
} from './picker-pages';

type PickerGridProps = {
  unit: PickerUnit;
  pageDate: string;
  choices: DateRange[];
  limits: DateRange;
  value: string | null;
  onChoose: (choice: DateRange) => void;
};

export function PickerGrid({ unit, pageDate, choices, limits, value, onChoose }: PickerGridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isDayGrid = unit === 'day';
  const wideCellClass = useIsLargeText() ? 'w-1/2 px-1' : 'w-1/3 px-1';

  function getCellText({ first, last }: DateRange): string {
    const { year, month, day } = splitDate(first);
    if (unit === 'day') return String(day);
    if (unit === 'month') return t(`format.months.${month - 1}`);
    if (unit === 'year') return String(year);
    return `${year}–${splitDate(last < limits.last ? last : limits.last).year}`;
  }

  return (
    <Card className="py-1">
      {isDayGrid && <WeekdayRow />}
      {/* Six rows fit every month, so the sheet keeps its height between pages. */}
      <View className="min-h-72 flex-row flex-wrap content-stretch">
        {isDayGrid && <View style={{ width: `${14.28 * countLeadingCells(pageDate)}%` }} />}
        {choices.map((choice) => {
          const isSelected =
            value !== null && doRangesOverlap(choice, { first: value, last: value });
          const isCurrent = doRangesOverlap(choice, { first: today, last: today });
          const isDisabled = !doRangesOverlap(choice, limits);
          const text = getCellText(choice);
          return (
            <Touchable
              key={choice.first}
              label={isDayGrid ? formatDate(choice.first, 'dayMonthYear') : text}
              aria-selected={isSelected}
              disabled={isDisabled}
              onPress={() => onChoose(choice)}
              className={clsx(
                'justify-center',
                isDayGrid ? 'w-[14.28%] px-0.5' : wideCellClass,
                isDisabled && 'opacity-30',
              )}
            >
              <View
                className={clsx(
                  'min-h-11 justify-center rounded-xl',
                  isSelected ? 'bg-secondary' : isCurrent && 'bg-primary-surface',
                )}
              >
                <Text
                  size="cell"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  align="center"
                  weight={isSelected || isCurrent ? 'semibold' : 'regular'}
                  color={isSelected ? 'secondaryForeground' : 'foreground'}
                >
                  {text}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
