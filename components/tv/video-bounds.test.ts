import { computeInlineBounds, computeMiniBounds, selectCorner } from './video-bounds';

const PHONE = { width: 400, height: 800 };
const INSETS = { top: 100, bottom: 90, left: 0, right: 0 };
const BOTTOM_RIGHT = { isRight: true, isBottom: true };
const NO_DRAG = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };

test('the inline video fills the width of a phone at 16:9', () => {
  expect(computeInlineBounds(PHONE, 92)).toEqual({ x: 0, y: 92, width: 400, height: 225 });
});

test('the inline video is centred and leaves room for the list in a landscape window', () => {
  const bounds = computeInlineBounds({ width: 800, height: 400 }, 68);
  expect(bounds).toEqual({ x: 80, y: 68, width: 640, height: 160 });
});

test.each([
  [BOTTOM_RIGHT, { x: 180, y: 581 }],
  [
    { isRight: false, isBottom: false },
    { x: 12, y: 112 },
  ],
])('the mini-player at %j is clear of the insets', (corner, expected) => {
  expect(computeMiniBounds(PHONE, INSETS, corner)).toMatchObject(expected);
});

test.each([
  ['a short drag', { translationX: -30, translationY: -30 }, BOTTOM_RIGHT],
  ['a drag past the middle', { translationX: -120 }, { isRight: false, isBottom: true }],
  ['an upward fling', { velocityY: -2500 }, { isRight: true, isBottom: false }],
])('%s from the bottom right selects its nearest corner', (_name, drag, expected) => {
  const bounds = computeMiniBounds(PHONE, INSETS, BOTTOM_RIGHT);
  expect(selectCorner(PHONE, bounds, { ...NO_DRAG, ...drag })).toEqual(expected);
});
