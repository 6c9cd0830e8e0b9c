import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';
import type { Plot } from './createPlot';

/** Larger labels would collide. The cursor and the statistics give the values at full size. */
export const MAX_AXIS_FONT_SCALE = 1.25;
const LABEL_BOX_SIZE = 96;

interface ProfileAxesProps {
  plot: Plot;
  hasElevationAxis: boolean;
}

/** The tick labels, left of and below the plot that contains this component. */
export const ProfileAxes = memo(function ProfileAxes({
  plot,
  hasElevationAxis,
}: ProfileAxesProps): ReactElement {
  return (
    <View aria-hidden style={styles.axes}>
      {hasElevationAxis &&
        plot.elevationTicks.map(({ position, label }) => (
          <View key={label} style={[styles.elevationLabel, { top: position }]}>
            <AxisLabel label={label} />
          </View>
        ))}
      {plot.distanceTicks.map(({ position, label }) => (
        <View
          key={label}
          style={[styles.distanceLabel, { left: Math.min(position, plot.width - 16) }]}
        >
          <AxisLabel label={label} />
        </View>
      ))}
    </View>
  );
});

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  axes: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  elevationLabel: {
    position: 'absolute',
    left: -LABEL_BOX_SIZE - 6,
    width: LABEL_BOX_SIZE,
    height: LABEL_BOX_SIZE,
    marginTop: -LABEL_BOX_SIZE / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  distanceLabel: {
    position: 'absolute',
    top: '100%',
    width: LABEL_BOX_SIZE,
    marginTop: 4,
    marginLeft: -LABEL_BOX_SIZE / 2,
    alignItems: 'center',
  },
});
