import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import type { MediaPlayer, MediaSource, PlayerEvent } from '../media';
import { createDeviceAudioPlayer } from './audio-player';
import SILENCE from './silence.wav';

const mockNativePlayer = {
  playing: false,
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  addListener: jest.fn<void, [string, (status: Partial<AudioStatus>) => void]>(),
  setActiveForLockScreen: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
  clearLockScreenControls: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockNativePlayer),
  setAudioModeAsync: jest.fn(() => Promise.resolve()),
}));

const isAndroid = Platform.OS === 'android';
const AUDIBLE = { playing: true, isLoaded: true, currentTime: 3 };

let player: MediaPlayer;
let events: PlayerEvent[];

function createSource(loadId: number): MediaSource {
  const streamUrl = `https://streams.test/${loadId}.m3u8`;
  return { loadId, streamUrl, title: `Station ${loadId}`, subtitle: 'Marathi' };
}

async function loadSource(loadId: number): Promise<void> {
  player.load(createSource(loadId));
  await jest.runAllTimersAsync();
}

function emitStatus(status: Partial<AudioStatus>, isPlayingNow = status.playing ?? false): void {
  mockNativePlayer.playing = isPlayingNow;
  mockNativePlayer.addListener.mock.lastCall?.[1]({ error: null, ...status });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  events = [];
  player = createDeviceAudioPlayer();
  player.subscribe((event) => events.push(event));
});

describe('load', () => {
  it('keeps one native player, which leaves the audio session active', async () => {
    await loadSource(1);
    player.stop();
    await loadSource(2);
    expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([
      [null, { updateInterval: 1000, keepAudioSessionActive: true }],
    ]);
  });

  it('pauses, sets the audio mode, replaces and plays, in that order', async () => {
    await loadSource(1);
    const { pause, replace, play } = mockNativePlayer;
    const callOrder = [pause, jest.mocked(setAudioModeAsync), replace, play].map(({ mock }) =>
      Number(mock.invocationCallOrder[0]),
    );
    expect(callOrder).not.toContain(NaN);
    expect(callOrder).toEqual([...callOrder].sort((first, second) => first - second));
  });

  it('sets the whole background audio mode', async () => {
    await loadSource(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  it('attaches only the last of two quick loads', async () => {
    player.load(createSource(1));
    await loadSource(2);
    expect(mockNativePlayer.replace.mock.calls).toEqual([[{ uri: 'https://streams.test/2.m3u8' }]]);
  });

  it.each(['pause', 'stop'] as const)('does not play after an early %s', async (command) => {
    player.load(createSource(1));
    player[command]();
    await jest.runAllTimersAsync();
    expect(mockNativePlayer.play).not.toHaveBeenCalled();
  });

  it('reports an exception from play as a failure', async () => {
    mockNativePlayer.play.mockImplementationOnce(() => {
      throw new Error('Session activation failed');
    });
    await loadSource(1);
    expect(events).toEqual([{ type: 'failed', loadId: 1 }]);
  });
});

describe('stop', () => {
  it('releases the stream by replacing it with silence', async () => {
    await loadSource(1);
    player.stop();
    expect(mockNativePlayer.replace).toHaveBeenLastCalledWith(SILENCE);
  });

  it('keeps a load in progress from attaching its stream', async () => {
    player.load(createSource(1));
    player.stop();
    await jest.runAllTimersAsync();
    expect(mockNativePlayer.replace.mock.calls).toEqual([[SILENCE]]);
  });

  it('pauses before it replaces, since iOS would play the replacement', async () => {
    await loadSource(1);
    jest.clearAllMocks();
    player.stop();
    const [pauseIndex] = mockNativePlayer.pause.mock.invocationCallOrder;
    expect(mockNativePlayer.replace.mock.invocationCallOrder[0]).toBeGreaterThan(pauseIndex ?? NaN);
  });
});

describe('status events', () => {
  beforeEach(() => loadSource(1));

  it.each([
    [AUDIBLE, { type: 'playing', positionSeconds: 3 }],
    [{ playing: true, isBuffering: true }, { type: 'buffering' }],
    [{ playing: false, isBuffering: true }, { type: 'buffering' }],
    [{ playing: false, isLoaded: true }, { type: 'paused' }],
    [{ error: 'Source error' }, { type: 'failed' }],
    [{ didJustFinish: true, isLoaded: true }, { type: 'failed' }],
  ])('reports %j as %j', (status, expected) => {
    emitStatus(status);
    expect(events).toEqual([{ ...expected, loadId: 1 }]);
  });

  it('does not report an unloaded player as paused', () => {
    emitStatus({ playing: false, isLoaded: false });
    expect(events).toEqual([]);
  });

  it('does not report the status after an error as a pause', () => {
    emitStatus({ error: 'Source error' });
    emitStatus({ playing: false, isLoaded: true });
    expect(events).toEqual([{ type: 'failed', loadId: 1 }]);
  });

  it("drops the previous station's events while the next one attaches", () => {
    player.load(createSource(2));
    emitStatus({ error: 'Source error' });
    expect(events).toEqual([]);
  });

  it('drops a progress event that was queued before a pause', () => {
    player.pause();
    emitStatus(AUDIBLE, false);
    expect(events).toEqual([]);
  });

  it('reports playback that the system resumes after Stop', () => {
    player.stop();
    emitStatus(AUDIBLE);
    expect(events).toMatchObject([{ type: 'playing' }]);
  });

  it('reclaims the audio focus (Android) or mode (iOS) each time sound starts', () => {
    const reclaim = isAndroid ? mockNativePlayer.play : jest.mocked(setAudioModeAsync);
    reclaim.mockClear();
    [AUDIBLE, AUDIBLE, { isBuffering: true }, AUDIBLE].forEach((status) => emitStatus(status));
    expect(reclaim).toHaveBeenCalledTimes(2);
  });
});

describe('lock screen', () => {
  it('shows a live stream without seek buttons', async () => {
    await loadSource(1);
    expect(mockNativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: 'Station 1', artist: 'Marathi' },
      { isLiveStream: true, showSeekForward: false, showSeekBackward: false },
    );
  });

  it('is activated once across five station changes', async () => {
    for (const loadId of [1, 2, 3, 4, 5, 6]) await loadSource(loadId);
    expect(mockNativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
    expect(mockNativePlayer.updateLockScreenMetadata).toHaveBeenLastCalledWith({
      title: 'Station 6',
      artist: 'Marathi',
    });
  });

  it('is kept through an error and a pause', async () => {
    await loadSource(1);
    emitStatus({ error: 'Source error' });
    player.pause();
    await loadSource(2);
    expect(mockNativePlayer.clearLockScreenControls).not.toHaveBeenCalled();
  });

  it('is cleared by Stop and activated again on Android only', async () => {
    await loadSource(1);
    player.stop();
    await loadSource(2);
    expect(mockNativePlayer.clearLockScreenControls).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    expect(mockNativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(isAndroid ? 2 : 1);
  });

  it('waits for the foreground before it is activated', async () => {
    AppState.currentState = 'background';
    await loadSource(1);
    expect(mockNativePlayer.setActiveForLockScreen).not.toHaveBeenCalled();
    AppState.currentState = 'active';
    emitStatus(AUDIBLE);
    expect(mockNativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });
});
