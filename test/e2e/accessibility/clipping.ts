/**
 * Runs in the page. Describes each text or control that extends past an ancestor that hides its
 * overflow, unless scrolling can reveal it. Text that ends in an ellipsis is not reported.
 */
export function findClippedElements(root: Element): string[] {
  const TOLERANCE_PX = 2;
  const MIN_SCROLL_AREA_PX = 44;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  function isClipped(element: Element, { overflow, start, end }: (typeof AXES)[number]) {
    let bounds = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const overflowValue = getComputedStyle(ancestor)[overflow];
      const ancestorBounds = ancestor.getBoundingClientRect();
      if (overflowValue === 'auto' || overflowValue === 'scroll') {
        // The element is reachable if its scroll area is.
        bounds = ancestorBounds;
        if (bounds[end] - bounds[start] < MIN_SCROLL_AREA_PX) return true;
      } else if (overflowValue === 'hidden') {
        if (bounds[start] < ancestorBounds[start] - TOLERANCE_PX) return true;
        if (bounds[end] > ancestorBounds[end] + TOLERANCE_PX) return true;
      }
    }
    return false;
  }

  // react-native-web sets `dir` on each outermost Text.
  return [...root.querySelectorAll('[dir="auto"], button, input, [tabindex="0"]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden="true"], [inert]'))
    .filter((element) => AXES.some((axis) => isClipped(element, axis)))
    .map((element) => (element.ariaLabel ?? element.textContent ?? '').slice(0, 40));
}
