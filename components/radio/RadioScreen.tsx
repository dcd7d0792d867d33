import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CatalogList } from '@/components/catalog/CatalogList';
import { ListCardItem } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { ScreenFrame, ScreenHeader } from '@/components/ui/Screen';
import {
  getStationRowKey,
  NO_FILTER,
  type StationFilter,
  type StationRow,
} from '@/lib/catalog/station-rows';
import { useStations } from '@/lib/catalog/use-catalogs';

import { SleepTimerButton } from './SleepTimerButton';
import { StationFilterChips } from './StationFilterChips';
import { StationListRow } from './StationListRow';
import { StationSectionTitle } from './StationSectionTitle';
import { useStationRows } from './use-station-rows';

function renderRow({ item: row, index }: ListRenderItemInfo<StationRow>) {
  if (row.kind === 'title')
    return <StationSectionTitle section={row.section} isFirst={index === 0} />;
  return (
    <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
      <StationListRow station={row.station} />
    </ListCardItem>
  );
}

export function RadioScreen() {
  const { t } = useTranslation();
  const catalog = useStations();
  const listRef = useRef<FlashListRef<StationRow>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const { directory, rows } = useStationRows(catalog.entries, query, filter);
  useScrollToTop(listRef);

  function updateSearch(newQuery: string, newFilter: StationFilter): void {
    setQuery(newQuery);
    setFilter(newFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const isFiltered = filter.language !== null || filter.region !== null;
  const noMatchAction = isFiltered
    ? { label: t('radio.searchAll'), onPress: () => updateSearch(query, NO_FILTER) }
    : { label: t('common.clearSearch'), onPress: () => updateSearch('', NO_FILTER) };

  // The list holds its top row in position when a new favourite is inserted above it. New keys for
  // each search turn that off, so that results start at the top.
  const keyPrefix = `${filter.language}/${filter.region}/${query}/`;

  return (
    <ScreenFrame header={<ScreenHeader title={t('tabs.radio')} actions={<SleepTimerButton />} />}>
      {catalog.status !== 'unavailable' && (
        <View className="px-4 pb-2">
          <SearchField
            label={t('radio.search')}
            value={query}
            onChangeText={(text) => updateSearch(text, filter)}
          />
        </View>
      )}
      <CatalogList
        ref={listRef}
        catalog={catalog}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => keyPrefix + getStationRowKey(row)}
        getItemType={(row) => row.kind}
        shouldAnchorScroll
        ListHeaderComponent={
          <StationFilterChips
            directory={directory}
            filter={filter}
            onChange={(newFilter) => updateSearch(query, newFilter)}
          />
        }
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('radio.noMatch')} action={noMatchAction} />
        }
      />
    </ScreenFrame>
  );
}
