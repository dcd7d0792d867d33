import { FlashList } from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListCardItem } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack, ScreenFrame, ScreenHeader, useContentPadding } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { FestivalOccurrence } from '@/lib/calendar';
import { MAX_YEAR, MIN_YEAR, splitDate } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { getReminderId } from '@/lib/reminders/planner';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { DaySheet } from './DaySheet';
import { FestivalRow } from './FestivalRow';
import { getMonthStart } from './month-range';
import { type FestivalFilter, useYearFestivals } from './use-year-festivals';

const FILTERS = [
  { filter: 'own', labelKey: 'calendar.find.own' },
  { filter: 'fasting', labelKey: 'calendar.fastingDays' },
  { filter: 'all', labelKey: 'calendar.find.all' },
] as const;

function isInSameMonth(occurrence: FestivalOccurrence, other?: FestivalOccurrence): boolean {
  return other !== undefined && getMonthStart(other.date) === getMonthStart(occurrence.date);
}

function YearStepper({ year, onChange }: { year: number; onChange: (year: number) => void }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        isDirectional
        label={t('calendar.find.previousYear')}
        isDisabled={year === MIN_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <Text weight="semibold" align="center" aria-live="polite" className="flex-1">
        {year}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        isDirectional
        label={t('calendar.find.nextYear')}
        isDisabled={year === MAX_YEAR}
        onPress={() => onChange(year + 1)}
      />
    </Card>
  );
}

/** "Find a festival": one year's festivals by month, with a search in any script. */
export function FestivalsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const contentPadding = useContentPadding();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [year, setYear] = useState(splitDate(today).year);
  const [filter, setFilter] = useState<FestivalFilter>('own');
  const [query, setQuery] = useState('');
  const [openDate, setOpenDate] = useState<string | null>(null);
  const occurrences = useYearFestivals(year, filter, query);
  const isSearching = query.trim() !== '';
  const opensAtCurrentMonth = !isSearching && !isLargeText;
  const currentMonthIndex = occurrences.findIndex(({ date }) => date >= getMonthStart(today));

  // At a large text size these scroll with the list, which would otherwise have no room.
  const listControls = (
    <View className="gap-2">
      <YearStepper year={year} onChange={setYear} />
      {!isSearching && (
        <ChipRow label={t('calendar.find.filter')}>
          {FILTERS.map((option) => (
            <Chip
              key={option.filter}
              label={t(option.labelKey)}
              isSelected={option.filter === filter}
              onPress={() => setFilter(option.filter)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <ScreenFrame header={<ScreenHeader title={t('calendar.find.title')} onBack={navigateBack} />}>
      <View className="gap-2 px-4 pb-1">
        <SearchField label={t('calendar.find.search')} value={query} onChangeText={setQuery} />
        {!isLargeText && listControls}
      </View>
      <FlashList
        // A new list opens at the current month, and search results at their top.
        key={`${year} ${isSearching ? 'search' : filter}`}
        initialScrollIndex={
          opensAtCurrentMonth && currentMonthIndex > 0 ? currentMonthIndex : undefined
        }
        data={occurrences}
        keyExtractor={getReminderId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={isLargeText ? listControls : null}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('calendar.find.noMatchTitle')}
            message={t('calendar.find.noMatchMessage')}
            action={{ label: t('common.clearSearch'), onPress: () => setQuery('') }}
          />
        }
        renderItem={({ item, index }) => {
          const isFirst = !isInSameMonth(item, occurrences[index - 1]);
          return (
            <>
              {isFirst && (
                <View className="py-2">
                  <SectionTitle>{formatDate(item.date, 'monthYear')}</SectionTitle>
                </View>
              )}
              <ListCardItem isFirst={isFirst} isLast={!isInSameMonth(item, occurrences[index + 1])}>
                <FestivalRow occurrence={item} onOpenDate={setOpenDate} hasBell />
              </ListCardItem>
            </>
          );
        }}
      />
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </ScreenFrame>
  );
}
