import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/render-app';
import { pressControl } from '@/tests/user-actions';

const readSettings = (storage) => JSON.parse(storage.items.get('dinavani.settings')).data;

test('acceptance check 12: Gold + Deep Green and dark mode apply to every screen at once', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('radio', 'Gold + Deep Green');
  await pressControl('radio', 'On');
  expect(screen.getByTestId('theme-root')).toHaveStyle({ backgroundColor: '#0A1410' });
  await pressControl('button', 'Back');
  expect(screen.getByText('Sunrise')).toHaveStyle({ color: '#B9B0A4' });
});

test('Urdu turns the layout right-to-left without a restart', async () => {
  await renderApp({ url: '/settings/language' });
  await pressControl('radio', /^اردو/);
  expect(screen.getByTestId('theme-root')).toHaveStyle({ direction: 'rtl' });
});

test('a chosen calendar style changes the date in the hero', async () => {
  await renderApp({ url: '/settings/calendar-style', now: '2022-01-24T09:00:00+05:30' });
  await pressControl('radio', /^Bengali/);
  await pressControl('button', 'Back');
  expect(screen.getByRole('heading', { name: 'Magh 10' })).toBeOnTheScreen();
});

test('the About screen states the definition of sunrise', async () => {
  await renderApp({ url: '/settings/about' });
  expect(screen.getByText(/Sun's upper edge/)).toBeOnTheScreen();
});

describe('a failing storage write', () => {
  async function failThemeChange() {
    jest.spyOn(console, 'warn').mockImplementation();
    const { storage } = await renderApp({ url: '/settings' });
    storage.shouldFailWrites = true;
    await pressControl('radio', 'Marigold + Navy');
    return storage;
  }

  test('is shown', async () => {
    await failThemeChange();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('can be closed', async () => {
    await failThemeChange();
    await pressControl('button', 'Close');
    expect(screen.queryByText(/could not be saved/)).toBeNull();
  });

  test('is shown again after the next failed change', async () => {
    await failThemeChange();
    await pressControl('button', 'Close');
    await pressControl('radio', 'Gold + Deep Green');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('is repeated by Retry', async () => {
    const storage = await failThemeChange();
    storage.shouldFailWrites = false;
    await pressControl('button', 'Retry');
    expect(readSettings(storage).theme).toBe('marigold-navy');
    expect(screen.queryByText(/could not be saved/)).toBeNull();
  });
});
