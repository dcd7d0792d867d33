import type { FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CatalogPlaceholder } from '@/components/catalog/CatalogPlaceholder';
import { useLanguageName } from '@/components/catalog/use-language-name';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenFrame, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type Channel, getChannelName } from '@/lib/catalog/entries';
import { type CatalogState, useChannels } from '@/lib/catalog/use-catalogs';
import { useLanguage } from '@/lib/i18n/use-language';
import { usePlaybackController } from '@/lib/playback/use-playback';
import { useVideoLayoutStore } from '@/lib/playback/video-layout';

import { buildOtherChannelRows, type ChannelListRow } from './channel-rows';
import { ChannelList } from './ChannelList';
import { ChannelMonogram } from './ChannelRow';
import { returnToChannelList } from './tv-routes';
import { useInlineBounds } from './use-video-bounds';

type ChannelPlayerProps = { catalog: CatalogState<Channel>; channel: Channel; streamUrl: string };

/** Leaves an empty slot for the root video view, and starts the channel. */
function ChannelPlayer({ catalog, channel, streamUrl }: ChannelPlayerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const controller = usePlaybackController();
  const layoutStore = useVideoLayoutStore();
  const slotHeight = useInlineBounds().height;
  const contentRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<ChannelListRow>>(null);
  const { id } = channel;
  const title = getChannelName(channel, language);
  const subtitle = useLanguageName()(channel.language);

  useFocusEffect(
    useCallback(() => {
      // Coming back to a paused channel leaves it paused, and the radio playing.
      if (controller.getState().tv.item?.id === id) return;
      controller.play('tv', { id, streamUrl, title, subtitle });
    }, [controller, id, streamUrl, title, subtitle]),
  );

  function measureSlot(): void {
    contentRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      // A screen that is not shown measures as zero.
      if (height > 0) layoutStore.setState({ inlineTop: pageY });
    });
  }

  function switchChannel(channelId: string): void {
    router.setParams({ channelId });
    // The channel's details and the full-screen button are the list's header.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ScreenFrame header={<ScreenHeader title={title} onBack={returnToChannelList} />}>
      <View ref={contentRef} onLayout={measureSlot} className="flex-1">
        <View style={{ height: slotHeight }} />
        <ChannelList
          ref={listRef}
          catalog={catalog}
          data={buildOtherChannelRows(catalog.entries, id, language)}
          onWatch={switchChannel}
          ListHeaderComponent={
            <View className="flex-row items-center gap-3 pb-2 pt-3">
              <ChannelMonogram channel={channel} />
              <View accessible className="flex-1">
                <Text weight="semibold">{title}</Text>
                <Text size="small" color="mutedForeground">
                  {subtitle}
                </Text>
              </View>
              <IconButton
                icon={Maximize}
                label={t('tv.enterFullScreen')}
                onPress={() => layoutStore.setState({ fullScreenRequest: 'enter' })}
              />
            </View>
          }
        />
      </View>
    </ScreenFrame>
  );
}

/** Replaces the player while the catalog is missing or has no such channel. */
function UnavailableChannel({ catalog }: { catalog: CatalogState<Channel> }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();

  // The previous channel would otherwise play over this screen.
  useFocusEffect(useCallback(() => controller.stop('tv'), [controller]));

  return (
    <Screen header={<ScreenHeader title={t('tv.title')} onBack={returnToChannelList} />}>
      {catalog.entries.length === 0 ? (
        <CatalogPlaceholder catalog={catalog} />
      ) : (
        <EmptyState
          icon={MonitorOff}
          title={t('tv.channelNotFound')}
          action={{ label: t('tv.seeAllChannels'), onPress: returnToChannelList }}
        />
      )}
    </Screen>
  );
}

export function PlayerScreen() {
  const { channelId } = useLocalSearchParams();
  const catalog = useChannels();
  const channel = catalog.entries.find(({ id }) => id === channelId);

  if (channel?.streamUrl) {
    return <ChannelPlayer catalog={catalog} channel={channel} streamUrl={channel.streamUrl} />;
  }
  return <UnavailableChannel catalog={catalog} />;
}
