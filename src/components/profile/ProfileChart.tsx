import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { useMapFontScale } from '../../hooks/map/useMapFontScale';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { IndexRange } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';
import { clamp } from '../../utils/math';
import { createPlot, type Plot } from './createPlot';
import { ElevationArea } from './ElevationArea';
import { ProfileAxes } from './ProfileAxes';
import { SegmentGroupBoundaries } from './SegmentGroupBoundaries';
import { WaypointDots } from './WaypointDots';

const ELEVATION_AXIS_WIDTH = 42;
const DISTANCE_BAR_HEIGHT = 44;
/** Covers the curve's stroke on the plot's edges. */
const FADE_BLEED = 1;

interface ProfileChartProps {
  detail: RouteDetail;
  /** Everything outside this range is faded. */
  emphasizedRange?: IndexRange | null;
  /** Returns the controls to place over the plot, in the plot's coordinates. */
  renderControls: (plot: Plot) => ReactNode;
}

/** Elevation over distance; a plain distance bar for a route without elevation. */
export function ProfileChart({
  detail,
  emphasizedRange,
  renderControls,
}: ProfileChartProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const windowSize = useWindowDimensions();
  const { stats } = detail.route;
  const height = stats.hasElevation
    ? clamp(Math.round(windowSize.height * 0.15), 80, 140)
    : DISTANCE_BAR_HEIGHT;
  const [{ width }, handleLayout] = useLayoutSize({ width: 240, height });
  const plot = useMemo(
    () => createPlot(stats, width, height, formatter),
    [stats, width, height, formatter],
  );
  const axisWidth = ELEVATION_AXIS_WIDTH * useMapFontScale();
  const getX = (pointIndex: number): number => plot.distanceScale(detail.path.cumDist[pointIndex]);

  return (
    <View
      onLayout={handleLayout}
      style={[styles.plot, { height }, stats.hasElevation && { marginLeft: axisWidth }]}
    >
      {stats.hasElevation ? (
        <ElevationArea detail={detail} plot={plot} />
      ) : (
        <View style={styles.distanceBar} />
      )}
      <SegmentGroupBoundaries detail={detail} plot={plot} />
      {emphasizedRange && (
        <>
          <View
            style={[
              styles.fade,
              { left: -FADE_BLEED, width: getX(emphasizedRange.startIndex) + FADE_BLEED },
            ]}
          />
          <View
            style={[styles.fade, { left: getX(emphasizedRange.endIndex), right: -FADE_BLEED }]}
          />
        </>
      )}
      {stats.hasElevation && <WaypointDots detail={detail} plot={plot} />}
      <ProfileAxes plot={plot} hasElevationAxis={stats.hasElevation} />
      {renderControls(plot)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { justifyContent: 'center', marginHorizontal: 8, marginTop: 8, marginBottom: 24 },
  distanceBar: { height: 10, borderRadius: RADII.pill, backgroundColor: colors.accentLine },
  fade: {
    position: 'absolute',
    top: -FADE_BLEED,
    bottom: 0,
    opacity: 0.75,
    backgroundColor: colors.surface,
  },
}));
