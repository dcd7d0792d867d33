import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { getChannelName } from '@/lib/catalog/entries';
import { useChannels } from '@/lib/catalog/use-catalogs';
import { useLanguage } from '@/lib/i18n/use-language';
import type { PlaybackItem } from '@/lib/playback/playback-state';
import { usePlayback, usePlaybackController } from '@/lib/playback/use-playback';

import { MiniPlayerControls } from './MiniPlayerControls';
import { CHANNEL_LIST_PATH, isPlayerPath, openPlayerScreen } from './tv-routes';
import { useFullScreen } from './use-full-screen';
import { useInlineBounds, useMiniBounds } from './use-video-bounds';
import { VideoControls } from './VideoControls';
import { VideoFrame } from './VideoFrame';
import { VideoPicture } from './VideoPicture';

function VisibleVideo({ item, pathname }: { item: PlaybackItem; pathname: string }) {
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const { isFullScreen, exit } = useFullScreen(pathname);
  const inlineBounds = useInlineBounds();
  const mini = useMiniBounds();
  const channel = useChannels().entries.find(({ id }) => id === item.id);
  const title = channel ? getChannelName(channel, language) : item.title;

  const isMini = !isFullScreen && pathname === CHANNEL_LIST_PATH;
  const windowedBounds = isMini ? mini.bounds : inlineBounds;
  const bounds = isFullScreen ? { x: 0, y: 0, width, height } : windowedBounds;

  return (
    <VideoFrame
      bounds={bounds}
      isFloating={isMini}
      isFullScreen={isFullScreen}
      onDragEnd={mini.onDragEnd}
    >
      {isFullScreen && <StatusBar hidden />}
      <VideoPicture height={Math.min(bounds.width, bounds.height)} />
      {isMini ? (
        <MiniPlayerControls title={title} onOpen={() => openPlayerScreen(item.id)} />
      ) : (
        <VideoControls title={title} isFullScreen={isFullScreen} onExitFullScreen={exit} />
      )}
    </VideoFrame>
  );
}

/** The app's one video view. It shows over the TV screens; on any other, the channel is paused. */
export function VideoOverlay() {
  const controller = usePlaybackController();
  const item = usePlayback(({ tv }) => tv.item);
  const pathname = usePathname();
  const isOnTvScreen = pathname === CHANNEL_LIST_PATH || isPlayerPath(pathname);

  useEffect(() => {
    if (!isOnTvScreen) controller.pause('tv');
  }, [controller, isOnTvScreen]);

  return item && isOnTvScreen ? <VisibleVideo item={item} pathname={pathname} /> : null;
}
