import type { PlayerEvent } from '@/lib/services/media';

import {
  type Environment,
  isActiveStatus,
  type MediaKind,
  type PlaybackItem,
  type PlaybackState,
  type Session,
} from './playback-state';
import {
  applyConnectivityChange,
  applyDeadline,
  applyPlayerEvent,
  applyProbeResult,
  canSound,
  pauseSession,
  type SessionContext,
  startSession,
  stopSession,
} from './session-transitions';

type SessionEvent = { kind: MediaKind } & (
  | { type: 'play'; item: PlaybackItem }
  | { type: 'pause' | 'resume' | 'stop' }
  | { type: 'player'; playerEvent: PlayerEvent }
  | { type: 'probe'; streamUrl: string; statusCode: number }
);

export type PlaybackEvent =
  | SessionEvent
  | { type: 'set-sleep-timer'; durationMs: number | null }
  | { type: 'connectivity-change' }
  /** A timer fired, or the app moved between foreground and background. */
  | { type: 'tick' };

function reduceSession(session: Session, event: SessionEvent, context: SessionContext): Session {
  const { item, status } = session;
  switch (event.type) {
    case 'play':
      return isActiveStatus(status) && item?.id === event.item.id
        ? session
        : startSession(session, event.item, context);
    case 'resume':
      return isActiveStatus(status) || item === null
        ? session
        : startSession(session, item, context);
    case 'pause':
      return pauseSession(session);
    case 'stop':
      return stopSession(session);
    case 'player':
      return applyPlayerEvent(session, event.playerEvent, context);
    case 'probe':
      return item?.streamUrl === event.streamUrl
        ? applyProbeResult(session, event.statusCode)
        : session;
  }
}

function mapSessions(
  state: PlaybackState,
  environment: Environment,
  transition: (session: Session, context: SessionContext) => Session,
): PlaybackState {
  const tv = transition(state.tv, { ...environment, kind: 'tv' });
  const radio = transition(state.radio, { ...environment, kind: 'radio' });
  return tv === state.tv && radio === state.radio ? state : { ...state, tv, radio };
}

function applySessionEvent(
  state: PlaybackState,
  event: SessionEvent,
  environment: Environment,
): PlaybackState {
  const { kind } = event;
  const session = reduceSession(state[kind], event, { ...environment, kind });
  if (session === state[kind]) return state;

  const otherKind = kind === 'tv' ? 'radio' : 'tv';
  return {
    ...state,
    [kind]: session,
    [otherKind]: canSound(session) ? pauseSession(state[otherKind]) : state[otherKind],
    sleepDeadline: kind === 'radio' && event.type === 'stop' ? null : state.sleepDeadline,
  };
}

function applyEvent(
  state: PlaybackState,
  event: PlaybackEvent,
  environment: Environment,
): PlaybackState {
  switch (event.type) {
    case 'tick':
      return state;
    case 'set-sleep-timer':
      return {
        ...state,
        sleepDeadline: event.durationMs === null ? null : environment.now + event.durationMs,
      };
    case 'connectivity-change':
      return mapSessions(state, environment, applyConnectivityChange);
    default:
      return applySessionEvent(state, event, environment);
  }
}

function applySleepDeadline(state: PlaybackState, { now }: Environment): PlaybackState {
  if (state.sleepDeadline === null || now < state.sleepDeadline) return state;
  return { ...state, radio: pauseSession(state.radio), sleepDeadline: null };
}

function pauseBackgroundTv(session: Session, { kind, isForeground }: SessionContext): Session {
  return kind === 'tv' && !isForeground ? pauseSession(session) : session;
}

/** The playback state machine. Every event also checks the deadlines, as timers may not run. */
export function reducePlayback(
  state: PlaybackState,
  event: PlaybackEvent,
  environment: Environment,
): PlaybackState {
  let next = applySleepDeadline(state, environment);
  // The progress event that reveals the sleep deadline must not count as a lock-screen Play.
  const isSuperseded = event.type === 'player' && next[event.kind] !== state[event.kind];
  if (!isSuperseded) next = applyEvent(next, event, environment);
  next = mapSessions(next, environment, pauseBackgroundTv);
  return mapSessions(next, environment, applyDeadline);
}

/** Returns the instant at which the machine next needs a `tick`. */
export function getNextDeadline({ tv, radio, sleepDeadline }: PlaybackState): number | null {
  const instants = [tv.deadline?.at, radio.deadline?.at, sleepDeadline].filter(
    (instant) => typeof instant === 'number',
  );
  return instants.length === 0 ? null : Math.min(...instants);
}
