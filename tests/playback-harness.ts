import { createFakeAppState, createFakeClock, createFakeConnectivity } from '@/dev/stand-ins/core';
import { createFakeMediaServices, FAKE_RESPONSE_DELAY_MS } from '@/dev/stand-ins/media';
import { STREAM_PATHS } from '@/dev/streams/stream-paths';
import { createPlaybackController } from '@/lib/playback/playback-controller';
import type { MediaKind, PlaybackItem, PlaybackStatus } from '@/lib/playback/playback-state';

export function createItem(id: string, path: string = STREAM_PATHS.radioHls): PlaybackItem {
  return { id, streamUrl: `https://streams.test${path}?${id}`, title: id, subtitle: 'Marathi' };
}

/** A connected controller on stand-ins. The caller enables fake timers. */
export function createPlaybackHarness() {
  const services = {
    clock: createFakeClock(),
    appState: createFakeAppState(),
    connectivity: createFakeConnectivity(),
    ...createFakeMediaServices(),
  };
  const controller = createPlaybackController(services);
  const disconnect = controller.connect();
  const players = { tv: services.videoPlayer, radio: services.audioPlayer };

  return {
    ...services,
    controller,
    disconnect,
    players,
    getStatus: (kind: MediaKind): PlaybackStatus => controller.getState()[kind].status,
    /** Plays `item` and waits for the stream host's answer. */
    async startStream(kind: MediaKind, item = createItem(kind)): Promise<void> {
      controller.play(kind, item);
      await jest.advanceTimersByTimeAsync(FAKE_RESPONSE_DELAY_MS);
    },
    setNetwork(isOnline: boolean): void {
      players.tv.isReachable = isOnline;
      players.radio.isReachable = isOnline;
      services.connectivity.setOnline(isOnline);
    },
  };
}

/** Moves the clock without running timers, as on a locked Android phone. */
export function advanceClockOnly(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}
