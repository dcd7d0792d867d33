import { expect, test } from '@playwright/test';

import { SCENES } from '../scenes';
import { findLayoutFaults } from '../support/find-layout-faults';
import { LANGUAGE_VARIANTS, LARGE_TEXT_VARIANTS, openScene } from '../support/open-scene';

/** Chromium logs this for the failed requests that some scenes set up. */
const NETWORK_ERROR_PREFIX = 'Failed to load resource';

for (const variant of [...LANGUAGE_VARIANTS, ...LARGE_TEXT_VARIANTS]) {
  for (const scene of SCENES) {
    test(`${scene.name} in ${variant.name} has no layout fault or console error`, async ({
      page,
    }) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        const text = message.text();
        const isError = message.type() === 'error' && !text.startsWith(NETWORK_ERROR_PREFIX);
        if (isError || text.startsWith('Translation key')) errors.push(text);
      });

      await openScene(page, scene, variant);

      expect([...(await page.evaluate(findLayoutFaults)), ...errors]).toEqual([]);
    });
  }
}
