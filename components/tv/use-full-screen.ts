import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { type FullScreenRequest, useVideoLayoutStore } from '@/lib/playback/video-layout';
import { useServices } from '@/lib/services';
import type { OrientationLock } from '@/lib/services/media';

// Only the interface's rotation is observable, not the phone's. Unlocking right after an exit
// would return to full screen whenever the phone is still sideways.
const LOCKS: Record<FullScreenRequest, OrientationLock> = {
  none: 'auto',
  enter: 'landscape',
  exit: 'portrait',
};

/** Whether a visible video fills the window. */
export function useIsFullScreen(): boolean {
  const request = useStore(useVideoLayoutStore(), (layout) => layout.fullScreenRequest);
  const { width, height } = useWindowDimensions();
  return request === 'enter' || (request === 'none' && width > height);
}

/**
 * Lets the phone rotate while the caller is mounted. A full-screen command overrides the rotation
 * until `pathname` changes.
 */
export function useFullScreen(pathname: string): { isFullScreen: boolean; exit: () => void } {
  const { orientation, backButton } = useServices();
  const store = useVideoLayoutStore();
  const request = useStore(store, (layout) => layout.fullScreenRequest);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isFullScreen = useIsFullScreen();

  function exit(): void {
    store.setState({ fullScreenRequest: 'exit' });
  }

  const handleBack = useEffectEvent(exit);
  const clearRequest = useEffectEvent(() => {
    // A window that ignores locks, as on a large screen, would return to full screen at once.
    if (!isLandscape) store.setState({ fullScreenRequest: 'none' });
  });

  useEffect(() => orientation.lock(LOCKS[request]), [orientation, request]);
  useEffect(() => clearRequest(), [pathname]);
  useEffect(() => {
    if (isFullScreen) return backButton.subscribe(() => handleBack());
  }, [backButton, isFullScreen]);
  useEffect(
    () => () => {
      orientation.lock('portrait');
      store.setState({ fullScreenRequest: 'none' });
    },
    [orientation, store],
  );

  return { isFullScreen, exit };
}
