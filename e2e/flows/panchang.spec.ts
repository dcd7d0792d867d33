import { expect, test } from '@playwright/test';

import { openApp } from '../support/open-app';

test('a first launch without the server reaches the Tamil Panchang for Chennai', async ({
  page,
}) => {
  await page.route('**:8000/**', (route) => route.abort());
  await openApp(page, { settings: null, now: '2026-08-23T09:00:00+05:30' });
  await page.getByRole('radio', { name: /^தமிழ்/ }).click();
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('madras');
  await page.getByRole('radio', { name: /^சென்னை/ }).click();
  await page.getByRole('button', { name: /சென்னை/ }).click();
  await expect(page.getByRole('heading', { name: 'ஆவணி 6' })).toBeVisible();
});

test('the panchang a year ahead computes in airplane mode', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Pick a date' }).click();
  for (const name of [/Choose a year/, /^2028$/, /^January$/, /^15 January 2028$/]) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByText('Saturday, 15 January 2028')).toBeVisible();
});

test('a theme colours the screens and survives a restart', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.getByRole('radio', { name: 'Gold + Deep Green' }).click();
  await page.getByRole('radio', { name: 'On', exact: true }).click();
  await page.goto('/');
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(19, 33, 27)');
});

test('choosing Urdu mirrors the tab bar', async ({ page }) => {
  await openApp(page, { path: '/settings/language' });
  await page.getByRole('radio', { name: /^اردو/ }).click();
  const getTabX = async (index: number) => (await page.getByRole('tab').nth(index).boundingBox()).x;
  await expect.poll(async () => (await getTabX(0)) - (await getTabX(4))).toBeGreaterThan(0);
});

test.describe('with the phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the date and the times stay in IST, and say so', async ({ page }) => {
    await openApp(page, { now: '2022-01-24T08:00:00+05:30' });
    await expect(page.getByText('Monday, 24 January 2022')).toBeVisible();
    await expect(page.getByText('8:33 – 9:53 AM')).toBeVisible();
    await expect(page.getByText(/Indian Standard Time/)).toBeVisible();
  });
});
