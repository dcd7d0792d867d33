import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { LocaleProvider, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ReminderTapHandler } from '@/components/reminders/ReminderTapHandler';
import { VideoOverlay } from '@/components/tv/VideoOverlay';
import { ToastProvider } from '@/components/ui/Toast';
import { CatalogProvider } from '@/lib/catalog/CatalogProvider';
import { useDirection } from '@/lib/i18n/use-language';
import { PlaybackProvider } from '@/lib/playback/PlaybackProvider';
import { RemindersProvider } from '@/lib/reminders/RemindersProvider';
import { useSetting } from '@/lib/settings/use-settings';

import { SaveFailureToast } from './SaveFailureToast';
import { useStackOptions } from './use-stack-options';

export function RootLayout() {
  const isOnboarded = useSetting('onboarded');
  const direction = useDirection();
  const stackOptions = useStackOptions();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <LocaleProvider direction={direction}>
      <ToastProvider>
        <CatalogProvider>
          <PlaybackProvider>
            <RemindersProvider>
              <BottomSheetModalProvider>
                <Stack screenOptions={stackOptions}>
                  <Stack.Protected guard={isOnboarded}>
                    <Stack.Screen name="(main)" />
                  </Stack.Protected>
                  <Stack.Protected guard={!isOnboarded}>
                    <Stack.Screen name="welcome" />
                  </Stack.Protected>
                </Stack>
                <VideoOverlay />
                {isOnboarded && <ReminderTapHandler />}
              </BottomSheetModalProvider>
            </RemindersProvider>
          </PlaybackProvider>
        </CatalogProvider>
        <SaveFailureToast />
      </ToastProvider>
    </LocaleProvider>
  );
}
