import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { clamp } from '../../utils/math';
import { MapText } from '../map/MapText';

const DOT_SIZE = 14;

interface ProfileReadoutProps {
  text: string;
  x: number;
  /** null where the profile has no curve. */
  y: number | null;
  plotWidth: number;
}

/** The cursor's line, its dot on the curve and its label above the plot. */
export function ProfileReadout({ text, x, y, plotWidth }: ProfileReadoutProps): ReactElement {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize({ width: 180, height: 0 });
  const translateX = clamp(x - width / 2, 0, plotWidth - width);
  return (
    <>
      <View style={[styles.line, { left: x }]} />
      {y !== null && <View style={[styles.dot, { left: x, top: y }]} />}
      <View onLayout={handleLayout} style={[styles.label, { transform: [{ translateX }] }]}>
        <MapText
          variant="footnoteStrong"
          color="onInverseSurface"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </MapText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: -12,
    bottom: 0,
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colors.inverseSurface,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  label: {
    position: 'absolute',
    left: 0,
    bottom: '100%',
    maxWidth: '100%',
    marginBottom: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.inverseSurface,
  },
}));
