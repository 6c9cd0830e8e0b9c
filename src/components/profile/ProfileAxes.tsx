import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapText } from '../map/MapText';
import type { Plot } from './createPlot';

const LABEL_BOX_SIZE = 80;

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
            <MapText color="onSurfaceVariant">{label}</MapText>
          </View>
        ))}
      {plot.distanceTicks.map(({ position, label }) => (
        <View
          key={label}
          style={[styles.distanceLabel, { left: Math.min(position, plot.width - 16) }]}
        >
          <MapText color="onSurfaceVariant">{label}</MapText>
        </View>
      ))}
    </View>
  );
});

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
