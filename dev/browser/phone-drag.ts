const MIN_DRAG_DISTANCE = 16;

/** A phone cancels a press that becomes a drag, whereas a mouse still clicks on release. */
export function cancelClicksAfterDrag(): void {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MIN_DRAG_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
