import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { CatalogState } from '@/lib/catalog/use-catalogs';
import { getIstDate } from '@/lib/civil-date';
import { useFormatter } from '@/lib/i18n/use-formatter';

/** Renders only while a failed download leaves the cached list on screen. */
export function SavedCopyNotice({ catalog }: { catalog: CatalogState<unknown> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (catalog.status !== 'saved' || catalog.fetchedAt === null) return null;

  const date = formatDate(getIstDate(catalog.fetchedAt), 'dayMonth');
  return (
    <View className="pb-2">
      <Notice
        icon={CloudOff}
        message={t('catalog.savedCopy', { date })}
        action={{ label: t('common.retry'), onPress: catalog.refresh }}
      />
    </View>
  );
}
