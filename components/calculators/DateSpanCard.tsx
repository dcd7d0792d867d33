import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { DateSpan } from '@/lib/calculators';
import { formatInteger } from '@/lib/format';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { ResultCard, type ResultLine } from './ResultCard';

const UNITS = ['years', 'months', 'days'] as const;
const TOTALS = ['totalMonths', 'totalWeeks', 'totalDays'] as const;

type DateSpanCardProps = { label: string; span: DateSpan; extraLines?: ResultLine[] };

export function DateSpanCard({ label, span, extraLines = [] }: DateSpanCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const totalLines = TOTALS.map((total) => ({
    label: t(`calculators.${total}`),
    value: formatInteger(span[total]),
  }));

  return (
    <ResultCard label={label} lines={[...totalLines, ...extraLines]}>
      <View className={isLargeText ? undefined : 'flex-row flex-wrap gap-x-7'}>
        {UNITS.map((unit) => (
          <View key={unit} className={isLargeText ? 'flex-row items-baseline gap-3' : undefined}>
            <Text size="display" weight="semibold" color="heroForeground">
              {span[unit]}
            </Text>
            <Text size="small" color="heroMutedForeground">
              {t(`calculators.units.${unit}`, { count: span[unit] })}
            </Text>
          </View>
        ))}
      </View>
    </ResultCard>
  );
}
