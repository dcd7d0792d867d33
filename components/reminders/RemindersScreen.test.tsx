import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices, type FakeServices } from '@/dev/stand-ins';
import { MS_PER_MINUTE } from '@/lib/civil-date';
import { type ReminderSelection, REMINDERS_STORE } from '@/lib/reminders/reminders-store';
import { RECONCILE_DELAY_MS } from '@/lib/reminders/RemindersProvider';
import { DIWALI, DIWALI_ID } from '@/tests/reminders-harness';
import { advanceTime, renderApp } from '@/tests/render-app';
import { swipeHorizontally } from '@/tests/swipe';
import { pressButton, pressControl } from '@/tests/user-actions';

const NOW = '2027-10-12T11:40:00+05:30';
const DIWALI_SHEET_URL = '/calendar?date=2027-10-29';
const DIWALI_SWITCH = /^Remind me of Diwali, /;
const DIWALI_ROW = 'Diwali, 29 October, 6:00 PM on the day before';

function createServices(selection: Partial<ReminderSelection> = { singles: [DIWALI] }) {
  const services = createFakeServices();
  services.notifications.permission = 'granted';
  services.storage.items.set(REMINDERS_STORE.key, JSON.stringify({ version: 1, data: selection }));
  return services;
}

async function launch(url: string, services = createFakeServices(), now = NOW) {
  await renderApp({ url, now, services });
  await advanceTime(RECONCILE_DELAY_MS);
  await advanceTime();
  return services;
}

async function returnToForeground({ appState }: FakeServices) {
  act(() => appState.setForeground(true));
  await advanceTime();
}

