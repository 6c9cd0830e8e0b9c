import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, initialSize until it is measured, and the onLayout handler to give it. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden view measures zero; it keeps its last size for when it reappears.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, handleLayout];
}
