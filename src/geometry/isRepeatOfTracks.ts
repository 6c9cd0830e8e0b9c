import type { Coordinate, PointColumns } from '../types/geometry';
import type { SegmentDraft } from '../types/route';
import { computeDistanceM } from './distance';
import { getCoordinate, getLastCoordinate } from './points';

const MAX_ENDPOINT_DISTANCE_M = 200;

/**
 * Returns whether segment is a route segment that starts at the start of a track in segments and
 * ends at the end of one. Garmin and OsmAnd write one trip both ways, which doubles its distance.
 */
export function isRepeatOfTracks(segment: SegmentDraft, segments: SegmentDraft[]): boolean {
  const isSharedWithTrack = (getEndpoint: (points: PointColumns) => Coordinate): boolean => {
    const endpoint = getEndpoint(segment.points);
    return segments.some(
      ({ kind, points }) =>
        kind === 'track' &&
        points.lat.length > 1 &&
        computeDistanceM(endpoint, getEndpoint(points)) <= MAX_ENDPOINT_DISTANCE_M,
    );
  };
  return (
    segment.kind === 'route' &&
    isSharedWithTrack(points => getCoordinate(points, 0)) &&
    isSharedWithTrack(getLastCoordinate)
  );
}
