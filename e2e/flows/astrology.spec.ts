import { expect, type Page, test } from '@playwright/test';

import { getField, pickDate } from '../support/form-actions';
import { openApp } from '../support/open-app';

async function saveWartimeBirth(page: Page) {
  await pickDate(page, 'Date of birth', ['1940–1949', '1944', 'March', '11 March 1944']);
  await page.getByRole('button', { name: /^Birthplace/ }).click();
  await page.getByRole('radio', { name: /^Mumbai/ }).click();
  await page.getByRole('button', { name: 'Save Mumbai' }).click();
  // The focus moves to the minute by itself.
  await getField(page, 'Hour').click();
  await page.keyboard.type('1000', { delay: 50 });
  await page.getByRole('radio', { name: '10:00 AM' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('acceptance check 11: a birth star survives a restart, and Delete removes it', async ({
  page,
}) => {
  await openApp(page, { path: '/birth-star' });
  await saveWartimeBirth(page);
  await expect(page.getByText('Kanya rashi')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Uttara Phalguni, pada 4')).toBeVisible();

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getField(page, 'Hour')).toBeEmpty();
  expect(await page.evaluate(() => localStorage.getItem('dinavani.birth-details'))).toBeNull();
});

test("a new birth star puts the server's reading on Astrology and More", async ({ page }) => {
  await openApp(page, { path: '/more' });
  await page.getByRole('button', { name: /^Your daily horoscope/ }).click();
  await page.getByRole('button', { name: /^Find your birth star/ }).click();
  await saveWartimeBirth(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Kanya' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Today for Kanya, .*Moon/ })).toBeVisible();
});

test('the hour field is left of the minute field in Urdu too', async ({ page }) => {
  await openApp(page, { path: '/birth-star', settings: { language: 'ur' } });
  const getFieldLeft = (label: string) =>
    getField(page, label).evaluate((field) => field.getBoundingClientRect().left);

  expect(await getFieldLeft('گھنٹہ')).toBeLessThan(await getFieldLeft('منٹ'));
});
