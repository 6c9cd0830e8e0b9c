import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { RouteDetail } from '../../types/route';
import type { Plot } from './createPlot';

/** More lines than this would hide the profile. */
const MAX_BOUNDARY_COUNT = 40;

interface SegmentGroupBoundariesProps {
  detail: RouteDetail;
  plot: Plot;
}

/** A vertical line wherever one segment group ends and the next begins. */
export const SegmentGroupBoundaries = memo(function SegmentGroupBoundaries({
  detail: { path, segments },
  plot,
}: SegmentGroupBoundariesProps): ReactElement[] | null {
  const styles = useStyles();
  const groupIndexes = path.spans.map(span => segments[span.segmentIndex].groupIndex);
  const groupStarts = path.spans.filter(
    (_, index) => index > 0 && groupIndexes[index] !== groupIndexes[index - 1],
  );
  if (groupStarts.length > MAX_BOUNDARY_COUNT) {
    return null;
  }
  return groupStarts.map(({ startIndex }) => (
    <View
      key={startIndex}
      testID="profile-boundary"
      style={[styles.boundary, { left: plot.distanceScale(path.cumDist[startIndex]) }]}
    />
  ));
});

const useStyles = createThemedStyles(({ colors }) => ({
  boundary: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    opacity: 0.55,
    backgroundColor: colors.onSurface,
  },
}));
