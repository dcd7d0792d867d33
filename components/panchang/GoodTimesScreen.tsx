import { router, useLocalSearchParams } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { useCalendarStyle } from '@/lib/settings/use-settings';

import { listSlots, listSlotTables } from './slot-tables';
import { TimeZoneNotice } from './TimeZoneNotice';
import { TimingRow } from './TimingRow';
import { useCurrentSlot } from './use-current-slot';
import { usePanchangDay } from './use-panchang-day';
import { useRouteDate } from './use-route-date';

export function GoodTimesScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { date } = useRouteDate();
  const parameters = useLocalSearchParams();
  const tables = listSlotTables(useCalendarStyle());
  const table = tables.find((name) => name === parameters.table) ?? tables[0];
  const slots = listSlots(table, usePanchangDay(date));
  const currentSlot = useCurrentSlot(table, date);

  const sections = [
    { title: t('common.now'), slots: currentSlot ? [currentSlot] : [], hasNowLabel: false },
    { title: t('goodTimes.day'), slots: slots.filter(({ isNight }) => !isNight) },
    { title: t('goodTimes.night'), slots: slots.filter(({ isNight }) => isNight) },
  ].filter((section) => section.slots.length > 0);

  return (
    <Screen
      header={<ScreenHeader title={formatDate(date, 'weekdayDayMonth')} onBack={navigateBack} />}
    >
      <SegmentedControl
        label={t('goodTimes.title')}
        options={tables.map((name) => ({ value: name, label: t(`topics.${name}.name`) }))}
        value={table}
        onChange={(name) => router.setParams({ table: name })}
      />
      <Text size="small" color="mutedForeground" className="mx-1">
        {t(`topics.${table}.explanation`)}
      </Text>
      <TimeZoneNotice />
      {sections.map((section) => (
        <Fragment key={section.title}>
          <SectionTitle>{section.title}</SectionTitle>
          <ListCard>
            {section.slots.map((slot) => (
              <TimingRow
                key={slot.start}
                name={t(slot.name)}
                quality={slot.quality}
                intervals={[slot]}
                date={date}
                hasNowLabel={section.hasNowLabel}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
