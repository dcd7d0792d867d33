import type {
  MediaPlayer,
  MediaSource,
  OrientationLock,
  PlayerEvent,
  PlayerStatus,
} from '@/lib/services/media';

import { STREAM_PATHS } from '../streams/stream-paths';
import { createEmitter } from './emitter';

export const FAKE_RESPONSE_DELAY_MS = 100;
const PROGRESS_INTERVAL_MS = 1000;

export type FakePlayer = MediaPlayer & {
  url: string | null;
  loadCount: number;
  isAudible: boolean;
  /** While false, loads fail as they do without a network. */
  isReachable: boolean;
  lockScreenMetadata: { title: string; subtitle: string } | null;
  emit: (event: PlayerEvent) => void;
  dropConnection: () => void;
  /** Stops advancing, without an event. */
  stall: () => void;
  pressLockScreenPause: () => void;
  pressLockScreenPlay: () => void;
};

function getStatusCode(streamUrl: string): number | null {
  if (streamUrl.includes(STREAM_PATHS.stall)) return null;
  if (streamUrl.includes(STREAM_PATHS.forbidden)) return 403;
  return streamUrl.includes(STREAM_PATHS.notFound) ? 404 : 200;
}

/** Answers each URL as the fake stream host does, on timers. */
function createFakePlayer(): FakePlayer {
  const { emit, subscribe } = createEmitter<PlayerEvent>();
  let source: MediaSource | null = null;
  let positionSeconds = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function silence(): void {
    clearTimeout(timer);
    player.isAudible = false;
  }

  function report(status: PlayerStatus): void {
    if (source) emit({ ...status, loadId: source.loadId });
  }

  function advancePlayback(): void {
    clearTimeout(timer);
    player.isAudible = true;
    positionSeconds += 1;
    timer = setTimeout(advancePlayback, PROGRESS_INTERVAL_MS);
    report({ type: 'playing', positionSeconds });
  }

  function respond(streamUrl: string): void {
    const statusCode = getStatusCode(streamUrl);
    if (statusCode === null) return;
    if (statusCode === 200 && player.isReachable) advancePlayback();
    else report({ type: 'failed' });
  }

  const player: FakePlayer = {
    url: null,
    loadCount: 0,
    isAudible: false,
    isReachable: true,
    lockScreenMetadata: null,
    emit,
    subscribe,
    load(nextSource) {
      silence();
      source = nextSource;
      player.url = nextSource.streamUrl;
      player.loadCount += 1;
      player.lockScreenMetadata = { title: nextSource.title, subtitle: nextSource.subtitle };
      timer = setTimeout(() => respond(nextSource.streamUrl), FAKE_RESPONSE_DELAY_MS);
    },
    pause: silence,
    stop() {
      silence();
      player.url = null;
      player.lockScreenMetadata = null;
    },
    stall: silence,
    dropConnection() {
      silence();
      report({ type: 'failed' });
    },
    pressLockScreenPause() {
      silence();
      report({ type: 'paused' });
    },
    pressLockScreenPlay() {
      if (source) advancePlayback();
    },
  };
  return player;
}

export type FakeMediaServices = {
  audioPlayer: FakePlayer;
  videoPlayer: FakePlayer & { View: () => null };
  probeStream: (streamUrl: string) => Promise<number | null>;
  orientation: { currentLock: OrientationLock; lock: (lock: OrientationLock) => void };
  screenReader: { isEnabled: () => Promise<boolean> };
};

export function createFakeMediaServices(): FakeMediaServices {
  const audioPlayer = createFakePlayer();
  const orientation: FakeMediaServices['orientation'] = {
    currentLock: 'portrait',
    lock(lock) {
      orientation.currentLock = lock;
    },
  };
  return {
    audioPlayer,
    videoPlayer: Object.assign(createFakePlayer(), { View: () => null }),
    probeStream: (streamUrl) =>
      Promise.resolve(audioPlayer.isReachable ? getStatusCode(streamUrl) : null),
    orientation,
    screenReader: { isEnabled: () => Promise.resolve(false) },
  };
}
