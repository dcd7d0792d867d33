import { useEffect, useState } from 'react';

import { useServices } from '@/lib/services';

const AUTO_HIDE_DELAY_MS = 4000;

/** Controls hide shortly after the video starts to play, except for a screen reader's user. */
export function useControlsVisibility(isPlaying: boolean): {
  isVisible: boolean;
  toggle: () => void;
} {
  const { screenReader } = useServices();
  const [isHidden, setIsHidden] = useState(false);

  useEffect(() => {
    if (!isPlaying || isHidden) return;
    const timer = setTimeout(() => {
      void screenReader.isEnabled().then((isEnabled) => setIsHidden(!isEnabled));
    }, AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isHidden, screenReader]);

  if (isHidden && !isPlaying) setIsHidden(false);
  return { isVisible: !isHidden, toggle: () => setIsHidden(!isHidden) };
}
