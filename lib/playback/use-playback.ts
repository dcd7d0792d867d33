import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/lib/context/create-required-context';

import type { PlaybackController } from './playback-controller';
import type { PlaybackState } from './playback-state';

export const [PlaybackControllerContext, usePlaybackController] =
  createRequiredContext<PlaybackController>('PlaybackControllerContext');

/** Re-renders when the selected value changes. `select` must not build a new object. */
export function usePlayback<Value>(select: (state: PlaybackState) => Value): Value {
  const controller = usePlaybackController();
  return useSyncExternalStore(controller.subscribe, () => select(controller.getState()));
}
