import fc from 'fast-check';

import { STREAM_PATHS } from '@/dev/streams/stream-paths';
import { createItem, createPlaybackHarness } from '@/tests/playback-harness';

import { isActiveStatus, MEDIA_KINDS } from './playback-state';

type Harness = ReturnType<typeof createPlaybackHarness>;

const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 400 };
const MAX_DEADLINE_MS = 15_000;

const kind = fc.constantFrom(...MEDIA_KINDS);

const step = fc.oneof(
  fc.record({
    type: fc.constant('play' as const),
    kind,
    path: fc.constantFrom(
      STREAM_PATHS.radioHls,
      STREAM_PATHS.tvHls,
      STREAM_PATHS.notFound,
      STREAM_PATHS.stall,
    ),
  }),
  fc.record({ type: fc.constantFrom('pause', 'resume', 'stop'), kind }),
  fc.record({
    type: fc.constantFrom('dropConnection', 'stall', 'pressLockScreenPause', 'pressLockScreenPlay'),
    kind,
  }),
  fc.record({
    type: fc.constant('late-event' as const),
    kind,
    status: fc.constantFrom(
      { type: 'playing', positionSeconds: 0.5 },
      { type: 'buffering' },
      { type: 'paused' },
      { type: 'failed' },
    ),
  }),
  fc.record({ type: fc.constantFrom('network', 'foreground'), isOn: fc.boolean() }),
  fc.record({
    type: fc.constantFrom('wait', 'wait', 'wait', 'sleep-timer'),
    durationMs: fc.constantFrom(50, 100, 2000, 9000, 16_000, 40_000, 200_000),
  }),
);

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(harness: Harness, current: Step): Promise<void> {
  const { controller, players } = harness;
  switch (current.type) {
    case 'play':
      return controller.play(current.kind, createItem(current.path, current.path));
    case 'pause':
    case 'resume':
    case 'stop':
      return controller[current.type](current.kind);
    case 'late-event': {
      const loadId = controller.getState()[current.kind].loadId - 1;
      return players[current.kind].emit({ ...current.status, loadId });
    }
    case 'network':
      return harness.setNetwork(current.isOn);
    case 'foreground':
      return harness.appState.setForeground(current.isOn);
    case 'sleep-timer':
      return controller.setSleepTimer(current.durationMs);
    case 'wait':
      return jest.advanceTimersByTimeAsync(current.durationMs);
    default:
      return players[current.kind][current.type]();
  }
}

/** Runs random steps, and calls `check` with the steps so far after each step and player event. */
async function assertInvariant(check: (harness: Harness, history: Step[]) => void): Promise<void> {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      jest.clearAllTimers();
      const harness = createPlaybackHarness();
      const history: Step[] = [];
      MEDIA_KINDS.forEach((kind) => harness.players[kind].subscribe(() => check(harness, history)));
      for (const current of steps) {
        history.push(current);
        await runStep(harness, current);
        check(harness, history);
      }
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
}

afterEach(() => jest.clearAllTimers());

test('two sources never sound together', () =>
  assertInvariant(({ players }) => {
    expect(players.tv.isAudible && players.radio.isAudible).toBe(false);
  }));

test('loading never outlasts its deadline', () =>
  assertInvariant(({ controller }) => {
    const sessions = MEDIA_KINDS.map((kind) => controller.getState()[kind]);
    for (const { deadline } of sessions.filter(({ status }) => status === 'loading')) {
      expect(deadline?.at).toBeGreaterThan(Date.now());
      expect(deadline?.at).toBeLessThanOrEqual(Date.now() + MAX_DEADLINE_MS);
    }
  }));

test('nothing plays after Stop until the next play command', () =>
  assertInvariant(({ players, getStatus }, history) => {
    for (const kind of MEDIA_KINDS) {
      const lastCommand = history
        .filter((past) => (past.type === 'play' || past.type === 'stop') && past.kind === kind)
        .at(-1);
      if (lastCommand?.type === 'play') continue;
      expect([getStatus(kind), players[kind].isAudible]).toEqual(['idle', false]);
    }
  }));

test('a player sounds only while its status is loading or playing', () =>
  assertInvariant(({ players, getStatus }) => {
    const audibleKinds = MEDIA_KINDS.filter((kind) => players[kind].isAudible);
    expect(audibleKinds.map(getStatus).every(isActiveStatus)).toBe(true);
  }));

test('video never sounds in the background', () =>
  assertInvariant(({ players, appState }) => {
    expect(players.tv.isAudible && !appState.isForeground()).toBe(false);
  }));
