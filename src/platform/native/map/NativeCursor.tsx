import { GeoJSONSource } from '@maplibre/maplibre-react-native';
import { memo } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { CURSOR_SOURCE, serializeCursor } from '../../../map/cursorSource';
import type { Coordinate } from '../../../types/geometry';
import { renderLayers } from './NativeSource';

const AnimatedSource = Animated.createAnimatedComponent(GeoJSONSource);

interface NativeCursorProps {
  cursor: SharedValue<Coordinate | null>;
}

export const NativeCursor = memo(function NativeCursor({ cursor }: NativeCursorProps) {
  const animatedProps = useAnimatedProps(() => ({ data: serializeCursor(cursor.get()) }));

  return (
    <AnimatedSource
      id={CURSOR_SOURCE.id}
      data={CURSOR_SOURCE.geoJson}
      animatedProps={animatedProps}
    >
      {renderLayers(CURSOR_SOURCE.layers)}
    </AnimatedSource>
  );
});
