import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getChannelName } from '@/lib/catalog/entries';
import { useChannels } from '@/lib/catalog/use-catalogs';
import { useLanguage } from '@/lib/i18n/use-language';
import type { PlaybackItem } from '@/lib/playback/playback-state';
import { usePlayback, usePlaybackController } from '@/lib/playback/use-playback';

import { MiniPlayerControls } from './MiniPlayerControls';
import { CHANNEL_LIST_PATH, isTvPath, openPlayerScreen } from './tv-routes';
import { useFullScreen, useIsFullScreen } from './use-full-screen';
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
  const isOnTvScreen = isTvPath(pathname);

  useEffect(() => {
    if (!isOnTvScreen) controller.pause('tv');
  }, [controller, isOnTvScreen]);

  return item && isOnTvScreen ? <VisibleVideo item={item} pathname={pathname} /> : null;
}

/** Hides `children` from TalkBack during full screen: Android has no `accessibilityViewIsModal`. */
export function VideoUnderlay({ children }: { children: ReactNode }) {
  const hasVideo = usePlayback(({ tv }) => tv.item !== null);
  const pathname = usePathname();
  const isFullScreen = useIsFullScreen();
  return (
    <View
      aria-hidden={hasVideo && isTvPath(pathname) && isFullScreen}
      // A change of `aria-hidden` would otherwise unflatten the view and reattach the navigator.
      collapsable={false}
      className="flex-1"
    >
      {children}
    </View>
  );
}
