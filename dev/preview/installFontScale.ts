import type { ReactNode } from 'react';
import { Dimensions, Text, type TextProps, type TextStyle } from 'react-native';

/**
 * Makes the CSS property --font-scale of the body act as the system's text size, which
 * react-native-web ignores. Dimensions reports a new value after the next resize event.
 */
export function installFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.body.style.getPropertyValue('--font-scale') || 1);
  });
  // The property can be set before this module loads.
  visualViewport?.dispatchEvent(new Event('resize'));

  const component = Text as unknown as { render: (props: TextProps, ref: unknown) => ReactNode };
  const renderText = component.render;
  component.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const textSizeAdjust = `calc(min(var(--font-scale), ${maxScale ?? 'infinity'}) * 100%)`;
    return renderText({ ...props, style: [props.style, { textSizeAdjust } as TextStyle] }, ref);
  };
}
