import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A pulsing block that stands for content while it loads. */
export function Skeleton({
  width,
  height,
  borderRadius = RADII.badge,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.outline }, pulseStyle]}
    />
  );
}
