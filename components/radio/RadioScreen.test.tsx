import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import { createFakeServices, type FakeServices } from '@/dev/stand-ins';
import { MS_PER_MINUTE } from '@/lib/civil-date';
import type { Settings } from '@/lib/settings/settings-store';
import { createStation, STATIONS } from '@/tests/fixtures/catalog/entries';
import { advanceTime, renderApp } from '@/tests/render-app';

const RESPONSE_TIME_MS = 200;
const PUNE_ROW = 'Akashvani Pune, Marathi · Maharashtra';

let services: FakeServices;

async function openRadio(settings: Partial<Settings> = {}) {
  await renderApp({ url: '/radio', services, settings });
  await advanceTime(RESPONSE_TIME_MS);
  await advanceTime(RESPONSE_TIME_MS);
}

async function restartApp() {
  screen.unmount();
  await openRadio();
}

async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(RESPONSE_TIME_MS);
}

async function setSleepTimer(label: string) {
  await pressControl('button', 'Sleep timer');
  await pressControl('button', label);
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search stations'), text);
}

function listStationLabels(): unknown[] {
  return screen
    .queryAllByRole('button', { name: / · / })
    .map((row) => row.props.accessibilityLabel);
}

function getPlayerBar() {
  return within(screen.getByLabelText('Radio player'));
}

beforeEach(() => {
  jest.spyOn(console, 'info').mockImplementation();
  services = createFakeServices();
  services.fakeCatalog.stations = STATIONS;
});

describe('the station list', () => {
  test('acceptance check 9: Marathi and "pune" list only matching Marathi stations', async () => {
    await openRadio();
    await pressControl('radio', 'Marathi');
    typeQuery('pune');
    expect(listStationLabels()).toEqual([PUNE_ROW]);
  });

  test('a region chip lists only that region', async () => {
    await openRadio();
    await pressControl('radio', 'Goa');
    expect(listStationLabels()).toEqual(['Akashvani Panaji, Marathi · Goa']);
  });

  test('names an unknown language and region without their codes', async () => {
    services.fakeCatalog.stations = [createStation({ language: 'sat', region: 'IN-ZZ' })];
    await openRadio();
    expect(listStationLabels()).toEqual(['Akashvani Pune, Other · Other regions']);
  });

  test('a search without a match says so', async () => {
    await openRadio();
    typeQuery('zzzz');
    expect(screen.getByText('No station matches your search')).toBeOnTheScreen();
  });

  test('a filtered search without a match offers to search all stations', async () => {
    await openRadio();
    await pressControl('radio', 'Tamil');
    typeQuery('nagpur');
    await pressControl('button', 'Search all stations');
    expect(listStationLabels()).toEqual(['Akashvani Nagpur, Marathi · Maharashtra']);
  });

  test('a favourite is listed first after a restart', async () => {
    await openRadio();
    await pressControl('switch', 'Favourite: Akashvani Madurai');
    await restartApp();
    expect(screen.getByText('Favourites')).toBeOnTheScreen();
    expect(listStationLabels()[0]).toBe('Akashvani Madurai, Tamil · Tamil Nadu');
  });

  test('the last station is listed first after a restart', async () => {
    await openRadio();
    await pressControl('button', PUNE_ROW);
    await restartApp();
    expect(screen.getByText('Last played')).toBeOnTheScreen();
    expect(listStationLabels()[0]).toBe(PUNE_ROW);
  });

  test('pull to refresh shows a changed catalog', async () => {
    await openRadio();
    services.fakeCatalog.stations = [createStation()];
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(RESPONSE_TIME_MS);
    expect(listStationLabels()).toEqual([PUNE_ROW]);
  });
});

