import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/stand-ins';
import { renderApp } from '@/tests/render-app';
import { pressControl } from '@/tests/user-actions';

async function openCityPicker(services = createFakeServices()) {
  await renderApp({ settings: null, services });
  await pressControl('radio', /^English/);
}

test('acceptance check 1: choosing Tamil and Chennai opens the Panchang in Tamil', async () => {
  await renderApp({ settings: null });
  await pressControl('radio', /^தமிழ்/);
  await pressControl('radio', /^சென்னை/);
  await pressControl('button', /சென்னை/);
  expect(await screen.findByRole('tab', { name: 'பஞ்சாங்கம்' })).toBeOnTheScreen();
  expect(screen.getByText('திதி')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'இன்று' })).toBeOnTheScreen();
});

test('the first launch offers 13 languages', async () => {
  await renderApp({ settings: null });
  expect(await screen.findAllByRole('radio')).toHaveLength(13);
});

test("the phone's language is preselected", async () => {
  const services = createFakeServices();
  services.systemPreferences.languageCodes = ['fr', 'ml'];
  await renderApp({ settings: null, services });
  expect(await screen.findByRole('radio', { name: /^മലയാളം/ })).toBeChecked();
});

test('a link cannot skip onboarding', async () => {
  await renderApp({ settings: null, url: '/settings' });
  expect(screen.getByText('Choose your language')).toBeOnTheScreen();
});

test('an old name finds the city', async () => {
  await openCityPicker();
  fireEvent.changeText(screen.getByLabelText('Search city'), 'madras');
  expect((await screen.findAllByRole('radio', { name: /, / }))[0]).toHaveAccessibleName(
    'Chennai, Tamil Nadu',
  );
});

test('a search without a match says what to do', async () => {
  await openCityPicker();
  fireEvent.changeText(screen.getByLabelText('Search city'), 'zzzzqq');
  expect(await screen.findByText('No city found')).toBeOnTheScreen();
});

test('"Use my location" selects the nearest city', async () => {
  await openCityPicker();
  await pressControl('button', 'Use my location');
  expect(screen.getByRole('button', { name: 'Save Pune' })).toBeEnabled();
});

test('a denied location permission asks for a manual choice', async () => {
  const services = createFakeServices();
  services.location.requestPermission = async () => false;
  await openCityPicker(services);
  await pressControl('button', 'Use my location');
  expect(screen.getByText(/permission was not given/)).toBeOnTheScreen();
});
