import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogList } from '@/components/catalog/CatalogList';
import { ListSectionTitle } from '@/components/catalog/ListSectionTitle';
import { ListCardItem } from '@/components/ui/Card';

import type { ChannelListRow } from './channel-rows';
import { ChannelRow } from './ChannelRow';

const SECTION_KEYS = {
  national: 'tv.groups.national',
  regional: 'tv.groups.regional',
  external: 'tv.groups.external',
  more: 'tv.moreChannels',
} as const;

type ChannelListProps = Omit<ComponentProps<typeof CatalogList<ChannelListRow>>, 'renderItem'> & {
  onWatch: (channelId: string) => void;
};

export function ChannelList({ onWatch, ...listProps }: ChannelListProps) {
  const { t } = useTranslation();
  return (
    <CatalogList
      {...listProps}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row, index }) =>
        row.type === 'heading' ? (
          <ListSectionTitle isFirst={index === 0}>{t(SECTION_KEYS[row.section])}</ListSectionTitle>
        ) : (
          <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
            <ChannelRow channel={row.channel} onWatch={onWatch} />
          </ListCardItem>
        )
      }
    />
  );
}
