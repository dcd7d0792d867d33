import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { CatalogState } from '@/lib/catalog/use-catalogs';

const SKELETON_ROW_COUNT = 7;

/** Takes the place of a list that has no entries yet. */
export function CatalogPlaceholder({ catalog }: { catalog: CatalogState<unknown> }) {
  const { t } = useTranslation();
  if (catalog.status === 'loading') return <ListSkeleton rowCount={SKELETON_ROW_COUNT} />;
  return (
    <EmptyState
      icon={CloudOff}
      title={t('catalog.unavailableTitle')}
      message={t('catalog.unavailableMessage')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: catalog.refresh }}
    />
  );
}
