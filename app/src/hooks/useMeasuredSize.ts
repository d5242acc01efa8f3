import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../utils/zoom';

/**
 * Returns a view's last non-zero size and its `onLayout` handler. Until a layout differs from
 * `expectedSize`, it returns that, and causes no render.
 */
export function useMeasuredSize(
  expectedSize: Size | null = null,
): [Size | null, (event: LayoutChangeEvent) => void] {
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const size = measuredSize ?? expectedSize;

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another can measure zero.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setMeasuredSize({ width, height });
  }

  return [size, handleLayout];
}
