import { STREAM_PATHS } from '@/dev/streams/stream-paths';
import { advanceClockOnly, createItem, createPlaybackHarness } from '@/tests/playback-harness';

import { MEDIA_KINDS } from './playback-state';

let harness: ReturnType<typeof createPlaybackHarness>;

beforeEach(() => {
  jest.useFakeTimers();
  harness = createPlaybackHarness();
});
afterEach(() => jest.clearAllTimers());

describe.each(MEDIA_KINDS)('%s playback', (kind) => {
  it('is loading until the player sounds', async () => {
    harness.controller.play(kind, createItem('a'));
    expect(harness.getStatus(kind)).toBe('loading');
    await jest.advanceTimersByTimeAsync(100);
    expect(harness.getStatus(kind)).toBe('playing');
  });

  it('does not restart the item that is playing', async () => {
    await harness.startStream(kind, createItem('a'));
    await harness.startStream(kind, createItem('a'));
    expect(harness.players[kind].loadCount).toBe(1);
  });

  it('keeps a healthy stream playing for an hour without a reload', async () => {
    await harness.startStream(kind);
    jest.advanceTimersByTime(3_600_000);
    expect(harness.getStatus(kind)).toBe('playing');
    expect(harness.players[kind].loadCount).toBe(1);
  });

  it('reloads at the live edge on resume', async () => {
    await harness.startStream(kind);
    harness.controller.pause(kind);
    harness.controller.resume(kind);
    expect(harness.players[kind].loadCount).toBe(2);
  });

  it('stays silent when paused while loading', async () => {
    harness.controller.play(kind, createItem('a'));
    harness.controller.pause(kind);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(harness.getStatus(kind)).toBe('paused');
    expect(harness.players[kind].isAudible).toBe(false);
  });

  it.each([STREAM_PATHS.forbidden, STREAM_PATHS.notFound])('is offline for %s', async (path) => {
    await harness.startStream(kind, createItem('a', path));
    expect(harness.getStatus(kind)).toBe('offline');
  });

  it('is offline after 15 s without any player event', async () => {
    harness.controller.play(kind, createItem('a', STREAM_PATHS.stall));
    await jest.advanceTimersByTimeAsync(14_999);
    expect(harness.getStatus(kind)).toBe('loading');
    await jest.advanceTimersByTimeAsync(1);
    expect(harness.getStatus(kind)).toBe('offline');
  });

  it('loads an offline stream again on retry', async () => {
    await harness.startStream(kind, createItem('a', STREAM_PATHS.notFound));
    harness.controller.resume(kind);
    expect(harness.getStatus(kind)).toBe('loading');
    expect(harness.players[kind].loadCount).toBe(2);
  });

  it('reports no connection at once without a network', () => {
    harness.setNetwork(false);
    harness.controller.play(kind, createItem('a'));
    expect(harness.getStatus(kind)).toBe('error');
  });

  it('reports no connection when the network is lost during the first load', () => {
    harness.controller.play(kind, createItem('a', STREAM_PATHS.stall));
    harness.setNetwork(false);
    expect(harness.getStatus(kind)).toBe('error');
  });

  it('plays on from its buffer when the network is lost', async () => {
    await harness.startStream(kind);
    harness.setNetwork(false);
    expect(harness.getStatus(kind)).toBe('playing');
  });

  it('shows rebuffering as loading', async () => {
    await harness.startStream(kind);
    harness.players[kind].emit({ type: 'buffering', loadId: 1 });
    expect(harness.getStatus(kind)).toBe('loading');
  });

  it('reloads a stream that stalls without an event', async () => {
    await harness.startStream(kind);
    harness.players[kind].stall();
    await jest.advanceTimersByTimeAsync(12_100);
    expect(harness.players[kind].loadCount).toBe(2);
    expect(harness.getStatus(kind)).toBe('playing');
  });

  it('does not count a repeated position as progress', async () => {
    await harness.startStream(kind);
    harness.players[kind].stall();
    await jest.advanceTimersByTimeAsync(9000);
    harness.players[kind].emit({ type: 'playing', positionSeconds: 1, loadId: 1 });
    await jest.advanceTimersByTimeAsync(1000);
    expect(harness.getStatus(kind)).toBe('loading');
  });

  it.each([
    { type: 'playing', positionSeconds: 9 },
    { type: 'buffering' },
    { type: 'paused' },
    { type: 'failed' },
  ] as const)('ignores a late $type event from an earlier stream', async (status) => {
    await harness.startStream(kind, createItem('a'));
    await harness.startStream(kind, createItem('b'));
    const expectedState = harness.controller.getState();
    harness.players[kind].emit({ ...status, loadId: 1 });
    expect(harness.controller.getState()).toBe(expectedState);
  });

  it('silences a player that the system resumes after Stop', async () => {
    await harness.startStream(kind);
    harness.controller.stop(kind);
    harness.players[kind].pressLockScreenPlay();
    expect(harness.players[kind].isAudible).toBe(false);
    expect(harness.getStatus(kind)).toBe('idle');
  });

  it('stops when the controller disconnects', async () => {
    await harness.startStream(kind);
    harness.disconnect();
    expect(harness.players[kind].isAudible).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('one medium at a time', () => {
  it.each([
    ['tv', 'radio'],
    ['radio', 'tv'],
  ] as const)('starting %s pauses %s', async (started, paused) => {
    await harness.startStream(paused);
    harness.controller.play(started, createItem('a'));
    expect(harness.getStatus(paused)).toBe('paused');
    expect(harness.players[paused].isAudible).toBe(false);
  });

  it('pauses TV when the system media controls resume the radio', async () => {
    await harness.startStream('radio');
    await harness.startStream('tv');
    harness.audioPlayer.pressLockScreenPlay();
    expect(harness.getStatus('radio')).toBe('playing');
    expect(harness.videoPlayer.isAudible).toBe(false);
  });

  it('resumes only the medium that was started last when the connection returns', async () => {
    harness.setNetwork(false);
    await harness.startStream('radio');
    await harness.startStream('tv');
    harness.setNetwork(true);
    expect([harness.getStatus('tv'), harness.getStatus('radio')]).toEqual(['loading', 'paused']);
  });
});

describe('TV', () => {
  it('reloads once after a failure in mid-stream, then is offline', async () => {
    await harness.startStream('tv');
    harness.videoPlayer.isReachable = false;
    harness.videoPlayer.dropConnection();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(harness.videoPlayer.loadCount).toBe(2);
    expect(harness.getStatus('tv')).toBe('offline');
  });

  it('reports no connection when it fails without a network', async () => {
    await harness.startStream('tv');
    harness.setNetwork(false);
    harness.videoPlayer.dropConnection();
    await jest.advanceTimersByTimeAsync(100);
    expect(harness.getStatus('tv')).toBe('error');
  });

  it('pauses in the background even while it loads, and stays paused on return', async () => {
    harness.controller.play('tv', createItem('a'));
    harness.appState.setForeground(false);
    harness.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(1000);
    expect(harness.getStatus('tv')).toBe('paused');
    expect(harness.videoPlayer.isAudible).toBe(false);
  });

  it('does not resume in the background when the connection returns', async () => {
    harness.setNetwork(false);
    await harness.startStream('tv');
    harness.appState.setForeground(false);
    harness.setNetwork(true);
    expect(harness.getStatus('tv')).toBe('paused');
  });

  it('silences a paused video that the system resumes', async () => {
    await harness.startStream('tv');
    harness.controller.pause('tv');
    harness.videoPlayer.pressLockScreenPlay();
    expect(harness.videoPlayer.isAudible).toBe(false);
  });
});

describe('sleep timer', () => {
  beforeEach(async () => {
    await harness.startStream('radio');
    harness.controller.setSleepTimer(900_000);
  });

  it('pauses the radio at the deadline', () => {
    jest.advanceTimersByTime(899_999);
    expect(harness.audioPlayer.isAudible).toBe(true);
    jest.advanceTimersByTime(1);
    expect(harness.audioPlayer.isAudible).toBe(false);
    expect(harness.controller.getState()).toMatchObject({
      radio: { status: 'paused' },
      sleepDeadline: null,
    });
  });

  it('pauses the radio on a progress event when timers are suspended', () => {
    harness.appState.setForeground(false);
    advanceClockOnly(900_000);
    harness.audioPlayer.emit({ type: 'playing', positionSeconds: 900, loadId: 1 });
    expect(harness.audioPlayer.isAudible).toBe(false);
    expect(harness.getStatus('radio')).toBe('paused');
  });

  it('does not undo a lock-screen Play after its deadline', () => {
    harness.audioPlayer.pressLockScreenPause();
    advanceClockOnly(1_000_000);
    harness.audioPlayer.pressLockScreenPlay();
    jest.advanceTimersByTime(1000);
    expect(harness.getStatus('radio')).toBe('playing');
  });

  it('keeps running when the station changes', async () => {
    await harness.startStream('radio', createItem('b'));
    jest.advanceTimersByTime(900_000);
    expect(harness.getStatus('radio')).toBe('paused');
  });

  it('leaves TV playing', async () => {
    await harness.startStream('tv');
    jest.advanceTimersByTime(900_000);
    expect(harness.getStatus('tv')).toBe('playing');
  });

  it('can be cancelled', () => {
    harness.controller.setSleepTimer(null);
    jest.advanceTimersByTime(1_000_000);
    expect(harness.getStatus('radio')).toBe('playing');
  });

  it('is cancelled by Stop', () => {
    harness.controller.stop('radio');
    expect(harness.controller.getState().sleepDeadline).toBeNull();
  });
});
