import { createStore } from 'zustand/vanilla';

import type { CoreServices, Unsubscribe } from '@/lib/services/core';
import type { MediaPlayer, MediaServices, PlayerEvent } from '@/lib/services/media';

import { getNextDeadline, type PlaybackEvent, reducePlayback } from './playback-machine';
import {
  INITIAL_PLAYBACK_STATE,
  isActiveStatus,
  MEDIA_KINDS,
  type MediaKind,
  type PlaybackItem,
  type PlaybackState,
  type Session,
} from './playback-state';

type PlaybackServices = Pick<CoreServices, 'clock' | 'appState' | 'connectivity'> &
  Pick<MediaServices, 'audioPlayer' | 'videoPlayer' | 'probeStream'>;

export type PlaybackController = {
  /** Pauses the other medium. Does not restart an `item` that is already loading or playing. */
  play: (kind: MediaKind, item: PlaybackItem) => void;
  pause: (kind: MediaKind) => void;
  /** Reloads a paused or failed stream at its live edge. */
  resume: (kind: MediaKind) => void;
  stop: (kind: MediaKind) => void;
  /** Pauses the radio after `durationMs`; `null` cancels the timer. */
  setSleepTimer: (durationMs: number | null) => void;
  getState: () => PlaybackState;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Listens to the players and the device. The returned function stops playback and listening. */
  connect: () => Unsubscribe;
};

/** Issues the commands that take `player` from the `previous` session to the `next`. */
function syncPlayer(
  player: MediaPlayer,
  previous: Session,
  next: Session,
  playerEvent: PlayerEvent | undefined,
): void {
  if (next.item === null && previous.item !== null) {
    player.stop();
    return;
  }

  const isNewLoad = next.loadId !== previous.loadId;
  if (isNewLoad && next.item !== null) {
    const { streamUrl, title, subtitle } = next.item;
    player.load({ loadId: next.loadId, streamUrl, title, subtitle });
  }

  // A player that reports its own pause is left alone, so that the system resumes it after a call.
  const hasPausedItself = playerEvent?.type === 'paused' && playerEvent.loadId === next.loadId;
  const maySound = isNewLoad || isActiveStatus(previous.status) || playerEvent?.type === 'playing';
  if (maySound && !hasPausedItself && !isActiveStatus(next.status)) player.pause();
}

/** Runs the state machine against the two players, the clock and the network. */
export function createPlaybackController(services: PlaybackServices): PlaybackController {
  const { clock, appState, connectivity } = services;
  const players = { tv: services.videoPlayer, radio: services.audioPlayer };
  const store = createStore<PlaybackState>(() => INITIAL_PLAYBACK_STATE);
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(deadlineTimer);
    const deadline = getNextDeadline(store.getState());
    if (deadline === null) return;
    deadlineTimer = setTimeout(() => dispatch({ type: 'tick' }), deadline - clock.now());
  }

  function dispatch(event: PlaybackEvent): void {
    const previous = store.getState();
    const next = reducePlayback(previous, event, {
      now: clock.now(),
      isOnline: connectivity.isOnline(),
      isForeground: appState.isForeground(),
    });
    store.setState(next, true);

    for (const kind of MEDIA_KINDS) {
      const isOwnEvent = event.type === 'player' && event.kind === kind;
      const playerEvent = isOwnEvent ? event.playerEvent : undefined;
      syncPlayer(players[kind], previous[kind], next[kind], playerEvent);
    }
    if (next.radio.item !== null && next.radio.retryCount > previous.radio.retryCount) {
      void probeStation(next.radio.item.streamUrl);
    }
    scheduleTick();
  }

  /** The audio player reports a 404 and a lost connection alike, so the server is asked directly. */
  async function probeStation(streamUrl: string): Promise<void> {
    const statusCode = await services.probeStream(streamUrl);
    if (statusCode !== null) dispatch({ type: 'probe', kind: 'radio', streamUrl, statusCode });
  }

  function connect(): Unsubscribe {
    const subscriptions = [
      ...MEDIA_KINDS.map((kind) =>
        players[kind].subscribe((playerEvent) => dispatch({ type: 'player', kind, playerEvent })),
      ),
      connectivity.subscribe(() => dispatch({ type: 'connectivity-change' })),
      appState.subscribe(() => dispatch({ type: 'tick' })),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      MEDIA_KINDS.forEach((kind) => dispatch({ type: 'stop', kind }));
      clearTimeout(deadlineTimer);
    };
  }

  return {
    play: (kind, item) => dispatch({ type: 'play', kind, item }),
    pause: (kind) => dispatch({ type: 'pause', kind }),
    resume: (kind) => dispatch({ type: 'resume', kind }),
    stop: (kind) => dispatch({ type: 'stop', kind }),
    setSleepTimer: (durationMs) => dispatch({ type: 'set-sleep-timer', durationMs }),
    getState: store.getState,
    subscribe: store.subscribe,
    connect,
  };
}
