import { expect, test } from '@playwright/test';

import { fillFields, getField } from '../support/form-actions';
import { openApp } from '../support/open-app';

const LOAN = { 'Loan amount': '1000000', 'Interest rate': '12', Tenure: '12' };

test('acceptance check 10: the EMI is ₹88,848.79, in airplane mode', async ({ page, context }) => {
  await openApp(page, { path: '/calculators' });
  await context.setOffline(true);
  await page.getByRole('button', { name: /^EMI/ }).click();
  for (const [label, keys] of Object.entries(LOAN)) {
    await getField(page, label).pressSequentially(keys);
  }
  await expect(page.getByTestId('result-card')).toContainText('₹88,848.79');
});

test('edits in the middle of an amount land at the cursor', async ({ page }) => {
  await openApp(page, { path: '/calculators/emi' });
  const amount = getField(page, 'Loan amount');
  await amount.pressSequentially('12345');
  // The cursor moves to just after the comma, so that Backspace deletes the 2.
  for (const key of ['ArrowLeft', 'ArrowLeft', 'ArrowLeft', 'Backspace', '7', '8', '9']) {
    await amount.press(key);
  }
  await expect(amount).toHaveValue('17,89,345');
});

test('"1,00" pasted over 1,000 gets a message instead of becoming 100', async ({ page }) => {
  await openApp(page, { path: '/calculators/gst' });
  const amount = getField(page, 'Amount without GST');
  await amount.pressSequentially('1000');
  await amount.press('ControlOrMeta+a');
  await page.keyboard.insertText('1,00');
  await expect(page.getByRole('alert')).toContainText('Check the commas');
});

test('the field, its error and the result fit above a keyboard', async ({ page }) => {
  await openApp(page, { path: '/calculators/emi' });
  await fillFields(page, LOAN);
  // What a 300-point keyboard and the status bar leave of a 640-point screen.
  await page.setViewportSize({ width: 360, height: 316 });
  await expect(getField(page, 'Tenure')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('summary-bar')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('00');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a 600-month schedule scrolls to a balance of zero', async ({ page }) => {
  await openApp(page, { path: '/calculators/emi' });
  await fillFields(page, { ...LOAN, Tenure: '600' });
  await page.getByRole('button', { name: /^Repayment schedule/ }).click();
  await page.getByRole('listitem').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    const lastRow = page.getByRole('listitem', { name: /^Month 600, .*Balance ₹0.00$/ });
    await expect(lastRow).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
