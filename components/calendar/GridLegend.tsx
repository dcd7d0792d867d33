import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { DayMarkShape } from './DayMarkShape';

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text size="caption" color="mutedForeground">
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers, because each cell announces what its marks mean. */
export function GridLegend({ exampleSolarDay }: { exampleSolarDay: number | null }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="-mt-1 flex-row flex-wrap justify-center gap-x-4">
      <LegendItem label={t('calendar.legend.festival')}>
        <DayMarkShape mark="festival" />
      </LegendItem>
      <LegendItem label={t('calendar.legend.fast')}>
        <DayMarkShape mark="fast" />
      </LegendItem>
      <LegendItem label={t('festivals.purnima')}>
        <DayMarkShape mark="fullMoon" />
      </LegendItem>
      <LegendItem label={t('festivals.amavasya')}>
        <DayMarkShape mark="newMoon" />
      </LegendItem>
      {exampleSolarDay !== null && (
        <LegendItem label={t('calendar.legend.solarDay')}>
          <Text size="compact" color="primaryText">
            {exampleSolarDay}
          </Text>
        </LegendItem>
      )}
    </View>
  );
}
