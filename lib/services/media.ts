import type { ComponentType } from 'react';

import type { Unsubscribe } from './core';

export type MediaSource = {
  /** Identifies this load in the player's events. */
  loadId: number;
  streamUrl: string;
  /** Shown on the lock screen. */
  title: string;
  subtitle: string;
};

export type PlayerStatus =
  /** Sound is coming out. Repeats about once a second. */
  | { type: 'playing'; positionSeconds: number }
  | { type: 'buffering' }
  /** Paused from outside the app: the lock screen, a call, or removed headphones. */
  | { type: 'paused' }
  /** The stream failed or ended. */
  | { type: 'failed' };

export type PlayerEvent = PlayerStatus & { loadId: number };

/** A player without policy: it has no timeout and does not retry. */
export type MediaPlayer = {
  /** Silences the current source, then plays `source` from its live edge. */
  load: (source: MediaSource) => void;
  /** Also keeps a load in progress from starting to play. */
  pause: () => void;
  /** Pauses, releases the stream, and gives up the system controls where the platform allows. */
  stop: () => void;
  subscribe: (listener: (event: PlayerEvent) => void) => Unsubscribe;
};

export type VideoPlayer = MediaPlayer & {
  /** Fills its parent with the picture. At most one may be mounted. */
  View: ComponentType;
};

/** `auto` follows the phone, subject to the system's rotation switch. */
export type OrientationLock = 'portrait' | 'landscape' | 'auto';

export type MediaServices = {
  audioPlayer: MediaPlayer;
  videoPlayer: VideoPlayer;
  /** Resolves to the HTTP status code of `streamUrl`, or to `null` when no response arrives. */
  probeStream: (streamUrl: string) => Promise<number | null>;
  orientation: { lock: (lock: OrientationLock) => void };
  screenReader: { isEnabled: () => Promise<boolean> };
};
