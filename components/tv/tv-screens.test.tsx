import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createFakeServices, type FakeServices } from '@/dev/stand-ins';
import { STREAM_PATHS } from '@/dev/streams/stream-paths';
import type { Channel } from '@/lib/catalog/entries';
import { advanceTime, renderApp } from '@/tests/render-app';

const YOUTUBE_URL = 'https://www.youtube.com/@WION/live';

function createChannel(id: string, name: string, path: string): Channel {
  const names = { en: name, hi: `${name} हिन्दी` };
  const streamUrl = `https://streams.test${path}?${id}`;
  return { id, names, group: 'national', language: 'hi', streamUrl, externalUrl: null, order: 1 };
}

const CHANNELS: Channel[] = [
  createChannel('dd-news', 'DD News', STREAM_PATHS.tvHls),
  createChannel('dd-sports', 'DD Sports', STREAM_PATHS.tvHls),
  createChannel('dd-goa', 'DD Goa', STREAM_PATHS.notFound),
  {
    ...createChannel('yt-wion', 'WION', ''),
    group: 'external',
    streamUrl: null,
    externalUrl: YOUTUBE_URL,
  },
];

let services: FakeServices;

async function openTv(url = '/tv', language: 'en' | 'hi' = 'en'): Promise<void> {
  await renderApp({ url, services, settings: { language } });
  await advanceTime(300);
  await advanceTime(300);
}

async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(300);
}

function setWindow(orientation: 'portrait' | 'landscape'): void {
  const size =
    orientation === 'portrait' ? { width: 390, height: 844 } : { width: 844, height: 390 };
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

/** Testing Library also honours `accessibilityViewIsModal`, which only iOS has. */
function isHiddenOnAndroid(element: ReturnType<typeof screen.getByRole> | null): boolean {
  if (element === null) return false;
  return element.props['aria-hidden'] === true || isHiddenOnAndroid(element.parent);
}

beforeEach(() => {
  setWindow('portrait');
  services = createFakeServices();
  services.fakeCatalog.channels = CHANNELS;
});

describe('channel list', () => {
  it('acceptance check 5: a channel that answers 404 shows the offline message with Retry', async () => {
    await openTv();
    await press(/^DD Goa/);
    expect(screen.getByRole('alert')).toHaveTextContent('This channel is not broadcasting now');
    await press('Retry');
    expect(services.videoPlayer.loadCount).toBe(2);
  });

  it('acceptance check 6: an external channel opens YouTube and no player', async () => {
    await openTv();
    await press(/^WION/);
    expect(services.links.openedUrls).toEqual([YOUTUBE_URL]);
    expect(screen.queryByTestId('video-frame')).toBeNull();
  });

  it('says when YouTube cannot be opened', async () => {
    services.links.shouldFail = true;
    await openTv();
    await press(/^WION/);
    expect(screen.getByText('Could not open YouTube')).toBeVisible();
  });

  it("names the channels in the reader's language", async () => {
    await openTv('/tv', 'hi');
    expect(screen.getByText('DD News हिन्दी')).toBeVisible();
  });

  it('shows "No connection" for a channel tapped without a network', async () => {
    await openTv();
    act(() => services.connectivity.setOnline(false));
    await press(/^DD News/);
    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  });
});

describe('deep link', () => {
  it.each(['unknown', 'yt-wion'])('offers the list for channel id %s', async (channelId) => {
    await openTv(`/tv/${channelId}`);
    expect(screen.getByText('This channel is not available')).toBeVisible();
    await press('See all channels');
    expect(screen).toHavePathname('/tv');
  });

  it('asks for a connection when there is no catalog', async () => {
    services.fakeCatalog.behavior = 'not-found';
    await openTv('/tv/dd-news');
    expect(await screen.findByText('Connect to load channels')).toBeVisible();
  });
});

describe('with a channel playing', () => {
  beforeEach(() => openTv('/tv/dd-news'));

  it('acceptance check 7: it plays on in the mini-player, and rotating goes full screen', async () => {
    await press('Back');
    expect(queryButton('Open DD News')).toBeVisible();
    act(() => setWindow('landscape'));
    expect(queryButton('Exit full screen')).toBeVisible();
    expect(services.videoPlayer).toMatchObject({ isAudible: true, loadCount: 1 });
  });

  it('reopens from the mini-player without a reload', async () => {
    await press('Back');
    await press('Open DD News');
    expect(screen).toHavePathname('/tv/dd-news');
    expect(services.videoPlayer.loadCount).toBe(1);
  });

  it('closes from the mini-player, and locks portrait again', async () => {
    await press('Back');
    await press('Close video');
    expect(screen.queryByTestId('video-frame')).toBeNull();
    expect(services.videoPlayer.isAudible).toBe(false);
    expect(services.orientation.currentLock).toBe('portrait');
  });

  it('switches to a channel below the player, and Back still leads to the list', async () => {
    await press(/^DD Sports/);
    expect(services.videoPlayer.url).toContain('dd-sports');
    await press('Back');
    expect(screen).toHavePathname('/tv');
  });

  it('pauses and resumes', async () => {
    await press('Pause');
    expect(services.videoPlayer.isAudible).toBe(false);
    await press('Play');
    expect(services.videoPlayer.isAudible).toBe(true);
  });

  it('hides the controls after a few seconds, and shows them on a tap', async () => {
    await advanceTime(4000);
    expect(queryButton('Pause')).toBeNull();
    await press('Show controls');
    expect(queryButton('Pause')).toBeVisible();
  });

  it('keeps the controls for a screen reader', async () => {
    services.screenReader.isEnabled = () => Promise.resolve(true);
    await advanceTime(5000);
    expect(queryButton('Pause')).toBeVisible();
  });

  it('locks landscape for the full-screen button', async () => {
    await press('Full screen');
    expect(services.orientation.currentLock).toBe('landscape');
  });

  it('hides the tabs from a screen reader in full screen', () => {
    act(() => setWindow('landscape'));
    const tab = screen.getByLabelText('Radio', { includeHiddenElements: true });
    expect(isHiddenOnAndroid(tab)).toBe(true);
  });

  it("leaves full screen, but not the player, on Android's Back", () => {
    act(() => setWindow('landscape'));
    act(() => services.backButton.press());
    expect(queryButton('Exit full screen')).toBeNull();
    expect(services.orientation.currentLock).toBe('portrait');
    expect(screen).toHavePathname('/tv/dd-news');
  });

  it('follows the rotation again on the next screen after leaving full screen', async () => {
    await press('Full screen');
    await press('Exit full screen');
    await press('Back');
    expect(services.orientation.currentLock).toBe('auto');
  });

  it('pauses and hides on another tab', async () => {
    await press('More', 'tab');
    expect(services.videoPlayer.isAudible).toBe(false);
    expect(screen.queryByTestId('video-frame')).toBeNull();
  });

  it('is still paused on return to the TV tab', async () => {
    await press('More', 'tab');
    await press('TV', 'tab');
    expect(queryButton('Play')).toBeVisible();
    expect(services.videoPlayer.isAudible).toBe(false);
  });

  it('pauses under a screen that is pushed over the tabs', async () => {
    act(() => router.push('/settings/language'));
    await advanceTime(300);
    expect(services.videoPlayer.isAudible).toBe(false);
  });

  it('stops when a link opens an unknown channel', async () => {
    act(() => router.navigate('/tv/unknown'));
    await advanceTime(300);
    expect(screen.queryByTestId('video-frame')).toBeNull();
  });
});
