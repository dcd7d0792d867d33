import { useSyncExternalStore } from 'react';

import { useServices } from '@/lib/services';

const LARGE_FONT_SCALE = 1.4;

/** Whether the system's text size is so large that side-by-side layouts should stack. */
export function useIsLargeText(): boolean {
  const { systemPreferences } = useServices();
  return useSyncExternalStore(
    systemPreferences.subscribeToFontScale,
    () => systemPreferences.getFontScale() >= LARGE_FONT_SCALE,
  );
}
