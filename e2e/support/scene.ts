import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppOptions } from './open-app';

/** One screen in one state. The layout tests and the screenshots open it in every language. */
export type Scene = AppOptions & {
  name: string;
  /** Runs before the app opens, for example to intercept a request. */
  setUp?: (page: Page) => Promise<unknown>;
  /** Brings the screen into its state, and resolves once that state is visible. */
  reachState: (page: Page, t: TFunction) => Promise<unknown>;
};
