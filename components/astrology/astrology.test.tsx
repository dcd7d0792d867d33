import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '@/dev/stand-ins';
import { pickDate, typeInField } from '@/tests/form-actions';
import { advanceTime, renderApp } from '@/tests/render-app';
import { pressButton, pressControl } from '@/tests/user-actions';

const STORAGE_KEY = 'dinavani.birth-details';
const WARTIME_BIRTH = { date: '1944-03-11', time: '10:00', cityId: '1264527' };

function renderWithDetails(url: string, details: object, services = createFakeServices()) {
  services.storage.items.set(STORAGE_KEY, JSON.stringify({ version: 1, data: { details } }));
  return renderApp({ url, services });
}

async function enterBirthIn1950() {
  await pickDate('Date of birth', ['1950–1959', '1950', 'January', '26 January 1950']);
  await pressButton(/^Birthplace/);
  await pressControl('radio', /^Mumbai/);
  await pressButton('Save Mumbai');
  typeInField('Hour', '6');
  typeInField('Minute', '30');
  await pressControl('radio', '6:30 PM');
}

async function confirmDeletion() {
  const dialog = within(await screen.findByLabelText('Delete your birth details?'));
  fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));
  await advanceTime();
}

async function pressSystemBack() {
  act(() => router.back());
  await advanceTime();
}

describe('My birth star', () => {
  test('acceptance check 11: saved details show the star, and Delete empties the form', async () => {
    const { storage } = await renderApp({ url: '/birth-star' });
    await enterBirthIn1950();
    await pressButton('Save');
    expect(screen.getByText('Bharani, pada 1')).toBeOnTheScreen();
    expect(screen.getByText('Mesha rashi')).toBeOnTheScreen();

    await pressButton('Delete');
    await confirmDeletion();
    expect(screen.getByRole('button', { name: 'Date of birth, Choose a date' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Birthplace, Choose a city' })).toBeOnTheScreen();
    expect(screen.getAllByDisplayValue('')).toHaveLength(2);
    expect(storage.items.has(STORAGE_KEY)).toBe(false);
  });

  test('an empty form names each missing detail', async () => {
    await renderApp({ url: '/birth-star' });
    await pressButton('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  test('a future date is refused as soon as it is chosen', async () => {
    await renderApp({ url: '/birth-star' });
    await pickDate('Date of birth', ['2020–2027', '2027', 'January', '16 January 2027']);
    expect(screen.getByRole('alert')).toHaveTextContent(/date of birth cannot be in the future/);
  });

  test('a later time today is refused', async () => {
    await renderWithDetails('/birth-star', { ...WARTIME_BIRTH, date: '2027-01-15' });
    await pressButton('Edit');
    await pressControl('radio', '10:00 PM');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/time of birth cannot be in the future/);
  });

  test('a wartime birth says that the clock was allowed for', async () => {
    await renderWithDetails('/birth-star', WARTIME_BIRTH);
    expect(screen.getByText(/clocks were one hour ahead/)).toBeOnTheScreen();
  });

  test('editing to an unknown time lists each possible star', async () => {
    await renderWithDetails('/birth-star', WARTIME_BIRTH);
    await pressButton('Edit');
    await pressControl('switch', "I don't know the time");
    await pressButton('Save');
    expect(screen.getByText('Born before 10:33 AM')).toBeOnTheScreen();
    expect(screen.getByText('Hasta · Kanya rashi')).toBeOnTheScreen();
  });

  test('a discarded edit keeps the saved star', async () => {
    await renderWithDetails('/birth-star', WARTIME_BIRTH);
    await pressButton('Edit');
    typeInField('Hour', '11');
    await pressButton('Back');
    await pressButton('Leave without saving');
    expect(screen.getByText('Uttara Phalguni, pada 4')).toBeOnTheScreen();
  });

  describe("the system's Back after typing", () => {
    beforeEach(async () => {
      await renderApp({ url: '/birth-star' });
      typeInField('Hour', '6');
    });

    test('keeps the details when the question is cancelled', async () => {
      await pressSystemBack();
      await pressButton('Cancel');
      expect(screen.getByLabelText('Hour')).toHaveDisplayValue('6');
    });

    test('leaves when the question is confirmed', async () => {
      await pressSystemBack();
      await pressButton('Leave without saving');
      expect(screen).toHavePathname('/');
    });

    test('closes only the city picker when it is open', async () => {
      await pressButton(/^Birthplace/);
      await pressSystemBack();
      expect(screen.getByLabelText('Hour')).toHaveDisplayValue('6');
    });
  });
});

describe('Astrology', () => {
  test('a chosen rashi shows its reading for today', async () => {
    await renderApp({ url: '/astrology' });
    await pressControl('radio', 'Meena');
    expect(await screen.findByText('Reading for rashi 11 on 2027-01-15 in en.')).toBeOnTheScreen();
  });

  test('a saved birth star preselects its rashi', async () => {
    await renderWithDetails('/astrology', WARTIME_BIRTH);
    expect(screen.getByRole('radio', { name: 'Kanya' })).toBeChecked();
  });

  test('an unknown time across two rashis selects neither', async () => {
    await renderWithDetails('/astrology', { ...WARTIME_BIRTH, date: '1990-08-05', time: null });
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('without a cache, Retry loads the reading once the server answers', async () => {
    const services = createFakeServices();
    services.fakeCatalog.behavior = 'drop';
    await renderWithDetails('/astrology', WARTIME_BIRTH, services);
    await screen.findByText('No reading yet');
    services.fakeCatalog.behavior = 'ok';
    await pressButton('Retry');
    expect(await screen.findByText(/^Reading for rashi 5/)).toBeOnTheScreen();
  });

  test("offline, yesterday's reading is labelled with its date", async () => {
    const services = await renderWithDetails('/astrology', WARTIME_BIRTH);
    await screen.findByText(/^Reading for rashi 5/);
    screen.unmount();
    services.fakeCatalog.behavior = 'drop';
    await renderApp({ url: '/astrology', now: '2027-01-16T07:00:00+05:30', services });
    expect(await screen.findByText(/This one is for 15 January 2027/)).toBeOnTheScreen();
  });

  test('no request carries a birth detail or the rashi', async () => {
    const { fakeCatalog } = await renderWithDetails('/astrology', WARTIME_BIRTH);
    await screen.findByText(/^Reading for rashi 5/);
    expect(fakeCatalog.requestedUrls).toEqual(['/horoscope?lang=en&date=2027-01-15']);
  });
});

describe('the card on More', () => {
  test("shows the saved rashi's reading", async () => {
    await renderWithDetails('/more', WARTIME_BIRTH);
    expect(
      await screen.findByRole('button', { name: /Today for Kanya, Reading for rashi 5/ }),
    ).toBeOnTheScreen();
  });

  test('opens Astrology when no star is saved', async () => {
    await renderApp({ url: '/more' });
    await pressButton(/^Your daily horoscope/);
    expect(screen).toHavePathname('/astrology');
  });
});
