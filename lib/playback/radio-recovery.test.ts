import { STREAM_PATHS } from '@/dev/streams/stream-paths';
import { advanceClockOnly, createItem, createPlaybackHarness } from '@/tests/playback-harness';

import { createPlaybackController } from './playback-controller';

let harness: ReturnType<typeof createPlaybackHarness>;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = createPlaybackHarness();
  await harness.startStream('radio');
});
afterEach(() => jest.clearAllTimers());

function loseNetwork(): void {
  harness.setNetwork(false);
  harness.audioPlayer.dropConnection();
}

async function restoreNetwork(): Promise<void> {
  harness.setNetwork(true);
  await jest.advanceTimersByTimeAsync(100);
}

describe('retries', () => {
  it('waits 2, 4 and 8 s after each failure', async () => {
    const delaysMs: number[] = [];
    let failedAt = 0;
    harness.audioPlayer.subscribe(() => (failedAt = Date.now()));
    const { load } = harness.audioPlayer;
    harness.audioPlayer.load = (source) => {
      delaysMs.push(Date.now() - failedAt);
      load(source);
    };
    loseNetwork();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(delaysMs).toEqual([2000, 4000, 8000]);
  });

  it('ends in the error status', async () => {
    loseNetwork();
    await jest.advanceTimersByTimeAsync(14_300);
    expect(harness.getStatus('radio')).toBe('error');
  });

  it('starts again from 2 s once the stream has played', async () => {
    harness.audioPlayer.dropConnection();
    await jest.advanceTimersByTimeAsync(2100);
    harness.audioPlayer.dropConnection();
    await jest.advanceTimersByTimeAsync(2100);
    expect(harness.getStatus('radio')).toBe('playing');
  });

  it('counts two error events of one load as one failure', () => {
    harness.audioPlayer.dropConnection();
    harness.audioPlayer.dropConnection();
    expect(harness.controller.getState().radio.retryCount).toBe(1);
  });

  it('does not wait in the background, where Android suspends timers', () => {
    harness.appState.setForeground(false);
    harness.audioPlayer.dropConnection();
    expect(harness.audioPlayer.loadCount).toBe(2);
  });

  it('runs a pending retry when the phone is locked', () => {
    harness.audioPlayer.dropConnection();
    harness.appState.setForeground(false);
    expect(harness.audioPlayer.loadCount).toBe(2);
  });

  it('applies an overdue load timeout on the next native event', () => {
    harness.controller.play('radio', createItem('b', STREAM_PATHS.stall));
    harness.appState.setForeground(false);
    advanceClockOnly(15_000);
    harness.audioPlayer.emit({ type: 'buffering', loadId: 2 });
    expect(harness.getStatus('radio')).toBe('offline');
  });

  it('does not restart a stream that stalled an hour before the phone is unlocked', () => {
    harness.appState.setForeground(false);
    harness.audioPlayer.stall();
    advanceClockOnly(3_600_000);
    harness.appState.setForeground(true);
    expect(harness.getStatus('radio')).toBe('error');
  });
});

describe('probe', () => {
  function connectController(probeStream: () => Promise<number>) {
    harness.disconnect();
    const controller = createPlaybackController({ ...harness, probeStream });
    controller.connect();
    controller.play('radio', createItem('a'));
    return controller;
  }

  it.each([
    { statusCode: 404, elapsedMs: 100, expected: 'offline' },
    { statusCode: 503, elapsedMs: 100, expected: 'loading' },
    { statusCode: 503, elapsedMs: 0, expected: 'offline' },
    { statusCode: 200, elapsedMs: 0, expected: 'loading' },
  ])(
    'is $expected for status $statusCode after a failure at $elapsedMs ms',
    async ({ statusCode, elapsedMs, expected }) => {
      const controller = connectController(() => Promise.resolve(statusCode));
      await jest.advanceTimersByTimeAsync(elapsedMs);
      harness.audioPlayer.dropConnection();
      await jest.advanceTimersByTimeAsync(0);
      expect(controller.getState().radio.status).toBe(expected);
    },
  );

  it('ignores an answer about an earlier station', async () => {
    const controller = connectController(() => Promise.resolve(404));
    harness.audioPlayer.dropConnection();
    controller.play('radio', createItem('b'));
    await jest.advanceTimersByTimeAsync(100);
    expect(controller.getState().radio.status).toBe('playing');
  });
});

describe('a returning connection', () => {
  it('resumes the radio after 30 s, with the lock-screen controls kept throughout', async () => {
    harness.appState.setForeground(false);
    loseNetwork();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(harness.audioPlayer.lockScreenMetadata).not.toBeNull();
    await restoreNetwork();
    expect(harness.audioPlayer.isAudible).toBe(true);
  });

  it.each([
    { outageMs: 180_000, expected: 'playing' },
    { outageMs: 180_001, expected: 'error' },
  ])('leaves the radio $expected after $outageMs ms', async ({ outageMs, expected }) => {
    loseNetwork();
    await jest.advanceTimersByTimeAsync(outageMs);
    await restoreNetwork();
    expect(harness.getStatus('radio')).toBe(expected);
  });

  it('skips the remaining retry delay', async () => {
    loseNetwork();
    await restoreNetwork();
    expect(harness.getStatus('radio')).toBe('playing');
  });

  it.each(['pause', 'stop'] as const)('does not resume after %s', async (command) => {
    loseNetwork();
    await jest.advanceTimersByTimeAsync(30_000);
    harness.controller[command]('radio');
    await restoreNetwork();
    expect(harness.audioPlayer.isAudible).toBe(false);
  });
});

describe('a locked phone', () => {
  beforeEach(() => harness.appState.setForeground(false));

  it('acceptance check 8: audio continues, and the lock-screen controls pause and resume it', async () => {
    await jest.advanceTimersByTimeAsync(600_000);
    expect(harness.audioPlayer.isAudible).toBe(true);
    harness.audioPlayer.pressLockScreenPause();
    expect(harness.getStatus('radio')).toBe('paused');
    harness.audioPlayer.pressLockScreenPlay();
    expect(harness.getStatus('radio')).toBe('playing');
    expect(harness.audioPlayer.isAudible).toBe(true);
  });

  it.each([
    { pauseMs: 20_000, expectedLoadCount: 1 },
    { pauseMs: 300_000, expectedLoadCount: 2 },
  ])(
    'has loaded $expectedLoadCount times on Play after a pause of $pauseMs ms',
    ({ pauseMs, expectedLoadCount }) => {
      harness.audioPlayer.pressLockScreenPause();
      advanceClockOnly(pauseMs);
      harness.audioPlayer.pressLockScreenPlay();
      expect(harness.audioPlayer.loadCount).toBe(expectedLoadCount);
    },
  );

  it('sends no command when a call or removed headphones pause the player', async () => {
    const pause = jest.spyOn(harness.audioPlayer, 'pause');
    harness.audioPlayer.pressLockScreenPause();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(pause).not.toHaveBeenCalled();
    expect(harness.audioPlayer.loadCount).toBe(1);
  });
});
