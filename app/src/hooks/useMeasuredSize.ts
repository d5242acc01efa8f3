import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../utils/zoom';

/** Returns a view's last non-zero size (null before its first layout) and its `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another can measure zero.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
