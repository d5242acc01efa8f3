export interface ClientPoint {
  clientX: number;
  clientY: number;
}

const WHEEL_ZOOM_RATE = 0.01;
/** A mouse wheel reports about 100 px a notch, where a trackpad pinch reports a few. */
const MAX_WHEEL_DELTA = 25;

function measurePinch(touches: TouchList): { distance: number; center: ClientPoint } | null {
  const [first, second] = touches;
  if (!first || !second) return null;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    center: {
      clientX: (first.clientX + second.clientX) / 2,
      clientY: (first.clientY + second.clientY) / 2,
    },
  };
}

/**
 * Calls `onZoom` with the relative scale `factor` of each ctrl-wheel or pinch step on `element`.
 * Returns a function that removes the listeners.
 */
export function subscribeToZoomGestures(
  element: HTMLElement,
  onZoom: (factor: number, focalPoint: ClientPoint) => void,
): () => void {
  let previousDistance: number | undefined;

  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    const delta = Math.max(-MAX_WHEEL_DELTA, Math.min(MAX_WHEEL_DELTA, event.deltaY));
    onZoom(Math.exp(-delta * WHEEL_ZOOM_RATE), event);
  }

  function handleTouchStart(event: TouchEvent): void {
    previousDistance = measurePinch(event.touches)?.distance;
  }

  function handleTouchMove(event: TouchEvent): void {
    const pinch = measurePinch(event.touches);
    if (!pinch || !previousDistance) return;
    if (event.cancelable) event.preventDefault();
    onZoom(pinch.distance / previousDistance, pinch.center);
    previousDistance = pinch.distance;
  }

  // React registers these events as passive, which cannot prevent the browser's own zoom.
  const controller = new AbortController();
  const options = { passive: false, signal: controller.signal };
  element.addEventListener('wheel', handleWheel, options);
  element.addEventListener('touchstart', handleTouchStart, options);
  element.addEventListener('touchmove', handleTouchMove, options);
  return () => controller.abort();
}
