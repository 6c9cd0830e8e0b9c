import { bisectLeft, bisectRight, range } from 'd3-array';
import { unwrapLongitude } from '../geometry/distance';
import { interpolateCoordinate } from '../geometry/pathLookup';
import { countPoints } from '../geometry/points';
import { simplifyLine } from '../geometry/simplifyLine';
import type { MeasuredPoints, PathSpan, RoutePath } from '../types/geometry';
import type { Segment, SegmentKind } from '../types/route';
import { forEachChunk } from '../utils/scheduler';
import { serializePosition } from './geoJsonText';

const MAX_UNSIMPLIFIED_POINT_COUNT = 50_000;
const SIMPLIFICATION_TOLERANCE_M = 2;
const SERIALIZATION_CHUNK_SIZE = 2_000;

interface Vertices {
  cumDist: number[];
  /** Continuous across the antimeridian, so values can lie outside -180..180. */
  lon: number[];
  /** Serialized GeoJSON positions. */
  positions: string[];
}

/** The drawn vertices of one segment. */
export interface DisplayLine extends Vertices {
  kind: SegmentKind;
  /** Null for a segment that is excluded from statistics. */
  span: PathSpan | null;
}

export type IncludedLine = DisplayLine & { span: PathSpan };

export interface DistanceRange {
  startM: number;
  endM: number;
}

/** Returns a line for each segment of two or more points, simplified when the route is large. */
export async function buildDisplayLines(
  segments: Segment[],
  path: RoutePath,
): Promise<DisplayLine[]> {
  const isSimplified = countPoints(segments) > MAX_UNSIMPLIFIED_POINT_COUNT;
  const spansBySegmentIndex = new Map(path.spans.map(span => [span.segmentIndex, span]));
  const lines: DisplayLine[] = [];
  for (const [segmentIndex, { kind, points }] of segments.entries()) {
    if (points.lat.length < 2) {
      continue;
    }
    const indexes = isSimplified
      ? await simplifyLine(points, SIMPLIFICATION_TOLERANCE_M)
      : range(points.lat.length);
    const span = spansBySegmentIndex.get(segmentIndex) ?? null;
    lines.push({ kind, span, ...(await buildVertices(points, indexes)) });
  }
  return lines;
}

export function isIncludedLine(line: DisplayLine): line is IncludedLine {
  return line.span !== null;
}

/** Returns the positions of line between two distances. Both ends come from the full data. */
export function sliceLine(
  line: IncludedLine,
  path: RoutePath,
  { startM, endM }: DistanceRange,
): string[] {
  const startIndex = bisectRight(line.cumDist, startM);
  const endIndex = bisectLeft(line.cumDist, endM);
  const serializeEnd = (distanceM: number, adjacentIndex: number): string => {
    const { lat, lon } = interpolateCoordinate(path, distanceM, line.span);
    return serializePosition(lat, unwrapLongitude(lon, line.lon[adjacentIndex]));
  };
  return [serializeEnd(startM, startIndex - 1)].concat(
    line.positions.slice(startIndex, endIndex),
    serializeEnd(endM, endIndex),
  );
}

async function buildVertices(points: MeasuredPoints, indexes: number[]): Promise<Vertices> {
  const vertices: Vertices = { cumDist: [], lon: [], positions: [] };
  let lon = points.lon[0];
  const appendVertices = (start: number, end: number): void => {
    for (const index of indexes.slice(start, end)) {
      lon = unwrapLongitude(points.lon[index], lon);
      vertices.cumDist.push(points.cumDist[index]);
      vertices.lon.push(lon);
      vertices.positions.push(serializePosition(points.lat[index], lon));
    }
  };
  await forEachChunk(indexes.length, appendVertices, SERIALIZATION_CHUNK_SIZE);
  return vertices;
}
