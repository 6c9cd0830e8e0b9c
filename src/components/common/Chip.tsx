import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { MAX_FONT_SCALE, MAX_MAP_FONT_SCALE } from '../../theme/typography';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  plain: 'onSurfaceVariant',
  tinted: 'onAccentContainer',
  floating: 'onSurface',
  unavailable: 'onSurfaceVariant',
} satisfies Record<string, ColorToken>;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of several, `switch` for a toggle. */
  role?: 'button' | 'radio' | 'switch';
  /** `floating` and `unavailable` are for use over the map. An unavailable chip still reports presses. */
  variant?: keyof typeof FOREGROUND_COLORS;
  isSelected?: boolean;
  /** Shows only the icon; screen readers still get the label. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityHint?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  variant = 'plain',
  isSelected = false,
  isLabelHidden,
  icon,
  trailingIcon,
  accessibilityHint,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : FOREGROUND_COLORS[variant];
  const isOverMap = variant === 'floating' || variant === 'unavailable';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-disabled={variant === 'unavailable'}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isOverMap && styles.overMap,
          styles[variant],
          isSelected && styles.selected,
          isLabelHidden && styles.iconOnly,
        ]}
      >
        {icon && <Icon name={icon} size={isOverMap ? 16 : 20} color={color} />}
        {!isLabelHidden && (
          <Text
            variant={isOverMap ? 'footnoteStrong' : 'bodyStrong'}
            color={color}
            maxFontSizeMultiplier={isOverMap ? MAX_MAP_FONT_SCALE : MAX_FONT_SCALE}
          >
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  plain: { backgroundColor: colors.surfaceVariant },
  tinted: { backgroundColor: colors.accentContainer },
  overMap: { paddingHorizontal: 10, borderWidth: 1 },
  floating: {
    borderColor: isDark ? colors.outline : colors.surface,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  unavailable: { borderColor: colors.outlineStrong, backgroundColor: colors.surfaceVariant },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  iconOnly: { alignSelf: 'center', paddingHorizontal: 8 },
}));
