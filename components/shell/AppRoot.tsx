import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/lib/services';

import { AppProviders } from './AppProviders';

// RootLayout hides the splash screen, once the settings and the fonts have loaded.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('../../app', true, /\.tsx$/)} />
    </AppProviders>
  );
}
