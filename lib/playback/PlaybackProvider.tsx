import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/lib/services';

import { createPlaybackController } from './playback-controller';
import { PlaybackControllerContext } from './use-playback';
import { createVideoLayoutStore, VideoLayoutStoreContext } from './video-layout';

export function PlaybackProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [controller] = useState(() => createPlaybackController(services));
  const [videoLayoutStore] = useState(createVideoLayoutStore);

  useEffect(() => controller.connect(), [controller]);

  return (
    <PlaybackControllerContext value={controller}>
      <VideoLayoutStoreContext value={videoLayoutStore}>{children}</VideoLayoutStoreContext>
    </PlaybackControllerContext>
  );
}
