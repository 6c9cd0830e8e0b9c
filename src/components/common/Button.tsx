import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, RADII } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  destructive: { background: 'destructive', foreground: 'onAccent' },
  text: { background: null, foreground: 'onAccentContainer' },
  destructiveText: { background: null, foreground: 'error' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant="subtitle"
        color={foreground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
