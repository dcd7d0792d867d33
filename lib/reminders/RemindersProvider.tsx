import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services';
import { SETTINGS_STORE } from '@/lib/settings/settings-store';
import { useCalendarStyle, useCity, useSetting } from '@/lib/settings/use-settings';
import { usePersistentStore } from '@/lib/storage/use-persistent-store';

import { createRemindersController } from './controller';
import { REMINDERS_STORE } from './reminders-store';
import { useReader } from '@/lib/settings/use-reader';
import { RemindersContext } from './use-reminders';

/** Lets the screen paint first, at launch and after a change of settings. */
export const RECONCILE_DELAY_MS = 400;

/** Reconciles at launch, on return to the foreground, and when the city, style or language changes. */
export function RemindersProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { notifications, clock, appState } = useServices();
  const selectionStore = usePersistentStore(REMINDERS_STORE);
  const settingsStore = usePersistentStore(SETTINGS_STORE);
  const [controller] = useState(() =>
    createRemindersController({ notifications, clock, selectionStore, settingsStore }),
  );
  const isOnboarded = useSetting('onboarded');
  const location = useCity();
  const style = useCalendarStyle();
  const reader = useReader();

  useEffect(() => {
    // Settings that failed to load look like a fresh install, whose city would move every reminder.
    if (!isOnboarded) return;
    controller.setContext({ location, style, reader, t });
    const timer = setTimeout(() => void controller.reconcile(), RECONCILE_DELAY_MS);
    const unsubscribe = appState.subscribe((isForeground) => {
      if (isForeground) void controller.reconcile();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [controller, appState, isOnboarded, location, style, reader, t]);

  return <RemindersContext value={controller}>{children}</RemindersContext>;
}
