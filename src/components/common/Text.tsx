import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../theme/typography';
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
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color] }, isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
