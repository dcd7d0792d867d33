import { createRequiredContext } from '@/lib/context/create-required-context';

type BottomBarHeight = { height: number; setHeight: (height: number) => void };

/** The measured height of the tab bar with the player bar, including the bottom safe area. */
export const [BottomBarHeightContext, useBottomBarHeight] =
  createRequiredContext<BottomBarHeight>('BottomBarHeightContext');
