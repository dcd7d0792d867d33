import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useBottomBarHeight } from '@/components/ui/bottom-bar-height';
import { useDirection } from '@/lib/i18n/use-language';
import { useVideoLayoutStore } from '@/lib/playback/video-layout';

import {
  type Bounds,
  computeInlineBounds,
  computeMiniBounds,
  type Corner,
  type Drag,
  selectCorner,
} from './video-bounds';

/** The height of a screen's header with a one-line title. */
const HEADER_HEIGHT = 68;

export function useInlineBounds(): Bounds {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const measuredTop = useStore(useVideoLayoutStore(), (layout) => layout.inlineTop);
  return computeInlineBounds(window, measuredTop ?? insets.top + HEADER_HEIGHT);
}

/** The mini-player rests in a corner between the header and the bottom bars. */
export function useMiniBounds(): { bounds: Bounds; onDragEnd: (drag: Drag) => void } {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomBar = useBottomBarHeight();
  const direction = useDirection();
  const [corner, setCorner] = useState<Corner>({ isRight: direction === 'ltr', isBottom: true });
  const bounds = computeMiniBounds(
    window,
    { ...insets, top: insets.top + HEADER_HEIGHT, bottom: bottomBar.height },
    corner,
  );
  return { bounds, onDragEnd: (drag) => setCorner(selectCorner(window, bounds, drag)) };
}
