import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/metrics';

interface FadeInViewProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Fades in when it mounts. On Android, the `entering` prop of Reanimated 4.7.1 can leave a view
 * transparent, or at the position that it mounted with.
 */
export function FadeInView({ style, children }: FadeInViewProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: MOTION_DURATION_MS })), [opacity]);

  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>;
}
