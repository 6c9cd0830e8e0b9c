import { ticks, tickStep } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { Formatter } from '../../i18n/createFormatter';
import type { RouteStats } from '../../types/route';

/** A flat route would otherwise stretch its noise over the full height. */
const MIN_ELEVATION_SPAN_M = 60;
/** d3 treats the count as a hint. With a lower one it can return a single tick. */
const MIN_ELEVATION_TICK_COUNT = 3.2;
const ELEVATION_LABEL_HEIGHT = 30;
const DISTANCE_LABEL_WIDTH = 84;

export interface AxisTick {
  /** Points from the plot's left or top edge. */
  position: number;
  label: string;
}

/** The drawing area of a profile chart. Both scales map metres to points and clamp. */
export interface Plot {
  width: number;
  height: number;
  distanceScale: ScaleLinear<number, number>;
  elevationScale: ScaleLinear<number, number>;
  distanceTicks: AxisTick[];
  elevationTicks: AxisTick[];
}

/** Lays out a plot whose ticks are round numbers in the user's units. */
export function createPlot(
  stats: RouteStats,
  width: number,
  height: number,
  formatter: Formatter,
): Plot {
  const { units } = formatter;
  const distanceM = Math.max(stats.distanceM, 1);
  const distanceScale = scaleLinear([0, distanceM], [0, width]).clamp(true);
  const distanceInUnits = distanceM / units.distance.size;
  const distanceTickCount = Math.max(width / DISTANCE_LABEL_WIDTH, 2);
  const distanceDigits = Math.max(
    -Math.floor(Math.log10(tickStep(0, distanceInUnits, distanceTickCount))),
    0,
  );

  const [lowM, highM] = computeElevationDomain(stats);
  const elevationScale = scaleLinear([lowM, highM], [height, 0]).clamp(true);
  const elevationTickCount = Math.max(height / ELEVATION_LABEL_HEIGHT, MIN_ELEVATION_TICK_COUNT);
  const unitSizeM = units.elevation.size;
  const elevationsM = ticks(lowM / unitSizeM, highM / unitSizeM, elevationTickCount).map(
    value => value * unitSizeM,
  );

  return {
    width,
    height,
    distanceScale,
    elevationScale,
    distanceTicks: ticks(0, distanceInUnits, distanceTickCount)
      .map(value => value * units.distance.size)
      .map(valueM => ({
        position: distanceScale(valueM),
        label:
          valueM === 0
            ? formatter.formatNumber(0)
            : formatter.formatQuantity(valueM, units.distance, distanceDigits),
      })),
    elevationTicks: elevationsM.map(valueM => ({
      position: elevationScale(valueM),
      label: formatter.formatNumber(valueM / units.elevation.size),
    })),
  };
}

/** The margins leave some fill under the lowest point and room for a dot on the highest. */
function computeElevationDomain({ minEleM, maxEleM }: RouteStats): [lowM: number, highM: number] {
  const lowestM = minEleM ?? 0;
  const spanM = Math.max((maxEleM ?? 0) - lowestM, MIN_ELEVATION_SPAN_M);
  return [lowestM - 0.15 * spanM, lowestM + 1.05 * spanM];
}
