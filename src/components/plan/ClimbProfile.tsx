import { extent, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import { findGradeRuns } from '../../geometry/findGradeRuns';
import { findPointIndex, findSpan, interpolateElevation } from '../../geometry/pathLookup';
import type { Climb } from '../../planning/findClimbs';
import type { RoutePath } from '../../types/geometry';
import { interpolate } from '../../utils/math';
import { GradeArea, type Curve } from '../profile/GradeArea';

const WIDTH = 60;
const HEIGHT = 32;
/** The height of the area at the foot of the climb. */
const BASE_HEIGHT = 4;
const EDGE_COUNT = 20;
const GRADE_BUCKET_COUNT = 8;

interface ClimbProfileProps {
  path: RoutePath;
  climb: Climb;
}

export const ClimbProfile = memo(function ClimbProfile({
  path,
  climb: { startM, endM },
}: ClimbProfileProps): ReactElement {
  const span = findSpan(path, findPointIndex(path, (startM + endM) / 2));
  const elevationsM = range(EDGE_COUNT + 1).map(index =>
    interpolateElevation(
      path,
      interpolate(startM, endM, index / EDGE_COUNT),
      span.elevationRange ?? span,
    ),
  );
  const [minEleM = 0, maxEleM = 0] = extent(elevationsM);
  const elevationScale = scaleLinear([minEleM, maxEleM], [HEIGHT - BASE_HEIGHT, 0]);
  const curve: Curve = elevationsM.map((ele, index) => [
    (index * WIDTH) / EDGE_COUNT,
    elevationScale(ele),
  ]);
  const gradeRuns = findGradeRuns(path, startM, endM, GRADE_BUCKET_COUNT);
  return <GradeArea width={WIDTH} height={HEIGHT} curves={[curve]} gradeRuns={gradeRuns} />;
});
