import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';

const SELECTION_ROLES: Role[] = ['checkbox', 'radio', 'switch'];

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control. It fades while it is pressed or disabled, and plays the selection
 * haptic as a checkbox, radio or switch.
 */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { haptics } = useAdapters();

  function handlePress(): void {
    if (SELECTION_ROLES.includes(role)) {
      haptics.playEffect('selection');
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
