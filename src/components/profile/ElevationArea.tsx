import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { buildProfileCurves } from '../../geometry/buildProfileCurves';
import { findGradeRuns } from '../../geometry/findGradeRuns';
import type { WaypointPass } from '../../geometry/findWaypointPasses';
import { samplePath } from '../../geometry/samplePath';
import { useDerivedRouteData } from '../../hooks/queries/useDerivedRouteData';
import { useWaypointPasses } from '../../hooks/queries/useWaypointPasses';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { RoutePath } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';
import { Skeleton } from '../common/Skeleton';
import type { Plot } from './createPlot';
import { GradeArea } from './GradeArea';

/** A colour is at least about 5 points wide, so that a long profile stays readable. */
const GRADE_BUCKET_COUNT = 60;
const DOT_SIZE = 10;

interface ElevationAreaProps {
  detail: RouteDetail;
  plot: Plot;
}

/** The route's elevation curve over slope colours, with a dot for each waypoint that it passes. */
export const ElevationArea = memo(function ElevationArea({
  detail,
  plot,
}: ElevationAreaProps): ReactElement {
  const styles = useStyles();
  const { path } = detail;
  const passes = useWaypointPasses(detail) ?? [];
  const profile = useDerivedRouteData(detail, ['profile'], async () => ({
    curves: await buildProfileCurves(path),
    gradeRuns: findGradeRuns(path, 0, path.distanceM, GRADE_BUCKET_COUNT),
  }));
  if (!profile) {
    return <Skeleton width={plot.width} height={plot.height} />;
  }

  return (
    <>
      <GradeArea
        width={plot.width}
        height={plot.height}
        curves={profile.curves.map(curve =>
          curve.map(vertex => [
            plot.distanceScale(vertex.distanceM),
            plot.elevationScale(vertex.elevationM),
          ]),
        )}
        gradeRuns={profile.gradeRuns}
        gridLineYs={plot.elevationTicks.map(tick => tick.position)}
      />
      {positionDots(path, passes, plot).map(position => (
        <View key={position.left} testID="profile-waypoint" style={[styles.dot, position]} />
      ))}
    </>
  );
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
