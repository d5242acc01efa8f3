export interface Point {
  x: number;
  y: number;
}

/** In pixels from the image's top left corner. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getCenter({ left, top, width, height }: Box): Point {
  return { x: left + width / 2, y: top + height / 2 };
}

export function containsPoint({ left, top, width, height }: Box, { x, y }: Point): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

/** Returns the length of the boxes' common horizontal range. A negative result is their gap. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  const right = Math.min(first.left + first.width, second.left + second.width);
  return right - Math.max(first.left, second.left);
}

/** Returns the length of the boxes' common vertical range. A negative result is their gap. */
export function getVerticalOverlap(first: Box, second: Box): number {
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  return bottom - Math.max(first.top, second.top);
}

export function getUnion(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    width: first.width + second.width - getHorizontalOverlap(first, second),
    height: first.height + second.height - getVerticalOverlap(first, second),
  };
}

/** Grows `box` by `margin` on each side, in whole pixels and within `bounds`. */
export function expandBox(box: Box, margin: number, bounds: Pick<Box, 'width' | 'height'>): Box {
  const left = Math.max(0, Math.floor(box.left - margin));
  const top = Math.max(0, Math.floor(box.top - margin));
  const right = Math.min(bounds.width, Math.ceil(box.left + box.width + margin));
  const bottom = Math.min(bounds.height, Math.ceil(box.top + box.height + margin));
  return { left, top, width: right - left, height: bottom - top };
}

export function transposeBox({ left, top, width, height }: Box): Box {
  return { left: top, top: left, width: height, height: width };
}
