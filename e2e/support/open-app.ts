import type { Page } from '@playwright/test';

import type { Settings } from '@/lib/settings/settings-store';

/** Friday, 15 January 2027 at 11:40 IST. */
export const DEFAULT_NOW = '2027-01-15T11:40:00+05:30';

export type AppOptions = {
  path?: string;
  now?: string;
  /** Stored before launch, over those of an onboarded English reader in Delhi. `null` stores nothing. */
  settings?: Partial<Settings> | null;
  /** The `data` of other stores, by storage key. */
  stores?: Record<string, object>;
  fontScale?: number;
};

/** Opens the browser preview with its clock starting at `now`. */
export async function openApp(
  page: Page,
  { path = '/', now = DEFAULT_NOW, settings = {}, stores = {}, fontScale = 1 }: AppOptions = {},
) {
  const dataByKey = {
    ...(settings && { 'dinavani.settings': { language: 'en', onboarded: true, ...settings } }),
    ...stores,
  };
  const items: Record<string, string> = { 'preview.fontScale': String(fontScale) };
  for (const [key, data] of Object.entries(dataByKey))
    items[key] = JSON.stringify({ version: 1, data });
  await page.addInitScript((initialItems) => {
    // A reload keeps what the app has stored since.
    if (localStorage.length === 0) Object.assign(localStorage, initialItems);
  }, items);
  await page.clock.install({ time: new Date(now) });
  await page.goto(path);
  await page.getByTestId('theme-root').waitFor();
}
