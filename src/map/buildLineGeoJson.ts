import { GRADE_WINDOW_M } from '../geometry/grade';
import { UNKNOWN_GRADE_COLOR } from '../theme/gradeColors';
import type { RouteDetail } from '../types/route';
import { yieldIfDue } from '../utils/scheduler';
import {
  buildColorRuns,
  createElevationSampler,
  createGradeSampler,
  type ColorSampler,
} from './colorRuns';
import { isIncludedLine, sliceLine, type DisplayLine } from './displayLines';
import { serializeFeatureCollection, serializeLineString } from './geoJsonText';
import type { LineColoring } from './LineColoring';
import { computeMetresPerPoint } from './mercator';
import { DASH_PERIOD } from './routeLayers';

const MAX_BIN_COUNT = 5_000;
/** Bins this short, in points, look like a continuous gradient. */
const GRADIENT_BIN_LENGTH = 3;

interface LineAppearance {
  coloring: LineColoring;
  plainColor: string;
  /** Colour runs are long enough to see at this zoom. */
  zoom: number;
}

/** Returns LineStrings with the properties `kind` and `color`: one for each line or colour run. */
export async function buildLineGeoJson(
  lines: DisplayLine[],
  detail: RouteDetail,
  { coloring, plainColor, zoom }: LineAppearance,
): Promise<string> {
  const { path } = detail;
  const sampleColor = createColorSampler(detail, coloring);
  const features: string[] = [];
  for (const line of lines) {
    const { kind, positions } = line;
    if (!sampleColor) {
      features.push(serializeLineString(positions, { kind, color: plainColor }));
    } else if (!isIncludedLine(line)) {
      features.push(serializeLineString(positions, { kind, color: UNKNOWN_GRADE_COLOR }));
    } else {
      // Each run restarts the dash pattern, so shorter runs would make a dashed line solid.
      const isGradient = coloring === 'elevation' && kind === 'track';
      const binLengthM = computeBinLengthM(
        detail,
        isGradient ? GRADIENT_BIN_LENGTH : DASH_PERIOD,
        zoom,
      );
      for (const run of await buildColorRuns(path, line.span, binLengthM, sampleColor)) {
        features.push(serializeLineString(sliceLine(line, path, run), { kind, color: run.color }));
        await yieldIfDue();
      }
    }
    await yieldIfDue();
  }
  return serializeFeatureCollection(features);
}

function createColorSampler(
  { route, path }: RouteDetail,
  coloring: LineColoring,
): ColorSampler | null {
  const { minEleM, maxEleM } = route.stats;
  if (coloring === 'plain' || minEleM === null || maxEleM === null) {
    return null;
  }
  return coloring === 'slope'
    ? createGradeSampler(path)
    : createElevationSampler(path, minEleM, maxEleM);
}

function computeBinLengthM(
  { route, path }: RouteDetail,
  screenLength: number,
  zoom: number,
): number {
  const center = { lat: (route.bounds.minLat + route.bounds.maxLat) / 2, lon: 0 };
  return Math.max(
    screenLength * computeMetresPerPoint({ center, zoom }),
    path.distanceM / MAX_BIN_COUNT,
    GRADE_WINDOW_M / 2,
  );
}
