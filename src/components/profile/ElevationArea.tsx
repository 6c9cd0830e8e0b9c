import { memo, type ReactElement } from 'react';
import { buildProfileCurves } from '../../geometry/buildProfileCurves';
import { findGradeRuns } from '../../geometry/findGradeRuns';
import { useDerivedRouteData } from '../../hooks/queries/useDerivedRouteData';
import type { RouteDetail } from '../../types/route';
import { Skeleton } from '../common/Skeleton';
import type { Plot } from './createPlot';
import { GradeArea } from './GradeArea';

/** A colour is at least about 5 points wide, so that a long profile stays readable. */
const GRADE_BUCKET_COUNT = 60;

interface ElevationAreaProps {
  detail: RouteDetail;
  plot: Plot;
}

/** The route's elevation curve over slope colours. */
export const ElevationArea = memo(function ElevationArea({
  detail,
  plot,
}: ElevationAreaProps): ReactElement {
  const { path } = detail;
  const profile = useDerivedRouteData(detail, ['profile'], async () => ({
    curves: await buildProfileCurves(path),
    gradeRuns: findGradeRuns(path, 0, path.distanceM, GRADE_BUCKET_COUNT),
  }));
  if (!profile) {
    return <Skeleton width={plot.width} height={plot.height} />;
  }

  return (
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
  );
});
