export type MediaKind = 'tv' | 'radio';

export const MEDIA_KINDS: readonly MediaKind[] = ['tv', 'radio'];

/** `offline` means that the stream is not broadcasting; `error`, that there is no connection. */
export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'offline' | 'error';

/** `title` and `subtitle` are in the reader's language. */
export type PlaybackItem = { id: string; streamUrl: string; title: string; subtitle: string };

/** The state of one medium. Instants are epoch milliseconds. */
export type Session = {
  status: PlaybackStatus;
  /** `null` exactly when the status is `idle`. */
  item: PlaybackItem | null;
  /** Increases with every load. Player events that carry another value are out of date. */
  loadId: number;
  /** The failures since the stream last played or the user last started it. */
  retryCount: number;
  /** Whether the stream has played since the user last started it. */
  hasPlayed: boolean;
  /** The last position that the current load reported. */
  positionSeconds: number | null;
  /** When the stream last advanced or the user last started it. */
  lastProgressAt: number;
  /** Set exactly when the status is `loading` or `playing`. */
  deadline: { action: 'time-out' | 'retry'; at: number } | null;
};

export type PlaybackState = Record<MediaKind, Session> & {
  /** When the sleep timer pauses the radio. */
  sleepDeadline: number | null;
};

export type Environment = { now: number; isOnline: boolean; isForeground: boolean };

export const IDLE_SESSION: Session = {
  status: 'idle',
  item: null,
  loadId: 0,
  retryCount: 0,
  hasPlayed: false,
  positionSeconds: null,
  lastProgressAt: 0,
  deadline: null,
};

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  tv: IDLE_SESSION,
  radio: IDLE_SESSION,
  sleepDeadline: null,
};

/** Whether the player is sounding or is about to. */
export function isActiveStatus(status: PlaybackStatus): status is 'loading' | 'playing' {
  return status === 'loading' || status === 'playing';
}

export function isFailedStatus(status: PlaybackStatus): status is 'offline' | 'error' {
  return status === 'offline' || status === 'error';
}
