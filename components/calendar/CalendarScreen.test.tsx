import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '@/dev/stand-ins';
import { advanceTime, renderApp } from '@/tests/render-app';
import { swipeHorizontally } from '@/tests/swipe';
import { pressButton, pressControl } from '@/tests/user-actions';

const NOW = '2027-10-12T11:40:00+05:30';
const CHENNAI_ID = '1264527';

function renderCalendar(query = '', options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ url: `/calendar${query}`, now: NOW, ...options });
}

describe('the month', () => {
  test('a cell reads out its date, tithi and festivals', async () => {
    await renderCalendar();
    const name = 'Friday, 29 October, Amavasya, Diwali';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('the header names the regional months and year', async () => {
    await renderCalendar();
    expect(screen.getByText('Ashvina – Kartika · Vikram Samvat 2084')).toBeOnTheScreen();
  });

  test('a solar style shows its day in the cell', async () => {
    await renderCalendar('', {
      now: '2027-01-20T10:00:00+05:30',
      settings: { cityId: CHENNAI_ID },
    });
    const pongalCell = screen.getByRole('button', { name: /^Friday, 15 January/ });
    expect(within(pongalCell).getByText('1')).toBeOnTheScreen();
  });

  test('an arrow shows the next month', async () => {
    await renderCalendar();
    await pressButton('Next month');
    expect(screen.getByText('November 2027')).toBeOnTheScreen();
  });

  test.each([
    ['en', -120],
    ['ur', 120],
  ] as const)('in %s a swipe of %d points shows the next month', async (language, distance) => {
    await renderCalendar('', { now: '2027-12-12T10:00:00+05:30', settings: { language } });
    await swipeHorizontally('calendar-month', distance);
    expect(screen.getByRole('button', { name: /^\S+ 2028, / })).toBeOnTheScreen();
  });

  test('a swipe stops at the last supported month', async () => {
    await renderCalendar('', { now: '2100-12-12T10:00:00+05:30' });
    await swipeHorizontally('calendar-month', -120);
    expect(screen.getByText('December 2100')).toBeOnTheScreen();
  });

  test('the title jumps to any month', async () => {
    await renderCalendar();
    await pressButton(/Choose a month/);
    await pressButton('March');
    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });

  test('Today returns to the current month', async () => {
    await renderCalendar();
    await pressButton('Previous month');
    await pressButton('Today');
    expect(screen.getByText('October 2027')).toBeOnTheScreen();
  });

  test("another region's festival is listed on request", async () => {
    await renderCalendar();
    expect(screen.queryByText('Kali Puja')).toBeNull();
    await pressButton('Other festivals');
    expect(screen.getByText('Kali Puja')).toBeOnTheScreen();
  });

  test('at 200% text the days are a list with whole tithi names', async () => {
    const services = createFakeServices();
    services.systemPreferences.fontScale = 2;
    await renderCalendar('', { services });
    expect(screen.getByText('Krishna Trayodashi')).toBeOnTheScreen();
  });

  test.each(['2027-02-30', '2101-01-01', 'diwali'])(
    'the link date %s is explained',
    async (date) => {
      await renderCalendar(`?date=${date}`);
      expect(screen.getByText(/no valid date/)).toBeOnTheScreen();
    },
  );
});

describe('the Day sheet', () => {
  test('says what decides a festival date', async () => {
    await renderCalendar();
    await pressButton(/^Friday, 29 October/);
    expect(screen.getByText('Date set by Kartika Amavasya at dusk.')).toBeOnTheScreen();
  });

  test('opened by a link shows its month behind it', async () => {
    await renderCalendar('?date=2031-03-09');
    expect(screen.getByText('March 2031', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('hides the screen behind it from screen readers', async () => {
    await renderCalendar('?date=2027-10-29');
    expect(screen.queryByRole('button', { name: 'Next month' })).toBeNull();
  });

  test('names Amavasya once', async () => {
    await renderCalendar('?date=2027-10-29');
    expect(screen.getAllByText('Amavasya')).toHaveLength(1);
  });

  test("shows the Sun's entry into Makara on the card of Makar Sankranti", async () => {
    await renderCalendar('?date=2027-01-15');
    expect(screen.getByText(/^The Sun enters Makara: .*14 Jan$/)).toBeOnTheScreen();
  });

  test('shows a skipped tithi', async () => {
    await renderCalendar('?date=2027-10-24');
    expect(screen.getByText(/A skipped tithi/)).toBeOnTheScreen();
  });

  test('gives an Ekadashi its time to break the fast and its tradition', async () => {
    await renderCalendar('?date=2027-10-25');
    expect(screen.getByText(/^Break the fast: .+, 26 Oct$/)).toBeOnTheScreen();
    expect(screen.getByText('Follows the Smarta (householder) tradition.')).toBeOnTheScreen();
  });

  test('has no reminder switch for a past festival', async () => {
    await renderCalendar('?date=2027-10-09');
    expect(screen.queryByText('Remind me')).toBeNull();
  });

  test('labels its times as IST on a phone in another zone', async () => {
    const services = createFakeServices();
    services.clock.utcOffsetMs = 0;
    await renderCalendar('?date=2027-10-29', { services });
    expect(screen.getByText(/\(IST\)/)).toBeOnTheScreen();
  });

  test("links to that date's Panchang", async () => {
    await renderCalendar('?date=2027-10-29');
    await pressButton("Open this day's panchang");
    expect(screen.getByText('Friday, 29 October 2027')).toBeOnTheScreen();
  });
});

describe('Find a festival', () => {
  async function searchFor(query: string) {
    await renderCalendar();
    await pressButton('Find a festival');
    fireEvent.changeText(screen.getByLabelText('Search festivals'), query);
    await advanceTime();
  }

  test('a query in another script opens the Day sheet', async () => {
    await searchFor('பொங்கல்');
    await pressButton(/^Pongal, /);
    expect(screen.getByRole('heading', { name: 'Friday, 15 January' })).toBeOnTheScreen();
  });

  test('an unknown name shows the empty state', async () => {
    await searchFor('zzzz');
    expect(screen.getByText('No festival found')).toBeOnTheScreen();
  });

  test('the next year keeps the query', async () => {
    await searchFor('republic');
    await pressButton('Next year');
    const name = 'Republic Day, Wednesday, 26 January 2028';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('the fasting filter lists fasting days', async () => {
    await renderApp({ url: '/festivals' });
    await pressControl('radio', 'Fasting days');
    expect(screen.getByText('Shattila Ekadashi')).toBeOnTheScreen();
  });

  test('its Panchang link returns to the one set of tabs', async () => {
    await searchFor('republic');
    await pressButton(/^Republic Day, /);
    await pressButton("Open this day's panchang");
    expect(screen.getByText('Tuesday, 26 January 2027')).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });
});

test('More lists the next three festivals', async () => {
  await renderApp({ url: '/more', now: '2027-10-23T10:00:00+05:30' });
  const rows = screen.getAllByRole('button', { name: /October 2027$/ });
  expect(rows.map((row) => row.props.accessibilityLabel as string)).toEqual([
    'Dhanteras, Wednesday, 27 October 2027',
    'Naraka Chaturdashi, Thursday, 28 October 2027',
    'Diwali, Friday, 29 October 2027',
  ]);
});
