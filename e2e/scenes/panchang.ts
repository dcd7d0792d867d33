import { expect, type Page } from '@playwright/test';

import storedBirthDetails from '@/tests/fixtures/stored/birth-details.v1.json';

import type { Scene } from '../support/scene';

const CHENNAI_ID = '1264527';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

export const SCENES: Scene[] = [
  {
    name: 'panchang',
    reachState: (page, t) => page.getByRole('button', { name: t('share.action') }).waitFor(),
  },
  {
    name: 'panchang-timings',
    reachState: (page, t) => scrollToHeading(page, t('panchang.sunAndMoon')),
  },
  {
    name: 'panchang-before-sunrise',
    now: '2027-07-30T04:30:00+05:30',
    reachState: (page) => page.getByRole('status').first().waitFor(),
  },
  {
    name: 'panchang-invalid-date',
    path: '/?date=2200-01-01',
    reachState: (page, t) => page.getByText(t('panchang.invalidDate')).waitFor(),
  },
  {
    name: 'panchang-my-star',
    path: '/?date=2027-07-29',
    settings: { cityId: CHENNAI_ID, calendarStyle: 'tamil-vakya' },
    stores: { 'dinavani.birth-details': storedBirthDetails.data },
    reachState: (page, t) => scrollToHeading(page, t('myStar.title')),
  },
  {
    name: 'panchang-explanation',
    async reachState(page, t) {
      await page.getByRole('button', { name: new RegExp(`^${t('topics.tithi.name')}, `) }).click();
      await page.getByText(t('topics.tithi.explanation')).waitFor();
    },
  },
  {
    name: 'date-picker',
    async reachState(page, t) {
      await page.getByRole('button', { name: t('panchang.pickDate') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'date-picker-months',
    async reachState(page, t) {
      await page.getByRole('button', { name: t('panchang.pickDate') }).click();
      const monthButton = page.getByRole('button', { name: t('datePicker.chooseMonth') });
      // A click during the sheet's transition would scroll the page.
      await expect(monthButton).toBeInViewport({ ratio: 1 });
      await monthButton.click();
    },
  },
  {
    name: 'good-times',
    path: '/good-times?table=choghadiya',
    settings: { calendarStyle: 'tamil-vakya' },
    reachState: (page, t) => page.getByText(t('topics.choghadiya.explanation')).waitFor(),
  },
];
