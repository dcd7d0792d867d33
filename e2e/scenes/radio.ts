import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Scene } from '../support/scene';

const STATIONS_URL = '**/stations';
const PUNE_STATION_ID = 'air-179';
/** The fake stream host answers 404 for this station, and never answers for the next. */
const NOT_FOUND_STATION_ID = 'air-140';
const STALLED_STATION_ID = 'air-142';

function getFirstStation(page: Page) {
  return page.getByRole('button', { name: ' · ' }).first();
}

function waitForBarText(page: Page, t: TFunction, text: string) {
  return page
    .getByRole('group', { name: t('radio.player') })
    .getByText(text)
    .waitFor();
}

async function startStation(page: Page, t: TFunction) {
  await getFirstStation(page).click();
  await waitForBarText(page, t, t('playback.live'));
}

async function openSleepTimer(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('radio.sleepTimer') }).click();
  await page.getByRole('dialog').waitFor();
}

async function startSleepTimer(page: Page, t: TFunction) {
  await startStation(page, t);
  await openSleepTimer(page, t);
  const name = t('format.duration.minutes', { minutes: 45 });
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** The last station is the list's first row, so `lastStationId` selects what a scene plays. */
function createScene(
  name: string,
  reachState: Scene['reachState'],
  lastStationId = PUNE_STATION_ID,
): Scene {
  const stores = { 'dinavani.favourites': { stationIds: ['air-1'], lastStationId } };
  return { name, path: '/radio', stores, reachState };
}

export const SCENES: Scene[] = [
  createScene('radio', (page) => getFirstStation(page).waitFor()),
  createScene('radio-playing', startSleepTimer),
  createScene('radio-sleep-timer', async (page, t) => {
    await startSleepTimer(page, t);
    await openSleepTimer(page, t);
  }),
  createScene(
    'radio-connecting',
    async (page, t) => {
      await getFirstStation(page).click();
      await waitForBarText(page, t, t('playback.connecting'));
    },
    STALLED_STATION_ID,
  ),
  createScene(
    'radio-not-broadcasting',
    async (page, t) => {
      await getFirstStation(page).click();
      await waitForBarText(page, t, t('radio.notBroadcasting'));
    },
    NOT_FOUND_STATION_ID,
  ),
  createScene('radio-no-match', async (page, t) => {
    await page.getByRole('radio', { name: t('languages.mr'), exact: true }).click();
    await page.getByLabel(t('radio.search'), { exact: true }).fill('madurai');
    await page.getByText(t('radio.noMatch')).waitFor();
  }),
  createScene('radio-saved-copy', async (page, t) => {
    await getFirstStation(page).waitFor();
    await page.route(STATIONS_URL, (route) => route.fulfill({ body: '<html></html>' }));
    await page.reload();
    await page.getByRole('button', { name: t('common.retry') }).waitFor();
  }),
  {
    ...createScene('radio-loading', (page) => page.getByRole('progressbar').waitFor()),
    setUp: (page) => page.route(STATIONS_URL, () => undefined),
  },
  {
    ...createScene('radio-unavailable', (page, t) =>
      page.getByText(t('catalog.unavailableTitle')).waitFor(),
    ),
    setUp: (page) => page.route(STATIONS_URL, (route) => route.fulfill({ body: '<html></html>' })),
  },
];
