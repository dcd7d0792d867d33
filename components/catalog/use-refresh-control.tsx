import { RefreshControl } from 'react-native';

import type { CatalogState } from '@/lib/catalog/use-catalogs';
import { useColors } from '@/lib/theme/use-colors';

/** The element for a scroll view's `refreshControl`, which Android clones to wrap the content. */
export function useRefreshControl({ isRefreshing, refresh }: CatalogState<unknown>) {
  const colors = useColors();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.secondary}
      colors={[colors.secondary]}
      progressBackgroundColor={colors.card}
    />
  );
}
