import { expect, type Locator, type Page, test } from '@playwright/test';

import { listFestivalsBetween } from '@/lib/calendar';

import { openApp } from '../support/open-app';

const NOW = '2027-10-12T11:40:00+05:30';
const DELHI = { lat: 28.65, lon: 77.23, stateCode: 'IN-DL' };

async function dragHorizontally(page: Page, target: Locator, distance: number) {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

function listNotifyTimes(page: Page) {
  return page.evaluate(() =>
    [...window.previewNotifications.scheduled.values()].map(({ notifyAt }) => notifyAt),
  );
}

test('a reminder survives a restart, and a swipe deletes it', async ({ page }) => {
  await openApp(page, { path: '/calendar', now: NOW });
  await page.getByRole('button', { name: /^Friday, 29 October/ }).click();
  await page.getByRole('switch', { name: /^Remind me of Diwali, / }).click();
  await expect.poll(() => listNotifyTimes(page)).toHaveLength(1);

  await page.goto('/reminders');
  await expect(page.getByText('28 October at 6:00 PM')).toBeVisible();
  await dragHorizontally(page, page.getByTestId('reminder-2027-10-29:diwali'), -150);
  await expect(page.getByText('No reminders yet')).toBeVisible();
  expect(await listNotifyTimes(page)).toEqual([]);
});

test('a swipe changes the month without opening a day', async ({ page }) => {
  await openApp(page, { path: '/calendar', now: NOW });
  await dragHorizontally(page, page.getByTestId('calendar-month'), -120);
  await expect(page.getByRole('button', { name: /^November 2027/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a day opens again after its sheet is closed', async ({ page }) => {
  await openApp(page, { path: '/calendar?date=2027-10-29', now: NOW });
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: /^Friday, 29 October/ }).click();
  await expect(page.getByRole('dialog', { name: 'Friday, 29 October' })).toBeVisible();
});

test("a search in Devanagari leads to the festival's Panchang", async ({ page }) => {
  await openApp(page, { path: '/calendar', now: NOW });
  await page.getByRole('button', { name: 'Find a festival' }).click();
  await page.getByLabel('Search festivals', { exact: true }).fill('होली');
  await page.getByRole('button', { name: /^Holi, / }).click();
  await page.getByRole('button', { name: "Open this day's panchang" }).click();
  await expect(page.getByText('Tuesday, 23 March 2027')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('500 reminders render only the rows near the viewport', async ({ page }) => {
  const singles = listFestivalsBetween('2027-11-01', '2030-12-31', DELHI).slice(0, 500);
  await openApp(page, {
    path: '/reminders',
    now: NOW,
    stores: { 'dinavani.reminders': { singles } },
  });
  const deleteButtons = page.getByRole('button', { name: /^Delete the reminder/ });
  await deleteButtons.first().waitFor();
  expect(await deleteButtons.count()).toBeLessThan(40);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("a reminder comes at 18:00 on the phone's clock", async ({ page }) => {
    await openApp(page, { path: '/calendar', now: NOW });
    await page.getByRole('switch', { name: 'Remind me of Diwali' }).click();
    await expect
      .poll(() => listNotifyTimes(page))
      .toEqual([Date.parse('2027-10-28T18:00:00-04:00')]);
  });
});