test('acceptance check 4: a reminder is listed for 18:00 on the day before, and deleting it cancels its notification', async () => {
  const { notifications } = await launch(DIWALI_SHEET_URL, createServices({}));
  await pressControl('switch', DIWALI_SWITCH);
  expect(notifications.scheduled.get(DIWALI_ID)?.notifyAt).toBe(
    Date.parse('2027-10-28T18:00:00+05:30'),
  );

  act(() => router.navigate('/reminders'));
  const row = await screen.findByRole('button', { name: DIWALI_ROW });
  expect(within(row).getByText('28 October at 6:00 PM')).toBeOnTheScreen();

  await pressButton('Delete the reminder for Diwali');
  expect(notifications.scheduled.size).toBe(0);
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

describe('the Remind me switch', () => {
  test('is disabled and says why once 18:00 arrives', async () => {
    await launch(DIWALI_SHEET_URL, createFakeServices(), '2027-10-28T17:59:00+05:30');
    await advanceTime(MS_PER_MINUTE);
    expect(screen.getByRole('switch', { name: /^Remind me of Diwali, Too late/ })).toBeDisabled();
  });

  test('is on for a festival of a selected series', async () => {
    await launch(DIWALI_SHEET_URL, createServices({ series: ['main-festivals'] }));
    expect(screen.getByRole('switch', { name: DIWALI_SWITCH })).toBeChecked();
  });

  test('stays off and says so when scheduling fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { notifications } = await launch(DIWALI_SHEET_URL);
    notifications.shouldFailScheduling = true;
    await pressControl('switch', DIWALI_SWITCH);
    expect(screen.getByRole('switch', { name: DIWALI_SWITCH })).not.toBeChecked();
    expect(screen.getByText(/could not be set/)).toBeOnTheScreen();
  });

  test('offers to turn reminders on while the master switch is off', async () => {
    await renderApp({ url: DIWALI_SHEET_URL, now: NOW, settings: { remindersEnabled: false } });
    expect(screen.getByRole('switch', { name: DIWALI_SWITCH })).toBeDisabled();
    await pressButton('Turn on');
    expect(screen.getByRole('switch', { name: DIWALI_SWITCH })).toBeEnabled();
  });
});

describe('a denied permission', () => {
  async function denyFromBell() {
    const services = await launch('/calendar');
    services.notifications.promptResult = 'denied';
    await pressControl('switch', 'Remind me of Diwali');
    return services;
  }

  test('is explained with a link to the system settings', async () => {
    const { links } = await denyFromBell();
    await pressButton('Open phone settings');
    expect(links.settingsOpenCount).toBe(1);
  });

  test('is explained once when the switch in the Day sheet asked for it', async () => {
    const { notifications } = await launch(DIWALI_SHEET_URL);
    notifications.promptResult = 'denied';
    await pressControl('switch', DIWALI_SWITCH);
    expect(screen.getAllByText(/Notifications are off/)).toHaveLength(1);
  });

  test('is checked again on return', async () => {
    const services = await denyFromBell();
    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    services.notifications.permission = 'granted';
    await returnToForeground(services);
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('marks a stored reminder as not set', async () => {
    const services = await launch('/reminders', createServices());
    services.notifications.permission = 'denied';
    await returnToForeground(services);
    expect(screen.getByText('Not set on this phone')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('a swipe deletes a reminder', async () => {
    const { notifications } = await launch('/reminders', createServices());
    await swipeHorizontally(`reminder-${DIWALI_ID}`, -200);
    expect(notifications.scheduled.size).toBe(0);
  });

  test('a short swipe keeps a reminder', async () => {
    const { notifications } = await launch('/reminders', createServices());
    await swipeHorizontally(`reminder-${DIWALI_ID}`, -40);
    expect(notifications.scheduled.size).toBe(1);
  });

  test('an accessibility action deletes a reminder', async () => {
    const { notifications } = await launch('/reminders', createServices());
    fireEvent(screen.getByRole('button', { name: DIWALI_ROW }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();
    expect(notifications.scheduled.size).toBe(0);
  });

  test('a reminder leaves when its time passes', async () => {
    await launch('/reminders', createServices(), '2027-10-28T17:59:00+05:30');
    await advanceTime(MS_PER_MINUTE);
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  test('a series switch adds its fasting days', async () => {
    await launch('/reminders');
    await pressButton(/^Repeating reminders/);
    await pressControl('switch', 'Ekadashi');
    expect(screen.getByText('Rama Ekadashi', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('the master switch', () => {
  test('cancels the reminders only after a confirmation', async () => {
    const { notifications } = await launch('/settings', createServices());
    await pressControl('switch', /^Festival reminders/);
    expect(notifications.scheduled.size).toBe(1);
    await pressButton('Turn off and delete');
    expect(notifications.scheduled.size).toBe(0);
  });

  test('needs no confirmation without reminders', async () => {
    await launch('/settings');
    await pressControl('switch', /^Festival reminders/);
    expect(screen.getByRole('switch', { name: /^Festival reminders/ })).not.toBeChecked();
  });
});

describe('a launch', () => {
  test('shows the Panchang before it schedules', async () => {
    const { notifications } = await renderApp({ now: NOW, services: createServices() });
    expect(screen.getByText('Tuesday, 12 October 2027')).toBeOnTheScreen();
    expect(notifications.scheduled.size).toBe(0);
  });

  test('names the next reminder in More', async () => {
    await launch('/more', createServices());
    expect(screen.getByText('Next: Diwali, 29 October')).toBeOnTheScreen();
  });

  test('whose storage cannot be read cancels nothing', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createServices();
    const request = { id: DIWALI_ID, title: '', body: '', notifyAt: Infinity, data: {} };
    services.notifications.scheduled.set(DIWALI_ID, request);
    services.storage.shouldFailReads = true;
    await launch('/', services);
    expect([...services.notifications.scheduled.keys()]).toEqual([DIWALI_ID]);
  });
});

describe('a tapped notification', () => {
  test('opens its day from a cold start', async () => {
    const services = createServices();
    services.notifications.tap({ date: DIWALI.date });
    await launch('/', services);
    expect(screen.getByRole('heading', { name: 'Friday, 29 October' })).toBeOnTheScreen();
  });

  test('opens its day from a stack screen', async () => {
    const { notifications } = await launch('/more');
    await pressButton(/^Settings/);
    act(() => notifications.tap({ date: DIWALI.date }));
    expect(await screen.findByRole('heading', { name: 'Friday, 29 October' })).toBeOnTheScreen();
  });

  test('with an invalid date opens the current month', async () => {
    const { notifications } = await launch('/');
    act(() => notifications.tap({ date: '2027-13-01' }));
    expect(await screen.findByText('October 2027')).toBeOnTheScreen();
  });
});
