import type { ComponentProps, ReactElement } from 'react';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from './Text';

/** One line of text in the app bar. */
export function AppBarText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="headline"
      color="onAppBar"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...props}
    />
  );
}
