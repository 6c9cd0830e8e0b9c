import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { WaypointPass } from '../../geometry/findWaypointPasses';
import { samplePath } from '../../geometry/samplePath';
import { useWaypointPasses } from '../../hooks/queries/useWaypointPasses';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { RoutePath } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';
import type { Plot } from './createPlot';

const DOT_SIZE = 10;

interface WaypointDotsProps {
  detail: RouteDetail;
  plot: Plot;
}

/** A dot on the elevation curve for each waypoint that the route passes. */
export const WaypointDots = memo(function WaypointDots({
  detail,
  plot,
}: WaypointDotsProps): ReactElement[] {
  const styles = useStyles();
  const passes = useWaypointPasses(detail) ?? [];
  return positionDots(detail.path, passes, plot).map(position => (
    <View key={position.left} testID="profile-waypoint" style={[styles.dot, position]} />
  ));
});

/** Skips a dot that would overlap the previous one or that has no curve under it. */
function positionDots(
  path: RoutePath,
  passes: WaypointPass[],
  plot: Plot,
): { left: number; top: number }[] {
  const minSpacingM = plot.distanceScale.invert(DOT_SIZE);
  const positions = [];
  let previousDistanceM = -Infinity;
  for (const { distanceM } of passes) {
    if (distanceM - previousDistanceM < minSpacingM) {
      continue;
    }
    previousDistanceM = distanceM;
    const { smoothedElevationM } = samplePath(path, distanceM);
    if (smoothedElevationM !== null) {
      positions.push({
        left: plot.distanceScale(distanceM),
        top: plot.elevationScale(smoothedElevationM),
      });
    }
  }
  return positions;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.onSurface,
  },
}));
