import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/stand-ins';
import { advanceTime, renderApp } from '@/tests/render-app';
import { pressButton } from '@/tests/user-actions';

const MINUTE_MS = 60_000;
const CHENNAI_ID = '1264527';

describe('periods', () => {
  // Drik Panchang, New Delhi, Monday 24 January 2022: Rahu Kalam 08:33–09:53.
  test('acceptance check 2: Rahu Kalam on a Monday in Delhi is the second eighth, in IST', async () => {
    await renderApp({ url: '/?date=2022-01-24' });
    expect(screen.getByLabelText('Rahu Kalam, Unfavourable, 8:33 – 9:53 AM')).toBeOnTheScreen();
  });

  test('Abhijit Muhurta reads "None today" on a Wednesday', async () => {
    await renderApp({ url: '/?date=2022-01-26' });
    expect(screen.getByLabelText('Abhijit Muhurta, Favourable, None today')).toBeOnTheScreen();
  });

  test('the next period is announced with its start', async () => {
    await renderApp({ now: '2022-01-24T08:00:00+05:30' });
    expect(screen.getByLabelText('Next: Rahu Kalam, Starts 8:33 AM · in 33 min')).toBeOnTheScreen();
  });

  test('a period is highlighted when its minute arrives', async () => {
    await renderApp({ now: '2022-01-24T08:32:00+05:30' });
    await advanceTime(MINUTE_MS);
    expect(
      screen.getByLabelText('Rahu Kalam, Unfavourable, Now, 8:33 – 9:53 AM'),
    ).toBeOnTheScreen();
  });

  // Drik Panchang lists Amrit Kalam of 24 January 2022 at 04:36–06:11 on the 25th.
  test("before sunrise the previous day's active period is shown", async () => {
    await renderApp({ now: '2022-01-25T05:00:00+05:30' });
    expect(screen.getByText('Amrit Kalam now')).toBeOnTheScreen();
  });

  test('a tap on a period explains it', async () => {
    await renderApp();
    await pressButton(/^Yamagandam, /);
    expect(await screen.findByText(/linked with Yama/)).toBeOnTheScreen();
  });
});

describe('limbs and moon', () => {
  test('a tithi that touches no sunrise is listed', async () => {
    await renderApp({ url: '/?date=2027-07-29' });
    expect(
      screen.getByLabelText(/^Tithi, Dashami, .*then Ekadashi, until .*30 Jul, then Dwadashi$/),
    ).toBeOnTheScreen();
  });

  test('before sunrise the vara that still runs is named', async () => {
    await renderApp({ now: '2022-01-24T05:00:00+05:30' });
    expect(screen.getByText('It is still Ravivara until sunrise at 7:13 AM.')).toBeOnTheScreen();
  });

  test('a tap on a limb explains it', async () => {
    await renderApp();
    await pressButton(/^Karana, /);
    expect(await screen.findByText(/half of a tithi/)).toBeOnTheScreen();
  });

  test('an absent moonset is stated', async () => {
    await renderApp({ url: '/?date=2027-01-15' });
    expect(screen.getByText('No moonset today')).toBeOnTheScreen();
  });
});

describe('date', () => {
  test('acceptance check 3: the panchang a year ahead computes offline', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);
    await renderApp({ services });
    await pressButton('Pick a date');
    for (const name of [/Choose a year/, '2028', 'January', '15 January 2028'])
      await pressButton(name);
    expect(screen.getByText('Saturday, 15 January 2028')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Vara, Shanivara/)).toBeOnTheScreen();
  });

  test('the screen moves to the new date at midnight', async () => {
    await renderApp({ now: '2027-01-15T23:59:30+05:30' });
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Saturday, 16 January 2027')).toBeOnTheScreen();
  });

  test('the screen follows a changed clock on return from the background', async () => {
    const { appState } = await renderApp();
    act(() => appState.setForeground(false));
    jest.setSystemTime(new Date('2026-12-25T09:00:00+05:30'));
    act(() => appState.setForeground(true));
    expect(screen.getByText('Friday, 25 December 2026')).toBeOnTheScreen();
  });

  test('"Go to today" returns from another date', async () => {
    await renderApp();
    await pressButton('Next day');
    await pressButton('Go to today');
    expect(screen.getByText('Friday, 15 January 2027')).toBeOnTheScreen();
  });

  test.each([
    ['1900-01-01', 'Previous day'],
    ['2100-12-31', 'Next day'],
  ])('on %s, "%s" is disabled', async (date, name) => {
    await renderApp({ url: `/?date=${date}` });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('an invalid date in a link shows today and says why', async () => {
    await renderApp({ url: '/?date=2027-02-30' });
    expect(screen.getByText('Friday, 15 January 2027')).toBeOnTheScreen();
    expect(screen.getByText(/That date is not available/)).toBeOnTheScreen();
  });

  test('times are labelled as IST when the phone is in another time zone', async () => {
    const services = createFakeServices();
    services.clock.utcOffsetMs = 0;
    await renderApp({ services });
    expect(screen.getByText(/Indian Standard Time/)).toBeOnTheScreen();
  });
});

describe('regional almanac', () => {
  test('in Chennai the hero leads with the Tamil solar date and Pongal', async () => {
    await renderApp({ url: '/?date=2026-01-15', settings: { cityId: CHENNAI_ID } });
    expect(screen.getByRole('heading', { name: 'Thai 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Pongal/ })).toBeOnTheScreen();
  });

  test('a Tamil style offers Gowri Nalla Neram', async () => {
    await renderApp({ settings: { calendarStyle: 'tamil-vakya' } });
    await pressButton(/^Gowri Nalla Neram/);
    expect(screen.getByRole('radio', { name: 'Gowri Nalla Neram' })).toBeChecked();
  });

  test('another style does not offer Gowri Nalla Neram', async () => {
    await renderApp();
    expect(screen.queryByText('Gowri Nalla Neram')).toBeNull();
  });

  // A day's first Hora belongs to the weekday's planet.
  test('the current Hora is named on the Panchang', async () => {
    await renderApp({ now: '2022-01-24T07:30:00+05:30' });
    expect(screen.getByLabelText(/^Hora, Moon until /)).toBeOnTheScreen();
  });

  // A Monday's first Choghadiya is Amrit.
  test('the current Choghadiya is highlighted', async () => {
    await renderApp({ url: '/good-times?table=choghadiya', now: '2022-01-24T08:00:00+05:30' });
    expect(screen.getAllByLabelText('Amrit, Favourable, Now, 7:13 – 8:33 AM')[0]).toBeOnTheScreen();
  });

  test('the shared text carries the city, the date and the times', async () => {
    const { sharing } = await renderApp({ url: '/?date=2022-01-24' });
    await pressButton('Share this day');
    expect(sharing.sharedTexts[0].split('\n')).toEqual(
      expect.arrayContaining([
        '🙏 Panchang · Delhi',
        'Monday, 24 January 2022',
        '🌅 Sunrise: 7:13\u00A0AM',
        '⛔ Rahu Kalam: 8:33 – 9:53\u00A0AM',
      ]),
    );
  });
});
