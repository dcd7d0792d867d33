import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BottomBarHeightContext } from '@/components/ui/bottom-bar-height';
import { type Services, ServicesContext } from '@/lib/services';
import { createStoreRegistry } from '@/lib/storage/store-registry';
import { StoreRegistryContext } from '@/lib/storage/use-persistent-store';

import { LanguageProvider } from './LanguageProvider';
import { ThemeProvider } from './ThemeProvider';

/** The tab bar's height at the default text size, used until it is measured. */
const ESTIMATED_BOTTOM_BAR_HEIGHT = 84;

/** What every screen needs, the error screen included. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [storeRegistry] = useState(() => createStoreRegistry(services.storage));
  const [height, setHeight] = useState(ESTIMATED_BOTTOM_BAR_HEIGHT);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreRegistryContext value={storeRegistry}>
          <LanguageProvider>
            <ThemeProvider>
              <BottomBarHeightContext value={{ height, setHeight }}>
                {children}
              </BottomBarHeightContext>
            </ThemeProvider>
          </LanguageProvider>
        </StoreRegistryContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
