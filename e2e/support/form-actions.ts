import type { Page } from '@playwright/test';

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

/** Opens the date field `label`, and presses each of `choices` in its picker. */
export async function pickDate(page: Page, label: string, choices: string[]) {
  await page.getByRole('button', { name: `${label},` }).click();
  const picker = page.getByRole('dialog');
  for (const name of choices) await picker.getByRole('button', { name, exact: true }).click();
  await picker.waitFor({ state: 'hidden' });
}
