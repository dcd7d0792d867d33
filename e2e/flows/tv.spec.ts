import { expect, type Page, test } from '@playwright/test';

import { openApp } from '../support/open-app';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getVideoPosition(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

async function expectFrameBounds(page: Page, expected: Record<string, number>) {
  await expect.poll(() => page.getByTestId('video-frame').boundingBox()).toMatchObject(expected);
}

async function openPlayingChannel(page: Page) {
  await openApp(page, { path: '/tv' });
  await getButton(page, /^DD News, Hindi$/).click();
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(0);
}

test('acceptance check 5: a dead channel shows the offline message with Retry', async ({
  page,
}) => {
  await openApp(page, { path: '/tv/dd-goa' });
  await expect(page.getByRole('alert')).toHaveText('This channel is not broadcasting now');

  const retryRequest = page.waitForRequest('**/status/404');
  await getButton(page, 'Retry').click();
  await retryRequest;
});

test('acceptance check 7: one stream continues from inline to mini-player to full screen', async ({
  page,
}) => {
  await openPlayingChannel(page);
  await expectFrameBounds(page, { x: 0, y: 68, width: 360 });
  await page.locator('video').evaluate((video) => {
    video.addEventListener('loadstart', () => video.setAttribute('data-reloaded', ''));
  });

  await getButton(page, 'Back').click();
  await expectFrameBounds(page, { x: 140, width: 208 });
  await page.setViewportSize({ width: 640, height: 360 });
  await expectFrameBounds(page, { x: 0, y: 0, width: 640, height: 360 });

  const position = await getVideoPosition(page);
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(position);
  await expect(page.locator('video')).not.toHaveAttribute('data-reloaded');
});

test('a dragged mini-player rests in the nearest corner, and reopens on a tap', async ({
  page,
}) => {
  await openPlayingChannel(page);
  await getButton(page, 'Back').click();
  await expectFrameBounds(page, { x: 140, width: 208 });

  await getButton(page, 'Open DD News').hover();
  await page.mouse.down();
  await page.mouse.move(90, 180, { steps: 12 });
  await page.mouse.up();

  await expectFrameBounds(page, { x: 12, y: 80, width: 208 });
  await expect(page).toHaveURL('/tv');

  await getButton(page, 'Open DD News').click();
  await expectFrameBounds(page, { x: 0, y: 68, width: 360 });
});

test('choosing a channel far down the list brings the full-screen button back', async ({
  page,
}) => {
  await openPlayingChannel(page);
  await getButton(page, /^DD India,/).hover();
  await page.mouse.wheel(0, 900);
  await expect(getButton(page, 'Full screen')).not.toBeInViewport();

  await getButton(page, /^DD Bangla,/).click();

  await expect(getButton(page, 'Full screen')).toBeInViewport();
});
