import { range, ticks, tickStep } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { Formatter } from '../../i18n/createFormatter';
import type { RouteStats } from '../../types/route';

/** A flat route would otherwise stretch its noise over the full height. */
const MIN_ELEVATION_SPAN_M = 60;
const ELEVATION_INTERVAL_COUNT = 3;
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

  const elevationsM = chooseElevationTicks(stats, units.elevation.size).map(
    value => value * units.elevation.size,
  );
  const elevationScale = scaleLinear(
    [elevationsM[0], elevationsM[elevationsM.length - 1]],
    [height, 0],
  ).clamp(true);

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

/** Returns ascending round values, in units of unitSizeM, that enclose the route's elevations. */
function chooseElevationTicks({ minEleM, maxEleM }: RouteStats, unitSizeM: number): number[] {
  const spanM = Math.max((maxEleM ?? 0) - (minEleM ?? 0), MIN_ELEVATION_SPAN_M);
  // The margin leaves some fill under the lowest point.
  const low = ((minEleM ?? 0) - spanM / 20) / unitSizeM;
  const high = ((minEleM ?? 0) + spanM) / unitSizeM;
  const step = tickStep(low, high, ELEVATION_INTERVAL_COUNT);
  return range(Math.floor(low / step), Math.ceil(high / step) + 1).map(multiple => multiple * step);
}
