import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { addDays, isSupportedDate } from '@/lib/civil-date';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

type StepButtonProps = { date: string; step: -1 | 1; onSelectDate: (date: string) => void };

function StepButton({ date, step, onSelectDate }: StepButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isLargeText = useIsLargeText();
  const targetDate = addDays(date, step);
  const isDisabled = !isSupportedDate(targetDate);

  return (
    <Touchable
      label={t(step < 0 ? 'panchang.previousDay' : 'panchang.nextDay')}
      disabled={isDisabled}
      onPress={() => onSelectDate(targetDate)}
      className={clsx(
        'min-w-14 items-center justify-center',
        !isLargeText && 'flex-1',
        step < 0 ? 'flex-row' : 'flex-row-reverse',
        isDisabled && 'opacity-30',
      )}
    >
      <Icon
        icon={step < 0 ? ChevronLeft : ChevronRight}
        size={18}
        color="mutedForeground"
        isDirectional
      />
      {!isLargeText && (
        <Text size="small" align="center" className="shrink">
          {formatDate(targetDate, 'dayMonthShort')}
        </Text>
      )}
    </Touchable>
  );
}

type DateStripProps = { date: string; today: string; onSelectDate: (date: string) => void };

export function DateStrip({ date, today, onSelectDate }: DateStripProps) {
  const { t } = useTranslation();
  const isToday = date === today;
  const label = t(isToday ? 'common.today' : 'panchang.goToToday');

  return (
    <View className="flex-row rounded-control border border-border bg-card">
      <StepButton date={date} step={-1} onSelectDate={onSelectDate} />
      <Touchable
        label={label}
        aria-selected={isToday}
        onPress={() => onSelectDate(today)}
        className="flex-[1.15] py-1"
      >
        <View
          className={clsx(
            'grow justify-center rounded-[10px] px-1',
            isToday ? 'bg-secondary' : 'bg-primary-surface',
          )}
        >
          <Text
            size="small"
            weight="semibold"
            align="center"
            color={isToday ? 'secondaryForeground' : 'primaryText'}
          >
            {label}
          </Text>
        </View>
      </Touchable>
      <StepButton date={date} step={1} onSelectDate={onSelectDate} />
    </View>
  );
}
