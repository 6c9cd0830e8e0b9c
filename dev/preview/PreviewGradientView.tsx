import type { ReactElement } from 'react';
import type { GradientViewProps } from '../../src/platform/PlatformAdapters';

export function PreviewGradientView({
  colors,
  locations,
  width,
  height,
}: GradientViewProps): ReactElement {
  const stops = colors.map((color, index) => `${color} ${locations[index] * 100}%`);
  return (
    <div style={{ width, height, background: `linear-gradient(to right, ${stops.join()})` }} />
  );
}
