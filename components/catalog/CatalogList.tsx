import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';

import { useContentPadding } from '@/components/ui/Screen';
import type { CatalogState } from '@/lib/catalog/use-catalogs';

import { CatalogPlaceholder } from './CatalogPlaceholder';
import { SavedCopyNotice } from './SavedCopyNotice';
import { useRefreshControl } from './use-refresh-control';

type CatalogListProps<Row> = Pick<
  FlashListProps<Row>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'ListEmptyComponent'
> & {
  catalog: CatalogState<unknown>;
  ListHeaderComponent?: ReactElement | null;
  /** Room for something that floats above the bottom bars. */
  extraBottomPadding?: number;
  /** Keeps the visible rows in position when rows are inserted or removed above them. */
  shouldAnchorScroll?: boolean;
  ref?: Ref<FlashListRef<Row>>;
};

/** A virtualised list with pull to refresh, and a catalog's loading, saved and unavailable states. */
export function CatalogList<Row>({
  catalog,
  ListHeaderComponent: header,
  extraBottomPadding = 0,
  shouldAnchorScroll = false,
  ...listProps
}: CatalogListProps<Row>) {
  const refreshControl = useRefreshControl(catalog);
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const padding = { paddingHorizontal, paddingBottom: paddingBottom + extraBottomPadding };

  if (catalog.entries.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{ ...padding, flexGrow: 1 }}
      >
        <CatalogPlaceholder catalog={catalog} />
      </ScrollView>
    );
  }

  return (
    <FlashList
      {...listProps}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: !shouldAnchorScroll }}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <>
          <SavedCopyNotice catalog={catalog} />
          {header}
        </>
      }
    />
  );
}
