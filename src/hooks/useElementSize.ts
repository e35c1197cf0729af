import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that receives the returned `onLayout` handler; null before layout. */
export function useElementSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report a zero size.
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, handleLayout];
}
