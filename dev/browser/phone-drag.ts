const MIN_DRAG_DISTANCE = 16;

/** A phone cancels a press that becomes a drag, whereas a mouse still clicks on release. */
export function cancelClicksAfterDrag(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isPointerClick && distance > MIN_DRAG_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
