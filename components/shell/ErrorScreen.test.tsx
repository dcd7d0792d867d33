import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/render-app';
import { pressButton } from '@/tests/user-actions';

jest.mock('@/components/settings/AboutScreen', () => ({
  AboutScreen() {
    throw new Error('Render failure');
  },
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('a screen that throws shows the error message', async () => {
  await renderApp({ url: '/settings' });
  await pressButton(/^About Dinavani/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test.each([
  ['navigation', '/settings', [/^About Dinavani/]],
  ['a link', '/settings/about', []],
])(
  'after a failure reached by %s, the button returns to the Panchang',
  async (_origin, url, buttonNames) => {
    await renderApp({ url });
    for (const name of buttonNames) await pressButton(name);
    await pressButton('Go to Panchang');
    expect(screen.getByText('Sun and moon')).toBeOnTheScreen();
  },
);

test('an unknown link offers the way to the Panchang', async () => {
  await renderApp({ url: '/no/such/page' });
  await pressButton('Go to Panchang');
  expect(screen.getByText('Sun and moon')).toBeOnTheScreen();
});
