import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Instalment } from '@/lib/calculators';
import { formatRupees } from '@/lib/format';
import { useDirection } from '@/lib/i18n/use-language';

const COLUMNS = ['principal', 'interest', 'balance'] as const;
const TABLE_ROW_CLASS = 'flex-row items-center gap-1 px-3';

type ScheduleRowProps = { monthNumber: number; instalment: Instalment };

function getColumnClass(column: (typeof COLUMNS)[number]): string {
  return column === 'balance' ? 'flex-[7]' : 'flex-[6]';
}

/** A column of amounts lines up on the right in every language. */
function useColumnAlignment(): 'start' | 'end' {
  return useDirection() === 'rtl' ? 'start' : 'end';
}

export function TableHeader() {
  const { t } = useTranslation();
  const alignment = useColumnAlignment();
  return (
    <View aria-hidden className={clsx(TABLE_ROW_CLASS, 'bg-muted py-2')}>
      <Text size="compact" weight="semibold" color="mutedForeground" className="w-11">
        {t('calculators.emi.month')}
      </Text>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          size="compact"
          weight="semibold"
          color="mutedForeground"
          align={alignment}
          className={getColumnClass(column)}
        >
          {t(`calculators.emi.${column}`)}
        </Text>
      ))}
    </View>
  );
}

export function TableRow({ monthNumber, instalment }: ScheduleRowProps) {
  const { t } = useTranslation();
  const alignment = useColumnAlignment();
  const label = [
    t('calculators.emi.monthNumber', { number: monthNumber }),
    ...COLUMNS.map(
      (column) => `${t(`calculators.emi.${column}`)} ${formatRupees(instalment[`${column}Paise`])}`,
    ),
  ].join(', ');

  return (
    <View accessible role="listitem" aria-label={label} className={clsx(TABLE_ROW_CLASS, 'py-2.5')}>
      <Text size="caption" color="mutedForeground" className="w-11">
        {monthNumber}
      </Text>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          size="caption"
          weight={column === 'balance' ? 'semibold' : 'regular'}
          align={alignment}
          numberOfLines={1}
          adjustsFontSizeToFit
          className={getColumnClass(column)}
        >
          {formatRupees(instalment[`${column}Paise`])}
        </Text>
      ))}
    </View>
  );
}

/** One amount a line, for amounts or text too large for three columns. */
export function StackedRow({ monthNumber, instalment }: ScheduleRowProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="listitem" className="gap-0.5 px-3.5 py-2.5">
      <Text size="small" weight="semibold">
        {t('calculators.emi.monthNumber', { number: monthNumber })}
      </Text>
      {COLUMNS.map((column) => (
        <View key={column} className="flex-row flex-wrap items-center gap-x-3">
          <Text size="small" color="mutedForeground" className="shrink">
            {t(`calculators.emi.${column}`)}
          </Text>
          <Text size="small" align="end" className="shrink grow">
            {formatRupees(instalment[`${column}Paise`])}
          </Text>
        </View>
      ))}
    </View>
  );
}
