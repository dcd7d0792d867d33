import {
  type AudioMode,
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { MediaPlayer, MediaSource, PlayerStatus } from '../media';
import { createLockScreen } from './lock-screen';
import { createPlayerEvents } from './player-events';
import SILENCE from './silence.wav';

/** Omitted fields reset, and lock-screen controls need `doNotMix`. */
const RADIO_AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

type AudioLoad = {
  source: MediaSource;
  /** Whether the native player holds `source`. Until then, its events describe the previous one. */
  isAttached: boolean;
  /** What the app last asked for. The lock screen drives the native player without changing it. */
  command: 'play' | 'pause' | 'stop';
  lastStatusType: PlayerStatus['type'] | null;
};

function toPlayerStatus(status: AudioStatus, load: AudioLoad): PlayerStatus | null {
  if (status.error || status.didJustFinish) return { type: 'failed' };
  // While it rebuffers, Android reports `playing` too.
  if (status.playing && !status.isBuffering) {
    return { type: 'playing', positionSeconds: status.currentTime };
  }
  // Only one event carries the error; the following ones look like a pause.
  if (load.lastStatusType === 'failed') return null;
  if (status.isBuffering) return { type: 'buffering' };
  return status.isLoaded ? { type: 'paused' } : null;
}

function reclaimAudioOutput(player: AudioPlayer): void {
  if (Platform.OS === 'android') {
    // Audio focus is lost on rebuffering and not requested by the lock screen's Play button.
    // Without it, a call does not pause playback.
    player.play();
  } else {
    // Pausing a video makes the shared audio session mixable, which hides the controls.
    setAudioModeAsync(RADIO_AUDIO_MODE).catch((error: unknown) =>
      console.warn('setAudioModeAsync failed during playback', error),
    );
  }
}

export function createDeviceAudioPlayer(): MediaPlayer {
  const { emit, subscribe } = createPlayerEvents();
  const lockScreen = createLockScreen();
  let nativePlayer: AudioPlayer | undefined;
  let currentLoad: AudioLoad | undefined;

  /** One player serves the whole process; it is created on first use to keep the launch fast. */
  function getNativePlayer(): AudioPlayer {
    if (!nativePlayer) {
      // Without `keepAudioSessionActive`, pausing on iOS also silences a video that just started.
      const player = createAudioPlayer(null, {
        updateInterval: 1000,
        keepAudioSessionActive: true,
      });
      player.addListener('playbackStatusUpdate', (status) => handleStatus(player, status));
      nativePlayer = player;
    }
    return nativePlayer;
  }

  function handleStatus(player: AudioPlayer, nativeStatus: AudioStatus): void {
    const load = currentLoad;
    if (!load?.isAttached) return;
    const status = toPlayerStatus(nativeStatus, load);
    if (!status) return;

    if (status.type === 'playing') {
      // An event that was queued before a pause must not count as a lock-screen Play.
      if (!player.playing) return;
      if (load.command !== 'stop') {
        lockScreen.show(player, load.source);
        if (load.lastStatusType !== 'playing') reclaimAudioOutput(player);
      }
    }
    load.lastStatusType = status.type;
    emit({ ...status, loadId: load.source.loadId });
  }

  async function attachSource(load: AudioLoad): Promise<void> {
    const player = getNativePlayer();
    // On iOS, replacing while playing queues a play that overrides a later pause.
    player.pause();
    await setAudioModeAsync(RADIO_AUDIO_MODE);
    if (load !== currentLoad) return;

    if (load.command !== 'stop') {
      player.replace({ uri: load.source.streamUrl });
      lockScreen.show(player, load.source);
    }
    load.isAttached = true;
    if (load.command === 'play') player.play();
  }

  return {
    subscribe,
    load(source) {
      currentLoad = { source, isAttached: false, command: 'play', lastStatusType: null };
      attachSource(currentLoad).catch(() => emit({ type: 'failed', loadId: source.loadId }));
    },
    pause() {
      if (currentLoad?.command === 'play') currentLoad.command = 'pause';
      nativePlayer?.pause();
    },
    stop() {
      if (!currentLoad || !nativePlayer) return;
      currentLoad.command = 'stop';
      nativePlayer.pause();
      lockScreen.hide(nativePlayer);
      // The native player has no stop, and `replace(null)` throws. A paused stream would keep its
      // connection, and would sound if the system resumed it after a call.
      nativePlayer.replace(SILENCE);
    },
  };
}
