import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Gives every digit the same width, so that a changing figure does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
