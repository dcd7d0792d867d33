import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';
import { createFakeServices, type FakeServices } from '@/dev/stand-ins';
import { type Settings, SETTINGS_STORE } from '@/lib/settings/settings-store';

/** Friday, 15 January 2027 at 11:40 IST. */
export const DEFAULT_NOW = '2027-01-15T11:40:00+05:30';

type RenderAppOptions = {
  url?: string;
  now?: string;
  /** Stored before launch, over those of an onboarded English reader in Delhi. `null` stores nothing. */
  settings?: Partial<Settings> | null;
  services?: FakeServices;
};

/** Runs timers and promises that fall due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on stand-ins and fake timers, and returns the stand-ins. */
export async function renderApp({
  url = '/',
  now = DEFAULT_NOW,
  settings = {},
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  if (settings) {
    const data = { language: 'en', onboarded: true, ...settings };
    services.storage.items.set(SETTINGS_STORE.key, JSON.stringify({ version: 1, data }));
  }
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  jest.setSystemTime(new Date(now));
  // One pass each for the settings, the fonts and the first screen's own effects.
  await advanceTime();
  await advanceTime();
  await advanceTime();
  return services;
}
