import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

/** A dotted trail that climbs from its start to a snowy summit. */
export function TrailIllustration(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={240} height={180} viewBox="0 0 240 180">
        <Circle cx={56} cy={44} r={24} fill={colors.summit} opacity={0.18} />
        <Circle cx={56} cy={44} r={15} fill={colors.summit} />
        <Path d="M150 110L208 58L240 84V180H150Z" fill={colors.accentContainer} />
        <Path d="M0 128L50 78L80 104L152 30L240 122V180H0Z" fill={colors.accentContainer} />
        <Path
          d="M0 128L50 78L80 104L152 30L240 122V180H0Z"
          fill={colors.accentLine}
          opacity={0.2}
        />
        <Path d="M152 30L175 54L161 50L152 61L142 50L128.6 54Z" fill={colors.onAccent} />
        <Path
          d="M0 146C40 120 84 122 124 134S204 148 240 126V180H0Z"
          fill={colors.accentContainer}
        />
        <Path
          d="M44 156C96 156 144 150 144 132C144 118 114 120 114 106C114 90 164 98 164 82C164 76 158 72 152 70"
          fill="none"
          stroke={colors.accentLine}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
        <Circle
          cx={44}
          cy={156}
          r={7}
          fill={colors.routeStart}
          stroke={colors.onAccent}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: 28, backgroundColor: colors.accentTint },
}));
