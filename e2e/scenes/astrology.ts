import type { Page } from '@playwright/test';

import { fillFields } from '../support/form-actions';
import type { Scene } from '../support/scene';

function createStores(date: string, time: string | null) {
  return { 'dinavani.birth-details': { details: { date, time, cityId: '1264527' } } };
}

const stores = createStores('1944-03-11', '10:00');

const blockHoroscope = (page: Page) => page.route('**/horoscope?*', (route) => route.abort());

function showText(key): Scene['reachState'] {
  return (page, t) => page.getByText(t(key)).first().scrollIntoViewIfNeeded();
}

export const SCENES: Scene[] = [
  { name: 'astrology-no-star', path: '/astrology', reachState: showText('birthStar.find') },
  {
    name: 'astrology',
    path: '/astrology',
    stores,
    reachState: (page, t) => page.getByText(t('astrology.disclaimer')).waitFor(),
  },
  {
    name: 'astrology-no-cache',
    path: '/astrology',
    stores,
    setUp: blockHoroscope,
    reachState: showText('astrology.noReadingMessage'),
  },
  {
    name: 'astrology-saved-reading',
    path: '/astrology',
    stores,
    async reachState(page, t) {
      await page.getByText(t('astrology.disclaimer')).waitFor();
      await blockHoroscope(page);
      await page.clock.fastForward('24:00:00');
      await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'more-reading',
    path: '/more',
    stores,
    reachState: (page, t) =>
      page.getByText(t('astrology.todayFor', { rashi: t('terms.rashis.5') })).waitFor(),
  },
  {
    name: 'birth-form-errors',
    path: '/birth-star',
    async reachState(page, t) {
      await fillFields(page, { [t('birthStar.hour')]: '4', [t('birthStar.minute')]: '30' });
      await page.getByRole('button', { name: t('common.save'), exact: true }).click();
      await page.getByText(t('birthStar.errors.missingHalfDay')).waitFor();
    },
  },
  {
    name: 'birth-form-before-dawn',
    path: '/birth-star',
    stores: createStores('1990-08-20', '02:15'),
    async reachState(page, t) {
      await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
      await page.getByText(t('birthStar.afterMidnightHint')).waitFor();
    },
  },
  {
    name: 'birth-form-discard',
    path: '/birth-star',
    async reachState(page, t) {
      await page.getByRole('switch').click();
      await page.getByRole('button', { name: t('common.back'), exact: true }).click();
      await page.getByText(t('birthStar.discardMessage')).waitFor();
    },
  },
  {
    name: 'birth-star',
    path: '/birth-star',
    stores,
    reachState: showText('birthStar.clockNotes.wartime'),
  },
  {
    name: 'birth-star-unknown-time',
    path: '/birth-star',
    stores: createStores('1990-08-22', null),
    reachState: showText('birthStar.possibleStars'),
  },
];
