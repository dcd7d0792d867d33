import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/stand-ins';
import storedBirthDetails from '@/tests/fixtures/stored/birth-details.v1.json';
import { renderApp } from '@/tests/render-app';
import { pressButton } from '@/tests/user-actions';

// The stored birth is in Uttara Phalguni, in Kanya. On 15 January 2027 the Moon is in Revati, the
// 16th star from it, until 23:51. It then leaves Meena, the 7th rashi, for Mesha, the 8th.
async function renderWithBirthStar() {
  const services = createFakeServices();
  services.storage.items.set('dinavani.birth-details', JSON.stringify(storedBirthDetails));
  await renderApp({ services });
}

test('Tarabalam counts from the saved birth star', async () => {
  await renderWithBirthStar();
  expect(
    screen.getByLabelText(/^Tarabalam, Vadha · Unfavourable, until 11:51\sPM/),
  ).toBeOnTheScreen();
});

test('Chandrabalam counts from the saved rashi', async () => {
  await renderWithBirthStar();
  expect(
    screen.getByLabelText(/^Chandrabalam, House 7 · Favourable, until 11:51\sPM/),
  ).toBeOnTheScreen();
});

test('Chandrashtama starts when the Moon enters the eighth rashi', async () => {
  await renderWithBirthStar();
  expect(screen.getByLabelText(/^Chandrashtama, from 11:51\sPM, until /)).toBeOnTheScreen();
});

test('without a saved birth star the card opens the birth form', async () => {
  await renderApp();
  await pressButton(/^Add your birth star/);
  expect(screen.getByText("I don't know the time")).toBeOnTheScreen();
});
