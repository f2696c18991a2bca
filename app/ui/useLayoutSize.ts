import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns the size of a view, which is null before its first layout, and its onLayout handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: layout.width, height: layout.height });
  }

  return [size, updateSize];
}
