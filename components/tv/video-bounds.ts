export type Size = { width: number; height: number };
export type Bounds = Size & { x: number; y: number };
export type Insets = { top: number; bottom: number; left: number; right: number };
export type Corner = { isRight: boolean; isBottom: boolean };

export const MINI_PLAYER_SIZE: Size = { width: 208, height: 117 };
export const MINI_PLAYER_MARGIN = 12;

/** The width of the column that ScreenFrame centres. */
const MAX_CONTENT_WIDTH = 640;
/** Leaves room for the channel list in a low window. */
const MAX_INLINE_HEIGHT_RATIO = 0.4;
/** A released mini-player lands where its velocity would carry it in this time. */
const FLING_SECONDS = 0.15;

export function computeInlineBounds(window: Size, top: number): Bounds {
  const width = Math.min(window.width, MAX_CONTENT_WIDTH);
  const height = Math.round(Math.min((width * 9) / 16, window.height * MAX_INLINE_HEIGHT_RATIO));
  return { x: (window.width - width) / 2, y: top, width, height };
}

/** `insets` are the edges of the window that the mini-player must not cover. */
export function computeMiniBounds(window: Size, insets: Insets, corner: Corner): Bounds {
  const { width, height } = MINI_PLAYER_SIZE;
  const rightX = window.width - insets.right - MINI_PLAYER_MARGIN - width;
  const bottomY = window.height - insets.bottom - MINI_PLAYER_MARGIN - height;
  return {
    x: corner.isRight ? rightX : insets.left + MINI_PLAYER_MARGIN,
    y: corner.isBottom ? bottomY : insets.top + MINI_PLAYER_MARGIN,
    width,
    height,
  };
}

export type Drag = {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
};

/** Returns the corner at which a mini-player that was dragged from `bounds` comes to rest. */
export function selectCorner(window: Size, bounds: Bounds, drag: Drag): Corner {
  const centerX = bounds.x + bounds.width / 2 + drag.translationX + drag.velocityX * FLING_SECONDS;
  const centerY = bounds.y + bounds.height / 2 + drag.translationY + drag.velocityY * FLING_SECONDS;
  return { isRight: centerX > window.width / 2, isBottom: centerY > window.height / 2 };
}
