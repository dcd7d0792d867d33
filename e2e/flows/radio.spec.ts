import { expect, type Page, test } from '@playwright/test';

import { openApp } from '../support/open-app';

function getStations(page: Page) {
  return page.getByRole('button', { name: ' · ' });
}

function getPlayerBar(page: Page) {
  return page.getByRole('group', { name: 'Radio player' });
}

async function playStation(page: Page, query: string) {
  await page.getByLabel('Search stations').fill(query);
  await page.getByRole('button', { name: query }).first().click();
}

test.beforeEach(({ page }) => openApp(page, { path: '/radio' }));

test('acceptance check 9: Marathi and "pune" list only matching Marathi stations', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Marathi' }).click();
  await page.getByLabel('Search stations').fill('pune');

  await expect(getStations(page)).toHaveCount(2);
  await expect(getStations(page).filter({ hasText: /Pune.*Marathi/ })).toHaveCount(2);
});

test('a station keeps playing on another tab', async ({ page }) => {
  await playStation(page, 'Akashvani Pune');
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(getPlayerBar(page)).toContainText('Akashvani Pune');
  await expect(getPlayerBar(page).getByText('Live')).toBeVisible();
});

test('a station that answers 404 offers Retry', async ({ page }) => {
  await playStation(page, 'Akashvani Kargil');

  await expect(getPlayerBar(page)).toContainText('This station is not broadcasting now');
  await expect(getPlayerBar(page).getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('the saved list shows after a restart with the server down', async ({ page }) => {
  await getStations(page).first().waitFor();
  await page.route('**/stations', (route) => route.abort());
  await page.reload();

  await expect(page.getByText('This list was saved on 15 January.')).toBeVisible();
  await expect(getStations(page).first()).toBeVisible();
});

test('a row stays in position when it becomes a favourite', async ({ page }) => {
  const toggle = page.getByRole('switch', { name: 'Favourite: FM Rainbow Delhi' });
  await toggle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = await toggle.boundingBox();
  const point = { x: (box?.x ?? 0) + 24, y: (box?.y ?? 0) + 24 };

  await page.mouse.click(point.x, point.y);
  await page.getByText('Favourites').waitFor({ state: 'attached' });

  await expect
    .poll(() =>
      page.evaluate(
        ({ x, y }) => document.elementFromPoint(x, y)?.closest('[role=switch]')?.ariaLabel,
        point,
      ),
    )
    .toBe('Favourite: FM Rainbow Delhi');
});

test('search results start at the top of a scrolled list', async ({ page }) => {
  await getStations(page).first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('radio', { name: 'All languages' })).not.toBeInViewport();

  await page.getByLabel('Search stations').fill('a');

  await expect(page.getByRole('radio', { name: 'All languages' })).toBeInViewport();
});
