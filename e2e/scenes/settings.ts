import type { Scene } from '../support/scene';

function createPageScene(name: string, path: string, visibleKey): Scene {
  return { name, path, reachState: (page, t) => page.getByText(t(visibleKey)).first().waitFor() };
}

export const SCENES: Scene[] = [
  {
    name: 'welcome-language',
    path: '/welcome',
    settings: { onboarded: false },
    reachState: (page) => page.getByRole('radio').first().waitFor(),
  },
  {
    ...createPageScene('welcome-city', '/welcome/city', 'city.largeCities'),
    settings: { onboarded: false },
  },
  {
    name: 'city-no-match',
    path: '/settings/city',
    async reachState(page, t) {
      await page.getByLabel(t('city.search'), { exact: true }).fill('000');
      await page.getByText(t('city.noMatchTitle')).waitFor();
    },
  },
  {
    name: 'city-outside-india',
    path: '/settings/city',
    async setUp(page) {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: 51.5, longitude: -0.12 });
    },
    async reachState(page, t) {
      await page.getByRole('button', { name: t('city.useLocation') }).click();
      await page.getByText(t('city.locationFailure.outsideIndia')).waitFor();
    },
  },
  createPageScene('more', '/more', 'more.settings'),
  createPageScene('settings', '/settings', 'settings.disclaimer'),
  createPageScene(
    'settings-calendar-style',
    '/settings/calendar-style',
    'settings.calendarStyleHint',
  ),
  createPageScene('settings-about', '/settings/about', 'about.sections.method'),
  {
    name: 'settings-save-failure',
    path: '/settings',
    async reachState(page, t) {
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('The disk is full');
        };
      });
      await page.getByRole('radio', { name: t('settings.themes.marigold-navy') }).click();
      await page.getByText(t('errors.saveFailed')).waitFor();
    },
  },
  createPageScene('not-found', '/no-such-page', 'errors.notFoundTitle'),
];
