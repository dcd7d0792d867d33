import { LocaleProvider, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ReminderTapHandler } from '@/components/reminders/ReminderTapHandler';
import { VideoOverlay, VideoUnderlay } from '@/components/tv/VideoOverlay';
import { SheetProvider } from '@/components/ui/SheetProvider';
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
              <SheetProvider>
                <VideoUnderlay>
                  <Stack screenOptions={stackOptions}>
                    <Stack.Protected guard={isOnboarded}>
                      <Stack.Screen name="(main)" />
                    </Stack.Protected>
                    <Stack.Protected guard={!isOnboarded}>
                      <Stack.Screen name="welcome" />
                    </Stack.Protected>
                  </Stack>
                </VideoUnderlay>
                <VideoOverlay />
                {isOnboarded && <ReminderTapHandler />}
              </SheetProvider>
            </RemindersProvider>
          </PlaybackProvider>
        </CatalogProvider>
        <SaveFailureToast />
      </ToastProvider>
    </LocaleProvider>
  );
}
