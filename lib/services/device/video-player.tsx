import { createVideoPlayer, type VideoPlayer as NativeVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { MediaSource, PlayerStatus, VideoPlayer } from '../media';
import { createPlayerEvents } from './player-events';

const HLS_URL = /\.m3u8($|[?#])/i;

type VideoLoad = {
  source: MediaSource;
  /** Whether the native player holds `source`. Until then, its events may describe the previous one. */
  isAttached: boolean;
  shouldPlay: boolean;
  hasPlayed: boolean;
  hasSeenError: boolean;
};

export function createDeviceVideoPlayer(): VideoPlayer {
  const { emit, subscribe } = createPlayerEvents();
  let nativePlayer: NativeVideoPlayer | undefined;
  let currentLoad: VideoLoad | undefined;

  function report(status: PlayerStatus): void {
    if (currentLoad?.isAttached) emit({ ...status, loadId: currentLoad.source.loadId });
  }

  function reportProgress(player: NativeVideoPlayer): void {
    if (!currentLoad?.isAttached || !player.playing) return;
    currentLoad.hasPlayed = true;
    report({ type: 'playing', positionSeconds: player.currentTime });
  }

  function addListeners(player: NativeVideoPlayer): void {
    player.addListener('timeUpdate', () => reportProgress(player));
    player.addListener('playToEnd', () => report({ type: 'failed' }));
    player.addListener('playingChange', () => {
      if (player.playing) reportProgress(player);
      // Rebuffering and errors also end `playing`, but with another status.
      else if (currentLoad?.hasPlayed && player.status === 'readyToPlay')
        report({ type: 'paused' });
    });
    player.addListener('statusChange', ({ status }) => {
      if (status === 'loading') report({ type: 'buffering' });
      if (status === 'error' && currentLoad) {
        currentLoad.hasSeenError = true;
        report({ type: 'failed' });
      }
    });
  }

  /** The player is never released: on iOS that would wipe the radio's lock-screen controls. */
  function getNativePlayer(): NativeVideoPlayer {
    if (!nativePlayer) {
      nativePlayer = createVideoPlayer(null);
      // `doNotMix` would hold Android's audio focus while paused.
      nativePlayer.audioMixingMode = 'auto';
      addListeners(nativePlayer);
    }
    return nativePlayer;
  }

  async function attachSource(load: VideoLoad): Promise<void> {
    const player = getNativePlayer();
    const uri = load.source.streamUrl;
    // iOS keeps playing the previous source while `replaceAsync` waits for the network.
    player.pause();
    await player.replaceAsync({ uri, contentType: HLS_URL.test(uri) ? 'hls' : 'auto' });
    if (load !== currentLoad) return;

    load.isAttached = true;
    // `replaceAsync` resolves on a 404 too, possibly after the error event.
    if (load.hasSeenError && player.status === 'error') {
      report({ type: 'failed' });
    } else if (load.shouldPlay) {
      player.timeUpdateEventInterval = 1;
      player.play();
    }
  }

  function pause(): void {
    if (!currentLoad || !nativePlayer) return;
    currentLoad.shouldPlay = false;
    nativePlayer.timeUpdateEventInterval = 0;
    nativePlayer.pause();
  }

  function DeviceVideoView() {
    return (
      <VideoView
        player={getNativePlayer()}
        // The default surface draws wrongly when it overlaps other views.
        surfaceType="textureView"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    View: DeviceVideoView,
    subscribe,
    pause,
    load(source) {
      currentLoad = {
        source,
        isAttached: false,
        shouldPlay: true,
        hasPlayed: false,
        hasSeenError: false,
      };
      attachSource(currentLoad).catch(() => emit({ type: 'failed', loadId: source.loadId }));
    },
    stop() {
      pause();
      currentLoad = undefined;
      nativePlayer
        ?.replaceAsync(null)
        .catch((error: unknown) => console.warn('replaceAsync(null) failed', error));
    },
  };
}
