import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import type { MapSize } from '../../map/mercator';

interface MeasuredSize {
  size: MapSize;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** The size starts as the window's, so that the map can load before the first layout. */
export function useMapSize(): MeasuredSize {
  const [size, setSize] = useState<MapSize>(() => Dimensions.get('window'));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can be laid out with no size.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return { size, handleLayout };
}
