import type { ComponentProps, ReactElement } from 'react';
import { Text } from './Text';

/** The bar has one line, in which larger text would show little of a title. */
const MAX_APP_BAR_FONT_SCALE = 1.35;

/** One line of text in the app bar. */
export function AppBarText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="headline"
      color="onAppBar"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_APP_BAR_FONT_SCALE}
      {...props}
    />
  );
}
