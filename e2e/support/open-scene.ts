import type { Page } from '@playwright/test';

import { createI18n } from '@/lib/i18n/create-i18n';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';
import type { Settings } from '@/lib/settings/settings-store';

import { openApp } from './open-app';
import type { Scene } from './scene';

export type Variant = {
  name: string;
  settings: Partial<Settings> & { language: Language };
  fontScale?: number;
};

export const LANGUAGE_VARIANTS: Variant[] = LANGUAGES.map((language) => ({
  name: language,
  settings: { language },
}));

/** Malayalam has the longest words of the 13 languages. */
export const LARGE_TEXT_VARIANTS: Variant[] = (['en', 'ml'] as const).map((language) => ({
  name: `${language}-large-text`,
  settings: { language },
  fontScale: 2,
}));

/** Longer than a sheet's or a screen's transition. */
const SETTLE_MS = 400;

export async function openScene(page: Page, scene: Scene, variant: Variant) {
  await scene.setUp?.(page);
  await openApp(page, {
    ...scene,
    settings: { ...scene.settings, ...variant.settings },
    fontScale: variant.fontScale ?? scene.fontScale,
  });
  await scene.reachState(page, createI18n(variant.settings.language).t);
  await page.waitForTimeout(SETTLE_MS);
}
