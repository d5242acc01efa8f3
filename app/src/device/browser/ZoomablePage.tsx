import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { flushSync } from 'react-dom';
import { clampScale, MIN_SCALE, type Size } from '../../utils/zoom';
import type { ZoomablePageProps } from '../components';
import { subscribeToZoomGestures, type ClientPoint } from './zoomGestures';

const DOUBLE_CLICK_SCALE = 2.5;

function getCenter(element: HTMLElement): ClientPoint {
  const { left, top, width, height } = element.getBoundingClientRect();
  return { clientX: left + width / 2, clientY: top + height / 2 };
}

/** Resizes `image` and scrolls `viewport` so that the pixel under `focalPoint` does not move. */
function resizeImage(
  viewport: HTMLElement,
  image: HTMLElement,
  size: Size,
  focalPoint: ClientPoint,
): void {
  const before = image.getBoundingClientRect();
  image.style.width = `${size.width}px`;
  image.style.height = `${size.height}px`;
  if (before.width === 0 || before.height === 0) return;

  const after = image.getBoundingClientRect();
  const fractionX = (focalPoint.clientX - before.left) / before.width;
  const fractionY = (focalPoint.clientY - before.top) / before.height;
  viewport.scrollBy(
    after.left + fractionX * after.width - focalPoint.clientX,
    after.top + fractionY * after.height - focalPoint.clientY,
  );
}

function panWithMouse(event: PointerEvent<HTMLElement>): void {
  if (event.pointerType === 'mouse' && event.buttons === 1) {
    event.currentTarget.scrollBy(-event.movementX, -event.movementY);
  }
}

/** `source.headers` is unused: the session cookie authorizes the image request. */
export function ZoomablePage({
  source,
  detailSource,
  label,
  fittedSize,
  scale,
  isTopAligned,
  isActive,
  onScaleChange,
  onLoad,
  onError,
}: ZoomablePageProps): ReactElement {
  const viewportRef = useRef<HTMLDivElement>(null);
  const imageRef = useRef<HTMLDivElement>(null);
  const focalPointRef = useRef<ClientPoint | null>(null);
  const isZoomed = scale > MIN_SCALE;
  const width = fittedSize.width * scale;
  const height = fittedSize.height * scale;

  function zoomTo(nextScale: number, focalPoint: ClientPoint): void {
    focalPointRef.current = focalPoint;
    // Each gesture step multiplies the previous scale, so it must render before the next event.
    flushSync(() => onScaleChange(clampScale(nextScale)));
    focalPointRef.current = null;
  }

  const handleZoomGesture = useEffectEvent((factor: number, focalPoint: ClientPoint) =>
    zoomTo(scale * factor, focalPoint),
  );

  useEffect(() => {
    if (!viewportRef.current) return;
    return subscribeToZoomGestures(viewportRef.current, handleZoomGesture);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, []);

  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    if (!viewport || !imageRef.current) return;
    const focalPoint = focalPointRef.current ?? getCenter(viewport);
    resizeImage(viewport, imageRef.current, { width, height }, focalPoint);
    if (isTopAligned) viewport.scrollTo({ top: 0 });
  }, [width, height, isTopAligned]);

  return (
    <div
      ref={viewportRef}
      tabIndex={isActive ? 0 : -1}
      style={isZoomed ? zoomedViewportStyle : viewportStyle}
      onDoubleClick={(event) => zoomTo(isZoomed ? MIN_SCALE : DOUBLE_CLICK_SCALE, event)}
      onPointerMove={panWithMouse}
    >
      <div ref={imageRef} style={pageStyle}>
        <img
          src={source.uri}
          alt={label}
          draggable={false}
          style={imageStyle}
          onLoad={onLoad}
          onError={onError}
        />
        {/* Unlike an `img`, a background image draws nothing if it fails to load. */}
        {detailSource && (
          <div style={{ ...detailStyle, backgroundImage: `url("${detailSource.uri}")` }} />
        )}
      </div>
    </div>
  );
}

const viewportStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto',
  colorScheme: 'dark',
  outlineOffset: -2,
  touchAction: 'pan-x pan-y',
  userSelect: 'none',
};
const zoomedViewportStyle: CSSProperties = {
  ...viewportStyle,
  cursor: 'grab',
  overscrollBehavior: 'contain',
};
const pageStyle: CSSProperties = { position: 'relative', flex: 'none', margin: 'auto' };
const imageStyle: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
const detailStyle: CSSProperties = {
  ...imageStyle,
  backgroundSize: '100% 100%',
  pointerEvents: 'none',
};
