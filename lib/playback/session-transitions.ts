import type { PlayerEvent } from '@/lib/services/media';

import {
  type Environment,
  IDLE_SESSION,
  isActiveStatus,
  type MediaKind,
  type PlaybackItem,
  type Session,
} from './playback-state';

const LOAD_TIMEOUT_MS = 15_000;
const STALL_TIMEOUT_MS = 10_000;
/** After this long without progress, only the user restarts a stream. */
const RECOVERY_WINDOW_MS = 180_000;
/** After a longer pause, the player's buffer is too far behind the broadcast. */
const MAX_BUFFER_AGE_MS = 30_000;

/** TV's one immediate reload recovers a player that fell behind the live window. */
const RETRY_DELAYS_MS: Record<MediaKind, readonly number[]> = {
  radio: [2000, 4000, 8000],
  tv: [0],
};

export type SessionContext = Environment & { kind: MediaKind };

function beginLoad(session: Session, { now }: Environment): Session {
  return {
    ...session,
    status: 'loading',
    loadId: session.loadId + 1,
    positionSeconds: null,
    deadline: { action: 'time-out', at: now + LOAD_TIMEOUT_MS },
  };
}

function deactivate(session: Session, status: 'paused' | 'offline' | 'error'): Session {
  return { ...session, status, deadline: null };
}

function isRecoverable(session: Session, { now }: Environment): boolean {
  return now - session.lastProgressAt <= RECOVERY_WINDOW_MS;
}

export function startSession(session: Session, item: PlaybackItem, context: Environment): Session {
  const started = beginLoad(
    { ...IDLE_SESSION, item, loadId: session.loadId, lastProgressAt: context.now },
    context,
  );
  return context.isOnline ? started : deactivate(started, 'error');
}

/** Whether the session sounds now or can start to without the user, as `error` does on reconnection. */
export function canSound({ status }: Session): boolean {
  return isActiveStatus(status) || status === 'error';
}

export function pauseSession(session: Session): Session {
  return canSound(session) ? deactivate(session, 'paused') : session;
}

export function stopSession(session: Session): Session {
  return session.status === 'idle' ? session : { ...IDLE_SESSION, loadId: session.loadId };
}

function abandonStream(session: Session, { kind, isOnline }: SessionContext): Session {
  // A station's 403 or 404 is reported by the probe; its other failures are connection failures.
  return deactivate(session, isOnline && kind === 'tv' ? 'offline' : 'error');
}

function applyFailure(session: Session, context: SessionContext): Session {
  const delayMs = RETRY_DELAYS_MS[context.kind][session.retryCount];
  const shouldRetry = session.hasPlayed || (context.kind === 'radio' && context.isOnline);
  if (delayMs === undefined || !shouldRetry) return abandonStream(session, context);
  return {
    ...session,
    status: 'loading',
    retryCount: session.retryCount + 1,
    deadline: { action: 'retry', at: context.now + delayMs },
  };
}

function applyProgress(session: Session, positionSeconds: number, { now }: Environment): Session {
  return {
    ...session,
    status: 'playing',
    retryCount: 0,
    hasPlayed: true,
    positionSeconds,
    lastProgressAt: now,
    deadline: { action: 'time-out', at: now + STALL_TIMEOUT_MS },
  };
}

/** The lock screen's Play button and the end of a call start the native player directly. */
function applyExternalPlay(
  session: Session,
  positionSeconds: number,
  context: SessionContext,
): Session {
  if (session.item === null || context.kind === 'tv') return session;
  const isBufferCurrent =
    session.status === 'paused' && context.now - session.lastProgressAt <= MAX_BUFFER_AGE_MS;
  return isBufferCurrent
    ? applyProgress(session, positionSeconds, context)
    : startSession(session, session.item, context);
}

export function applyPlayerEvent(
  session: Session,
  event: PlayerEvent,
  context: SessionContext,
): Session {
  if (event.loadId !== session.loadId) return session;
  if (!isActiveStatus(session.status)) {
    return event.type === 'playing'
      ? applyExternalPlay(session, event.positionSeconds, context)
      : session;
  }

  switch (event.type) {
    case 'playing':
      // A stalled player can keep reporting that it plays.
      return event.positionSeconds === session.positionSeconds
        ? session
        : applyProgress(session, event.positionSeconds, context);
    case 'buffering':
      return session.status === 'playing' ? { ...session, status: 'loading' } : session;
    case 'paused':
      return deactivate(session, 'paused');
    case 'failed':
      return session.deadline?.action === 'retry' ? session : applyFailure(session, context);
  }
}

/** Ends the retries when the server answers that the stream is not there. */
export function applyProbeResult(session: Session, statusCode: number): Session {
  const isRetrying =
    session.retryCount > 0 && (session.status === 'loading' || session.status === 'error');
  const isRefused =
    statusCode === 403 || statusCode === 404 || (statusCode >= 400 && !session.hasPlayed);
  return isRetrying && isRefused ? deactivate(session, 'offline') : session;
}

export function applyConnectivityChange(session: Session, context: Environment): Session {
  if (!context.isOnline) {
    // A stream that has played continues from its buffer, and then retries.
    const isFirstLoad = session.status === 'loading' && !session.hasPlayed;
    return isFirstLoad ? deactivate(session, 'error') : session;
  }
  const isWaiting = session.status === 'loading' || session.status === 'error';
  return isWaiting && isRecoverable(session, context)
    ? beginLoad({ ...session, retryCount: 0 }, context)
    : session;
}

function applyTimeout(session: Session, context: SessionContext): Session {
  if (session.hasPlayed) return applyFailure(session, context);
  return deactivate(session, context.isOnline ? 'offline' : 'error');
}

export function applyDeadline(session: Session, context: SessionContext): Session {
  const { deadline } = session;
  if (deadline === null) return session;

  const isDue = context.now >= deadline.at;
  if (deadline.action === 'time-out') {
    return isDue ? applyDeadline(applyTimeout(session, context), context) : session;
  }
  if (!isRecoverable(session, context)) return abandonStream(session, context);
  // Android suspends timers in the background, so a delayed retry would never run there.
  return isDue || !context.isForeground ? beginLoad(session, context) : session;
}
