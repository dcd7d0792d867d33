import { test } from '@playwright/test';

import { THEMES } from '@/lib/theme/colors';

import { SCENES } from '../scenes';
import {
  LANGUAGE_VARIANTS,
  LARGE_TEXT_VARIANTS,
  openScene,
  type Variant,
} from '../support/open-scene';

const THEME_VARIANTS = THEMES.flatMap((theme): Variant[] => [
  { name: `${theme}-light`, settings: { language: 'en', theme, darkMode: 'off' } },
  { name: `${theme}-dark`, settings: { language: 'en', theme, darkMode: 'on' } },
]);

for (const variant of [...LANGUAGE_VARIANTS, ...LARGE_TEXT_VARIANTS, ...THEME_VARIANTS]) {
  for (const scene of SCENES) {
    test(`${scene.name} in ${variant.name}`, async ({ page }) => {
      await openScene(page, scene, variant);
      await page.screenshot({ path: `screenshots/${variant.name}/${scene.name}.png` });
    });
  }
}
