import type { ComponentProps, ReactElement } from 'react';
import { Text } from '../common/Text';

const MAX_MAP_FONT_SCALE = 1.3;

/** Text on the map. It grows less than other text, so that it leaves the route visible. */
export function MapText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="caption" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} {...props} />;
}
