import type { ReactElement } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

interface AppMarkProps {
  size: number;
}

export function AppMark({ size }: AppMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.accent} />
      <Polyline
        points="18,70 39,38 52,57 62,45 82,70"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={66} cy={27} r={7} fill={colors.summit} />
    </Svg>
  );
}
