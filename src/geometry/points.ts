import type { Coordinate, IndexRange, MeasuredPoints, PointColumns } from '../types/geometry';
import type { SegmentDraft } from '../types/route';

export function getCoordinate(points: PointColumns, index: number): Coordinate {
  return { lat: points.lat[index], lon: points.lon[index] };
}

export function getLastCoordinate(points: PointColumns): Coordinate {
  return getCoordinate(points, points.lat.length - 1);
}

export function countPoints(segments: SegmentDraft[]): number {
  return segments.reduce((pointCount, segment) => pointCount + segment.points.lat.length, 0);
}

/** Returns views of the columns, without copying. cumDist keeps its offset. */
export function slicePoints(points: MeasuredPoints, range: IndexRange): MeasuredPoints {
  const sliceColumn = (column: Float64Array): Float64Array =>
    column.subarray(range.startIndex, range.endIndex + 1);
  return {
    lat: sliceColumn(points.lat),
    lon: sliceColumn(points.lon),
    ele: sliceColumn(points.ele),
    time: sliceColumn(points.time),
    cumDist: sliceColumn(points.cumDist),
  };
}

export function concatColumns(columns: Float64Array[]): Float64Array {
  if (columns.length === 1) {
    return columns[0];
  }
  const result = new Float64Array(columns.reduce((length, column) => length + column.length, 0));
  let offset = 0;
  for (const column of columns) {
    result.set(column, offset);
    offset += column.length;
  }
  return result;
}

export function concatPoints(parts: PointColumns[]): PointColumns {
  return {
    lat: concatColumns(parts.map(part => part.lat)),
    lon: concatColumns(parts.map(part => part.lon)),
    ele: concatColumns(parts.map(part => part.ele)),
    time: concatColumns(parts.map(part => part.time)),
  };
}
