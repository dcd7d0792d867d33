/** Runs in the page, so it refers to nothing outside its own body. Returns one line per fault. */
export function findLayoutFaults(): string[] {
  const TOLERANCE = 1.5;
  const MIN_TARGET_SIZE = 48;
  // Seven columns at 360 points cannot each be 48 wide.
  const MIN_GRID_CELL_WIDTH = 44;
  const CONTROL_SELECTOR =
    'input, [role=button], [role=link], [role=radio], [role=switch], [role=checkbox], [role=tab]';
  const faults: string[] = [];

  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    element.getBoundingClientRect().width > 0;

  function listAncestors(element: Element): Element[] {
    return element.parentElement
      ? [element.parentElement, ...listAncestors(element.parentElement)]
      : [];
  }

  /** The horizontal limits that the viewport and clipping ancestors put on `element`. */
  function getClipLimits(element: Element) {
    const limits = { left: 0, right: window.innerWidth };
    for (const ancestor of listAncestors(element)) {
      const { overflowX } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll')
        return { left: -Infinity, right: Infinity };
      if (overflowX !== 'hidden') continue;
      const { left, right } = ancestor.getBoundingClientRect();
      limits.left = Math.max(limits.left, left);
      limits.right = Math.min(limits.right, right);
    }
    return limits;
  }

  if (document.documentElement.scrollWidth > window.innerWidth)
    faults.push('The page scrolls sideways');

  for (const element of [...document.querySelectorAll('[dir=auto]:not(input)')].filter(isShown)) {
    const text = element.textContent;
    const { left, right } = element.getBoundingClientRect();
    const limits = getClipLimits(element);
    if (left < limits.left - TOLERANCE || right > limits.right + TOLERANCE)
      faults.push(`Clipped: ${text}`);
    if (element.scrollWidth > element.clientWidth + TOLERANCE) faults.push(`Overflowing: ${text}`);
    if (/\{\{|undefined|NaN|\[object|^[a-z]\w+(\.[\w-]+)+$/.test(text))
      faults.push(`Unresolved: ${text}`);
  }

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isShown)) {
    const label = control.getAttribute('aria-label');
    const { width, height } = control.getBoundingClientRect();
    const isGridCell = (control.parentElement?.children.length ?? 0) >= 7;
    if (!label) faults.push(`Unlabelled: ${control.outerHTML.slice(0, 120)}`);
    if (
      height < MIN_TARGET_SIZE - TOLERANCE ||
      width < (isGridCell ? MIN_GRID_CELL_WIDTH : MIN_TARGET_SIZE) - TOLERANCE
    ) {
      faults.push(`Small target (${Math.round(width)} x ${Math.round(height)}): ${label}`);
    }
  }
  return faults;
}
