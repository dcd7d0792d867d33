import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DaySheet } from '@/components/calendar/DaySheet';
import { openTab } from '@/components/calendar/open-tab';
import { Card, ListCardItem } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack, ScreenFrame, ScreenHeader, useContentPadding } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { MAX_SCHEDULED_COUNT } from '@/lib/reminders/planner';
import { REMINDERS_STORE, SERIES_IDS } from '@/lib/reminders/reminders-store';
import { useReminderProblem, useUpcomingReminders } from '@/lib/reminders/use-reminders';
import { useStoredField } from '@/lib/storage/use-persistent-store';

import { ReminderProblemNotice } from './ReminderProblemNotice';
import { ReminderRow } from './ReminderRow';
import { getSeriesName } from './series-name';
import { SeriesSheet } from './SeriesSheet';

function SeriesRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const selectedSeries = useStoredField(REMINDERS_STORE, 'series');
  const selectedNames = SERIES_IDS.filter((id) => selectedSeries.includes(id)).map((id) =>
    getSeriesName(id, t),
  );
  return (
    <Card>
      <ListRow
        icon={Repeat}
        title={t('reminders.series.title')}
        subtitle={selectedNames.join(' · ') || t('reminders.series.hint')}
        onPress={onPress}
      />
    </Card>
  );
}

function EmptyList({ isPlanned }: { isPlanned: boolean }) {
  const { t } = useTranslation();
  const problem = useReminderProblem();
  if (!isPlanned) return problem === null ? <ListSkeleton rowCount={3} /> : null;
  return (
    <View className="pt-6">
      <EmptyState
        icon={Bell}
        title={t('reminders.emptyTitle')}
        message={t('reminders.emptyMessage')}
        action={{
          label: t('reminders.openCalendar'),
          icon: CalendarDays,
          onPress: () => openTab('/calendar'),
        }}
      />
    </View>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const reminders = useUpcomingReminders();
  const reminderCount = reminders?.length ?? 0;
  const [openDate, setOpenDate] = useState<string | null>(null);
  const [isSeriesSheetOpen, setIsSeriesSheetOpen] = useState(false);

  const listHeader = (
    <View className="gap-3 pb-3">
      <ReminderProblemNotice />
      <SeriesRow onPress={() => setIsSeriesSheetOpen(true)} />
      {reminderCount > MAX_SCHEDULED_COUNT && (
        <Text size="small" color="mutedForeground" className="mx-1">
          {t('reminders.limitNote', { limit: MAX_SCHEDULED_COUNT })}
        </Text>
      )}
      {reminderCount > 0 && <SectionTitle>{t('calendar.comingUp')}</SectionTitle>}
    </View>
  );

  return (
    <ScreenFrame header={<ScreenHeader title={t('reminders.title')} onBack={navigateBack} />}>
      <FlashList
        data={reminders}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyList isPlanned={reminders !== null} />}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === reminderCount - 1}>
            <ReminderRow reminder={item} onOpenDate={setOpenDate} />
          </ListCardItem>
        )}
      />
      {isSeriesSheetOpen && <SeriesSheet onClose={() => setIsSeriesSheetOpen(false)} />}
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </ScreenFrame>
  );
}
