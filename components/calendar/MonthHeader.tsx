import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRegionalDate } from '@/components/panchang/use-panchang-day';
import { DatePickerSheet } from '@/components/ui/date-picker/DatePickerSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { addDays, MAX_DATE, MIN_DATE } from '@/lib/civil-date';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useLanguage } from '@/lib/i18n/use-language';
import { useTerms } from '@/lib/i18n/use-terms';
import { useCalendarStyle } from '@/lib/settings/use-settings';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { getMonthEnd } from './month-range';

const NO_BREAK_SPACE = '\u00A0';

type MonthHeaderProps = {
  monthStart: string;
  onStep: (step: 1 | -1) => void;
  onSelectMonth: (date: string) => void;
};

export function MonthHeader({ monthStart, onStep, onSelectMonth }: MonthHeaderProps) {
  const { t } = useTranslation();
  const title = useFormatter().formatDate(monthStart, 'monthYear');
  const isLargeText = useIsLargeText();
  // At 360 points the larger size fits only English month names at a normal text size.
  const titleSize = useLanguage() === 'en' && !isLargeText ? 'headline' : 'header';
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="flex-row items-center gap-1">
      <Touchable
        label={`${title}, ${t('datePicker.chooseMonth')}`}
        onPress={() => setIsPickerOpen(true)}
        className="flex-1 flex-row items-center gap-1"
      >
        <Text size={titleSize} weight="semibold" aria-live="polite" className="shrink">
          {title}
        </Text>
        <Icon icon={ChevronDown} color="mutedForeground" />
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        isDirectional
        label={t('calendar.previousMonth')}
        isDisabled={monthStart === MIN_DATE}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        isDirectional
        label={t('calendar.nextMonth')}
        isDisabled={getMonthEnd(monthStart) === MAX_DATE}
        onPress={() => onStep(1)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={t('datePicker.chooseMonth')}
          resultUnit="month"
          value={monthStart}
          hasTodayButton
          onSelect={onSelectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

function joinDistinct(names: string[]): string {
  return [...new Set(names)].join(' – ');
}

/** The regional months and years that a Gregorian month touches. */
export function RegionalMonthLine({ monthStart }: { monthStart: string }) {
  const terms = useTerms();
  const style = useCalendarStyle();
  // These three dates cost as much as the grid, so they follow it in a render of their own.
  const startDate = useDeferredValue(monthStart);
  // A whole regional month can lie between the first and the last day.
  const regionalDates = [
    useRegionalDate(startDate),
    useRegionalDate(addDays(startDate, 14)),
    useRegionalDate(getMonthEnd(startDate)),
  ];
  const months = joinDistinct(regionalDates.map((date) => terms.getRegionalMonthName(date, style)));
  // A line breaks before a year's name rather than inside it, unless large text leaves no room.
  const yearSpace = useIsLargeText() ? ' ' : NO_BREAK_SPACE;
  const years = joinDistinct(
    regionalDates.map((date) => terms.getRegionalYearName(date).replaceAll(' ', yearSpace)),
  );

  return (
    <Text size="small" color="mutedForeground">
      {`${months} · ${years}`}
    </Text>
  );
}
