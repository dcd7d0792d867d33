import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from '@/lib/context/create-required-context';

/** The user's last full-screen command. With `none`, the window's orientation decides. */
export type FullScreenRequest = 'enter' | 'exit' | 'none';

/** What the player screen shares with the root video view, which is outside the navigator. */
type VideoLayout = {
  /** The distance from the top of the window to the screen's video slot, once measured. */
  inlineTop: number | null;
  fullScreenRequest: FullScreenRequest;
};

export function createVideoLayoutStore(): StoreApi<VideoLayout> {
  return createStore<VideoLayout>(() => ({ inlineTop: null, fullScreenRequest: 'none' }));
}

export const [VideoLayoutStoreContext, useVideoLayoutStore] =
  createRequiredContext<StoreApi<VideoLayout>>('VideoLayoutStoreContext');
