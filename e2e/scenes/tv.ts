import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { MINI_PLAYER_SIZE } from '@/components/tv/video-bounds';

import type { Scene } from '../support/scene';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function waitForText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

function waitForPicture(page: Page) {
  return page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
}

async function openMiniPlayer(page: Page, t: TFunction) {
  await getButton(page, t('common.back')).click();
  await expect
    .poll(() => page.getByTestId('video-frame').boundingBox(), { timeout: 20_000 })
    .toMatchObject(MINI_PLAYER_SIZE);
}

export const SCENES: Scene[] = [
  {
    name: 'tv-channels',
    path: '/tv',
    reachState: (page, t) => waitForText(page, t('tv.groups.national')),
  },
  {
    name: 'tv-channels-unavailable',
    path: '/tv',
    setUp: (page) => page.route('**/channels', (route) => route.abort()),
    reachState: (page, t) => waitForText(page, t('catalog.unavailableTitle')),
  },
  { name: 'tv-player', path: '/tv/dd-news', reachState: waitForPicture },
  {
    name: 'tv-player-connecting',
    path: '/tv/dd-mizoram',
    reachState: (page, t) => waitForText(page, t('playback.connecting')),
  },
  {
    name: 'tv-player-not-broadcasting',
    path: '/tv/dd-goa',
    reachState: (page, t) => getButton(page, t('common.retry')).waitFor(),
  },
  {
    name: 'tv-player-no-connection',
    path: '/tv/dd-goa',
    async reachState(page, t) {
      await getButton(page, t('common.retry')).waitFor();
      await page.context().setOffline(true);
      await getButton(page, t('common.retry')).click();
      await waitForText(page, t('playback.noConnection'));
    },
  },
  {
    name: 'tv-full-screen',
    path: '/tv/dd-news',
    setUp: (page) => page.setViewportSize({ width: 640, height: 360 }),
    reachState: waitForPicture,
  },
  {
    name: 'tv-mini-player',
    path: '/tv/dd-news',
    async reachState(page, t) {
      await waitForPicture(page);
      await openMiniPlayer(page, t);
    },
  },
  {
    name: 'tv-mini-player-not-broadcasting',
    path: '/tv/dd-goa',
    async reachState(page, t) {
      await getButton(page, t('common.retry')).waitFor();
      await openMiniPlayer(page, t);
    },
  },
  {
    name: 'tv-unknown-channel',
    path: '/tv/unknown',
    reachState: (page, t) => waitForText(page, t('tv.channelNotFound')),
  },
];
