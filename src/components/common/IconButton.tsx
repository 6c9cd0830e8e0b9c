import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `round` is a small grey disc; `floating` is a raised square for use over the map. */
  variant?: 'plain' | 'round' | 'floating';
  color?: ColorToken;
  isDisabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  testID,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant === 'floating' && styles.floating, style]}
    >
      <View style={variant === 'round' && styles.disc}>
        <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    borderRadius: RADII.button,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
