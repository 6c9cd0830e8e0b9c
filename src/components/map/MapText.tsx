import type { ComponentProps, ReactElement } from 'react';
import { MAX_MAP_FONT_SCALE } from '../../theme/typography';
import { Text } from '../common/Text';

export function MapText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="caption" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} {...props} />;
}
