import { render } from '@testing-library/react-native';
import { createVideoPlayer, VideoView } from 'expo-video';

import type { PlayerEvent, VideoPlayer } from '../media';
import { createDeviceVideoPlayer } from './video-player';

type NativeListener = (payload: { status: string }) => void;

const listeners = new Map<string, NativeListener>();
/** Resolves each `replaceAsync` call, which waits for the network on iOS. */
let replaceResolvers: (() => void)[];

function createNativePlayer() {
  return {
    playing: false,
    status: 'idle',
    currentTime: 3,
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn(() => new Promise<void>((resolve) => replaceResolvers.push(resolve))),
    addListener: (name: string, listener: NativeListener) => listeners.set(name, listener),
  };
}

let mockNativePlayer: ReturnType<typeof createNativePlayer>;

jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(() => mockNativePlayer),
  VideoView: jest.fn(() => null),
}));

let player: VideoPlayer;
let events: PlayerEvent[];

function startLoad(loadId: number, streamUrl = 'https://streams.test/index.m3u8'): void {
  player.load({ loadId, streamUrl, title: 'DD News', subtitle: 'Hindi' });
}

async function resolveReplace(index: number): Promise<void> {
  replaceResolvers[index]?.();
  await jest.runAllTimersAsync();
}

function emitNative(name: string, state: { playing?: boolean; status?: string } = {}): void {
  Object.assign(mockNativePlayer, state);
  listeners.get(name)?.({ status: mockNativePlayer.status });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  replaceResolvers = [];
  mockNativePlayer = createNativePlayer();
  events = [];
  player = createDeviceVideoPlayer();
  player.subscribe((event) => events.push(event));
});

describe('load', () => {
  it.each([
    ['https://streams.test/index.m3u8?token=1', 'hls'],
    ['https://streams.test/clip.mp4', 'auto'],
  ])('gives %s the content type %s', (uri, contentType) => {
    startLoad(1, uri);
    expect(mockNativePlayer.replaceAsync).toHaveBeenCalledWith({ uri, contentType });
  });

  it('silences the previous channel at once, and plays after the replacement', async () => {
    startLoad(1);
    expect(mockNativePlayer.pause).toHaveBeenCalled();
    expect(mockNativePlayer.play).not.toHaveBeenCalled();
    await resolveReplace(0);
    expect(mockNativePlayer.play).toHaveBeenCalled();
  });

  it.each([
    ['another load', () => startLoad(2)],
    ['pause', () => player.pause()],
    ['stop', () => player.stop()],
  ])('does not play a source that resolves after %s', async (_name, interrupt) => {
    startLoad(1);
    interrupt();
    await resolveReplace(0);
    expect(mockNativePlayer.play).not.toHaveBeenCalled();
  });

  it('reports an error that arrives before the replacement resolves', async () => {
    startLoad(1);
    emitNative('statusChange', { status: 'error' });
    await resolveReplace(0);
    expect(events).toEqual([{ type: 'failed', loadId: 1 }]);
  });

  it("ignores the previous channel's late error", async () => {
    startLoad(1);
    emitNative('statusChange', { status: 'error' });
    emitNative('statusChange', { status: 'loading' });
    await resolveReplace(0);
    expect(events).toEqual([]);
  });

  it('reports a rejected replacement', async () => {
    mockNativePlayer.replaceAsync.mockRejectedValueOnce(new Error('Unsupported source'));
    startLoad(1);
    await jest.runAllTimersAsync();
    expect(events).toEqual([{ type: 'failed', loadId: 1 }]);
  });
});

describe('while playing', () => {
  beforeEach(async () => {
    startLoad(1);
    await resolveReplace(0);
    emitNative('playingChange', { playing: true, status: 'readyToPlay' });
  });

  it('has reported the start', () => {
    expect(events).toEqual([{ type: 'playing', positionSeconds: 3, loadId: 1 }]);
  });

  it.each([
    ['timeUpdate', {}, ['playing']],
    ['timeUpdate', { playing: false }, []],
    ['playingChange', { playing: false }, ['paused']],
    ['playingChange', { playing: false, status: 'loading' }, []],
    ['statusChange', { status: 'loading' }, ['buffering']],
    ['statusChange', { status: 'error' }, ['failed']],
    ['playToEnd', {}, ['failed']],
  ])('reports %s with %j as %j', (name, state, expectedTypes) => {
    emitNative(name, state);
    expect(events.slice(1).map(({ type }) => type)).toEqual(expectedTypes);
  });

  it('empties the player on stop, and reuses it', () => {
    player.stop();
    expect(mockNativePlayer.replaceAsync).toHaveBeenLastCalledWith(null);
    startLoad(2);
    expect(createVideoPlayer).toHaveBeenCalledTimes(1);
  });

  it("sets no property that takes the radio's audio focus or lock-screen controls", () => {
    expect(mockNativePlayer).toHaveProperty('audioMixingMode', 'auto');
    expect(mockNativePlayer).not.toHaveProperty('showNowPlayingNotification');
    expect(mockNativePlayer).not.toHaveProperty('staysActiveInBackground');
  });
});

test('the view is a texture view without native controls', () => {
  render(<player.View />);
  expect(jest.mocked(VideoView).mock.lastCall?.[0]).toMatchObject({
    player: mockNativePlayer,
    surfaceType: 'textureView',
    nativeControls: false,
  });
});
