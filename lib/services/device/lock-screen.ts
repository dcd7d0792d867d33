import type { AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { MediaSource } from '../media';
import { deviceAppState } from './app-state';

type LockScreen = {
  show: (player: AudioPlayer, source: MediaSource) => void;
  hide: (player: AudioPlayer) => void;
};

/**
 * Activates the system media controls as seldom as possible: overlapping activations can crash
 * Android, and on iOS each one adds headset handlers that are never removed.
 */
export function createLockScreen(): LockScreen {
  let shownSource: MediaSource | null = null;

  return {
    show(player, source) {
      if (source === shownSource) return;
      const metadata = { title: source.title, artist: source.subtitle };
      if (shownSource) {
        player.updateLockScreenMetadata(metadata);
      } else {
        // Android refuses to start a foreground service from the background.
        if (!deviceAppState.isForeground()) return;
        player.setActiveForLockScreen(true, metadata, {
          isLiveStream: true,
          showSeekForward: false,
          showSeekBackward: false,
        });
      }
      shownSource = source;
    },
    hide(player) {
      if (Platform.OS === 'ios' || !shownSource) return;
      player.clearLockScreenControls();
      shownSource = null;
    },
  };
}
