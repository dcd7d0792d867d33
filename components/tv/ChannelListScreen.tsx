import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame, ScreenHeader } from '@/components/ui/Screen';
import { useChannels } from '@/lib/catalog/use-catalogs';
import { useLanguage } from '@/lib/i18n/use-language';
import { usePlayback, usePlaybackController } from '@/lib/playback/use-playback';

import { buildGroupedRows, type ChannelListRow } from './channel-rows';
import { ChannelList } from './ChannelList';
import { openPlayerScreen } from './tv-routes';
import { MINI_PLAYER_MARGIN, MINI_PLAYER_SIZE } from './video-bounds';

export function ChannelListScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useChannels();
  const controller = usePlaybackController();
  const hasMiniPlayer = usePlayback(({ tv }) => tv.item !== null);
  const listRef = useRef<FlashListRef<ChannelListRow>>(null);
  useScrollToTop(listRef);

  function watchChannel(channelId: string): void {
    // The player screen starts any other channel.
    if (controller.getState().tv.item?.id === channelId) controller.resume('tv');
    openPlayerScreen(channelId);
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('tv.title')} />}>
      <ChannelList
        ref={listRef}
        catalog={catalog}
        data={buildGroupedRows(catalog.entries, language)}
        onWatch={watchChannel}
        extraBottomPadding={hasMiniPlayer ? MINI_PLAYER_SIZE.height + MINI_PLAYER_MARGIN : 0}
      />
    </ScreenFrame>
  );
}
