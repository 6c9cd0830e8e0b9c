import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../PlatformAdapters';

const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };

export function NativeGradientView({
  colors,
  locations,
  width,
  height,
}: GradientViewProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      locations={locations}
      start={LEFT_EDGE}
      end={RIGHT_EDGE}
      style={{ width, height }}
    />
  );
}
