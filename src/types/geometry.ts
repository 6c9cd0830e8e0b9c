export interface Coordinate {
  lat: number;
  lon: number;
}

/** maxLon exceeds 180 when the bounds cross the antimeridian. */
export interface Bounds {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

/** Points as parallel columns, which are never mutated. NaN marks a missing ele or time. */
export interface PointColumns {
  lat: Float64Array;
  lon: Float64Array;
  /** Metres. */
  ele: Float64Array;
  /** Milliseconds since the Unix epoch. */
  time: Float64Array;
}

export interface MeasuredPoints extends PointColumns {
  /** Metres from the route's start; from its own start for a segment excluded from statistics. */
  cumDist: Float64Array;
}

/** A range of point indexes that includes both ends. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** The indexes that one segment occupies in a RoutePath. */
export interface PathSpan extends IndexRange {
  /** Index into the route's complete segment list. */
  segmentIndex: number;
  /** From the first to the last point with elevation; null when the segment has none. */
  elevationRange: IndexRange | null;
}

/**
 * The concatenated points of the segments included in statistics. Every `pointIndex` in the app
 * is an index into these columns. No line, distance or gain joins one span to the next.
 */
export interface RoutePath extends MeasuredPoints {
  /** Interpolated across missing values; NaN outside each span's elevationRange. */
  smoothedEle: Float64Array;
  spans: PathSpan[];
  pointCount: number;
  distanceM: number;
}