describe('when the server fails', () => {
  test('a slow server shows the skeleton', async () => {
    services.fakeCatalog.behavior = 'hang';
    await openRadio();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('without a cache, Retry on "Connect to load channels" loads the list', async () => {
    services.fakeCatalog.behavior = 'drop';
    await openRadio();
    expect(screen.getByText('Connect to load channels')).toBeOnTheScreen();

    services.fakeCatalog.behavior = 'ok';
    await pressControl('button', 'Retry');

    expect(listStationLabels()).toHaveLength(STATIONS.length);
  });

  test('the saved copy shows with its date', async () => {
    await openRadio();
    services.fakeCatalog.behavior = 'html';
    await restartApp();
    expect(screen.getByText(/saved on 15 January/)).toBeOnTheScreen();
    expect(listStationLabels()).toHaveLength(STATIONS.length);
  });
});

describe('the player bar', () => {
  async function playPune(streamUrl = 'https://streams.test/radio/live.m3u8') {
    services.fakeCatalog.stations = [createStation({ streamUrl })];
    await openRadio();
    await pressControl('button', PUNE_ROW);
  }

  test('stays on another tab', async () => {
    await playPune();
    act(() => router.navigate('/more'));
    await advanceTime(RESPONSE_TIME_MS);
    expect(getPlayerBar().getByText('Akashvani Pune')).toBeOnTheScreen();
  });

  test('Pause silences the station', async () => {
    await playPune();
    await pressControl('button', 'Pause');
    expect(services.audioPlayer.isAudible).toBe(false);
    expect(getPlayerBar().getByText('Paused')).toBeOnTheScreen();
  });

  test('Play resumes a station that the lock screen paused', async () => {
    await playPune();
    act(() => services.audioPlayer.pressLockScreenPause());
    await pressControl('button', 'Play');
    expect(services.audioPlayer.isAudible).toBe(true);
  });

  test('Stop removes the bar', async () => {
    await playPune();
    await pressControl('button', 'Stop');
    expect(screen.queryByLabelText('Radio player')).toBeNull();
  });

  test('shows "Connecting" until the stream answers', async () => {
    await playPune('https://streams.test/stall');
    expect(getPlayerBar().getByText(/^Connecting/)).toBeOnTheScreen();
  });

  test('shows "Reconnecting" after a dropped connection', async () => {
    await playPune();
    await act(async () => services.audioPlayer.dropConnection());
    expect(getPlayerBar().getByText('Reconnecting…')).toBeOnTheScreen();
  });

  test('a 404 shows "not broadcasting", and Retry loads the stream again', async () => {
    await playPune('https://streams.test/status/404');
    expect(getPlayerBar().getByText('This station is not broadcasting now')).toBeOnTheScreen();
    await pressControl('button', 'Retry');
    expect(services.audioPlayer.loadCount).toBe(2);
  });

  test('shows "No connection" without a network', async () => {
    services.connectivity.setOnline(false);
    services.audioPlayer.isReachable = false;
    await playPune();
    expect(getPlayerBar().getByText('No connection')).toBeOnTheScreen();
  });

  test("the lock screen has the station's name in the reader's script", async () => {
    await openRadio({ language: 'mr' });
    await pressControl('button', /^आकाशवाणी पुणे,/);
    expect(services.audioPlayer.lockScreenMetadata?.title).toBe('आकाशवाणी पुणे');
  });

  test('shows the sleep timer', async () => {
    await playPune();
    await setSleepTimer('30 min');
    expect(getPlayerBar().getByText('Live · stops in 30 min')).toBeOnTheScreen();
  });

  test('drops the countdown when the sleep timer is turned off', async () => {
    await playPune();
    await setSleepTimer('30 min');
    await setSleepTimer('Turn off timer');
    expect(getPlayerBar().getByText('Live')).toBeOnTheScreen();
  });
});

test('the sleep timer counts down', async () => {
  await openRadio();
  await setSleepTimer('30 min');
  await advanceTime(2 * MS_PER_MINUTE);
  await pressControl('button', 'Sleep timer');
  expect(screen.getByText('The radio stops in 28 min.')).toBeOnTheScreen();
});

test('the Panchang opens while the server hangs', async () => {
  services.fakeCatalog.behavior = 'hang';
  await renderApp({ services });
  expect(screen.getAllByText(/Rahu Kalam/)).not.toHaveLength(0);
});
